import { fireEvent, screen } from "@testing-library/react-native";
import { Dimensions, StyleSheet } from "react-native";
import { buildAppointment, buildClient } from "../../../domain/test/builders";
import * as unavailableRanges from "../../src/components/agenda/UnavailableRanges";
import {
	launchSignedIn,
	putServerRecords,
	setUpPhoneTests,
	waitForInitialTimeZone,
} from "../setup/phoneApp";
import { advanceTime, pressButton, queryButton } from "../setup/userActions";

setUpPhoneTests();
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

const ana = buildClient({ name: "Ana Test" });
const buildVisit = (start) => buildAppointment({ clientId: ana.id, start });

// Each column renders `UnavailableRanges` once, so its calls are the column renders.
let columnRenders;
const listRenderedDays = () =>
	columnRenders.mock.calls.map(([{ column }]) => column.layout.column.day);

beforeEach(async () => {
	columnRenders = jest.spyOn(unavailableRanges, "UnavailableRanges");
	await launchSignedIn({ clients: [ana], appointments: [buildVisit("2027-01-07T10:00")] });
	await advanceTime();
	columnRenders.mockClear();
});

async function layOutBody(width, height) {
	fireEvent(screen.getByTestId("agendaPage"), "layout", {
		nativeEvent: { layout: { width, height } },
	});
	await advanceTime();
}

const getButtonRect = (name) => StyleSheet.flatten(queryButton(name).props.style);

test("a tap in a free range books the slot under the finger", async () => {
	const event = { nativeEvent: { pageY: 400, locationY: 95 } };
	fireEvent(queryButton(/^Book 11:00/), "pressIn", event);
	fireEvent.press(queryButton(/^Book 11:00/), event);
	await advanceTime();

	expect(queryButton(/^Start: 12:30/)).toBeVisible();
});

test.each([
	["VoiceOver", "accessibilityTap"],
	["TalkBack", "press"],
])("%s books the start of a free range", async (_, eventName) => {
	fireEvent(queryButton(/^Book 11:00/), eventName, { nativeEvent: {} });
	await advanceTime();

	expect(queryButton(/^Start: 11:00/)).toBeVisible();
});

test("preloaded pages are hidden without display: none, which can fail a Yoga assertion", () => {
	const pageStyles = screen
		.getAllByTestId("agendaPage", { includeHiddenElements: true })
		.map(({ props }) => StyleSheet.flatten(props.style));

	expect(pageStyles.map(({ opacity = 1 }) => opacity)).toEqual([1, 0, 0, 0]);
	expect(pageStyles.filter(({ display }) => display === "none")).toEqual([]);
});

test("switching to Week renders none of its columns", async () => {
	await pressButton("Week");

	expect(queryButton(/^Ana Test, Thu, Jan 7/)).toBeVisible();
	expect(listRenderedDays().filter((day) => day < "2027-01-10")).toEqual([]);
});

test("an edit renders only the column that it changes", async () => {
	await waitForInitialTimeZone();
	await pressButton("Week");
	columnRenders.mockClear();
	putServerRecords({ appointments: [buildVisit("2027-01-05T10:00")] });
	await advanceTime();
	await advanceTime();

	expect(listRenderedDays()).toEqual(["2027-01-05"]);
});

test("no page is preloaded while the editor covers the agenda", async () => {
	fireEvent.press(queryButton("Next day"));
	await pressButton("Add appointment");
	await advanceTime();

	expect(listRenderedDays()).toEqual([]);
});

test("the columns fill the measured width, not the window's", async () => {
	await layOutBody(400, 600);
	const { width } = getButtonRect(/^Ana Test, /);
	await layOutBody(500, 600);

	expect(getButtonRect(/^Ana Test, /).width).toBe(width + 100);
});

test("a 9-to-6 week fits an 844-point phone, whose safe areas leave the body 541 points", async () => {
	const spaceAboveGrid = 58;
	await pressButton("Week");
	await layOutBody(390, 541);

	expect(spaceAboveGrid + getButtonRect("Book on Thu, Jan 7").height).toBeLessThan(541);
});
