/** The height of one hour on the agenda's grid at 390 by 844, in pixels. */
export const HOUR_HEIGHT = 60;
const MOVE_STEP_COUNT = 12;
/** Takes a swipe of 120 pixels or more beyond the 15-pixel touch slop. */
const FIRST_MOVE_STEP = 2;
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

	const touchStart = dispatchTouch("touchStart", 0);
	if (afterTouchStart) await touchStart.then(afterTouchStart);
	// A swipe's first move is sent with its start, because a delay would make it a long press.
	await Promise.all([touchStart, dispatchTouch("touchMove", FIRST_MOVE_STEP / MOVE_STEP_COUNT)]);
	for (let step = FIRST_MOVE_STEP + 1; step <= MOVE_STEP_COUNT; step++) {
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

/** Taps the Day view's grid at `time` (`HH:mm`), which must be free. */
export async function tapSlot(page, time) {
	const buttons = page.getByRole("button", { name: /^Book \d/ });
	await buttons.first().waitFor();
	// Each button covers one free range, and is named after the range's start.
	const names = await buttons.evaluateAll((elements) => elements.map(({ ariaLabel }) => ariaLabel));
	const parseHours = (text) => Date.parse(`1970-01-01 ${text.replace(/\s/g, " ")} UTC`) / 3_600_000;
	const starts = names.map((name) => parseHours(name.replace("Book ", "")));
	const index = starts.findLastIndex((start) => start <= parseHours(time));
	const y = (parseHours(time) - starts[index]) * HOUR_HEIGHT + HOUR_HEIGHT / 8;
	await buttons.nth(index).click({ position: { x: 40, y } });
}
