import { addStyleRule } from "./styleRule";

const COVERED_SCREEN = `div[aria-hidden="true"][style*="display: none"]`;

/**
 * On a phone, a covered screen keeps its layout. React Navigation's web stack sets `display: none`
 * instead, under which FlashList measures each row as 0 px and renders the entire list.
 */
export function keepCoveredScreenLayout(): void {
	addStyleRule(`${COVERED_SCREEN} { display: flex !important; }`);
	// On the screen's own element, Chromium can keep this value after Back, which leaves it blank.
	// With `> *`, it restyles the whole subtree of any element whose inline style changes.
	addStyleRule(`${COVERED_SCREEN} :is(main, nav, section) { content-visibility: hidden; }`);
}
