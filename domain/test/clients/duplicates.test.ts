import { likelyDuplicate, isSamePhone } from "../../src/clients/duplicates";
import { buildBook, buildClient } from "../builders";

test.each([
	["(202) 555-0102", "+12025550102", true],
	["1-202-555-0102", "+1 202 555 0102", true],
	["07700 900123", "+44 7700 900123", true],
	["0044 7700 900123", "+44 (0)7700 900123", true],
	["555-0102", "+1 202-555-0102", true],
	["(202) 555-0102", "(202) 555-0103", false],
	["(202) 555-0102", "(303) 555-0102", false],
	["+1 202 555 0102", "+51 202 555 0102", false],
	["550102", "202 555 0102", false],
])("%s and %s are one number: %s", (a, b, same) => {
	expect([isSamePhone(a, b), isSamePhone(b, a)]).toEqual([same, same]);
});

describe("a likely duplicate", () => {
	const mother = buildClient({ name: "Inés Peña", phone: "+12025550102" });
	const daughter = buildClient({ name: "Lola Peña", phone: "202 555 0102" });
	const { clients } = buildBook({ clients: [mother, daughter, buildClient({ name: "Kim" })] });
	const find = (name, phone = null, id) => likelyDuplicate(clients, { id, name, phone });

	test("has the name, whatever its case, accents and spaces", () => {
		expect(find("  ines   PENA ")).toBe(mother);
	});

	test("has the number, as it was pasted", () => {
		expect(find("", "\u202d(202) 555–0102\u202c", daughter.id)).toBe(mother);
	});

	test("is the one with both, where two share the number", () => {
		expect(find("Lola Peña", "+12025550102")).toBe(daughter);
		expect(find("Inés Peña", "2025550102")).toBe(mother);
	});

	test("is never the client being edited, nor found from an empty or half-typed draft", () => {
		expect(find("Inés Peña", null, mother.id)).toBeUndefined();
		expect(find("", "")).toBeUndefined();
		expect(find("Ki", "0102")).toBeUndefined();
		expect(find("Someone new", "")).toBeUndefined();
	});
});
