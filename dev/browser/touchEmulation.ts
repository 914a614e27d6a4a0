import { addStyleRule } from "./styleRule";

const TAP_MAX_DISTANCE = 10;

/** A browser fires `click` at the end of a mouse drag. A phone cancels the press instead. */
function cancelClickAfterDrag(): void {
	let origin = { x: 0, y: 0 };
	addEventListener("pointerdown", ({ x, y }) => (origin = { x, y }), { capture: true });
	addEventListener(
		"click",
		(event) => {
			const isFromPointer = event.detail > 0;
			const distance = Math.hypot(event.x - origin.x, event.y - origin.y);
			if (isFromPointer && distance > TAP_MAX_DISTANCE) event.stopPropagation();
		},
		{ capture: true },
	);
}

/** Gesture Handler sets `touch-action: none`, which blocks scrolling in a browser only. */
function allowScrollOverGestures(): void {
	addStyleRule("div { touch-action: var(--touch-action, pan-y) !important; }");
}

/**
 * On a phone, a pan gesture sees a swipe that a horizontal scroll view cannot follow. A browser
 * cancels it, unless `touch-action` allows only the directions that are left to scroll.
 */
function allowHorizontalScroll(): void {
	const selector = "[data-testid=columnScroll], [data-testid=memberPickerScroll]";
	addStyleRule(`${selector} { --touch-action: pan-y pan-right; }`);
	addEventListener(
		"scroll",
		({ target }) => {
			if (!(target instanceof HTMLElement) || !target.matches(selector)) return;
			let direction = "pan-x";
			if (target.scrollLeft <= 1) direction = "pan-right";
			if (target.scrollLeft >= target.scrollWidth - target.clientWidth - 1) direction = "pan-left";
			target.style.setProperty("--touch-action", `pan-y ${direction}`);
		},
		{ capture: true },
	);
}

/** On a phone an active pan gesture blocks scrolling. A browser would scroll and cancel it. */
function preventScrollDuringDrag(): void {
	addEventListener(
		"touchmove",
		(event) => {
			const isDragging = document.querySelector("[data-testid=dropPreview]") !== null;
			if (isDragging && event.cancelable) event.preventDefault();
		},
		{ passive: false },
	);
}

/** Makes the browser arbitrate between presses, scrolling and pan gestures as a phone does. */
export function emulatePhoneTouch(): void {
	cancelClickAfterDrag();
	allowScrollOverGestures();
	allowHorizontalScroll();
	preventScrollDuringDrag();
}
