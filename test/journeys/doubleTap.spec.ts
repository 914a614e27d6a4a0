import { randomUUID } from "node:crypto";
import { buildSupply, buildTeamMember, buildWaitlistEntry } from "../../domain/test/builders";
import { buildLostDeletion, buildLostValues } from "../../domain/test/conflicts/builders";
import {
	fillFields,
	getAgendaCard,
	getButton,
	getCheckbox,
	getDialog,
	getField,
	getGroup,
	getHeading,
	getRadio,
	getSwitch,
	openTab,
	pickValue,
	pressButton,
} from "../support/browser/actions";
import { fillNewAppointment, openClientDetail } from "../support/browser/bookingActions";
import { expect, test } from "../support/browser/fixtures";
import { chooseFile, generateCalendar } from "../support/browser/importActions";
import {
	ana,
	bea,
	buildAppointmentFor,
	buildCompletedAppointment,
	buildSeed,
	gelNails,
	getDay,
} from "../support/browser/seedData";
import { doubleTap, expectSecondTapIgnored } from "../support/browser/tapTiming";

// A flow is a list of steps, each a function of the page. To cover a new button, add a `tap` step.

/**
 * Double-taps `control`, a button's name by default. The first tap must leave exactly one match of
 * `result`, a heading's name by default, and the second tap must change nothing.
 */
function tap(control, result) {
	return (page) =>
		expectSecondTapIgnored(
			(typeof control === "function" ? control(page) : getButton(page, control)).first(),
			typeof result === "function" ? result(page) : getHeading(page, result),
		);
}

const fill = (valuesByLabel) => (page) => fillFields(page, valuesByLabel);
const byButton = (name) => (page) => getButton(page, name);
const byGroup = (name) => (page) => getGroup(page, name);
const byDialog = (name) => (page) => getDialog(page, name);
const byDialogButton = (name) => (page) => getButton(page.getByRole("dialog"), name);
const byTab = (name) => (page) => page.getByRole("tab", { name, selected: true });
const tapTab = (name) => tap((page) => page.getByRole("tab", { name }), byTab(name));
const tapChoice = (getChoice, name) =>
	tap(
		(page) => getChoice(page, name),
		(page) => getChoice(page, name).and(page.locator("[aria-checked=true]")),
	);

/** Two alike appointments, so that the second one's card slides under the finger. */
const buildPair = (dayOffset, buildFields = () => ({})) => [
	buildAppointmentFor(ana, dayOffset, "10:00", buildFields()),
	buildAppointmentFor(bea, dayOffset, "12:00", buildFields()),
];

const buildFollowUpFlow = (listTitle, buttonName, records) => ({
	records,
	steps: [
		tap(/^Follow-ups/, "Follow-ups"),
		tap(/^2 /, listTitle),
		tap(buttonName, byButton(buttonName)),
	],
});

const buildCloseOutFlow = (buttonName, ...laterSteps) => ({
	records: { appointments: buildPair(0) },
	steps: [
		tapTab("Finance"),
		tap("Today's close-out", byGroup("Bea Test")),
		tap(buttonName, byButton(buttonName)),
		...laterSteps,
	],
});

/** Two alike conflicts, so that the second one's card slides under the finger. */
const buildConflictFlow = (buildConflictFor, ...steps) => ({
	records: {
		conflicts: [ana, bea].map((client) => ({
			...buildConflictFor(client),
			actionId: randomUUID(),
		})),
	},
	steps: [tap("2 edits to review", "To review"), ...steps],
});

const buildLostNotes = (client) =>
	buildLostValues("clients", { ...client, notes: "Almond" }, ["notes"]);
const tapFirstOfTwo = (buttonName) => tap(buttonName, byButton(buttonName));

const kim = buildTeamMember({ name: "Kim" });

