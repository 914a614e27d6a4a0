import { openClientDetail } from "../../support/browser/bookingActions";
import { ana, buildCompletedAppointment } from "../../support/browser/seedData";
import {
	byButton,
	byDialog,
	byDialogButton,
	byGroup,
	byTab,
	fill,
	createTapStep,
	tapForSystemSheet,
	tapTab,
	testFlows,
} from "./steps";

testFlows({
	clients: {
		steps: [
			tapTab("Clients"),
			createTapStep("Add client", "New client"),
			fill({ Name: "Cora Test" }),
			createTapStep("Save", "3 clients"),
			createTapStep(/^Cora Test/, "Cora Test"),
			createTapStep("Book appointment", "New appointment"),
			createTapStep("Back", "Cora Test"),
			createTapStep("Edit", "Edit client"),
			fill({ Notes: "Almond" }),
			createTapStep("Back", byDialog("Discard your changes?")),
			createTapStep("Discard", "Cora Test"),
			createTapStep("Delete", byDialog(/^Delete/)),
			createTapStep(byDialogButton(/^Delete/), "2 clients"),
		],
	},
	"a client's account": {
		records: { appointments: [buildCompletedAppointment(ana, -1, "10:00", { paysLater: true })] },
		steps: [
			(page) => openClientDetail(page, "Ana Test"),
			tapForSystemSheet("Call", "Dialer"),
			createTapStep("Message", byDialog("Message Ana Test")),
			tapForSystemSheet("Text message", /^SMS to/),
			createTapStep(/^Owes/, byGroup("Owes: $40.00")),
			createTapStep("Message", byDialog("Message Ana Test")),
			tapForSystemSheet("Another app", "Share sheet"),
			createTapStep("Collect", "Collect"),
			fill({ Amount: "15" }),
			createTapStep("Save", byGroup("Owes: $25.00")),
			createTapStep("Sell a product", "Product sale"),
			fill({ Product: "Cuticle oil", "Price each": "8" }),
			createTapStep("Save", byGroup("Cuticle oil")),
		],
	},
	"a client merge": {
		steps: [
			(page) => openClientDetail(page, "Ana Test"),
			createTapStep("Merge with a duplicate", "Other clients"),
			createTapStep(/^Bea Test/, "After merging"),
			createTapStep("Merge", byButton("Undo")),
			createTapStep("Undo", byButton("Merge with a duplicate")),
		],
	},
	"the client import": {
		steps: [
			tapTab("Clients"),
			createTapStep("Import clients", byButton("Choose contacts")),
			tapForSystemSheet("Choose contacts", "Contacts permission"),
			createTapStep("Select all", byButton("Select none")),
			createTapStep("Show preview", byButton(/^Add \d+ clients/)),
			createTapStep(/^Add \d+ clients/, byButton("Done")),
			createTapStep("Done", byTab("Clients")),
		],
	},
});
