import "@testing-library/react-native/dont-cleanup-after-each";
import { generateBook } from "@halfmoon/dev/sampleBook/generateBook";
import { OWNER_MEMBER_ID } from "@halfmoon/domain/records/teamMember";
import { act, screen } from "@testing-library/react-native";
import {
	buildAccountEntry,
	buildAppointment,
	buildClient,
	buildCommissionRate,
	buildExpense,
	buildLine,
	buildPayout,
	buildProductSale,
	buildSalonShare,
	buildService,
	buildSupply,
	buildTimeOff,
	buildWaitlistEntry,
} from "../../../domain/test/builders";
import { AgendaScreen } from "../../src/screens/AgendaScreen";
import { credentials, launchApp, launchSignedIn, setUpSharedApp } from "../setup/phoneApp";
import {
	advanceTime,
	goBackNatively,
	openTab,
	pressButton,
	queryButton,
	queryHeading,
} from "../setup/userActions";
import { getVisibleText } from "../setup/visibleText";

const month = "2027-01";
const client = buildClient({ name: "Ana Test", phone: "202-555-0100", notes: "Almond shape" });
const service = buildService({ name: "Silk wrap", priceCents: 4125 });
const supply = buildSupply({ name: "Cuticle oil", quantity: 17 });
const expense = buildExpense({ date: "2027-01-04", amountCents: 1275 });
const timeOff = buildTimeOff({ label: "School run" });
const voucher = buildAccountEntry({ clientId: client.id, type: "voucher", amountCents: 7350 });
const sale = buildProductSale({ name: "Hand cream", amountCents: 925 });
const formerMemberPayout = buildPayout();
const { memberId } = formerMemberPayout;
const waitlistEntry = buildWaitlistEntry({ clientId: client.id, serviceIds: [service.id] });
const buildVisit = (start, status) =>
	buildAppointment({ clientId: client.id, services: [buildLine(service)], start, status });
const records = {
	clients: [client],
	services: [service],
	supplies: [supply],
	expenses: [expense],
	timeOff: [timeOff],
	waitlistEntries: [waitlistEntry],
	accountEntries: [voucher],
	productSales: [sale],
	payouts: [formerMemberPayout],
	commissionRates: [buildCommissionRate({ memberId, basisPoints: 4250 })],
	salonShares: [buildSalonShare({ basisPoints: 3600 })],
	appointments: [
		buildVisit("2027-01-05T10:00", "completed"),
		buildVisit("2027-01-06T10:00", "completed"),
		buildVisit("2027-01-07T10:00", "scheduled"),
		buildVisit("2027-01-08T10:00", "scheduled"),
	],
};

/** Each tab or segment, with the text that it must show for `records`. */
const tabViews = {
	"Agenda > Day": ["Ana Test", "Silk wrap", "School run"],
	"Agenda > Week": ["Ana"],
	Clients: ["Ana Test", "202-555-0100"],
	Finance: ["$82.50", "$41.25"],
	"Business > Services": ["Silk wrap", "$41.25"],
	"Business > Supplies": ["Cuticle oil", "17"],
	Settings: [credentials.email],
};

/** Every route of the stack, with the text that it must show for `records`. */
const stackScreens = {
	AppointmentEditor: {
		params: { id: records.appointments[0].id },
		texts: ["Ana Test", "Silk wrap", "$41.25"],
	},
	FollowUps: { texts: ["1 reminder"] },
	FollowUpList: { params: { kind: "reminder" }, texts: ["Ana Test"] },
	FindTime: { texts: ["Silk wrap", "Next 7 days"] },
	Waitlist: { texts: ["Ana Test", "Until Jan 31"] },
	WaitlistEditor: { params: { id: waitlistEntry.id }, texts: ["Ana Test", "Silk wrap"] },
	Openings: { params: {}, texts: ["Ana Test", "Silk wrap"] },
	ClientDetail: {
		params: { id: client.id },
		texts: ["Ana Test", "Almond shape", "Silk wrap", "$82.50"],
	},
	ClientMerge: { params: { id: client.id }, texts: ["Who is the same person as Ana Test?"] },
	ClientEditor: { params: { id: client.id }, texts: ["Ana Test", "202-555-0100", "Almond shape"] },
	ClientAccount: { params: { id: client.id }, texts: ["Ana Test", "Gift voucher", "+$73.50"] },
	AccountEntryEditor: { params: { id: voucher.id }, texts: ["Ana Test", "73.50"] },
	ProductSaleEditor: { params: { id: sale.id }, texts: ["Hand cream", "$9.25"] },
	RefundEditor: { params: { productSaleId: sale.id }, texts: ["Hand cream", "$9.25"] },
	Sales: { params: { month }, texts: ["Hand cream", "$73.50"] },
	AppointmentImport: { texts: ["Bring your bookings with you", "Choose a file"] },
	ClientImport: { texts: ["Choose contacts", "Choose a file"] },
	StarterMenu: { texts: ["Prices are in USD", "Gel manicure", "Nail art"] },
	ServiceEditor: { params: { id: service.id }, texts: ["Silk wrap", "41.25"] },
	SupplyEditor: { params: { id: supply.id }, texts: ["Cuticle oil", "17"] },
	TeamMemberEditor: {
		params: { id: OWNER_MEMBER_ID },
		texts: ["Your calendar", "Does all services"],
	},
	HandOver: { params: { memberId: OWNER_MEMBER_ID }, texts: ["Ana Test", "Silk wrap"] },
	Restock: { params: { id: supply.id }, texts: ["Cuticle oil"] },
	MonthVisits: { params: { month }, texts: ["Ana Test", "$41.25", "$82.50"] },
	Reports: { params: { month }, texts: ["Ana Test", "Silk wrap", "$82.50"] },
	CloseOut: { params: { day: "2027-01-06" }, texts: ["$41.25"] },
	Expenses: { params: { month }, texts: ["$12.75"] },
	ExpenseEditor: { params: { id: expense.id, month }, texts: ["12.75"] },
	SalonShare: { texts: ["36"] },
	Payouts: { texts: ["Changed since paid", "−$21.00"] },
	Payout: {
		params: { memberId, period: { unit: "week", firstDay: "2027-01-04", lastDay: "2027-01-10" } },
		texts: ["Overpaid", "Paid $21.00, now $0.00"],
	},
	Commission: { params: { memberId }, texts: ["42.5%"] },
	PeriodSummary: { texts: ["$82.50", "Expenses by category"] },
	YearSummary: { params: { year: 2027 }, texts: ["$82.50", "$12.75"] },
	BusinessDetails: { texts: ["Business name"] },
	WorkingHours: { texts: ["9:00"] },
	TimeOff: { texts: ["School run"] },
	TimeOffEditor: { params: { id: timeOff.id }, texts: ["School run", "12:00"] },
	RunningLate: { params: {}, texts: ["Ana Test", "10:15"] },
	Currency: { texts: ["USD"] },
	TimeZone: { texts: ["This phone's time zone"] },
	Templates: { texts: ["Reminder"] },
	TemplateEditor: { params: { kind: "booked" }, texts: ["Hi Ana, you're booked"] },
	Export: { texts: ["Clients", "Appointments"] },
	SyncStatus: { texts: ["8:00"] },
	ChangePassword: { texts: ["Current password", "New password"] },
	DeleteAccount: { texts: ["Current password", "Delete account for good"] },
};

