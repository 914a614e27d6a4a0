import { getRadio } from "../../support/browser/actions";
import { ana, buildCompletedAppointment } from "../../support/browser/seedData";
import {
	buildPair,
	byButton,
	byGroup,
	byTab,
	fill,
	createTapStep,
	tapChoice,
	tapForDownload,
	tapTab,
	testFlows,
} from "./steps";

const buildCloseOutFlow = (buttonName, ...laterSteps) => ({
	records: { appointments: buildPair(0) },
	steps: [
		tapTab("Finance"),
		createTapStep("Today's close-out", byGroup("Bea Test")),
		createTapStep(buttonName, byButton(buttonName)),
		...laterSteps,
	],
});

testFlows({
	finance: {
		records: { appointments: [buildCompletedAppointment(ana, 0, "10:00")] },
		steps: [
			tapTab("Finance"),
			createTapStep("Reports", "Reports"),
			tapForDownload("Export CSV"),
			createTapStep("Back", byTab("Finance")),
			createTapStep("Year summary", "Year summary"),
			tapForDownload("Export CSV"),
			createTapStep("Back", byTab("Finance")),
			createTapStep(/^Tax summary/, byButton("Export CSV")),
			tapForDownload("Export CSV"),
			createTapStep("Back", byTab("Finance")),
			createTapStep(/1 completed/, byGroup("Ana Test")),
			createTapStep("Back", byTab("Finance")),
			createTapStep("Expenses", "Expenses"),
			createTapStep("Add expense", "New expense"),
			fill({ Amount: "12" }),
			createTapStep("Save", "$12.00"),
			createTapStep(/^Salon's share/, "Salon's share"),
			fill({ "Share of revenue (%)": "25" }),
			createTapStep("Save", byButton(/25%/)),
		],
	},
	"Close-out: Mark completed": buildCloseOutFlow("Mark completed", tapChoice(getRadio, "Cash")),
	"Close-out: No-show": buildCloseOutFlow("No-show", createTapStep("Undo", byGroup("Ana Test"))),
});
