import { namesOfLines } from "../../src/appointments/lines";
import { getMonthReport } from "../../src/finance/report";
import { setLineCount } from "../../src/services/lineCounts";
import { buildSeries, editLater, gel } from "../appointments/seriesHelpers";
import { buildAppointment, buildBook, buildLine, buildService } from "../builders";
import { listField } from "../helpers";

const art = buildService({ name: "Nail art", durationMin: 5, priceCents: 300, addOn: true });
const { services } = buildBook({ services: [gel, art] });

const buildLines = (artCount) => [gel, ...Array(artCount).fill(art)].map((each) => buildLine(each));
const changeCount = (lines, { id: serviceId }, count) =>
	setLineCount(services, lines, { serviceId, count }, (service) => buildLine(service));

test.each([
	[0, 1, "Gel nails, Nail art"],
	[1, 4, "Gel nails, Nail art × 4"],
	[4, 3, "Gel nails, Nail art × 3"],
	[4, 0, "Gel nails"],
	[4, 25, "Gel nails, Nail art × 19"],
])("changing an add-on from %i to %i gives %j", (count, newCount, expected) => {
	expect(namesOfLines(changeCount(buildLines(count), art, newCount))).toBe(expected);
});

test("a service that is chosen after an add-on comes before it", () => {
	expect(namesOfLines(changeCount([buildLine(art)], gel, 1))).toBe("Gel nails, Nail art");
});

test.each([
	[2, 4],
	[4, 2],
])("changing an add-on from %i to %i reaches the later dates of a series", (count, newCount) => {
	const overrides = [0, 1, 2, 3].map(() => ({ services: buildLines(count) }));
	const book = editLater(buildSeries(overrides), { fields: { services: buildLines(newCount) } });
	expect(listField(book, "services").map(({ length }) => length - 1)).toEqual([
		count,
		newCount,
		newCount,
		newCount,
	]);
});

test("a report counts each time that an add-on was sold", () => {
	const visit = buildAppointment({
		start: "2027-01-05T10:00",
		status: "completed",
		services: buildLines(4),
	});
	expect(
		getMonthReport(buildBook({ services: [gel, art], appointments: [visit] }), "2027-01").services,
	).toMatchObject([
		{ name: "Gel nails", isAddOn: false, count: 1, revenueCents: 4000 },
		{ name: "Nail art", isAddOn: true, count: 4, revenueCents: 1200 },
	]);
});
