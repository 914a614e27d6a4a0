import { openClientDetail } from "../../support/browser/bookingActions";
import { ana, buildCompletedAppointment } from "../../support/browser/seedData";
import {
	byButton,
	byDialog,
	byDialogButton,
	byGroup,
	byTab,
	fill,
	tap,
	tapForSystemSheet,
	tapTab,
	testFlows,
} from "./steps";

testFlows({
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
	"a client's account": {
		records: { appointments: [buildCompletedAppointment(ana, -1, "10:00", { paysLater: true })] },
		steps: [
			(page) => openClientDetail(page, "Ana Test"),
			tapForSystemSheet("Call", "Dialer"),
			tap("Message", byDialog("Message Ana Test")),
			tapForSystemSheet("Text message", /^SMS to/),
			tap(/^Owes/, byGroup("Owes: $40.00")),
			tap("Message", byDialog("Message Ana Test")),
			tapForSystemSheet("Another app", "Share sheet"),
			tap("Collect", "Collect"),
			fill({ Amount: "15" }),
			tap("Save", byGroup("Owes: $25.00")),
			tap("Sell a product", "Product sale"),
			fill({ Product: "Cuticle oil", "Price each": "8" }),
			tap("Save", byGroup("Cuticle oil")),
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
	"the client import": {
		steps: [
			tapTab("Clients"),
			tap("Import clients", byButton("Choose contacts")),
			tapForSystemSheet("Choose contacts", "Contacts permission"),
			tap("Select all", byButton("Select none")),
			tap("Show preview", byButton(/^Add \d+ clients/)),
			tap(/^Add \d+ clients/, byButton("Done")),
			tap("Done", byTab("Clients")),
		],
	},
});
