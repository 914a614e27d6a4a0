import { usualServicesOf } from "../../src/appointments/usualServices";
import { buildBook, buildClient, buildLine, buildAppointment, buildService } from "../builders";

const ana = buildClient();
const gel = buildService();
const brows = buildService({ name: "Brows" });

const buildBooking = (start, status, ...services) =>
	buildAppointment({ start, status, clientId: ana.id, services: services.map(buildLine) });
const getUsualServices = (appointments, services = [gel, brows]) =>
	usualServicesOf(buildBook({ appointments, services }), ana.id);

test("the usual services are those of the last completed visit", () => {
	expect(
		getUsualServices([
			buildBooking("2026-10-01T10:00", "completed", gel),
			buildBooking("2026-11-01T10:00", "completed", brows, gel),
			buildBooking("2026-12-01T10:00", "no_show", gel),
			buildBooking("2027-02-01T10:00", "scheduled", gel),
		]),
	).toEqual([brows, gel]);
});

test("they have today's prices", () => {
	const visit = buildBooking("2026-11-01T10:00", "completed", gel);
	expect(getUsualServices([visit], [{ ...gel, priceCents: 5000 }])).toMatchObject([
		{ priceCents: 5000 },
	]);
});

test("archived and deleted services are left out", () => {
	const visit = buildBooking("2026-11-01T10:00", "completed", gel, brows, buildService());
	expect(getUsualServices([visit], [{ ...gel, archived: true }, brows])).toEqual([brows]);
});

test("without a completed visit the latest booking is used", () => {
	expect(
		getUsualServices([
			buildBooking("2026-11-01T10:00", "scheduled", brows),
			buildBooking("2026-12-01T10:00", "cancelled", gel),
		]),
	).toEqual([brows]);
});

test("a new client has none", () => {
	expect(getUsualServices([])).toEqual([]);
});
