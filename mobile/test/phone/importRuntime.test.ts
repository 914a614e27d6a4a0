import "../../src/features/transfer/textDecoderPolyfill";
import { builtinModules } from "node:module";
import {
	buildCalendar,
	buildEvent,
	WINDOWS_ZONE,
} from "../../../domain/test/appointmentImport/calendars";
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

test("a calendar with a repeat and a time zone is read without browser or Node APIs", () => {
	const event = buildEvent(
		"a",
		"João",
		";TZID=Romance Standard Time:20270322T100000",
		"RRULE:FREQ=WEEKLY;COUNT=2",
	);
	const bytes = Uint8Array.from(Buffer.from(buildCalendar(WINDOWS_ZONE, event)));

	const { events } = runWithHermesGlobals(() => {
		const { listEvents, readAppointmentFile } = jest.requireActual(
			"@halfmoon/domain/appointmentImport/appointmentFile",
		);
		return runTask(listEvents(runTask(readAppointmentFile(bytes)), "2027-01-07"));
	});

	expect(events).toMatchObject([
		{ title: "João", start: "2027-03-22T09:00:00.000Z" },
		{ title: "João", start: "2027-03-29T08:00:00.000Z" },
	]);
});
