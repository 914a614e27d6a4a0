import { screen } from "@testing-library/react-native";
import { authenticateAsync } from "expo-local-authentication";
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from "expo-screen-capture";
import { BackHandler, Platform } from "react-native";
import { dialer } from "../../src/services/phone/dialer";
import { launchSignedIn, restartApp, setUpPhoneTests } from "../setup/phoneApp";
import {
	advanceTime,
	fillFields,
	getField,
	openTab,
	pressButton,
	pressControl,
	pressHardwareBack,
	queryHeading,
	setAppState,
} from "../setup/userActions";

jest.mock("expo-screen-capture", () => ({
	allowScreenCaptureAsync: jest.fn(),
	preventScreenCaptureAsync: jest.fn(),
}));

setUpPhoneTests();

beforeEach(async () => {
	authenticateAsync.mockResolvedValue({ success: true });
	await launchSignedIn();
	await openTab("Settings");
	await pressControl("switch", /^App lock/);
	await openTab("Agenda");
	await pressButton("Add appointment");
	await fillFields({ Notes: "Almond shape" });
	authenticateAsync.mockClear().mockResolvedValue({ success: false, error: "user_cancel" });
});

async function leaveAndReturn() {
	await setAppState("background");
	await setAppState("active");
}

async function unlockApp() {
	authenticateAsync.mockResolvedValue({ success: true });
	await pressButton("Unlock");
}

test("returning from the background prompts once and stays locked if that is cancelled", async () => {
	await leaveAndReturn();

	expect(authenticateAsync).toHaveBeenCalledTimes(1);
	expect(queryHeading("Halfmoon is locked")).toBeVisible();
	expect(queryHeading("New appointment")).toBeNull();
});

test("an open draft is intact after unlocking", async () => {
	await leaveAndReturn();
	await unlockApp();

	expect(getField("Notes")).toHaveDisplayValue("Almond shape");
});

test("an open dialog is hidden until the app is unlocked", async () => {
	await pressButton("Back");
	const dialogTitle = queryHeading("Discard your changes?");

	await leaveAndReturn();
	expect(dialogTitle).not.toBeVisible();
	await unlockApp();
	expect(dialogTitle).toBeVisible();
});

test("a cold start is locked", async () => {
	await restartApp();

	expect(queryHeading("Halfmoon is locked")).toBeVisible();
	expect(screen.queryByText("No appointments this day")).toBeNull();
});

test("a passcode screen that sends the app to the background does not prompt again", async () => {
	let resolveAuthentication;
	authenticateAsync.mockReturnValue(new Promise((resolve) => (resolveAuthentication = resolve)));
	await leaveAndReturn();
	await leaveAndReturn();
	resolveAuthentication({ success: true });
	await advanceTime();

	expect(authenticateAsync).toHaveBeenCalledTimes(1);
	expect(queryHeading("New appointment")).toBeVisible();
});

describe("after a hand-off that the app started", () => {
	async function handOffAndReturn(durationMs) {
		await dialer.open("tel:+12025550100");
		await setAppState("background");
		// Timers do not run in the background.
		jest.setSystemTime(Date.now() + durationMs);
		await setAppState("active");
	}

	test("returning within a minute does not lock", async () => {
		await handOffAndReturn(55_000);
		await handOffAndReturn(55_000);

		expect(authenticateAsync).not.toHaveBeenCalled();
		expect(queryHeading("New appointment")).toBeVisible();
	});

	test.each([
		["after more than a minute", 61_000],
		["with the clock set back", -10_000],
	])("returning %s locks", async (_description, durationMs) => {
		await handOffAndReturn(durationMs);

		expect(authenticateAsync).toHaveBeenCalledTimes(1);
		expect(queryHeading("Halfmoon is locked")).toBeVisible();
	});

	test("leaving the app again locks", async () => {
		await handOffAndReturn(1000);
		await leaveAndReturn();

		expect(queryHeading("Halfmoon is locked")).toBeVisible();
	});
});

if (Platform.OS === "ios") {
	test("the app switcher covers the book without locking it", async () => {
		await setAppState("inactive");
		expect(queryHeading("New appointment")).toBeNull();

		await setAppState("active");
		expect(queryHeading("New appointment")).toBeVisible();
	});
} else {
	test("the recent-apps thumbnail is blanked before the app leaves the foreground", () => {
		expect(preventScreenCaptureAsync).toHaveBeenCalledTimes(1);
		expect(allowScreenCaptureAsync).not.toHaveBeenCalled();
	});

	test("turning the lock off allows screen capture again", async () => {
		await pressButton("Back");
		await pressButton("Discard");
		await openTab("Settings");
		await pressControl("switch", /^App lock/);

		expect(allowScreenCaptureAsync).toHaveBeenCalledTimes(1);
	});

	test("the back button leaves a locked app and does not reach the draft", async () => {
		const exitApp = jest.spyOn(BackHandler, "exitApp");
		await leaveAndReturn();
		await pressHardwareBack();
		await unlockApp();

		expect(exitApp).toHaveBeenCalledTimes(1);
		expect(queryHeading("Discard your changes?")).toBeNull();
	});
}
