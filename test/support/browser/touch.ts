/** The height of one hour on the agenda's grid, in pixels. */
export const HOUR_HEIGHT = 80;
const MOVE_STEP_COUNT = 12;
const MOVE_INTERVAL_MS = 16;

/** Drags a real touch point from the centre of `locator` by `deltaX` and `deltaY`. */
export async function dragByTouch(
	locator,
	{ deltaX = 0, deltaY = 0, afterTouchStart, beforeTouchEnd },
) {
	const page = locator.page();
	await locator.evaluate((element) => element.scrollIntoView({ block: "center" }));
	const box = await locator.boundingBox();
	const session = await page.context().newCDPSession(page);
	const dispatchTouch = (type, progress) => {
		const x = box.x + box.width / 2 + deltaX * progress;
		const y = box.y + box.height / 2 + deltaY * progress;
		return session.send("Input.dispatchTouchEvent", { type, touchPoints: [{ x, y }] });
	};

	await dispatchTouch("touchStart", 0);
	await afterTouchStart?.();
	for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
		await dispatchTouch("touchMove", step / MOVE_STEP_COUNT);
		await page.waitForTimeout(MOVE_INTERVAL_MS);
	}
	await beforeTouchEnd?.();
	await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
	await session.detach();
}

/** Long-presses an agenda card until its drop preview appears, then drags it. */
export function dragCard(card, options) {
	return dragByTouch(card, {
		...options,
		afterTouchStart: () => card.page().getByTestId("dropPreview").waitFor(),
	});
}
