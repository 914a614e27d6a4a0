import { act, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { buildClient, buildAppointment } from "../../../domain/test/builders";
import { launchSignedIn, listServerRecords, setUpPhoneTests } from "../setup/phoneApp";
import { advanceTime, pressButton, queryButton, queryHeading } from "../setup/userActions";

setUpPhoneTests();

const ana = buildClient({ name: "Ana Test" });
const bea = buildClient({ name: "Bea Test" });
const draggedAppointment = buildAppointment({ clientId: ana.id, start: "2027-01-07T10:00" });
const otherAppointment = buildAppointment({ clientId: bea.id, start: "2027-01-07T14:00" });

const pageKeys = { Day: "day 2027-01-07", Week: "week 2027-01-03", Month: "month 2027-01-01" };

beforeEach(() =>
	launchSignedIn({ clients: [ana, bea], appointments: [draggedAppointment, otherAppointment] }),
);

const getCardRect = () => StyleSheet.flatten(queryButton(/^Ana Test, /).props.style);

function getSyncedStart() {
	const appointments = listServerRecords("appointments");
	return new Date(appointments.find(({ id }) => id === draggedAppointment.id).start);
}

async function fireGesture(testId, events) {
	await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
	await advanceTime();
}

function fireDrag(origin, target, { view = "Day", finalState = State.END }) {
	return fireGesture(`cardDrag ${pageKeys[view]}`, [
		{ state: State.BEGAN, ...origin },
		{ state: State.ACTIVE, ...origin },
		{ state: State.ACTIVE, ...target },
		{ state: finalState, ...target },
	]);
}

/** The card is one hour high and one day wide, which gives the grid's scale. */
function dragCard({ hours = 0, days = 0, ...options }) {
	const { left, top, width, height } = getCardRect();
	const origin = { x: left + width / 2, y: top + height / 2 };
	return fireDrag(origin, { x: origin.x + days * width, y: origin.y + hours * height }, options);
}

const fireSwipe = (view, translationX) =>
	fireGesture(`periodSwipe ${pageKeys[view]}`, [{ state: State.END, translationX }]);

test("dragging a card down moves the appointment to a later slot", async () => {
	await dragCard({ hours: 1.5 });

	expect(queryButton(/^Ana Test, 11:30/)).toBeVisible();
	expect(getSyncedStart()).toEqual(new Date(2027, 0, 7, 11, 30));
});

test("dragging a card sideways in the Week view changes its day", async () => {
	await pressButton("Week");
	await dragCard({ days: 1, view: "Week" });

	expect(getSyncedStart()).toEqual(new Date(2027, 0, 8, 10));
});

test.each([
	["left", 0, -6],
	["right", 1, 6],
])("in Week, a card held at its %s edge stays after a 6-point wobble", async (_, edge, wobble) => {
	await pressButton("Week");
	const { left, top, width } = getCardRect();
	const origin = { x: left + edge * width, y: top + 20 };
	await fireDrag(origin, { x: origin.x + wobble, y: origin.y + wobble }, { view: "Week" });

	expect(queryHeading("Appointment")).toBeVisible();
	expect(getSyncedStart()).toEqual(new Date(2027, 0, 7, 10));
});

test("a drop on a booked slot is blocked", async () => {
	await dragCard({ hours: 4 });

	expect(queryHeading(/is already booked$/)).toBeVisible();
	expect(getSyncedStart()).toEqual(new Date(2027, 0, 7, 10));
});

test("a drag that the system cancels moves nothing", async () => {
	await dragCard({ hours: 1.5, finalState: State.CANCELLED });

	expect(screen.queryByTestId("dropPreview")).toBeNull();
	expect(getSyncedStart()).toEqual(new Date(2027, 0, 7, 10));
});

test("a long press with no movement opens the appointment", async () => {
	await dragCard({});

	expect(queryHeading("Appointment")).toBeVisible();
});

test("only a touch on a card can start a drag", () => {
	const { left, top } = getCardRect();
	const { onTouchesDown } = getByGestureTestId(`cardDrag ${pageKeys.Day}`).handlers;
	const stateManager = { fail: jest.fn() };

	onTouchesDown({ changedTouches: [{ x: left + 10, y: top + 10 }] }, stateManager);
	expect(stateManager.fail).not.toHaveBeenCalled();
	onTouchesDown({ changedTouches: [{ x: left + 10, y: top - 10 }] }, stateManager);
	expect(stateManager.fail).toHaveBeenCalledTimes(1);
});

test("Babel compiles the drag's callbacks to worklets, which stateManager.fail requires", () => {
	expect(getByGestureTestId(`cardDrag ${pageKeys.Day}`).handlers.isWorklet).not.toContain(false);
});

test.each([
	["Day", -120, "Fri, Jan 8"],
	["Day", 120, "Wed, Jan 6"],
	["Day", -25, "Thu, Jan 7"],
	["Week", -120, "Jan 10 – 16"],
	["Month", -120, "February 2027"],
])("in the %s view, a swipe of %i points shows %s", async (view, translationX, expectedTitle) => {
	await pressButton(view);
	await fireSwipe(view, translationX);

	expect(queryButton(`Go to date: ${expectedTitle}`)).toBeVisible();
});
