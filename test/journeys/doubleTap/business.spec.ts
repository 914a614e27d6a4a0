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
	createTapStep,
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
			createTapStep("Add service", "New service"),
			fill({ Name: "Pedicure", "Duration (minutes)": "45", Price: "30" }),
			createTapStep("Save", "3 services"),
			createTapStep(/^Gel nails/, "Edit service"),
			fill({ Price: "50" }),
			createTapStep("Save", byDialog(/^Reprice/)),
			createTapStep("Use the new price", "3 services"),
			createTapStep(/^Brows/, "Edit service"),
			createTapStep("Archive", "2 services"),
		],
	},
	"a starter menu": {
		steps: [
			tapTab("Business"),
			createTapStep("Pick from a starter menu", "Manicures"),
			tapChoice(getCheckbox, "Manicure"),
			fill({ "Price of Manicure": "25" }),
			createTapStep("Save", "3 services"),
		],
	},
	supplies: {
		steps: [
			tapTab("Business"),
			createTapStep("Supplies", "0 supplies"),
			createTapStep("Add supply", "New supply"),
			fill({ Name: "Top coat", Quantity: "2", Unit: "bottles", "Low-stock threshold": "2" }),
			createTapStep("Save", "1 supply"),
			tapForSystemSheet(/^Share shopping list/, "Share sheet"),
			createTapStep("Restock", (page) => getField(page, "Quantity bought")),
			fill({ "Quantity bought": "3" }),
			createTapStep("Save", byButton(/5 bottles/)),
			createTapStep(/^Top coat/, "Edit supply"),
			createTapStep("Delete", byDialog(/^Delete/)),
			createTapStep(byDialogButton("Delete"), "0 supplies"),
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
