import { planBooking } from "@halfmoon/domain/appointments/booking";
import { shiftMonth } from "@halfmoon/domain/calendar/days";
import { buildAppointment, buildClient, buildLine } from "../../domain/test/builders";
import { NotDownloadedError } from "../../mobile/src/services/sync/errors";
import { ANA, buildList, createHarness, dropRequests } from "./harness";

const client = buildClient();
/** One on the 15th of each month, from 2024-01 to 2027-12, which the server stored oldest first. */
const appointments = buildList(48, (index) =>
	buildAppointment({ clientId: client.id, start: `${shiftMonth("2024-01", index)}-15T10:00Z` }),
);
const records = { pageSize: 5, clients: [client], appointments };
const isHistoryPull = ({ name, args }) => name === "sync" && Boolean(args[1].datedBefore);

const bookAppointment = (phone, start) =>
	phone.runPlanner((book, context) =>
		planBooking(book, context, {
			fields: {
				clientId: client.id,
				start: new Date(start).toISOString(),
				services: [buildLine()],
			},
			hoursAgreed: true,
		}),
	);

describe("during a first download", () => {
	async function signInWith(apiOptions) {
		const phone = await createHarness(records).addPhone(null);
		Object.assign(phone.api, apiOptions);
		await phone.signIn(ANA);
		return phone;
	}

	test("last month, this month and the future arrive before any history", async () => {
		const phone = await signInWith({ intercept: dropRequests(isHistoryPull) });
		expect(new Set(phone.state().book.appointments.all())).toEqual(
			new Set(appointments.slice(-13)),
		);
	});

	test("Save refuses every date until the future has arrived, also after a restart", async () => {
		const phone = await signInWith({
			intercept: dropRequests(({ name, args }) => name === "sync" && args[1].since),
		});
		await expect(bookAppointment(phone, "2027-11-15T10:00Z")).rejects.toThrow(NotDownloadedError);
		await phone.restart();
		await expect(bookAppointment(phone, "2027-11-15T10:00Z")).rejects.toThrow(NotDownloadedError);
		expect(phone.state().waitingCount).toBe(0);
	});

	test("Save checks this month while history is missing", async () => {
		const phone = await signInWith({ intercept: dropRequests(isHistoryPull) });
		expect(await bookAppointment(phone, "2027-01-15T10:00Z")).toMatchObject({
			error: { kind: "clash" },
		});
		expect(await bookAppointment(phone, "2027-01-15T12:00Z")).toMatchObject({ ok: true });
	});

	test("Save refuses a past date while history is missing", async () => {
		const phone = await signInWith({ intercept: dropRequests(isHistoryPull) });
		await expect(bookAppointment(phone, "2025-03-15T10:00Z")).rejects.toThrow(NotDownloadedError);
	});

	test("Save waits for dates that are about to arrive", async () => {
		const phone = await signInWith({ delayMs: 300 });
		expect(phone.state().book.appointments.size).toBe(0);
		const outcome = await phone.runPlanner((book) => ({ error: book.appointments.all().length }));
		expect(outcome.error).toBe(appointments.length);
	});
});

test("Save after launch reads only the month that it needs from disk", async () => {
	const { addPhone, clock } = createHarness(records);
	const phone = await addPhone();
	await clock.until(phone.launch());
	const unreadAtLaunch = [...phone.state().unreadMonths];

	expect(await bookAppointment(phone, "2027-06-15T10:00Z")).toMatchObject({
		error: { kind: "clash" },
	});
	expect(await bookAppointment(phone, "2027-06-15T12:00Z")).toMatchObject({ ok: true });
	expect(unreadAtLaunch.filter((month) => !phone.state().unreadMonths.has(month))).toEqual([
		"2027-06",
	]);
});

test("Save refuses only the month that was damaged on disk, until it is pulled again", async () => {
	const phone = await createHarness(records).addPhone();
	phone.disk.values.set(
		[...phone.disk.values.keys()].find((key) => key.includes("/2027-06/")),
		"corrupt",
	);
	phone.api.offline = true;
	await phone.restart();
	await expect(bookAppointment(phone, "2027-06-15T10:00Z")).rejects.toThrow(NotDownloadedError);
	expect(await bookAppointment(phone, "2027-08-15T12:00Z")).toMatchObject({ ok: true });

	await phone.reconnect();
	expect(await bookAppointment(phone, "2027-06-15T10:00Z")).toMatchObject({
		error: { kind: "clash" },
	});
});
