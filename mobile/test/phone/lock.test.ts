import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";
import { lock } from "../../src/services/phone/lock";

test.each([
	["NONE", false],
	["SECRET", true],
	["BIOMETRIC_WEAK", true],
	["BIOMETRIC_STRONG", true],
])("with the security level %s, available is %s", async (level, expected) => {
	getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[level]);
	expect(await lock.isAvailable()).toBe(expected);
});

test("asks with the app's own words, leaving the passcode as a way in", async () => {
	authenticateAsync.mockResolvedValue({ success: true });
	expect(await lock.unlock("Unlock Halfmoon")).toBe(true);
	expect(authenticateAsync).toHaveBeenCalledWith({ promptMessage: "Unlock Halfmoon" });
});

test.each(["user_cancel", "lockout", "authentication_failed"])("%s stays locked", async (error) => {
	authenticateAsync.mockResolvedValue({ success: false, error });
	expect(await lock.unlock("Unlock Halfmoon")).toBe(false);
});
