import { waitForStableDom } from "./stableDom";

/** Runs in the page. Returns the visible vertical scroller that is last in document order, or null. */
function findTopmostScroller() {
	const MIN_HIDDEN_PX = 100;
	const scrollers = [...document.querySelectorAll("div")].filter(
		(element) =>
			["auto", "scroll"].includes(getComputedStyle(element).overflowY) &&
			element.checkVisibility() &&
			!element.closest("[aria-hidden=true], [inert]"),
	);
	const scroller = scrollers.at(-1);
	if (!scroller) return null;
	const hiddenPx = scroller.scrollHeight - scroller.clientHeight - scroller.scrollTop;
	return hiddenPx > MIN_HIDDEN_PX ? scroller : null;
}

/** Saves `<basePath>.png` and, if the screen scrolls, its last page as `<basePath>-end.png`. */
export async function saveScreenshots(page, basePath) {
	await page.screenshot({ path: `${basePath}.png` });
	const scroller = (await page.evaluateHandle(findTopmostScroller)).asElement();
	if (!scroller) return;
	const initialOffset = await scroller.evaluate((element) => element.scrollTop);
	await scroller.evaluate((element) => (element.scrollTop = element.scrollHeight));
	await page.evaluate(waitForStableDom);
	await page.screenshot({ path: `${basePath}-end.png` });
	await scroller.evaluate((element, offset) => (element.scrollTop = offset), initialOffset);
}
