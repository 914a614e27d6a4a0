import { getRadio } from "../../support/browser/actions";
import { ana, buildCompletedAppointment } from "../../support/browser/seedData";
import {
	buildPair,
	byButton,
	byGroup,
	byTab,
	fill,
	tap,
	tapChoice,
	tapForDownload,
	tapTab,
	testFlows,
} from "./steps";

const buildCloseOutFlow = (buttonName, ...laterSteps) => ({
	records: { appointments: buildPair(0) },
	steps: [
		tapTab("Finance"),
		tap("Today's close-out", byGroup("Bea Test")),
		tap(buttonName, byButton(buttonName)),
		...laterSteps,
	],
});

testFlows({
	finance: {
		records: { appointments: [buildCompletedAppointment(ana, 0, "10:00")] },
		steps: [
			tapTab("Finance"),
			tap("Reports", "Reports"),
			tapForDownload("Export CSV"),
			tap("Back", byTab("Finance")),
			tap("Year summary", "Year summary"),
			tapForDownload("Export CSV"),
			tap("Back", byTab("Finance")),
			tap(/^Tax summary/, byButton("Export CSV")),
			tapForDownload("Export CSV"),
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
	"Close-out: Mark completed": buildCloseOutFlow("Mark completed", tapChoice(getRadio, "Cash")),
	"Close-out: No-show": buildCloseOutFlow("No-show", tap("Undo", byGroup("Ana Test"))),
});