const flows = {
	"Find a time": {
		steps: [
			tap("More", byDialogButton("Find a time")),
			tap("Find a time", byButton("Share")),
			tap((page) => getCheckbox(page, /^Gel nails/), byButton(/^Gel nails/)),
			tapChoice(getCheckbox, "Friday"),
			tap(/Add to the waitlist$/, "Waitlist"),
			fill({ "Search or add a client": "Ana" }),
			tap(/^Ana Test/, byButton(/Ana Test$/)),
			tap("Add to the waitlist", byButton("Share")),
		],
	},
	"Who fits: Book": {
		records: {
			waitlistEntries: [
				buildWaitlistEntry({
					clientId: ana.id,
					serviceIds: [gelNails.id],
					firstDay: getDay(1),
					lastDay: getDay(1),
				}),
			],
		},
		steps: [
			tap(/^Follow-ups/, "Follow-ups"),
			tap(/^Offer/, byButton("Book Ana Test")),
			tap("Book Ana Test", byButton("See the waitlist")),
		],
	},
	"Sync: Keep current version": buildConflictFlow(
		buildLostNotes,
		tapFirstOfTwo("Keep current version"),
	),
	"Sync: Use other version": buildConflictFlow(buildLostNotes, tapFirstOfTwo("Use other version")),
	"Sync: Restore client": buildConflictFlow(
		(client) => buildLostValues("clients", { ...client, id: randomUUID() }),
		tapFirstOfTwo("Restore client"),
	),
	"Sync: Delete anyway": buildConflictFlow(
		(client) => buildLostDeletion("clients", client),
		tap("Delete anyway", byDialog(/^Delete/)),
		tap(byDialogButton("Delete"), byButton("Delete anyway")),
	),
	"Close-out: Mark completed": buildCloseOutFlow("Mark completed", tapChoice(getRadio, "Cash")),
	"Close-out: No-show": buildCloseOutFlow("No-show", tap("Undo", byGroup("Ana Test"))),
	"Follow-ups: Mark completed": buildFollowUpFlow("Past visits still open", "Mark completed", {
		appointments: buildPair(-1),
	}),
	"Follow-ups: No-show": buildFollowUpFlow("Past visits still open", "No-show", {
		appointments: buildPair(-1),
	}),
	"Follow-ups: Mark as sent": buildFollowUpFlow("Reminders", "Mark as sent", {
		appointments: buildPair(1),
	}),
	"Follow-ups: Done on a birthday": buildFollowUpFlow("Birthdays this week", "Done", {
		clients: [ana, bea].map((client) => ({ ...client, birthday: `--${getDay(1).slice(5)}` })),
	}),
	"Follow-ups: Snooze": buildFollowUpFlow("Overdue clients", "Snooze", {
		appointments: [-58, -44, -30].flatMap((dayOffset) =>
			buildPair(dayOffset, () => ({ status: "completed" })),
		),
	}),
	"Follow-ups: Let it end": buildFollowUpFlow("Standing appointments running out", "Let it end", {
		appointments: buildPair(7, () => ({ seriesId: randomUUID(), seriesEveryWeeks: 3 })),
	}),
	"the agenda": {
		records: { appointments: buildPair(0) },
		steps: [
			tap((page) => getAgendaCard(page, "Ana Test"), byButton("Mark completed")),
			tap("Mark completed", byButton("Done")),
			tap("Done", byButton(/^Ana Test, .*Completed/)),
			tap(/^Book /, "New appointment"),
			tap("Back", byTab("Agenda")),
			tap("Week", byButton("Next week")),
			tap("Month", byButton("Next month")),
			tap(/, 2 appointments/, byButton("Next day")),
			tap("Add appointment", "New appointment"),
		],
	},
	"the summary and checkout": {
		records: { appointments: buildPair(0) },
		steps: [
			tap((page) => getAgendaCard(page, "Ana Test"), byButton("Notes")),
			tap("Notes", (page) => getField(page, "Notes")),
			tap("Mark completed", byButton("Share receipt")),
			tapChoice(getCheckbox, "Pays later"),
			tapChoice(getRadio, "Card"),
			tapChoice(getRadio, "$5.00"),
			tapChoice(getCheckbox, "Split"),
			tap("Edit visit", byButton("Change client")),
			tap("Go to checkout", byButton("Share receipt")),
			tap("Back to scheduled", byDialog("Reopen this paid visit?")),
			tap("Keep it as credit", byButton(/^Ana Test, .*Scheduled/)),
			tap((page) => getAgendaCard(page, "Ana Test"), byButton("Notes")),
			tap("Mark completed", byButton("Use credit")),
			tap("Use credit", byGroup("To pay: $0.00")),
		],
	},
	"a new appointment": {
		steps: [
			(page) => fillNewAppointment(page, "Ana Test", "20:00"),
			tapChoice(getCheckbox, /^Brows/),
			tap("Save", byDialog(/hours/)),
			tap("Book anyway", byButton(/^Ana Test, .*Scheduled/)),
		],
	},
	clients: {
		steps: [
			tapTab("Clients"),
			tap("Add client", "New client"),
			fill({ Name: "Cora Test" }),
			tap("Save", "3 clients"),
			tap(/^Cora Test/, "Cora Test"),
			tap("Book appointment", "New appointment"),
			tap("Back", "Cora Test"),
			tap("Edit", "Edit client"),
			fill({ Notes: "Almond" }),
			tap("Back", byDialog("Discard your changes?")),
			tap("Discard", "Cora Test"),
			tap("Delete", byDialog(/^Delete/)),
			tap(byDialogButton(/^Delete/), "2 clients"),
		],
	},
	"the appointment import": {
		steps: [
			tapTab("Settings"),
			tap("Import appointments", byButton("Choose a file")),
			(page) => chooseFile(page, "salon.ics", generateCalendar(["Zoe - gel", "Yara - gel"])),
			tap(/^Zoe/, byButton("Add as new")),
			tap("Add as new", (page) => getGroup(page, "Client").getByText("Yara")),
			tap("Leave out", byButton("Add 1 appointment")),
			tap("Add 1 appointment", byButton("Undo import")),
			tap("Undo import", byDialogButton("Undo import")),
			tap(byDialogButton("Undo import"), byDialog("Import undone")),
		],
	},
	"a client merge": {
		steps: [
			(page) => openClientDetail(page, "Ana Test"),
			tap("Merge with a duplicate", "Other clients"),
			tap(/^Bea Test/, "After merging"),
			tap("Merge", byButton("Undo")),
			tap("Undo", byButton("Merge with a duplicate")),
		],
	},
	"a starter menu": {
		steps: [
			tapTab("Business"),
			tap("Pick from a starter menu", "Manicures"),
			tapChoice(getCheckbox, "Manicure"),
			fill({ "Price of Manicure": "25" }),
			tap("Save", "3 services"),
		],
	},
	"the client import": {
		steps: [
			tapTab("Clients"),
			tap("Import clients", byButton("Choose contacts")),
			(page) => pressButton(page, "Choose contacts"),
			(page) => pressButton(page, "Allow"),
			tap("Select all", byButton("Select none")),
			tap("Show preview", byButton(/^Add \d+ clients/)),
			tap(/^Add \d+ clients/, byButton("Done")),
			tap("Done", byTab("Clients")),
		],
	},
	services: {
		records: { appointments: buildPair(3) },
		steps: [
			tapTab("Business"),
			tap("Add service", "New service"),
			fill({ Name: "Pedicure", "Duration (minutes)": "45", Price: "30" }),
			tap("Save", "3 services"),
			tap(/^Gel nails/, "Edit service"),
			fill({ Price: "50" }),
			tap("Save", byDialog(/^Reprice/)),
			tap("Use the new price", "3 services"),
			tap(/^Brows/, "Edit service"),
			tap("Archive", "2 services"),
		],
	},
	supplies: {
		steps: [
			tapTab("Business"),
			tap("Supplies", "0 supplies"),
			tap("Add supply", "New supply"),
			fill({ Name: "Top coat", Quantity: "2", Unit: "bottles" }),
			tap("Save", "1 supply"),
			tap("Restock", (page) => getField(page, "Quantity bought")),
			fill({ "Quantity bought": "3" }),
			tap("Save", byButton(/5 bottles/)),
			tap(/^Top coat/, "Edit supply"),
			tap("Delete", byDialog(/^Delete/)),
			tap(byDialogButton("Delete"), "0 supplies"),
		],
	},
	payouts: {
		records: {
			teamMembers: [kim],
			appointments: [
				buildCompletedAppointment(ana, 0, "10:00", { memberId: kim.id, tipCents: 500 }),
			],
		},
		steps: [
			tapTab("Finance"),
			tap(/^Payouts/, "Payouts"),
			tap(/^Kim/, "Payout for Kim"),
			tap("Mark as paid", byButton("Mark as not paid")),
			tap("Undo", byButton("Mark as paid")),
		],
	},
	team: {
		records: { appointments: [buildAppointmentFor(ana, 1, "10:00")] },
		steps: [
			tapTab("Business"),
			tap("Team", "1 person"),
			tap("Add a team member", "New team member"),
			fill({ Name: "Kim" }),
			tap("Save", "2 people"),
			tap(/Your calendar/, "Your calendar"),
			tap("Hide my calendar", "Hand over"),
			tap("Hand 1 over to Kim", byButton("Hide my calendar")),
			tap("Hide my calendar", "1 person"),
		],
	},
	"the team's agenda": {
		records: { teamMembers: [kim] },
		steps: [
			tap("Show only Kim", (page) =>
				getRadio(page, "Kim").and(page.locator("[aria-checked=true]")),
			),
			tapChoice(getRadio, "Owner"),
			tap((page) => getRadio(page, "Everyone"), byButton("Show only Kim")),
			tap("Add appointment", "New appointment"),
			tapChoice(getRadio, "Kim"),
			tapChoice(getRadio, "Anyone"),
		],
	},
	"Follow-ups: Hand over": {
		records: {
			teamMembers: [{ ...kim, archived: true }],
			appointments: [buildAppointmentFor(ana, 3, "10:00", { memberId: kim.id })],
		},
		steps: [
			tap(/^Follow-ups/, "Follow-ups"),
			tap(/^1 appointment to hand over/, byButton("Hand over")),
			tap("Hand over", "Hand over"),
			tap("Hand 1 over to Owner", byButton("Done")),
			tap("Done", "Appointments to hand over"),
		],
	},
	finance: {
		records: { appointments: [buildCompletedAppointment(ana, 0, "10:00")] },
		steps: [
			tapTab("Finance"),
			tap("Reports", "Reports"),
			tap("Back", byTab("Finance")),
			tap("Year summary", "Year summary"),
			tap("Back", byTab("Finance")),
			tap(/1 completed/, byGroup("Ana Test")),
			tap("Back", byTab("Finance")),
			tap("Expenses", "Expenses"),
			tap("Add expense", "New expense"),
			fill({ Amount: "12" }),
			tap("Save", "$12.00"),
			tap(/^Salon's share/, "Salon's share"),
			fill({ "Share of revenue (%)": "25" }),
			tap("Save", byButton(/25%/)),
		],
	},
	"a client's account": {
		records: { appointments: [buildCompletedAppointment(ana, -1, "10:00", { paysLater: true })] },
		steps: [
			(page) => openClientDetail(page, "Ana Test"),
			tap(/^Owes/, byGroup("Owes: $40.00")),
			tap("Collect", "Collect"),
			fill({ Amount: "15" }),
			tap("Save", byGroup("Owes: $25.00")),
			tap("Sell a product", "Product sale"),
			fill({ Product: "Cuticle oil", "Price each": "8" }),
			tap("Save", byGroup("Cuticle oil")),
		],
	},
	"running late": {
		records: { appointments: buildPair(0) },
		steps: [
			tap("More", byButton("Running late")),
			tap("Running late", "Running late"),
			tapChoice(getRadio, "20 min"),
			tap("Save new times", byButton("Undo")),
		],
	},
	"blocking time": {
		records: { appointments: buildPair(0) },
		steps: [
			tap("More", byButton("Block time")),
			tap("Block time", "Block time"),
			tap("Save", byGroup("Bea Test")),
			tap(/^Move to/, byButton("Tell client")),
			tap("Keep", (page) => page.getByText("Nothing left to move")),
			tap("Tell client", byDialog(/^SMS to/)),
		],
	},
	"hours and time off": {
		records: { appointments: buildPair(1) },
		steps: [
			tapTab("Settings"),
			tap(/^Working hours/, "Working hours"),
			(page) => pickValue(page, "Opens", "11:00"),
			tap("Save", byDialog(/outside the new hours/)),
			tap("Save hours", byTab("Settings")),
			tap("Time off", "Time off"),
			tap("Add time off", "New time off"),
			tapChoice(getSwitch, "Every week"),
			tap("Save", byGroup("Time off")),
		],
	},
	settings: {
		steps: [
			tapTab("Settings"),
			tap("Business details", (page) => getField(page, "Business name")),
			fill({ "Business name": "Luna" }),
			tap("Save", "Luna"),
			tap(/^Currency/, "Currency"),
			fill({ "Search by name or code": "eur" }),
			tap(/^Euro/, byDialog("Change to EUR?")),
			tap("Change currency", "Luna"),
			tap("Message templates", "Message templates"),
			tap("Reminder", "Reminder"),
			tap("Save", "Message templates"),
			tap("Back", "Luna"),
			tap(/^Salon's time zone/, "Salon's time zone"),
			tap(/^New York/, "Luna"),
			tap(/^Export/, "CSV files"),
		],
	},
	"the account": {
		steps: [
			tapTab("Settings"),
			tap("Change password", "Change password"),
			tap("Back", byTab("Settings")),
			tap("Delete account", "Delete account"),
			tap("Back", byTab("Settings")),
			tap("Sign out", byDialog("Sign out?")),
			tap(byDialogButton("Sign out"), byButton("Sign in")),
			tap("Reset password", byButton("Send code")),
			tap("Back to sign-in", byButton("Sign in")),
			tap("Sign up", byButton("Create account")),
			(page) =>
				fillFields(page, { Email: `${randomUUID()}@halfmoon.test`, Password: "gel-and-glitter" }),
			tap("Create account", byButton("Add appointment")),
		],
	},
};

for (const [name, { records, steps }] of Object.entries(flows)) {
	test(`each double tap does one thing in ${name}`, async ({ page, openBook }) => {
		await openBook(buildSeed(records));
		for (const runStep of steps) await runStep(page);
	});
}

test("a stock stepper counts both taps", async ({ page, openBook }) => {
	await openBook(buildSeed({ supplies: [buildSupply({ quantity: 10 })] }));
	await openTab(page, "Business");
	await pressButton(page, "Supplies");
	await doubleTap(getButton(page, "One more of Top coat"));
	await expect(getGroup(page, "Top coat")).toContainText("12 bottles");
});

test("a date arrow counts both taps", async ({ page, openBook }) => {
	await openBook(buildSeed({ appointments: buildPair(2) }));
	await doubleTap(getButton(page, "Next day"));
	await expect(getAgendaCard(page, "Ana Test")).toBeVisible();
});
