import { generateBook } from "@halfmoon/dev/sampleBook/generateBook";
import { act, screen } from "@testing-library/react-native";
import { AgendaScreen } from "../../src/screens/AgendaScreen";
import { launchApp, launchSignedIn, setUpPhoneTests } from "../setup/phoneApp";
import { advanceTime, openTab, pressButton, queryButton, queryHeading } from "../setup/userActions";

setUpPhoneTests();

const { records } = generateBook({ seed: 1, clients: 20, appointments: 120, today: "2027-01-07" });
const completedAppointment = records.appointments.find(({ status }) => status === "completed");
const month = "2027-01";

const paramsByRoute = {
	AppointmentEditor: { id: completedAppointment.id },
	ClientDetail: { id: completedAppointment.clientId },
	ClientEditor: { id: completedAppointment.clientId },
	ServiceEditor: { id: records.services[0].id },
	SupplyEditor: { id: records.supplies[0].id },
	Restock: { id: records.supplies[0].id },
	MonthVisits: { month },
	Reports: { month },
	CloseOut: { day: "2027-01-06" },
	Expenses: { month },
	ExpenseEditor: { id: records.expenses[0].id, month },
	YearSummary: { year: 2027 },
	TimeOffEditor: { id: records.timeOff[0].id },
};

test.each(["Sign up", "Reset password"])("the %s screen renders", async (title) => {
	await launchApp();
	await pressButton(title);

	expect(queryHeading(title)).toBeVisible();
});

test.each([
	["an empty", {}],
	["a full", records],
])("every tab and view renders with %s book", async (_description, recordsByCollection) => {
	await launchSignedIn(recordsByCollection);

	await pressButton("Week");
	expect(queryButton("Book on Fri, Jan 8")).toBeVisible();
	await pressButton("Month");
	expect(queryButton(/^Sunday, January 31, /)).toBeVisible();
	await openTab("Clients");
	expect(queryHeading(/^\d+ clients$/)).toBeVisible();
	await openTab("Finance");
	expect(queryHeading("Last 12 months")).toBeVisible();
	await openTab("Business");
	expect(queryHeading(/^\d+ services$/)).toBeVisible();
	await pressButton("Supplies");
	expect(queryHeading(/^\d+ supplies$/)).toBeVisible();
	await openTab("Settings");
	expect(queryHeading("Theme")).toBeVisible();
});

test("every stack screen renders", async () => {
	await launchSignedIn(records);
	const stack = screen.UNSAFE_getByType(AgendaScreen).props.navigation.getParent();
	const routeNames = stack.getState().routeNames.filter((name) => name !== "Tabs");
	expect(routeNames).toEqual(expect.arrayContaining(Object.keys(paramsByRoute)));

	for (const routeName of routeNames) {
		await act(async () => stack.navigate(routeName, paramsByRoute[routeName]));
		await advanceTime();
		expect({ routeName, errors: console.error.mock.calls }).toEqual({ routeName, errors: [] });
		await pressButton("Back");
	}
});
