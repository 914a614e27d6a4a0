import { requestPermissionsAsync } from "expo-contacts";
import { Share } from "react-native";
import { createPhonePlatform } from "../../phonePlatform";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: async () => ({ assets: null }) }));
jest.mock("expo-sharing", () => ({ shareAsync: async () => {} }));
jest.mock("expo-sms", () => ({
	isAvailableAsync: async () => true,
	sendSMSAsync: async () => ({ result: "unknown" }),
}));
jest.useFakeTimers();
jest.spyOn(Share, "share").mockResolvedValue({ action: Share.sharedAction });
requestPermissionsAsync.mockResolvedValue({ granted: false });

const { addressBook, dialer, filePicker, lock, shareSheet, sms } = createPhonePlatform(
	"https://api.halfmoon.test",
);

test.each([
	["the SMS composer", () => sms.compose("+12025550100", "Hi")],
	["sharing text", () => shareSheet.shareText("Hi")],
	["sharing a file", () => shareSheet.shareCsv("clients.csv", "Name")],
	["the file picker", () => filePicker.pick()],
	["the dialer", () => dialer.open("tel:+12025550100")],
	["the contacts permission dialog", () => addressBook.read()],
	["the phone's settings", () => addressBook.openPermissionSettings()],
])("%s starts exactly one hand-off", async (_name, openOtherApp) => {
	await openOtherApp();
	expect([lock.consumeHandOff(), lock.consumeHandOff()]).toEqual([true, false]);
});

test("a hand-off expires if the app stays in the foreground", async () => {
	await shareSheet.shareText("Hi");
	jest.advanceTimersByTime(5001);
	expect(lock.consumeHandOff()).toBe(false);
});
