import { addStyleRule } from "./styleRule";

/** On a phone, `aria-hidden` also keeps focus out of a hidden page or pane. A browser's does not. */
export function keepFocusOutOfHiddenPages(): void {
	for (const testId of ["agendaPage", "primaryPane", "detailPane"]) {
		addStyleRule(`[data-testid="${testId}"][aria-hidden="true"] { visibility: hidden; }`);
	}
}
