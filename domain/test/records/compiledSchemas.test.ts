import fc from "fast-check";
import * as z from "zod/mini";
import { declarations, recordTypes } from "../../src/records/collections";
import { PARSES_BEFORE_COMPILING, selectFastestSchema } from "../../src/records/compiledSchemas";
import { buildOwner, builders } from "../builders";

const fieldValues = fc.oneof(
	fc.jsonValue({ maxDepth: 2 }),
	fc.integer({ min: -1, max: 700 }),
	fc.constantFrom(
		undefined,
		" Ana\u200b  Ruiz\r\n",
		"415.555.0166",
		"2027-02-30",
		"2027-01-09",
		"2027-01-09T10:00:00+02:00",
		"09:30",
		"AD25B39A-85B3-435E-9B64-5DA144A670E9",
	),
);

function describeParse(schema, input) {
	const { data, error } = schema.safeParse(input, { reportInput: true });
	return { data, issues: error?.issues };
}

test.each(recordTypes)("the compiled schema of %s parses like the original", (kind) => {
	const { schema } = declarations[kind];
	const compiled = z.compile(schema, { strict: true });
	const record = kind === "owner" ? buildOwner() : builders[kind]();
	fc.assert(
		fc.property(fc.constantFrom(...Object.keys(record)), fieldValues, (name, value) => {
			const input = { ...record, [name]: value };
			expect(describeParse(compiled, input)).toEqual(describeParse(schema, input));
		}),
	);
});

test("a schema is compiled only once it has been used often", () => {
	const schema = z.object({ name: z.string() });
	const selected = Array.from({ length: PARSES_BEFORE_COMPILING + 2 }, () =>
		selectFastestSchema(schema),
	);
	expect(selected.lastIndexOf(schema)).toBe(PARSES_BEFORE_COMPILING - 1);
	expect(new Set(selected).size).toBe(2);
});