function expectTexts(texts) {
	const visibleText = getVisibleText();
	for (const text of texts) expect(visibleText).toContain(text);
}

/** Adds a generated book to `records`. */
function buildFullBook() {
	const sample = generateBook({ seed: 1, clients: 20, appointments: 120, today: "2027-01-07" });
	const entries = Object.entries(sample.records).map(([name, list]) => [
		name,
		[...list, ...(records[name] ?? [])],
	]);
	return Object.fromEntries(entries);
}

async function openTabView(path) {
	const [tab, segment] = path.split(" > ");
	await openTab(tab);
	if (segment) await pressButton(segment);
}

let stack;

async function launchStack(recordsByCollection) {
	await launchSignedIn(recordsByCollection);
	stack = screen.UNSAFE_getByType(AgendaScreen).props.navigation.getParent();
}

async function openScreen(routeName, params) {
	await act(async () => stack.navigate(routeName, params));
	await advanceTime();
}

async function returnToTabs() {
	await act(async () => stack.popTo("Tabs"));
}

describe("signed out", () => {
	setUpSharedApp(launchApp);
	afterEach(goBackNatively);

	test.each(["Sign up", "Reset password"])("the %s screen asks for an email", async (title) => {
		await pressButton(title);

		expect(queryHeading(title)).toBeVisible();
		expectTexts(["Email"]);
	});
});

describe("the tabs of an empty book", () => {
	setUpSharedApp(launchSignedIn);

	test.each([
		["Agenda", ["No appointments this day"]],
		["Clients", ["Add your first client"]],
		["Finance", ["$0.00"]],
		["Business", ["0 services"]],
	])("%s shows its empty state", async (tab, texts) => {
		await openTab(tab);

		expectTexts(texts);
	});
});

describe("the tabs", () => {
	setUpSharedApp(() => launchSignedIn(records));

	test.each(Object.entries(tabViews))("%s shows %j", async (path, texts) => {
		await openTabView(path);

		expectTexts(texts);
	});

	test("Agenda > Month counts a day's appointments", async () => {
		await openTabView("Agenda > Month");

		expect(queryButton(/^Friday, January 8, \d+% booked, 1 appointment$/)).toBeVisible();
	});
});

describe("the stack", () => {
	setUpSharedApp(() => launchStack(records));
	beforeEach(returnToTabs);

	test.each(Object.entries(stackScreens))(
		"%s shows its content",
		async (routeName, { params, texts }) => {
			await openScreen(routeName, params);

			expectTexts(texts);
		},
	);

	test("`stackScreens` lists every route", () => {
		const { routeNames } = stack.getState();

		expect(new Set(routeNames)).toEqual(new Set(["Tabs", ...Object.keys(stackScreens)]));
	});
});

// `setUpSharedApp` fails a test on a logged error, and each action fails it on a bare string.
describe("the tabs of a full book", () => {
	setUpSharedApp(() => launchSignedIn(buildFullBook()));

	test.each([...Object.keys(tabViews), "Agenda > Month"])(
		"%s logs no error and renders no bare string",
		(path) => openTabView(path),
	);
});

describe("the stack of a full book", () => {
	setUpSharedApp(() => launchStack(buildFullBook()));
	beforeEach(returnToTabs);

	test.each(Object.entries(stackScreens))(
		"%s opens and closes with no logged error or bare string",
		async (routeName, { params }) => {
			await openScreen(routeName, params);
			await pressButton("Back");

			expect(stack.getState().routes).toMatchObject([{ name: "Tabs" }]);
		},
	);
});
