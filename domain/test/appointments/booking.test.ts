import { randomUUID } from "node:crypto";
import { InputProblem } from "../../src/records/problems";
import {
	buildBook,
	buildClient,
	buildLine,
	buildAppointment,
	buildService,
	buildTimeOff,
} from "../builders";
import {
	buildAppointmentAt,
	getPlanError,
	listAppointments,
	listField,
	listStarts,
	putRecord,
	saveBooking,
	toInstant,
} from "../helpers";

const ana = buildClient();
const gel = buildService();
const art = buildService({ name: "Nail art", durationMin: 30, priceCents: 1550 });
const emptyAgenda = buildBook({ clients: [ana], services: [gel, art] });
const existing = buildAppointment({
	start: "2027-01-07T10:00",
	clientId: ana.id,
	services: [buildLine(gel)],
});
const book = putRecord(emptyAgenda, "appointments", existing);

const buildRequest = (start, fields = {}) => ({
	fields: { clientId: ana.id, start: toInstant(start), services: [buildLine(gel)], ...fields },
});
const createBooking = (fields) =>
	listAppointments(saveBooking(emptyAgenda, buildRequest("2027-01-07T10:00", fields)))[0];
const editExisting = (source, fields) =>
	saveBooking(source, { originalRecord: existing, fields }).appointments.get(existing.id);

describe("a new appointment", () => {
	test("takes the summed minutes and price of its services", () => {
		expect(createBooking({ services: [buildLine(gel), buildLine(art)] })).toMatchObject({
			status: "scheduled",
			end: toInstant("2027-01-07T11:30"),
			priceCents: 5550,
		});
	});

	test.each([
		[0, 0],
		[3500, 3500],
		[null, 4000],
	])("with custom price %j costs %i", (customPriceCents, expected) => {
		expect(createBooking({ customPriceCents }).priceCents).toBe(expected);
	});

	test.each([
		[{ clientId: "required" }, { clientId: null }],
		[{ services: "servicesRequired" }, { services: [] }],
		[{ priceCents: "priceRange" }, { customPriceCents: -1 }],
		[{ priceCents: "numberAmbiguous" }, { customPriceCents: new InputProblem("numberAmbiguous") }],
		[
			{ "services.0.durationMin": "durationRange" },
			{ services: [{ ...buildLine(), durationMin: 1e20 }] },
		],
		[
			{ "services.0.durationMin": "required" },
			{ services: [{ ...buildLine(), durationMin: null }] },
		],
	])("is refused with %j", (errors, fields) => {
		expect(getPlanError(emptyAgenda, buildRequest("2027-01-07T10:00", fields))).toEqual({
			kind: "invalid",
			errors,
		});
	});

	test("is refused if its client was deleted while the editor was open", () => {
		expect(getPlanError(buildBook(), buildRequest("2027-01-07T10:00"))).toEqual({
			kind: "clientDeleted",
		});
	});

	test("may be in the past", () => {
		expect(listStarts(saveBooking(emptyAgenda, buildRequest("2026-12-01T10:00")))).toEqual([
			"2026-12-01T10:00",
		]);
	});
});

describe("a client created inline", () => {
	const newClient = { name: " Bea  Ruiz ", phone: "+1 202-555-0100" };

	test("is saved with the appointment", () => {
		const result = saveBooking(emptyAgenda, { ...buildRequest("2027-01-07T10:00"), newClient });
		const [clientId] = listField(result, "clientId");
		expect(result.clients.get(clientId)).toMatchObject({
			name: "Bea Ruiz",
			phone: "+1 202-555-0100",
		});
	});

	test("has its problems reported together with the appointment's", () => {
		const request = {
			...buildRequest("2027-01-07T10:00", { services: [] }),
			newClient: { name: "", phone: "12" },
		};
		expect(getPlanError(emptyAgenda, request).errors).toEqual({
			"newClient.name": "required",
			"newClient.phone": "phoneInvalid",
			services: "servicesRequired",
		});
	});

	test("is created once when Save is tapped twice", () => {
		const request = { ...buildRequest("2027-01-07T10:00"), id: randomUUID(), newClient };
		const result = saveBooking(saveBooking(buildBook(), request), request);
		expect([result.appointments.size, result.clients.size]).toEqual([1, 1]);
	});
});

