import {
	fillFields,
	getButton,
	getDialog,
	getGroup,
	getHeading,
} from "../../support/browser/actions";
import { expect, test } from "../../support/browser/fixtures";
import { ana, bea, buildAppointmentFor, buildSeed } from "../../support/browser/seedData";
import { expectSecondTapIgnored } from "../../support/browser/tapTiming";

/**
 * Defines one test for each of `flowsByName`. A flow has the account's `records`, and `steps`, each a
 * function of the page and the login. To cover a new button, call `createTapStep`.
 */
export function testFlows(flowsByName) {
	for (const [name, { records, steps }] of Object.entries(flowsByName)) {
		test(`each double tap does one thing in ${name}`, async ({ page, openBook }) => {
			const login = await openBook(buildSeed(records));
			for (const runStep of steps) await runStep(page, login);
		});
	}
}

/**
 * Double-taps `control`, a button's name by default. The first tap must leave exactly one match of
 * `result`, a heading's name by default, and the second tap must change nothing.
 */
export function createTapStep(control, result) {
	return (page) =>
		expectSecondTapIgnored(
			(typeof control === "function" ? control(page) : getButton(page, control)).first(),
			typeof result === "function" ? result(page) : getHeading(page, result),
		);
}

export const fill = (valuesByLabel) => (page) => fillFields(page, valuesByLabel);
export const byButton = (name) => (page) => getButton(page, name);
export const byGroup = (name) => (page) => getGroup(page, name);
export const byText = (text) => (page) => page.getByText(text, { exact: true });
export const byDialog = (name) => (page) => getDialog(page, name);
export const byDialogButton = (name) => (page) => getButton(page.getByRole("dialog"), name);
export const byTab = (name) => (page) => page.getByRole("tab", { name, selected: true });
export const tapTab = (name) =>
	createTapStep((page) => page.getByRole("tab", { name }), byTab(name));
export const tapChoice = (getChoice, name) =>
	createTapStep(
		(page) => getChoice(page, name),
		(page) => getChoice(page, name).and(page.locator("[aria-checked=true]")),
	);

/**
 * Double-taps a control that must open one system sheet titled `title`, then accepts the sheet. A
 * phone opens it after the second tap, so the preview's modal is deferred until then.
 */
export function tapForSystemSheet(control, title) {
	return async (page) => {
		const deferredModal = await page.evaluateHandle(() => {
			const { showModal } = HTMLDialogElement.prototype;
			HTMLDialogElement.prototype.showModal = () => {};
			return {
				show() {
					HTMLDialogElement.prototype.showModal = showModal;
					document.querySelector("dialog").showModal();
				},
			};
		});
		await createTapStep(control, () => page.locator("dialog"))(page);
		await deferredModal.evaluate((modal) => modal.show());
		await getDialog(page, title).getByRole("button").last().click();
		await expect(page.locator("dialog")).toHaveCount(0);
	};
}

/** Double-taps a control that must share one file, which the preview downloads. */
export function tapForDownload(control) {
	return async (page) => {
		let downloadCount = 0;
		const countDownload = () => downloadCount++;
		page.on("download", countDownload);
		await createTapStep(control, byButton(control))(page);
		await expect.poll(() => downloadCount).toBe(1);
		page.off("download", countDownload);
	};
}

/** Double-taps "Choose a file", which must open one file picker, then picks a file in it. */
export function tapForFile(name, contents) {
	return async (page) => {
		const pendingChooser = page.waitForEvent("filechooser");
		await createTapStep("Choose a file", () => page.locator("input[type=file]"))(page);
		const chooser = await pendingChooser;
		await chooser.setFiles({ name, mimeType: "text/plain", buffer: Buffer.from(contents) });
	};
}

/** Two alike appointments, so that the second one's card slides under the finger. */
export const buildPair = (dayOffset, buildFields = () => ({})) => [
	buildAppointmentFor(ana, dayOffset, "10:00", buildFields()),
	buildAppointmentFor(bea, dayOffset, "12:00", buildFields()),
];
