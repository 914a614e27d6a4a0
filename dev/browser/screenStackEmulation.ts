import { addStyleRule } from "./styleRule";

/**
 * On a phone, a covered screen keeps its layout. React Navigation's web stack sets `display: none`
 * instead, under which FlashList measures each row as 0 px and renders the entire list.
 */
export function keepCoveredScreenLayout(): void {
	addStyleRule(`div[aria-hidden="true"][style*="display: none"] {
		display: flex !important;
		content-visibility: hidden;
	}`);
}