describe("with 10:00 to 11:00 booked", () => {
	test.each(["09:01", "10:00", "10:30", "10:59"])("%s is blocked by that appointment", (time) => {
		expect(getPlanError(book, buildRequest(`2027-01-07T${time}`))).toMatchObject({
			kind: "clash",
			clash: { conflictingAppointment: existing },
		});
	});

	test.each(["09:00", "11:00"])("%s only touches it and is saved", (time) => {
		expect(saveBooking(book, buildRequest(`2027-01-07T${time}`)).appointments.size).toBe(2);
	});

	test("cancelling it frees 10:30", () => {
		const cancelled = saveBooking(book, { originalRecord: existing, status: "cancelled" });
		expect(getPlanError(cancelled, buildRequest("2027-01-07T10:30"))).toBeUndefined();
	});

	test("moving it to 10:15 does not clash with itself", () => {
		expect(editExisting(book, { start: toInstant("2027-01-07T10:15") }).end).toBe(
			toInstant("2027-01-07T11:15"),
		);
	});

	test.each([
		["moved", { start: toInstant("2027-01-07T09:15") }],
		["lengthened", { services: [buildLine(gel), buildLine(art)] }],
	])("the 09:00 appointment cannot be %s into it", (_, fields) => {
		const originalRecord = buildAppointmentAt("2027-01-07T09:00");
		expect(
			getPlanError(putRecord(book, "appointments", originalRecord), { originalRecord, fields })
				.clash.conflictingAppointment,
		).toBe(existing);
	});
});

describe("outside working hours", () => {
	const lateRequest = buildRequest("2027-01-07T17:30");
	const lateBook = saveBooking(emptyAgenda, { ...lateRequest, hoursAgreed: true });
	const [late] = listAppointments(lateBook);

	test("a booking asks first", () => {
		expect(getPlanError(emptyAgenda, lateRequest)).toEqual({
			kind: "askHours",
			conflict: { kind: "outsideHours", hours: { start: "09:00", end: "18:00" } },
		});
	});

	test("a move into time off asks first", () => {
		const lunch = buildTimeOff();
		const request = { originalRecord: existing, fields: { start: toInstant("2027-01-07T11:30") } };
		expect(getPlanError(putRecord(book, "timeOff", lunch), request).conflict).toEqual({
			kind: "timeOff",
			timeOff: lunch,
		});
	});

	test("a clash is reported before the question", () => {
		expect(getPlanError(lateBook, lateRequest).kind).toBe("clash");
	});

	test.each([{ status: "completed" }, { fields: { notes: "Red" } }])(
		"%j does not ask again",
		(edit) => {
			expect(getPlanError(lateBook, { originalRecord: late, ...edit })).toBeUndefined();
		},
	);
});

describe("saving an existing appointment", () => {
	test("keeps its snapshots after the service has changed", () => {
		const changed = putRecord(book, "services", {
			...gel,
			name: "Gel",
			durationMin: 90,
			priceCents: 5000,
		});
		expect(editExisting(changed, { notes: "Red" })).toEqual({ ...existing, notes: "Red" });
	});

	test.each([3500, 4000])(
		"keeps a custom price of %i when a service is added",
		(customPriceCents) => {
			const priced = saveBooking(book, { originalRecord: existing, fields: { customPriceCents } });
			expect(
				editExisting(priced, { services: [...existing.services, buildLine(art)] }).priceCents,
			).toBe(customPriceCents);
		},
	);

	test("charges the services again once the custom price is cleared", () => {
		const priced = saveBooking(book, { originalRecord: existing, fields: { customPriceCents: 0 } });
		expect(editExisting(priced, { customPriceCents: null }).priceCents).toBe(4000);
	});

	test("with changed minutes moves the end and keeps the price", () => {
		const services = [{ ...existing.services[0], durationMin: 75 }];
		expect(editExisting(book, { services })).toMatchObject({
			end: toInstant("2027-01-07T11:15"),
			priceCents: 4000,
		});
	});

	test("keeps a change that synced in while the editor was open", () => {
		const synced = putRecord(book, "appointments", { ...existing, notes: "From the tablet" });
		expect(editExisting(synced, { customPriceCents: 100 })).toMatchObject({
			notes: "From the tablet",
			priceCents: 100,
		});
	});

	test("is blocked if it was deleted meanwhile and its time taken", () => {
		const synced = putRecord(emptyAgenda, "appointments", buildAppointmentAt("2027-01-07T10:00"));
		expect(getPlanError(synced, { originalRecord: existing, recreationAgreed: true }).kind).toBe(
			"clash",
		);
	});
});
