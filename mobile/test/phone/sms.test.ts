import { isAvailableAsync, sendSMSAsync } from "expo-sms";
import { sms } from "../../src/services/phone/sms";

jest.mock("expo-sms", () => ({ isAvailableAsync: jest.fn(), sendSMSAsync: jest.fn() }));

const compose = () => sms.compose("+12025550100", "Gel & brows at 10?");

beforeEach(() => isAvailableAsync.mockResolvedValue(true));

test.each(["sent", "cancelled", "unknown"])("passes on the composer's %s", async (result) => {
	sendSMSAsync.mockResolvedValue({ result });
	expect(await compose()).toBe(result);
	expect(sendSMSAsync).toHaveBeenCalledWith("+12025550100", "Gel & brows at 10?");
});

test("is unavailable on a device that cannot text", async () => {
	isAvailableAsync.mockResolvedValue(false);
	expect(await compose()).toBe("unavailable");
	expect(sendSMSAsync).not.toHaveBeenCalled();
});

test("is unavailable on a phone with no messaging app", async () => {
	sendSMSAsync.mockRejectedValue(new Error("No messaging application available"));
	expect(await compose()).toBe("unavailable");
});
