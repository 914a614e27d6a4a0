import { isDeepStrictEqual } from "node:util";
import { flaggedClash } from "@halfmoon/domain/appointments/clashes";
import { isSameValue } from "@halfmoon/domain/book/equality";
import { earningsIn } from "@halfmoon/domain/finance/profit";
import { collections } from "@halfmoon/domain/records/collections";
import { getRecordKey } from "@halfmoon/domain/sync/version";

/** The clash badges and earnings, which must not depend on the order in which records arrived. */
function computeDerivedValues(book) {
	const { appointments } = book;
	const clashes = appointments.all().map((each) => [each.id, flaggedClash(appointments, each)?.id]);
	return { clashes: new Map(clashes), earnings: earningsIn(book, "2027-01") };
}

function indexRecords(book) {
	const entries = collections.flatMap((kind) =>
		book[kind].all().map((record) => [`${kind}/${record.id}`, record]),
	);
	return new Map([[`owner/${book.owner.id}`, book.owner], ...entries]);
}

/** Every phone holds exactly the server's records, and derives the same values from them. */
export function* findDivergence({ phones, serverBook }) {
	const expected = new Map(serverBook.listRows().map((row) => [getRecordKey(row), row.record]));
	let firstDerivedValues;
	for (const { name, appStore } of phones) {
		const { book } = appStore.book.getState();
		const actual = indexRecords(book.storedBook ?? book);
		for (const key of new Set([...actual.keys(), ...expected.keys()])) {
			if (!isSameValue(actual.get(key), expected.get(key)))
				yield `${name} and the server differ on ${key}`;
		}
		const derivedValues = computeDerivedValues(book);
		firstDerivedValues ??= derivedValues;
		if (!isDeepStrictEqual(derivedValues, firstDerivedValues))
			yield `${name} derives other clashes or earnings than ${phones[0].name}`;
	}
}
