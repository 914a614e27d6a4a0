// Version 1.0 of the app writes no `originalExpenseId`. It gives a new part the id of the record
// that it splits, with the last six digits replaced by the part's first month.
import type { Expense } from "../records/expense";

const MONTH_SUFFIX = /2\d{3}(0[1-9]|1[0-2])$/;

function getIdPrefix(id: string): string {
	return id.slice(0, -6);
}

/** True if `expense` can have been split from another record, by either version. */
export function isLaterPart({ id, originalExpenseId }: Expense): boolean {
	return Boolean(originalExpenseId) || MONTH_SUFFIX.test(id.slice(-6));
}

/** Returns a function that gives all parts of an expense one key, whichever version wrote them. */
export function createLinkResolver(laterParts: readonly Expense[]): (part: Expense) => string {
	const legacyPrefixes = new Set(
		laterParts
			.map(({ id, originalExpenseId }) => originalExpenseId ?? id)
			.filter((id) => MONTH_SUFFIX.test(id))
			.map(getIdPrefix),
	);
	const originalIdsByPrefix = new Map(
		laterParts.flatMap(({ id, originalExpenseId }) =>
			originalExpenseId && legacyPrefixes.has(getIdPrefix(id))
				? [[getIdPrefix(id), originalExpenseId] as const]
				: [],
		),
	);
	return ({ id, originalExpenseId }) => {
		const originalId = originalExpenseId ?? originalIdsByPrefix.get(getIdPrefix(id)) ?? id;
		return legacyPrefixes.has(getIdPrefix(originalId)) ? getIdPrefix(originalId) : originalId;
	};
}
