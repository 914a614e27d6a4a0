import { randomUUID } from "node:crypto";
import { ana, bea, getDay } from "../../support/browser/seedData";
import { buildPair, byButton, createTapStep, tapForSystemSheet, testFlows } from "./steps";

const buildFollowUpFlow = (listTitle, buttonName, records) => ({
	records,
	steps: [
		createTapStep(/^Follow-ups/, "Follow-ups"),
		createTapStep(/^2 /, listTitle),
		createTapStep(buttonName, byButton(buttonName)),
	],
});

testFlows({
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
	"Follow-ups: Send": {
		records: { appointments: buildPair(1) },
		steps: [
			createTapStep(/^Follow-ups/, "Follow-ups"),
			tapForSystemSheet("Send: 2 reminders", /^SMS to/),
			tapForSystemSheet("Another app", "Share sheet"),
			createTapStep(/^Reminders sent/, "Reminders"),
		],
	},
});
