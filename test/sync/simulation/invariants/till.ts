import { isDeepStrictEqual } from "node:util";
import { getDaysSpan, toLocalDate } from "@halfmoon/domain/calendar/days";
import { getTill } from "../../../../domain/test/payments/helpers";
import { countTill } from "../../../../domain/test/payments/referenceTill";

const MONEY_KINDS = ["appointments", "accountEntries", "productSales", "refunds"];

/** On every day, each phone shows as received what a till counts from the server's records. */
export function* findTillErrors({ phones, serverBook }) {
	const rows = serverBook
		.listRows()
		.filter(({ kind, record }) => record && MONEY_KINDS.includes(kind));
	const records = Object.fromEntries(
		MONEY_KINDS.map((kind) => [
			kind,
			rows.filter((row) => row.kind === kind).map(({ record }) => record),
		]),
	);
	const days = new Set(rows.map(({ record }) => toLocalDate(record.occurredAt ?? record.start)));
	for (const day of days) {
		const expected = countTill(records, getDaysSpan(day));
		for (const { name, appStore } of phones) {
			const actual = getTill(appStore.book.getState().book, day);
			if (!isDeepStrictEqual(actual, expected))
				yield `${name} shows ${JSON.stringify(actual)} received on ${day}, expected ${JSON.stringify(expected)}`;
		}
	}
}
