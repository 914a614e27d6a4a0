import { buildTeamMember } from "../../../domain/test/builders";
import { getRadio } from "../../support/browser/actions";
import {
	ana,
	buildAppointmentFor,
	buildCompletedAppointment,
} from "../../support/browser/seedData";
import {
	byButton,
	fill,
	tap,
	tapChoice,
	tapForDownload,
	tapForSystemSheet,
	tapTab,
	testFlows,
} from "./steps";

const kim = buildTeamMember({ name: "Kim" });

testFlows({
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
			tapForSystemSheet("Share as text", "Share sheet"),
			tapForDownload("Export CSV"),
			tap("Mark as paid", byButton("Mark as not paid")),
			tap("Undo", byButton("Mark as paid")),
		],
	},
});
