import { randomUUID } from "node:crypto";
import { buildAccountEntry, buildWaitlistEntry } from "../../../domain/test/builders";
import {
	getAgendaCard,
	getButton,
	getCheckbox,
	getField,
	getRadio,
	getSwitch,
	pickValue,
} from "../../support/browser/actions";
import { expandRow, fillNewAppointment, startCheckout } from "../../support/browser/bookingActions";
import { expect, test } from "../../support/browser/fixtures";
import {
	ana,
	bea,
	buildAppointmentFor,
	buildSeed,
	gelNails,
	getDay,
} from "../../support/browser/seedData";
import { doubleTap } from "../../support/browser/tapTiming";
import {
	buildPair,
	byButton,
	byDialog,
	byDialogButton,
	byGroup,
	byTab,
	byText,
	fill,
	tap,
	tapChoice,
	tapForSystemSheet,
	testFlows,
} from "./steps";

const weeklySeries = { seriesId: randomUUID(), seriesEveryWeeks: 1 };

testFlows({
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
			tapForSystemSheet("Share receipt", "Share sheet"),
			tapChoice(getCheckbox, "Split"),
			tap("Edit visit", byButton("Change client")),
			tap("Go to checkout", byButton("Share receipt")),
			tap("Back to scheduled", byDialog("Reopen this paid visit?")),
			tap("Keep it as credit", byButton(/^Ana Test, .*Scheduled/)),
			tap((page) => getAgendaCard(page, "Ana Test"), byButton("Notes")),
			tap("Mark completed", byButton("Credit used: −$40.00")),
		],
	},
	"a checkout with credit": {
		records: {
			appointments: buildPair(0),
			accountEntries: [
				buildAccountEntry({ clientId: ana.id, type: "voucher", amountCents: 10_000 }),
			],
		},
		steps: [(page) => startCheckout(page, "Ana Test"), tap("Use credit", byGroup("To pay: $0.00"))],
	},
	"a new appointment": {
		steps: [
			(page) => fillNewAppointment(page, "Ana Test", "20:00"),
			tapChoice(getCheckbox, /^Brows/),
			tap("Save", byDialog(/hours/)),
			tap("Book anyway", byButton(/^Ana Test, .*Scheduled/)),
		],
	},
	"a new series": {
		records: { appointments: [buildAppointmentFor(bea, 28, "10:00")] },
		steps: [
			(page) => fillNewAppointment(page, "Ana Test", "10:00"),
			tapChoice(getSwitch, /^Standing appointment/),
			tapChoice(getRadio, "4 weeks"),
			tap("Save", byDialog("1 date is not free")),
			tapChoice(getRadio, "Move"),
			tapChoice((page, name) => getRadio(page.getByRole("dialog"), name), "11:00 AM"),
			tap("Save the series", byButton(/^Ana Test, .*Scheduled/)),
			tapForSystemSheet("Tell client", /^SMS to/),
		],
	},
	"a series edit": {
		records: {
			appointments: [0, 7, 14].map((dayOffset) =>
				buildAppointmentFor(ana, dayOffset, "10:00", weeklySeries),
			),
		},
		steps: [
			(page) => getAgendaCard(page, "Ana Test").click(),
			(page) => expandRow(page, "When"),
			(page) => pickValue(page, "Start", "11:00"),
			tap("Save", byDialogButton("Only this one")),
			tap("Only this one", byButton(/^Ana Test, 11:00/)),
			(page) => getAgendaCard(page, "Ana Test").click(),
			tap("Cancel appointment", byDialogButton("This and later ones")),
			tap("This and later ones", byButton(/^Ana Test, .*Cancelled/)),
			tap("Undo", byButton(/^Ana Test, .*Scheduled/)),
			(page) => getAgendaCard(page, "Ana Test").click(),
			tap("Delete", byDialogButton("This and later ones")),
			tap("This and later ones", byText("No appointments this day")),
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
	"running late with nothing to move": {
		steps: [
			tap("More", byButton("Running late")),
			tap("Running late", "Running late"),
			tap("Open the agenda", byButton("Go to today")),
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
			tapForSystemSheet("Tell client", /^SMS to/),
		],
	},
	"Find a time": {
		steps: [
			tap("More", byDialogButton("Find a time")),
			tap("Find a time", byButton("Share")),
			tap((page) => getCheckbox(page, /^Gel nails/), byButton(/^Gel nails/)),
			tapChoice(getCheckbox, "Friday"),
			tapForSystemSheet("Share", "Share sheet"),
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
			tapForSystemSheet("Message Ana Test", /^SMS to/),
			tap("Book Ana Test", byButton("See the waitlist")),
		],
	},
});

test("a date arrow counts both taps", async ({ page, openBook }) => {
	await openBook(buildSeed({ appointments: buildPair(2) }));
	await doubleTap(getButton(page, "Next day"));
	await expect(getAgendaCard(page, "Ana Test")).toBeVisible();
});
