import { planBooking } from "../../src/appointments/booking";
import { getExtensionPattern, getSeriesPattern } from "../../src/appointments/seriesPattern";
import { planClientDeletion } from "../../src/clients/clients";
import { buildBook, buildLine, createEditContext } from "../builders";
import {
	applyPlan,
	getPlanError,
	listAppointments,
	listField,
	listStarts,
	putRecord,
	saveBooking,
	toInstant,
	toLocalTime,
} from "../helpers";
import {
	addOtherAppointment,
	ana,
	art,
	buildExtension,
	buildMove,
	buildSeries,
	buildSeriesEdit,
	editLater,
	gel,
	STARTS,
} from "./seriesHelpers";

const getLastDate = (book) => listAppointments(book).findLast(({ seriesId }) => seriesId);
const extendSeries = (book) => saveBooking(book, buildExtension(book, getLastDate(book)));
const getNextPattern = (book) => getExtensionPattern(book, getLastDate(book));

/** Five Wednesdays at 15:00, the last on 3 February. */
const wednesdays = saveBooking(buildBook({ clients: [ana], services: [gel] }), {
	fields: {
		clientId: ana.id,
		start: toInstant("2027-01-06T15:00"),
		services: [buildLine(gel)],
		customPriceCents: 3000,
		notes: "Short almond",
	},
	repeat: { everyWeeks: 1, months: 1 },
});
const withoutPatterns = (book) => ({ ...book, seriesPatterns: buildBook().seriesPatterns });

test("a derived pattern has each field's commonest value", () => {
	const { book, originalRecord } = buildSeries(
		{
			0: { start: "2027-03-04T10:00", notes: "First visit" },
			1: { start: "2027-03-12T16:00", services: [buildLine(art)] },
			3: { priceCents: 0 },
		},
		{ notes: "Red", priceCents: 3000, customPrice: true },
	);
	expect(getSeriesPattern(book, originalRecord)).toMatchObject({
		start: toInstant(STARTS[1]),
		everyWeeks: 1,
		services: [{ serviceId: gel.id }],
		customPriceCents: 3000,
		notes: "Red",
	});
});

describe.each([
	["a stored", wednesdays],
	["a derived", withoutPatterns(wednesdays)],
])("extending a series with %s pattern", (_, book) => {
	const editLastDate = (fields) =>
		saveBooking(book, { originalRecord: getLastDate(book), fields, hoursAgreed: true });

	test("ignores the one-off changes of its last date", () => {
		const start = toInstant("2027-02-05T17:00");
		const extended = extendSeries(editLastDate({ start, customPriceCents: null, notes: "Late" }));
		expect(
			listAppointments(extended)
				.slice(5)
				.map((date) => [toLocalTime(date.start), date.priceCents, date.notes]),
		).toEqual(
			["02-10", "02-17", "02-24", "03-03", "03-10"].map((day) => [
				`2027-${day}T15:00`,
				3000,
				"Short almond",
			]),
		);
	});

	test.each(["01-28", "01-30", "02-02", "02-06", "02-07"])(
		"continues on 10 February after its last date moved to %s",
		(day) => {
			const moved = editLastDate({ start: toInstant(`2027-${day}T10:00`) });
			expect(toLocalTime(getNextPattern(moved).start)).toBe("2027-02-10T15:00");
		},
	);

	test("follows an edit of this and later dates, although most dates are earlier", () => {
		const fields = { start: toInstant("2027-01-28T11:00"), customPriceCents: 3500 };
		const edited = editLater({ book, originalRecord: listAppointments(book)[3] }, { fields });
		expect(getNextPattern(edited)).toMatchObject({
			start: toInstant("2027-02-11T11:00"),
			customPriceCents: 3500,
		});
	});

	test("twice from the same last date adds each date once", () => {
		const request = buildExtension(book, getLastDate(book));
		expect(saveBooking(saveBooking(book, request), request).appointments.size).toBe(10);
	});
});

test("an extension charges today's prices where the series has no custom one", () => {
	const book = putRecord(buildSeries().book, "services", { ...gel, priceCents: 4500 });
	expect(listField(extendSeries(book), "priceCents").slice(3, 5)).toEqual([4000, 4500]);
});

test("an extension lists a taken first date like any other", () => {
	const { book } = addOtherAppointment(buildSeries(), "2027-04-02T10:00");
	expect(
		getPlanError(book, buildExtension(book, getLastDate(book))).placement.conflicts,
	).toMatchObject([{ appointment: { start: toInstant("2027-04-02T10:00") } }]);
});

test("an extension refills the day that a series left when it moved back by one interval", () => {
	const series = { book: wednesdays, originalRecord: listAppointments(wednesdays)[0] };
	const moved = editLater(series, buildMove("2026-12-30T15:00"));
	expect(listStarts(extendSeries(moved)).slice(4, 6)).toEqual([
		"2027-01-27T15:00",
		"2027-02-03T15:00",
	]);
});

test("deleting a client deletes the pattern of her series", () => {
	const plan = planClientDeletion(wednesdays, ana.id, toInstant("2027-01-07T08:00"));
	const books = [wednesdays, applyPlan(wednesdays, plan)];
	expect(books.map(({ seriesPatterns }) => seriesPatterns.size)).toEqual([1, 0]);
});

test("an edit of a series with a stored pattern reads no month before its own", () => {
	const firstMonths = [];
	const appointments = wednesdays.appointments.trackReads(({ first }) => firstMonths.push(first));
	const series = { book: wednesdays, originalRecord: listAppointments(wednesdays)[2] };
	const request = buildSeriesEdit(series, buildMove("2027-01-21T11:00"));
	planBooking({ ...wednesdays, appointments }, createEditContext(), request);
	expect(firstMonths.sort()[0]).toBe("2027-01");
});
