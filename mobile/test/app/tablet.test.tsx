import { act, screen, within } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { buildAppointment, buildClient } from "../../../domain/test/builders";
import { launchApp, launchSignedIn, putServerRecords, setUpPhoneTests } from "../setup/phoneApp";
import {
	advanceTime,
	fillFields,
	getField,
	goBackNatively,
	openTab,
	pressButton,
	queryButton,
	queryHeading,
} from "../setup/userActions";

setUpPhoneTests();

const SYNC_INTERVAL_MS = 11_000;
const PHONE = { width: 390, height: 844 };
/** A small tablet, which is split in landscape only. */
const LANDSCAPE = { width: 1133, height: 744 };
const PORTRAIT = { width: 744, height: 1133 };

const ana = buildClient({ name: "Ana Test" });
const bea = buildClient({ name: "Bea Test" });
const records = {
	clients: [ana, bea],
	appointments: [
		buildAppointment({ clientId: ana.id, start: "2027-01-07T10:00" }),
		buildAppointment({ clientId: bea.id, start: "2027-01-07T11:00" }),
	],
};

async function setDisplaySize(size) {
	await act(async () => Dimensions.set({ window: { ...size, scale: 2, fontScale: 1 } }));
}

const getDetailPane = () => within(screen.getByTestId("detailPane"));
const getOrientation = () => screen.UNSAFE_getAllByType("RNSScreen").at(-1).props.screenOrientation;

async function startDraft() {
	await pressButton("Add appointment");
	await fillFields({ Notes: "Almond shape" });
}

describe.each([
	["phone", PHONE, "portrait_up"],
	["tablet", PORTRAIT, "default"],
])("a %s", (_, size, expectedOrientation) => {
	beforeEach(() => setDisplaySize(size));

	test(`signs in with the orientation ${expectedOrientation}`, async () => {
		await launchApp();

		expect(getOrientation()).toBe(expectedOrientation);
	});

	test(`opens an editor with the orientation ${expectedOrientation}`, async () => {
		await launchSignedIn();
		await pressButton("Add appointment");

		expect(getOrientation()).toBe(expectedOrientation);
	});

	test("keeps a draft when its display widens past the breakpoint", async () => {
		await launchSignedIn(records);
		await startDraft();
		expect(queryButton(/^Ana Test, 10:00/)).toBeNull();
		await setDisplaySize(LANDSCAPE);
		await advanceTime();

		expect(queryButton(/^Ana Test, 10:00/)).toBeVisible();
		expect(getField("Notes")).toHaveDisplayValue("Almond shape");
	});
});

test("a phone that launches in landscape keeps its tabs inside the portrait stack", async () => {
	await setDisplaySize({ width: PHONE.height, height: PHONE.width });
	await launchSignedIn();

	expect(getDetailPane().getByRole("tab", { name: "Agenda" })).toBeVisible();
});

describe("in the split layout", () => {
	beforeEach(async () => {
		await setDisplaySize(LANDSCAPE);
		await launchSignedIn(records);
	});

	test("rotating keeps the agenda's date", async () => {
		await pressButton("Next day");
		await setDisplaySize(PORTRAIT);

		expect(queryButton("Go to date: Fri, Jan 8")).toBeVisible();
	});

	test("a second appointment replaces the first", async () => {
		await pressButton(/^Ana Test, 10:00/);
		await pressButton(/^Bea Test, 11:00/);
		expect(getDetailPane().getByText("Bea Test")).toBeVisible();
		await goBackNatively();

		expect(queryHeading("Appointment")).toBeNull();
	});

	test("the agenda shows an edit that syncs while an appointment is open", async () => {
		await pressButton(/^Ana Test, 10:00/);
		putServerRecords({
			appointments: [buildAppointment({ clientId: bea.id, start: "2027-01-07T12:00" })],
		});
		await advanceTime(SYNC_INTERVAL_MS);

		expect(queryButton(/^Bea Test, 12:00/)).toBeVisible();
	});

	test("Keep editing cancels opening another record", async () => {
		await startDraft();
		await pressButton(/^Bea Test, 11:00/);
		await pressButton("Keep editing");

		expect(getField("Notes")).toHaveDisplayValue("Almond shape");
	});

	test("Discard opens the record that was tapped", async () => {
		await startDraft();
		await pressButton(/^Bea Test, 11:00/);
		await pressButton("Discard");

		expect(queryHeading("Appointment")).toBeVisible();
		expect(getDetailPane().getByText("Bea Test")).toBeVisible();
	});

	test.each([
		["Keep editing", "Agenda"],
		["Discard", "Clients"],
	])("after a tab is tapped beside a draft, %s selects %s", async (answer, expectedTab) => {
		await startDraft();
		await openTab("Clients");
		await pressButton(answer);

		expect(screen.getByRole("tab", { name: expectedTab })).toBeSelected();
	});

	test("the open client is outlined in the list", async () => {
		await openTab("Clients");
		await pressButton(/^Bea Test/);
		const card = within(screen.getByTestId("primaryPane")).getByLabelText("Bea Test");

		expect(card).toContainElement(screen.getByTestId("openRecordOutline"));
	});
});
