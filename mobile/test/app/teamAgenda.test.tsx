import { act, fireEvent, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { buildAppointment, buildClient, buildTeamMember } from "../../../domain/test/builders";
import * as unavailableRanges from "../../src/components/agenda/UnavailableRanges";
import {
	launchSignedIn,
	putServerRecords,
	setUpPhoneTests,
	waitForInitialTimeZone,
} from "../setup/phoneApp";
import { advanceTime } from "../setup/userActions";

setUpPhoneTests();

/** Seventeen of the 20 columns lie beyond the 328 points that show three. */
const MAX_OFFSET = (17 * 328) / 3;
const client = buildClient({ name: "Ana Test" });
const teamMembers = Array.from({ length: 19 }, (_, index) =>
	buildTeamMember({ name: `Member ${index}`, createdAt: "2026-01-01T00:00:00.000Z" }),
);

// Each column renders `UnavailableRanges` once, so its calls are the column renders.
let columnRenders;

beforeEach(async () => {
	columnRenders = jest.spyOn(unavailableRanges, "UnavailableRanges");
	await launchSignedIn({ clients: [client], teamMembers });
	await advanceTime();
	columnRenders.mockClear();
});

function scrollColumns(x) {
	fireEvent.scroll(screen.getByTestId("columnScroll"), { nativeEvent: { contentOffset: { x } } });
}

test("a booking renders one of 20 columns", async () => {
	await waitForInitialTimeZone();
	columnRenders.mockClear();
	const memberId = teamMembers[7].id;
	putServerRecords({
		appointments: [buildAppointment({ clientId: client.id, start: "2027-01-07T10:00", memberId })],
	});
	await advanceTime();
	await advanceTime();

	const rendered = columnRenders.mock.calls.map(([{ column }]) => column.layout.column);
	expect(rendered).toEqual([{ day: "2027-01-07", memberId }]);
});

test("scrolling sideways renders no column", async () => {
	scrollColumns(500);
	await advanceTime();

	expect(columnRenders).not.toHaveBeenCalled();
});

test.each([
	[0, -120, "Thu, Jan 7"],
	[0, 120, "Wed, Jan 6"],
	[MAX_OFFSET, 120, "Thu, Jan 7"],
	[MAX_OFFSET, -120, "Fri, Jan 8"],
])("from offset %i, a swipe of %i points shows %s", async (offset, translationX, expectedTitle) => {
	scrollColumns(offset);
	const gesture = getByGestureTestId("periodSwipe day 2027-01-07");
	await act(async () => fireGestureHandler(gesture, [{ state: State.END, translationX }]));

	expect(screen.getByLabelText(`Go to date: ${expectedTitle}`)).toBeVisible();
});
