// A spreadsheet runs the first kind as a formula, and turns the second into a number or a date,
// losing a phone number's leading 0. Apostrophes already in front count too, so that reading can
// tell the owner's own from the guard.
const FORMULA = /^'*\s*[=+\-@＝＋－＠]/;
const FIGURES = /^'*(?=\D*\d)[\d\s.,:/()%$€£+-]+(e[+-]?\d+)?$/i;
const DATE_OR_TIME = /^((19|20)\d\d(-\d\d){1,2}( \d\d:\d\d)?|\d\d:\d\d)$/;

function needsGuard(text: string): boolean {
	return FORMULA.test(text) || (FIGURES.test(text) && !DATE_OR_TIME.test(text));
}

/** Puts an apostrophe before text that a spreadsheet would not leave as text. */
export function guardText(text: string): string {
	return needsGuard(text) ? `'${text}` : text;
}

export function unguardText(cell: string): string {
	return cell.startsWith("'") && needsGuard(cell) ? cell.slice(1) : cell;
}
