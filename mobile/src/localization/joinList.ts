import type { Translator } from "./translator";

/** Joins the distinct `items` as "a, b and c". Hermes lacks `Intl.ListFormat`. */
export function joinList(t: Translator, items: readonly string[]): string {
	const distinct = [...new Set(items)];
	const last = distinct.pop() ?? "";
	return distinct.length > 0 ? t("messages.and", { others: distinct.join(", "), last }) : last;
}
