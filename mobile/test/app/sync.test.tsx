import { LONG_POLL_MS } from "@halfmoon/domain/wire/pullQuery";
import { fireEventAsync, screen, within } from "@testing-library/react-native";
import { NativeModules, Platform, RefreshControl } from "react-native";
import { buildClient, buildAppointment, buildService } from "../../../domain/test/builders";
import { nativePicker } from "../setup/nativePicker";
import {
	getServer,
	launchSignedIn,
	listServerRecords,
	putServerRecords,
	setNetworkConnected,
	setUpPhoneTests,
} from "../setup/phoneApp";
import { advanceTime, pressButton, queryButton, setAppState } from "../setup/userActions";

setUpPhoneTests();

const client = buildClient();
const booking = { clients: [client], appointments: [buildAppointment({ clientId: client.id })] };
const getRefreshControl = () =>
	within(screen.getByTestId("agendaPage")).UNSAFE_getByType(RefreshControl);

test("returning to the foreground syncs at once", async () => {
	await launchSignedIn();
	await setAppState("background");
	putServerRecords(booking);
	await advanceTime(3 * LONG_POLL_MS);
	expect(queryButton(/^Ana Test, /)).toBeNull();

	await setAppState("active");
	expect(queryButton(/^Ana Test, /)).toBeVisible();
});

test("pull-to-refresh syncs and then stops its spinner", async () => {
	// An answered long poll would bring the booking without a refresh.
	jest.spyOn(getServer().calls, "waitForChanges").mockReturnValue(new Promise(() => {}));
	await launchSignedIn();
	putServerRecords(booking);
	await advanceTime();
	expect(queryButton(/^Ana Test, /)).toBeNull();

	await fireEventAsync(getRefreshControl(), "refresh");
	await advanceTime();

	expect(queryButton(/^Ana Test, /)).toBeVisible();
	expect(getRefreshControl().props.refreshing).toBe(false);
});

test("an edit made in airplane mode is sent when the connection returns", async () => {
	await launchSignedIn(booking);
	await setNetworkConnected(false);
	await pressButton(/^Ana Test, /);
	await pressButton("Mark completed");
	expect(screen.getByText("Offline – changes will sync")).toBeVisible();
	expect(listServerRecords("appointments")).toMatchObject([{ status: "scheduled" }]);

	await setNetworkConnected(true);
	expect(screen.queryByText("Offline – changes will sync")).toBeNull();
	expect(listServerRecords("appointments")).toMatchObject([{ status: "completed" }]);
});

describe("when a sync re-renders the editor under an open date picker", () => {
	beforeEach(async () => {
		await launchSignedIn();
		await pressButton("Add appointment");
		await pressButton("Date: Thu, Jan 7");
		putServerRecords({ services: [buildService()] });
		await advanceTime();
		expect(screen.getByText(/^Gel nails/, { includeHiddenElements: true })).toBeOnTheScreen();
	});

	test("the chosen date is applied", async () => {
		await nativePicker.choose(new Date(2027, 0, 21, 12));

		expect(queryButton("Date: Thu, Jan 21")).toBeVisible();
	});

	test("Cancel changes nothing", async () => {
		await nativePicker.cancel();

		expect(queryButton("Date: Thu, Jan 7")).toBeVisible();
	});

	if (Platform.OS === "android") {
		test("the native dialog is opened once", () => {
			expect(NativeModules.RNCDatePicker.open).toHaveBeenCalledTimes(1);
			expect(NativeModules.RNCDatePicker.dismiss).not.toHaveBeenCalled();
		});
	}
});
