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
	createTapStep,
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
			createTapStep("Team", "1 person"),
			createTapStep("Add a team member", "New team member"),
			fill({ Name: "Kim" }),
			createTapStep("Save", "2 people"),
			createTapStep(/Your calendar/, "Your calendar"),
			createTapStep("Hide my calendar", "Hand over"),
			createTapStep("Hand 1 over to Kim", byButton("Hide my calendar")),
			createTapStep("Hide my calendar", "1 person"),
		],
	},
	"the team's agenda": {
		records: { teamMembers: [kim] },
		steps: [
			createTapStep("Show only Kim", (page) =>
				getRadio(page, "Kim").and(page.locator("[aria-checked=true]")),
			),
			tapChoice(getRadio, "Owner"),
			createTapStep((page) => getRadio(page, "Everyone"), byButton("Show only Kim")),
			createTapStep("Add appointment", "New appointment"),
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
			createTapStep(/^Follow-ups/, "Follow-ups"),
			createTapStep(/^1 appointment to hand over/, byButton("Hand over")),
			createTapStep("Hand over", "Hand over"),
			createTapStep("Hand 1 over to Owner", byButton("Done")),
			createTapStep("Done", "Appointments to hand over"),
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
			createTapStep(/^Payouts/, "Payouts"),
			createTapStep(/^Kim/, "Payout for Kim"),
			tapForSystemSheet("Share as text", "Share sheet"),
			tapForDownload("Export CSV"),
			createTapStep("Mark as paid", byButton("Mark as not paid")),
			createTapStep("Undo", byButton("Mark as paid")),
		],
	},
});
