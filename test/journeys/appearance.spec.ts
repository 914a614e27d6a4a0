import { buildService } from "../../domain/test/builders";
import {
	fillFields,
	getField,
	getGroup,
	getRadio,
	openTab,
	pressButton,
} from "../support/browser/actions";
import { expect, test } from "../support/browser/fixtures";
import { buildSeed } from "../support/browser/seedData";

const ROSE = "#D9668A";
const ROSE_TINT = "rgb(245, 215, 225)";

test.describe("with the rose services Gel 10 and Gel 2", () => {
	test.beforeEach(async ({ page, openBook }) => {
		await openBook(
			buildSeed({
				services: ["Gel 10", "Gel 2"].map((name) => buildService({ name, color: ROSE })),
			}),
		);
		await openTab(page, "Business");
	});

	test("Gel 2 is listed first", async ({ page }) => {
		await expect(getGroup(page, /^Gel/)).toHaveText([/^Gel 2/, /^Gel 10/]);
	});

	test("a service's card is tinted rose", async ({ page }) => {
		await expect(getGroup(page, "Gel 2")).toHaveCSS("background-color", ROSE_TINT);
	});

	test("a new service is offered coral", async ({ page }) => {
		await pressButton(page, "Add service");
		await expect(getRadio(page, "Coral")).toBeChecked();
	});
});

test("six lines of notes fit their field, so that none scrolls over its label", async ({
	page,
	openBook,
}) => {
	await openBook();
	await openTab(page, "Clients");
	await pressButton(page, "Add client");
	await fillFields(page, { Notes: Array(6).fill("Almond, short").join("\n") });
	const overflowHeight = await getField(page, "Notes").evaluate(
		(field) => field.scrollHeight - field.clientHeight,
	);
	expect(overflowHeight).toBe(0);
});
