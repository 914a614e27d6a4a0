import { screen } from "@testing-library/react-native";
import { buildClient, buildAppointment } from "../../../domain/test/builders";
import { launchSignedIn, setUpPhoneTests } from "../setup/phoneApp";
import { openTab, pressButton, queryButton } from "../setup/userActions";

jest.mock("../../src/screens/FinanceScreen", () => ({
	FinanceScreen() {
		throw new Error("Simulated render error");
	},
}));

setUpPhoneTests();

test("after a render error, Reopen returns to the agenda with the book intact", async () => {
	const client = buildClient();
	await launchSignedIn({
		clients: [client],
		appointments: [buildAppointment({ clientId: client.id })],
	});
	await openTab("Finance");
	expect(screen.getByText("Something went wrong")).toBeVisible();
	// React logs the error that the boundary caught.
	console.error.mockClear();
	await pressButton("Reopen Halfmoon");

	expect(queryButton(/^Ana Test, /)).toBeVisible();
});
