import * as SecureStore from "expo-secure-store";
import { secrets } from "../../src/services/phone/secrets";

test("keeps a secret until it is removed", async () => {
	await secrets.set("session", "abc");
	expect(await secrets.get("session")).toBe("abc");
	await secrets.remove("session");
	expect(await secrets.get("session")).toBeNull();
});

test("keeps it on this device only, and writable while the screen is locked", async () => {
	await secrets.set("session", "abc");
	expect(SecureStore.setItemAsync).toHaveBeenCalledWith("session", "abc", {
		keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
	});
});
