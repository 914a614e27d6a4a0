import { validateRecord } from "../../src/records/validate";
import { collections } from "../../src/records/collections";
import { InputProblem } from "../../src/records/problems";
import { buildClient, buildLine, buildAppointment, buildOwner, builders } from "../builders";

const problemsOf = (kind, fields) =>
	validateRecord(kind, { ...(kind === "owner" ? buildOwner() : builders[kind]()), ...fields })
		.errors;

test.each(collections)("a checked record of %s passes again unchanged", (kind) => {
	const record = builders[kind]();
	expect(validateRecord(kind, record)).toEqual({ ok: true, value: record });
});

test.each([
	["clients", { name: "   " }, { name: "required" }],
	["clients", { name: undefined }, { name: "required" }],
	["clients", { name: 7 }, { name: "invalid" }],
	["clients", { name: "a".repeat(81) }, { name: "nameTooLong" }],
	["clients", { name: "💅".repeat(80) }, undefined],
	["clients", { phone: "12345" }, { phone: "phoneInvalid" }],
	["clients", { phone: "call me 555" }, { phone: "phoneInvalid" }],
	["clients", { phone: "------" }, { phone: "phoneInvalid" }],
	["clients", { notes: "a".repeat(5001) }, { notes: "notesTooLong" }],
	["clients", { birthday: "--02-29" }, undefined],
	["clients", { birthday: "1991-02-29" }, { birthday: "dateInvalid" }],
	["clients", { updatedAt: "0000-01-01T00:00:00Z" }, { updatedAt: "dateInvalid" }],
	["services", { durationMin: 4 }, { durationMin: "durationRange" }],
	[
		"services",
		{ durationMin: 601, priceCents: -1 },
		{ durationMin: "durationRange", priceCents: "priceRange" },
	],
	["services", { priceCents: 100_000_000 }, undefined],
	["services", { priceCents: 100_000_001 }, { priceCents: "priceRange" }],
	["services", { priceCents: null }, { priceCents: "required" }],
	[
		"services",
		{ priceCents: new InputProblem("numberAmbiguous") },
		{ priceCents: "numberAmbiguous" },
	],
	["supplies", { quantity: -0.1 }, { quantity: "quantityRange" }],
	[
		"supplies",
		{ lowStockThreshold: new InputProblem("numberInvalid") },
		{ lowStockThreshold: "numberInvalid" },
	],
	["appointments", { clientId: null }, { clientId: "required" }],
	["appointments", { services: [] }, { services: "servicesRequired" }],
	[
		"appointments",
		{ services: Array.from({ length: 21 }, () => buildLine()) },
		{ services: "tooManyServices" },
	],
	["appointments", { start: "soon" }, { start: "dateInvalid" }],
	["appointments", { end: "2027-01-07T12:00:00.000Z" }, { end: "endMismatch" }],
	["timeOff", { endTime: "11:00" }, { endTime: "endBeforeStart" }],
	["owner", { workEnd: "08:00" }, { workEnd: "endBeforeStart" }],
	["owner", { workEnd: "00:00" }, undefined],
	["owner", { currency: "ABC" }, { currency: "currencyUnknown" }],
])("%s with case %#", (kind, fields, errors) => {
	expect(problemsOf(kind, fields)).toEqual(errors);
});

test("pasted and unstorable characters are cleaned away", () => {
	const client = buildClient({
		name: "  Zoe\u0308\u0000 \n Martin\ud83d",
		phone: "\u202d+1 202\u2011555-0100\u202c",
		notes: " \r\n",
	});
	expect(client).toMatchObject({ name: "Zoë Martin", phone: "+1 202-555-0100", notes: null });
});

test("an instant with an offset is kept as UTC with milliseconds", () => {
	const { value } = validateRecord("appointments", {
		...buildAppointment(),
		start: "2027-01-07T05:00:00-05:00",
	});
	expect(value.start).toBe("2027-01-07T10:00:00.000Z");
});
