import { Linking } from "react-native";
import { dialer } from "../../src/services/phone/dialer";

test("opens the phone's dialer", async () => {
	await dialer.open("tel:+12025550100");
	expect(Linking.openURL).toHaveBeenCalledWith("tel:+12025550100");
});

test("rejects on a device that cannot call", async () => {
	Linking.openURL.mockRejectedValueOnce(new Error("Unable to open URL"));
	await expect(dialer.open("tel:+12025550100")).rejects.toThrow("Unable to open URL");
});
