import "../../src/features/transfer/textDecoderPolyfill";
import { builtinModules } from "node:module";
import { runTask } from "../../../domain/test/import/helpers";
import { buildXlsxFile } from "../../../domain/test/xlsx/workbooks";

const GLOBALS_MISSING_IN_HERMES = [
	"Buffer",
	"DecompressionStream",
	"DOMParser",
	"WebAssembly",
	"Worker",
];

function runWithHermesGlobals(callback) {
	const originalValues = GLOBALS_MISSING_IN_HERMES.map((name) => [name, globalThis[name]]);
	for (const name of GLOBALS_MISSING_IN_HERMES) globalThis[name] = undefined;
	try {
		return callback();
	} finally {
		Object.assign(globalThis, Object.fromEntries(originalValues));
	}
}

beforeEach(() => {
	jest.resetModules();
	for (const name of builtinModules) {
		jest.doMock(name, () => {
			throw new Error(`Node built-in is unavailable in Hermes: name=${name}`);
		});
	}
});

afterEach(() => {
	for (const name of builtinModules) jest.dontMock(name);
});

// fflate's asynchronous API starts a Worker from this size.
test("a sheet of over 512 KB is read without browser or Node APIs", () => {
	const rows = Array.from({ length: 7000 }, (_, index) => [`João ${index}`, 2025550000 + index]);
	const bytes = buildXlsxFile(rows);

	const sheet = runWithHermesGlobals(() => {
		const { readSheet } = jest.requireActual("@halfmoon/domain/csv/readSheet");
		return runTask(readSheet(bytes, rows.length));
	});

	expect(sheet.rows.map(({ cells }) => cells)).toEqual(rows.map((cells) => cells.map(String)));
});
