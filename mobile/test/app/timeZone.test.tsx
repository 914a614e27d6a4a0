import { buildAppointment, buildClient } from "../../../domain/test/builders";
import { launchSignedIn, listServerRecords, setUpPhoneTests } from "../setup/phoneApp";
import {
	advanceTime,
	fillFields,
	getField,
	openTab,
	pickValue,
	pressButton,
	queryButton,
	setAppState,
} from "../setup/userActions";
import { getVisibleText } from "../setup/visibleText";

setUpPhoneTests();

// As in Hermes: a new formatter follows the phone's zone, and `Date` keeps the zone of the launch.
let phoneTimeZone;
const { DateTimeFormat } = Intl;
jest
	.spyOn(Intl, "DateTimeFormat")
	.mockImplementation(
		(locale, options) => new DateTimeFormat(locale, { timeZone: phoneTimeZone, ...options }),
	);

async function returnInTimeZone(timeZone) {
	await setAppState("background");
	phoneTimeZone = timeZone;
	await setAppState("active");
}

async function launchInNewYork(appointmentFields) {
	jest.setSystemTime(new Date("2027-01-07T13:00Z"));
	const client = buildClient();
	const appointment = buildAppointment({
		clientId: client.id,
		start: "2027-01-07T17:20Z",
		...appointmentFields,
	});
	await launchSignedIn({ clients: [client], appointments: [appointment] });
	await returnInTimeZone("America/New_York");
}

test("the agenda shows the new zone's times on returning to the app", async () => {
	await launchInNewYork();
	expect(getVisibleText()).toContain("12:20");
	await returnInTimeZone("America/Denver");

	expect(getVisibleText()).toContain("10:20");
});

test("a change of zone in the foreground is picked up too", async () => {
	await launchInNewYork();
	phoneTimeZone = "America/Denver";
	await advanceTime(15_000);

	expect(getVisibleText()).toContain("10:20");
});

test("an appointment that moves to the next day leaves the memoized agenda", async () => {
	await launchInNewYork();
	expect(getVisibleText()).toContain("Ana Test");
	await returnInTimeZone("Asia/Tokyo");

	expect(getVisibleText()).not.toContain("Ana Test");
});

test("a visit that moves to the previous month leaves the open report", async () => {
	await launchInNewYork({ start: "2027-01-01T05:30Z", status: "completed" });
	await openTab("Finance");
	await pressButton("Reports");
	expect(getVisibleText()).toContain("Ana Test");
	await returnInTimeZone("America/Denver");

	expect(getVisibleText()).not.toContain("Ana Test");
});

describe("an editor that was open during the change", () => {
	beforeEach(async () => {
		await launchInNewYork();
		await pressButton(/Ana Test/);
		await pressButton(/^12:20/);
		await pressButton("Notes");
		await fillFields({ Notes: "Almond shape" });
		await returnInTimeZone("America/Denver");
	});

	test("keeps its draft and shows the new zone's time", () => {
		expect(getField("Notes")).toHaveDisplayValue("Almond shape");
		expect(queryButton(/^Start: 10:20/)).toBeVisible();
	});

	test("saves a picked time in the new zone", async () => {
		await pickValue("Start", new Date(2027, 0, 7, 11));
		await pressButton("Save");

		expect(listServerRecords("appointments")).toMatchObject([
			{ start: "2027-01-07T18:00:00.000Z", notes: "Almond shape" },
		]);
	});
});
