import { buildSupply } from "../../../domain/test/builders";
import {
	getButton,
	getCheckbox,
	getField,
	getGroup,
	openTab,
	pressButton,
} from "../../support/browser/actions";
import { expect, test } from "../../support/browser/fixtures";
import { buildSeed } from "../../support/browser/seedData";
import { doubleTap } from "../../support/browser/tapTiming";
import {
	buildPair,
	byButton,
	byDialog,
	byDialogButton,
	fill,
	tap,
	tapChoice,
	tapForSystemSheet,
	tapTab,
	testFlows,
} from "./steps";

testFlows({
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
	"a starter menu": {
		steps: [
			tapTab("Business"),
			tap("Pick from a starter menu", "Manicures"),
			tapChoice(getCheckbox, "Manicure"),
			fill({ "Price of Manicure": "25" }),
			tap("Save", "3 services"),
		],
	},
	supplies: {
		steps: [
			tapTab("Business"),
			tap("Supplies", "0 supplies"),
			tap("Add supply", "New supply"),
			fill({ Name: "Top coat", Quantity: "2", Unit: "bottles", "Low-stock threshold": "2" }),
			tap("Save", "1 supply"),
			tapForSystemSheet(/^Share shopping list/, "Share sheet"),
			tap("Restock", (page) => getField(page, "Quantity bought")),
			fill({ "Quantity bought": "3" }),
			tap("Save", byButton(/5 bottles/)),
			tap(/^Top coat/, "Edit supply"),
			tap("Delete", byDialog(/^Delete/)),
			tap(byDialogButton("Delete"), "0 supplies"),
		],
	},
});

test("a stock stepper counts both taps", async ({ page, openBook }) => {
	await openBook(buildSeed({ supplies: [buildSupply({ quantity: 10 })] }));
	await openTab(page, "Business");
	await pressButton(page, "Supplies");
	await doubleTap(getButton(page, "One more of Top coat"));
	await expect(getGroup(page, "Top coat")).toContainText("12 bottles");
});
