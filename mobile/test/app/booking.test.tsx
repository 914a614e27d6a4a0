import { screen } from "@testing-library/react-native";
import { buildClient, buildAppointment } from "../../../domain/test/builders";
import {
	credentials,
	launchApp,
	launchSignedIn,
	listServerRecords,
	putServerRecords,
	restartApp,
	setNetworkConnected,
	setUpPhoneTests,
} from "../setup/phoneApp";
import {
	advanceTime,
	fillFields,
	openTab,
	pickValue,
	pressButton,
	pressControl,
	queryButton,
	queryHeading,
} from "../setup/userActions";

setUpPhoneTests();

async function bookNewClient(name, start) {
	await pressButton("Add appointment");
	await fillFields({ "Search or add a client": name });
	await pressButton(`Add “${name}” as a new client`);
	await pressControl("checkbox", /^Gel nails/);
	await pickValue("Date", start);
	await pickValue("Start", start);
	await pressButton("Save");
}

test("a new owner books and completes a visit, and finds it after an offline restart", async () => {
	await launchApp();
	await pressButton("Sign up");
	await fillFields({ Email: credentials.email, Password: credentials.password });
	await pressButton("Create account");
	expect(screen.getByText("No appointments this day")).toBeVisible();

	await pressButton("Add service");
	await fillFields({ Name: "Gel nails", "Duration (minutes)": "60", Price: "40.00" });
	await pressButton("Save");

	await bookNewClient("Ana Test", new Date(2027, 0, 6, 10));
	await pressButton("Previous day");
	expect(queryButton(/^Ana Test, 10:00–11:00.*, Gel nails, \$40\.00, Scheduled$/)).toBeVisible();

	await bookNewClient("Bea Test", new Date(2027, 0, 6, 10, 30));
	expect(queryHeading("New appointment")).toBeVisible();
	expect(screen.getByText("This time is already booked")).toBeVisible();
	expect(screen.getByText("Ana Test")).toBeVisible();
	await pressButton("Back");
	await pressButton("Discard");

	await pressButton(/^Ana Test, /);
	await pressButton("Mark completed");
	await pressButton("Done");
	await openTab("Finance");
	expect(screen.getAllByLabelText("Revenue: $40.00")[0]).toBeVisible();
	expect(screen.getByLabelText("Completed: 1")).toBeVisible();
	expect(listServerRecords("clients")).toMatchObject([{ name: "Ana Test" }]);
	expect(listServerRecords("appointments")).toMatchObject([
		{ start: new Date(2027, 0, 6, 10).toISOString(), status: "completed", priceCents: 4000 },
	]);

	await setNetworkConnected(false);
	await restartApp();
	await pressButton("Previous day");
	expect(queryButton(/^Ana Test, 10:00–11:00.*, Completed$/)).toBeVisible();
});

test("undoing a cancellation is blocked once another device has booked its time", async () => {
	const client = buildClient({ name: "Ana Test" });
	const appointment = buildAppointment({ clientId: client.id, start: "2027-01-07T10:00" });
	await launchSignedIn({ clients: [client], appointments: [appointment] });
	await pressButton(/^Ana Test, /);
	await pressButton("Cancel appointment");
	const otherClient = buildClient({ name: "Bea Test" });
	putServerRecords({
		clients: [otherClient],
		appointments: [buildAppointment({ clientId: otherClient.id, start: "2027-01-07T10:30" })],
	});
	await advanceTime();

	await pressButton("Undo");

	expect(queryHeading("This time is already booked")).toBeVisible();
	expect(listServerRecords("appointments")).toContainEqual(
		expect.objectContaining({ id: appointment.id, status: "cancelled" }),
	);
});
