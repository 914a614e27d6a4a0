import { addStyleRule } from "./styleRule";

/** On a phone, `aria-hidden` also keeps focus out of a preloaded agenda page. A browser's does not. */
export function keepFocusOutOfHiddenPages(): void {
	addStyleRule('[data-testid="agendaPage"][aria-hidden="true"] { visibility: hidden; }');
}
