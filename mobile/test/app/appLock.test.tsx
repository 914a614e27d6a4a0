import { screen } from "@testing-library/react-native";
import { authenticateAsync } from "expo-local-authentication";
import { BackHandler, Platform } from "react-native";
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

if (Platform.OS === "ios") {
	test("the app switcher covers the book without locking it", async () => {
		await setAppState("inactive");
		expect(queryHeading("New appointment")).toBeNull();

		await setAppState("active");
		expect(queryHeading("New appointment")).toBeVisible();
	});
} else {
	test("the back button leaves a locked app and does not reach the draft", async () => {
		const exitApp = jest.spyOn(BackHandler, "exitApp");
		await leaveAndReturn();
		await pressHardwareBack();
		await unlockApp();

		expect(exitApp).toHaveBeenCalledTimes(1);
		expect(queryHeading("Discard your changes?")).toBeNull();
	});
}
