import { buildAppointment } from "../../domain/test/builders";
import {
	getAgendaCard,
	getButton,
	getDialog,
	pickValue,
	pressButton,
} from "../support/browser/actions";
import { expect, test } from "../support/browser/fixtures";
import { ana, bea, buildSeed } from "../support/browser/seedData";
import { dragByTouch, dragCard, HOUR_HEIGHT } from "../support/browser/touch";

const getPeriodButton = (page) => getButton(page, /^Go to date/);

test.beforeEach(async ({ page, openBook }) => {
	// Wednesday.
	const start = "2030-05-15T";
	await openBook(
		buildSeed({
			appointments: [
				buildAppointment({ clientId: ana.id, start: `${start}14:00` }),
				buildAppointment({ clientId: bea.id, start: `${start}12:00` }),
			],
		}),
	);
	await pickValue(page, "Go to date", "2030-05-15");
});

test("a drag snaps to a slot and shows the new time before the drop", async ({ page }) => {
	await dragCard(getAgendaCard(page, "Ana Test"), {
		deltaY: HOUR_HEIGHT * 0.55,
		beforeTouchEnd: () =>
			expect(page.getByRole("status")).toHaveText("Wed, May 15, 2030 · 2:30 PM"),
	});
	await expect(getAgendaCard(page, "Ana Test")).toHaveAccessibleName(/2:30–3:30 PM/);
});

test("a drag with a mouse moves the card without opening it", async ({ page }) => {
	const card = getAgendaCard(page, "Bea Test");
	await card.hover();
	const { x, y, width, height } = await card.boundingBox();
	await page.mouse.down();
	await page.getByTestId("dropPreview").waitFor();
	await page.mouse.move(x + width / 2, y + height / 2 - HOUR_HEIGHT / 4, { steps: 5 });
	await page.mouse.up();
	await expect(card).toHaveAccessibleName(/11:45 AM–12:45 PM/);
});

test("a drag onto another appointment is blocked and shows it", async ({ page }) => {
	await dragCard(getAgendaCard(page, "Ana Test"), { deltaY: -1.5 * HOUR_HEIGHT });
	await expect(getDialog(page, "This time is already booked")).toContainText("Bea Test");
	await pressButton(page, "OK");
	await expect(getAgendaCard(page, "Ana Test")).toHaveAccessibleName(/2:00–3:00 PM/);
});

test("a drag past closing time asks for confirmation", async ({ page }) => {
	await dragCard(getAgendaCard(page, "Ana Test"), { deltaY: 3.5 * HOUR_HEIGHT });
	await pressButton(getDialog(page, "Outside working hours"), "Book anyway");
	await expect(getAgendaCard(page, "Ana Test")).toHaveAccessibleName(/5:\d\d–6:\d\d PM/);
});

test("Undo reverses a drag", async ({ page }) => {
	await dragCard(getAgendaCard(page, "Ana Test"), { deltaY: HOUR_HEIGHT });
	await expect(getAgendaCard(page, "Ana Test")).toHaveAccessibleName(/3:00–4:00 PM/);
	await pressButton(page, "Undo");
	await expect(getAgendaCard(page, "Ana Test")).toHaveAccessibleName(/2:00–3:00 PM/);
});

test("a horizontal drag in Week moves the card to another day", async ({ page }) => {
	await pressButton(page, "Week");
	const columnBox = await getButton(page, /^Book on Wed/).boundingBox();
	await dragCard(getAgendaCard(page, "Ana Test"), { deltaX: 2 * columnBox.width });
	await expect(getAgendaCard(page, "Ana Test")).toHaveAccessibleName(
		/Fri, May 17, 2030, 2:00–3:00 PM/,
	);
});

test("a vertical swipe that starts on a card scrolls the grid", async ({ page }) => {
	await page.setViewportSize({ width: 390, height: 568 });
	const card = getAgendaCard(page, "Bea Test");
	await card.evaluate((element) => element.scrollIntoView({ block: "center" }));
	const initialBox = await card.boundingBox();
	await dragByTouch(card, { deltaY: -120 });
	await expect.poll(async () => (await card.boundingBox()).y).toBeLessThan(initialBox.y - 60);
	await expect(card).toHaveAccessibleName(/12:00–1:00 PM/);
});

for (const [view, deltaX, expectedTitle] of [
	["Day", -150, "Thu, May 16, 2030"],
	["Day", 150, "Tue, May 14, 2030"],
	["Week", -150, "May 20 – 26, 2030"],
	["Month", -150, "June 2030"],
]) {
	test(`a ${deltaX < 0 ? "left" : "right"} swipe in ${view} shows ${expectedTitle}`, async ({
		page,
	}) => {
		await pressButton(page, new RegExp(`^${view}`));
		await dragByTouch(getButton(page, /^Bea Test|, 2 appointments$/), { deltaX });
		await expect(getPeriodButton(page)).toHaveAccessibleName(`Go to date: ${expectedTitle}`);
	});
}
