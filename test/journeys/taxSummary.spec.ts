import { buildExpense } from "../../domain/test/builders";
import {
	downloadText,
	getGroup,
	openTab,
	pickValue,
	pressButton,
} from "../support/browser/actions";
import { expect, test } from "../support/browser/fixtures";
import { ana, buildCompletedAppointment, buildSeed, getDay } from "../support/browser/seedData";

test("the tax summary and its CSV cover the chosen days", async ({ page, openBook }) => {
	await openBook(
		buildSeed({
			appointments: [-401, -400, -10, -9].map((offset) =>
				buildCompletedAppointment(ana, offset, "10:00"),
			),
			expenses: [buildExpense({ date: getDay(-20), category: "rent" })],
		}),
	);
	await openTab(page, "Finance");
	await pressButton(page, /^Tax summary/);
	await pickValue(page, "First day", getDay(-400));
	await pickValue(page, "Last day", getDay(-10));
	await expect(getGroup(page, "Profit: $55.00")).toBeVisible();
	await expect(getGroup(page, "Rent: $25.00")).toBeVisible();
	expect(await downloadText(page, "Export CSV")).toContain("Summary,Profit,,,55");
});
