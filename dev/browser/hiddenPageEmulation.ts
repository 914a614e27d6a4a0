import { addStyleRule } from "./styleRule";

/** On a phone, `aria-hidden` also keeps focus out of a hidden page, pane or tab. A browser's does not. */
export function keepFocusOutOfHiddenPages(): void {
	for (const testId of ["agendaPage", "primaryPane", "detailPane"]) {
		addStyleRule(`[data-testid="${testId}"][aria-hidden="true"] { visibility: hidden; }`);
	}
	addStyleRule(`[data-testid="primaryPane"] [aria-hidden="true"] [data-testid="tabScene"] {
		visibility: hidden;
	}`);
	// The chart library wraps its bars in a Pressable, which must be drawn but not take focus.
	addStyleRule(`[data-testid="chartBars"] [tabindex] { visibility: hidden; }`);
	addStyleRule(`[data-testid="chartBars"] [tabindex] > * { visibility: visible; }`);
}
