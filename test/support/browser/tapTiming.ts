import { expect } from "@playwright/test";
import { getSystemTimeMs } from "./clock";

const DOUBLE_TAP_INTERVAL_MS = 180;
const DOUBLE_TAP_DRIFT = 4;
const TOUCH_DURATION_MS = 40;

/**
 * Automation clicks faster than a person, which the app would take for double taps. This adds one
 * second to the `timeStamp` gap between clicks, without waiting. `doubleTap` suspends it.
 */
export function spaceClickTimestamps(context) {
	return context.addInitScript(`{
		let offsetMs = 0;
		addEventListener("click", (event) => {
			if (!globalThis.isSecondTap) offsetMs += 1000;
			Object.defineProperty(event, "timeStamp", { value: event.timeStamp + offsetMs });
		}, { capture: true });
	}`);
}

/**
 * Taps the center of `locator`, then whatever is at that position 180 ms later. The touches carry
 * explicit timestamps, as a touchscreen's do, so the interval holds on a loaded machine.
 */
export async function doubleTap(locator, { afterFirstTap } = {}) {
	const page = locator.page();
	await locator.hover({ trial: true });
	const box = await locator.boundingBox();
	const session = await page.context().newCDPSession(page);
	const dispatchTouch = (type, touchPoints, timeMs) =>
		session.send("Input.dispatchTouchEvent", { type, touchPoints, timestamp: timeMs / 1000 });
	const dispatchTap = async (timeMs, drift) => {
		const point = { x: box.x + box.width / 2 + drift, y: box.y + box.height / 2 };
		// Sent together, because a delay between them would make a long press.
		await Promise.all([
			dispatchTouch("touchStart", [point], timeMs - TOUCH_DURATION_MS),
			dispatchTouch("touchEnd", [], timeMs),
		]);
		await page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
	};

	const firstTapTimeMs = getSystemTimeMs();
	await dispatchTap(firstTapTimeMs, 0);
	await afterFirstTap?.();
	await page.evaluate("globalThis.isSecondTap = true");
	await dispatchTap(firstTapTimeMs + DOUBLE_TAP_INTERVAL_MS, DOUBLE_TAP_DRIFT);
	await page.evaluate("globalThis.isSecondTap = false");
	await session.detach();
}

/** Lists the page's headings, dialogs, cards, figures and choices at the next frame. */
async function readScreenOutline(page) {
	await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(resolve)));
	const snapshot = await page.locator("body").ariaSnapshot();
	return snapshot.match(/(heading|dialog|group|tab|radio|checkbox|switch) ".*"( \[\w+\])?/g);
}

/** Double-taps `control`. The first tap must leave one match of `result`, and the second no change. */
export async function expectSecondTapIgnored(control, result) {
	const page = control.page();
	let expectedOutline;
	await doubleTap(control, {
		async afterFirstTap() {
			await expect(result).toHaveCount(1);
			// A screen's body mounts after its heading, so this waits for two equal readings.
			await expect(async () => {
				const previousOutline = expectedOutline;
				expectedOutline = await readScreenOutline(page);
				expect(expectedOutline).toEqual(previousOutline);
			}).toPass();
		},
	});
	expect(await readScreenOutline(page), `screen after the second tap on ${control}`).toEqual(
		expectedOutline,
	);
	await expect(result).toHaveCount(1);
}
