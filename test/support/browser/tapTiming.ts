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
export async function doubleTap(locator) {
	const page = locator.page();
	await locator.hover({ trial: true });
	const box = await locator.boundingBox();
	const session = await page.context().newCDPSession(page);
	const dispatchTouch = (type, touchPoints, timeMs) =>
		session.send("Input.dispatchTouchEvent", { type, touchPoints, timestamp: timeMs / 1000 });
	const dispatchTap = async (timeMs, drift) => {
		const point = { x: box.x + box.width / 2 + drift, y: box.y + box.height / 2 };
		await dispatchTouch("touchStart", [point], timeMs - TOUCH_DURATION_MS);
		await dispatchTouch("touchEnd", [], timeMs);
		await page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
	};

	const firstTapTimeMs = Date.now();
	await dispatchTap(firstTapTimeMs, 0);
	await page.evaluate("globalThis.isSecondTap = true");
	await dispatchTap(firstTapTimeMs + DOUBLE_TAP_INTERVAL_MS, DOUBLE_TAP_DRIFT);
	await page.evaluate("globalThis.isSecondTap = false");
	await session.detach();
}
