import { screen } from "@testing-library/react-native";
import { sendSMSAsync } from "expo-sms";
import { buildClient, buildAppointment } from "../../../domain/test/builders";
import { launchSignedIn, setUpPhoneTests } from "../setup/phoneApp";
import { pressButton, queryButton, queryHeading } from "../setup/userActions";

jest.mock("expo-sms", () => ({ isAvailableAsync: async () => true, sendSMSAsync: jest.fn() }));

setUpPhoneTests();

async function sendReminder(composerResult) {
	const client = buildClient({ phone: "+1 202-555-0100" });
	const appointment = buildAppointment({ clientId: client.id, start: "2027-01-08T10:00" });
	sendSMSAsync.mockResolvedValue({ result: composerResult });
	await launchSignedIn({ clients: [client], appointments: [appointment] });
	await pressButton(/^Follow-ups/);
	await pressButton("Send: 1 reminder");
}

test("a reminder that iOS reports as sent is marked with no question", async () => {
	await sendReminder("sent");

	expect(sendSMSAsync).toHaveBeenCalledWith("+12025550100", expect.stringMatching(/^Hi Ana, /));
	expect(queryHeading("Did you send it?")).toBeNull();
	expect(screen.getByText("Reminders sent")).toBeVisible();
});

test("after Android's unknown result, the reminder is marked once the owner confirms", async () => {
	await sendReminder("unknown");
	expect(queryHeading("Did you send it?")).toBeVisible();
	await pressButton("Yes, it's sent");

	expect(screen.getByText("Reminders sent")).toBeVisible();
});

test("after Android's unknown result, Not yet leaves the reminder unmarked", async () => {
	await sendReminder("unknown");
	await pressButton("Not yet");

	expect(screen.queryByText("Reminders sent")).toBeNull();
	expect(queryButton("Send: 1 reminder")).toBeVisible();
});
