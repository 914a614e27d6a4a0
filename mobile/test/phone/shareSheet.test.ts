import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";
import { shareSheet } from "../../src/services/phone/shareSheet";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const sharedFile = () => new File(shareAsync.mock.lastCall[0]);

test("shares a CSV as a local UTF-8 file that keeps its byte order mark", async () => {
	await shareSheet.shareCsv("clients.csv", "\uFEFFJoão");

	expect(shareAsync).toHaveBeenCalledWith(
		expect.stringMatching(/^file:\/\/.*\/clients\.csv$/),
		expect.objectContaining({ mimeType: "text/csv" }),
	);
	expect(Buffer.from(await sharedFile().bytes()).toString("hex")).toBe("efbbbf4a6fc3a36f");
});

test("keeps only the latest export on the phone", async () => {
	await shareSheet.shareCsv("clients.csv", "first");
	const first = sharedFile();
	await shareSheet.shareCsv("services.csv", "a long second one");
	await shareSheet.shareCsv("services.csv", "third");

	expect(first.exists).toBe(false);
	expect(await sharedFile().text()).toBe("third");
});

// Android answers `sharedAction` as soon as its chooser opens, and never anything else.
test.each(
	Platform.select({
		ios: [
			[Share.sharedAction, "sent"],
			[Share.dismissedAction, "cancelled"],
		],
		android: [[Share.sharedAction, "unknown"]],
	}),
)("text shared with %s counts as %s", async (action, expected) => {
	const share = jest.spyOn(Share, "share").mockResolvedValue({ action });
	expect(await shareSheet.shareText("See you at 10")).toBe(expected);
	expect(share).toHaveBeenCalledWith({ message: "See you at 10" });
});
