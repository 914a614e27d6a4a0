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
	createTapStep,
	tapChoice,
	tapForSystemSheet,
	testFlows,
} from "./steps";

const weeklySeries = { seriesId: randomUUID(), seriesEveryWeeks: 1 };

testFlows({
	"the agenda": {
		records: { appointments: buildPair(0) },
		steps: [
			createTapStep((page) => getAgendaCard(page, "Ana Test"), byButton("Mark completed")),
			createTapStep("Mark completed", byButton("Done")),
			createTapStep("Done", byButton(/^Ana Test, .*Completed/)),
			createTapStep(/^Book /, "New appointment"),
			createTapStep("Back", byTab("Agenda")),
			createTapStep("Week", byButton("Next week")),
			createTapStep("Month", byButton("Next month")),
			createTapStep(/, 2 appointments/, byButton("Next day")),
			createTapStep("Add appointment", "New appointment"),
		],
	},
	"the summary and checkout": {
		records: { appointments: buildPair(0) },
		steps: [
			createTapStep((page) => getAgendaCard(page, "Ana Test"), byButton("Notes")),
			createTapStep("Notes", (page) => getField(page, "Notes")),
			createTapStep("Mark completed", byButton("Share receipt")),
			tapChoice(getCheckbox, "Pays later"),
			tapChoice(getRadio, "Card"),
			tapChoice(getRadio, "$5.00"),
			tapForSystemSheet("Share receipt", "Share sheet"),
			tapChoice(getCheckbox, "Split"),
			createTapStep("Edit visit", byButton("Change client")),
			createTapStep("Go to checkout", byButton("Share receipt")),
			createTapStep("Back to scheduled", byDialog("Reopen this paid visit?")),
			createTapStep("Keep it as credit", byButton(/^Ana Test, .*Scheduled/)),
			createTapStep((page) => getAgendaCard(page, "Ana Test"), byButton("Notes")),
			createTapStep("Mark completed", byButton("Credit used: −$40.00")),
		],
	},
	"a checkout with credit": {
		records: {
			appointments: buildPair(0),
			accountEntries: [
				buildAccountEntry({ clientId: ana.id, type: "voucher", amountCents: 10_000 }),
			],
		},
		steps: [
			(page) => startCheckout(page, "Ana Test"),
			createTapStep("Use credit", byGroup("To pay: $0.00")),
		],
	},
	"a new appointment": {
		steps: [
			(page) => fillNewAppointment(page, "Ana Test", "20:00"),
			tapChoice(getCheckbox, /^Brows/),
			createTapStep("Save", byDialog(/hours/)),
			createTapStep("Book anyway", byButton(/^Ana Test, .*Scheduled/)),
		],
	},
	"a new series": {
		records: { appointments: [buildAppointmentFor(bea, 28, "10:00")] },
		steps: [
			(page) => fillNewAppointment(page, "Ana Test", "10:00"),
			tapChoice(getSwitch, /^Standing appointment/),
			tapChoice(getRadio, "4 weeks"),
			createTapStep("Save", byDialog("1 date is not free")),
			tapChoice(getRadio, "Move"),
			tapChoice((page, name) => getRadio(page.getByRole("dialog"), name), "11:00 AM"),
			createTapStep("Save the series", byButton(/^Ana Test, .*Scheduled/)),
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
			createTapStep("Save", byDialogButton("Only this one")),
			createTapStep("Only this one", byButton(/^Ana Test, 11:00/)),
			(page) => getAgendaCard(page, "Ana Test").click(),
			createTapStep("Cancel appointment", byDialogButton("This and later ones")),
			createTapStep("This and later ones", byButton(/^Ana Test, .*Cancelled/)),
			createTapStep("Undo", byButton(/^Ana Test, .*Scheduled/)),
			(page) => getAgendaCard(page, "Ana Test").click(),
			createTapStep("Delete", byDialogButton("This and later ones")),
			createTapStep("This and later ones", byText("No appointments this day")),
		],
	},
	"running late": {
		records: { appointments: buildPair(0) },
		steps: [
			createTapStep("More", byButton("Running late")),
			createTapStep("Running late", "Running late"),
			tapChoice(getRadio, "20 min"),
			createTapStep("Save new times", byButton("Undo")),
		],
	},
	"running late with nothing to move": {
		steps: [
			createTapStep("More", byButton("Running late")),
			createTapStep("Running late", "Running late"),
			createTapStep("Open the agenda", byButton("Go to today")),
		],
	},
	"blocking time": {
		records: { appointments: buildPair(0) },
		steps: [
			createTapStep("More", byButton("Block time")),
			createTapStep("Block time", "Block time"),
			createTapStep("Save", byGroup("Bea Test")),
			createTapStep(/^Move to/, byButton("Tell client")),
			createTapStep("Keep", (page) => page.getByText("Nothing left to move")),
			tapForSystemSheet("Tell client", /^SMS to/),
		],
	},
	"Find a time": {
		steps: [
			createTapStep("More", byDialogButton("Find a time")),
			createTapStep("Find a time", byButton("Share")),
			createTapStep((page) => getCheckbox(page, /^Gel nails/), byButton(/^Gel nails/)),
			tapChoice(getCheckbox, "Friday"),
			tapForSystemSheet("Share", "Share sheet"),
			createTapStep(/Add to the waitlist$/, "Waitlist"),
			fill({ "Search or add a client": "Ana" }),
			createTapStep(/^Ana Test/, byButton(/Ana Test$/)),
			createTapStep("Add to the waitlist", byButton("Share")),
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
			createTapStep(/^Follow-ups/, "Follow-ups"),
			createTapStep(/^Offer/, byButton("Book Ana Test")),
			tapForSystemSheet("Message Ana Test", /^SMS to/),
			createTapStep("Book Ana Test", byButton("See the waitlist")),
		],
	},
});

test("a date arrow counts both taps", async ({ page, openBook }) => {
	await openBook(buildSeed({ appointments: buildPair(2) }));
	await doubleTap(getButton(page, "Next day"));
	await expect(getAgendaCard(page, "Ana Test")).toBeVisible();
});
