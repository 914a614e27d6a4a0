import { AccessibilityInfo } from "react-native";
import { buildAppointment, buildClient } from "../../../domain/test/builders";
import { launchSignedIn, setNetworkConnected, setUpPhoneTests } from "../setup/phoneApp";
import { openTab, pressButton } from "../setup/userActions";

setUpPhoneTests();

const listAnnouncements = () =>
	AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([message]) => message);

test("a field's error is announced", async () => {
	await launchSignedIn();
	await openTab("Clients");
	await pressButton("Add client");
	await pressButton("Save");
	expect(listAnnouncements()).toEqual(["Name: This is needed"]);
});

test("the Offline banner is announced", async () => {
	await launchSignedIn();
	await setNetworkConnected(false);
	expect(listAnnouncements()).toEqual(["Offline – changes will sync"]);
});

test("a notice is announced with its Undo", async () => {
	const client = buildClient();
	await launchSignedIn({
		clients: [client],
		appointments: [buildAppointment({ clientId: client.id })],
	});
	await pressButton(/^Ana Test, /);
	await pressButton("No-show");
	expect(listAnnouncements()).toEqual([expect.stringMatching(/no-show.*\. Undo$/i)]);
});
