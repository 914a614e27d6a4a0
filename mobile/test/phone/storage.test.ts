import { NativeModules } from "react-native";
import { storage } from "../../src/services/phone/storage";
import { NamespacedStorage } from "../../src/services/storage/namespacedStorage";

// The published mock does not batch reads, so the library's own JavaScript runs here.
jest.mock("@react-native-async-storage/async-storage", () => {
	Object.defineProperty(require("react-native").NativeModules, "RNCAsyncStorage", {
		value: { multiGet: jest.fn() },
	});
	return jest.requireActual("@react-native-async-storage/async-storage");
});

test("one unreadable value does not hide the values read with it", async () => {
	NativeModules.RNCAsyncStorage.multiGet.mockImplementation((keys, callback) => {
		const pairs = keys.map((key) => [key, `${key} value`]);
		if (keys.includes("corrupt")) callback({ message: "Row too big to fit into CursorWindow" });
		else callback(null, pairs);
	});

	const texts = await new NamespacedStorage(storage, "").readTexts(["clients", "corrupt", "queue"]);

	expect(texts).toEqual(["clients value", null, "queue value"]);
});
