import { fireEvent, screen } from "@testing-library/react-native";
import { filePicker } from "../../src/services/phone/filePicker";
import { shareSheet } from "../../src/services/phone/shareSheet";
import { listTemporaryFiles, mockPickedFile } from "../setup/nativeFiles";
import {
	credentials,
	getServer,
	launchApp,
	launchSignedIn,
	setUpPhoneTests,
} from "../setup/phoneApp";
import { advanceTime, fillFields, openTab, pressButton, setAppState } from "../setup/userActions";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

setUpPhoneTests();

async function createCachedFiles() {
	mockPickedFile("Clients.csv", "Ana Test");
	await filePicker.pick();
	await shareSheet.shareCsv("clients.csv", "Ana Test");
	expect(listTemporaryFiles()).toHaveLength(2);
}

async function signOut() {
	await openTab("Settings");
	await pressButton("Sign out");
	fireEvent.press(screen.getAllByRole("button", { name: "Sign out" }).at(-1));
}

async function deleteAccount() {
	await openTab("Settings");
	await pressButton("Delete account");
	await fillFields({ "Current password": credentials.password });
	await pressButton("Delete account for good");
}

async function deleteAccountElsewhere() {
	await setAppState("background");
	const { calls } = getServer();
	calls.deleteAccount(calls.login(credentials).token);
	await setAppState("active");
}

async function expireSession() {
	await setAppState("background");
	getServer().endSessions();
	await setAppState("active");
}

test.each([
	["signing out", signOut],
	["deleting the account", deleteAccount],
	["deleting the account on another device", deleteAccountElsewhere],
	["an expired session", expireSession],
])("%s deletes the cached import and export", async (_description, endSession) => {
	await launchSignedIn();
	await createCachedFiles();
	await endSession();
	await advanceTime();

	expect(listTemporaryFiles()).toEqual([]);
});

test("a launch deletes the files that a killed app left", async () => {
	await createCachedFiles();
	await launchApp();

	expect(listTemporaryFiles()).toEqual([]);
});
