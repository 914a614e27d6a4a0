import { matchHeaderRole } from "../../src/import/headers";
import { declarations, recordTypes } from "../../src/records/collections";
import { validateInput, validateRecord } from "../../src/records/validate";
import { cleanFigures, cleanText, foldText } from "../../src/text/clean";
import { editSchema } from "../../src/wire/actions";
import {
	passwordChangeSchema,
	resetConfirmSchema,
	signInSchema,
	signUpSchema,
} from "../../src/wire/credentials";
import { buildClient } from "../builders";

// Alternating combining classes make normalization quadratic.
const COMBINING_TEXT = `a${"\u0301\u0323".repeat(50_000)}`;

afterEach(() => jest.restoreAllMocks());

test.each([
	...Object.entries({ signUpSchema, signInSchema, resetConfirmSchema, passwordChangeSchema }),
	...recordTypes.map((kind) => [kind, declarations[kind].schema]),
])("%s rejects oversized text in every field without normalizing it", (_, schema) => {
	const input = Object.fromEntries(Object.keys(schema.shape).map((name) => [name, COMBINING_TEXT]));
	const normalize = jest.spyOn(String.prototype, "normalize");
	expect(validateInput(schema, input).ok).toBe(false);
	expect(normalize).not.toHaveBeenCalled();
});

test("oversized text gets its field's usual error", () => {
	const fields = { name: COMBINING_TEXT, phone: COMBINING_TEXT, notes: COMBINING_TEXT };
	expect(validateRecord("clients", { ...buildClient(), ...fields }).errors).toEqual({
		name: "nameTooLong",
		phone: "phoneInvalid",
		notes: "notesTooLong",
	});
});

test("a padded, decomposed name of 80 letters is valid", () => {
	const name = "ệ".repeat(80);
	expect(buildClient({ name: name.normalize("NFD").padEnd(1000) }).name).toBe(name);
});

test.each(Object.entries({ cleanText, cleanFigures, foldText, matchHeaderRole }))(
	"%s normalizes a long run of combining marks in short segments",
	(_, processText) => {
		const normalize = jest.spyOn(String.prototype, "normalize");
		processText(COMBINING_TEXT);
		expect(Math.max(...normalize.mock.contexts.map((text) => text.length))).toBe(30);
	},
);

test.each([
	["changedFields", Array(101).fill(0)],
	["fieldTimes", { ...Array(101).fill(0) }],
])("too many %s make one error, not one for each entry", (name, value) => {
	const edit = { actionId: buildClient().id, [name]: value };
	expect(validateInput(editSchema, edit).errors).toEqual({ [name]: "invalid" });
});
