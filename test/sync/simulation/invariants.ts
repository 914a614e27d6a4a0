import { flaggedClash } from "@halfmoon/domain/appointments/clashes";
import { memoizeByReference } from "@halfmoon/domain/book/memoize";
import { earningsIn } from "@halfmoon/domain/finance/profit";
import { collections } from "@halfmoon/domain/records/collections";
import { stockOf } from "@halfmoon/domain/supplies/stock";
import { compareStrings } from "@halfmoon/domain/text/order";
import { REFUSED_NOTES } from "./network";

const LONGEST_LEAD_MS = 5 * 60_000;

const keyOf = ({ kind, id }) => `${kind}/${id}`;
const serializeRecord = (record) =>
	JSON.stringify(record && Object.entries(record).sort(([a], [b]) => compareStrings(a, b)));
const contentOf = memoizeByReference((record) => serializeRecord({ ...record, updatedAt: null }));

export const sameContent = (a, b) => (a && b ? contentOf(a) === contentOf(b) : !a && !b);

function byKey(items) {
	const groups = new Map();
	for (const item of items) groups.set(keyOf(item), [...(groups.get(keyOf(item)) ?? []), item]);
	return groups;
}

/** The clash badges, stock levels and earnings, which must not depend on arrival order. */
function serializeDerivedValues(book) {
	const { appointments, supplies } = book;
	const clashes = appointments.all().map((each) => [each.id, flaggedClash(appointments, each)?.id]);
	const stock = supplies.all().map((supply) => [supply.id, stockOf(book, supply)]);
	return JSON.stringify([clashes.sort(), stock.sort(), earningsIn(book, "2027-01")]);
}

/** Every phone holds exactly the server's records, is idle, and derives the same values. */
export function* disagreements({ phones, book: serverBook }) {
	const rows = serverBook.rows().filter(({ record }) => record);
	const expected = new Map(rows.map((row) => [keyOf(row), serializeRecord(row.record)]));
	const derivedValues = new Set();
	for (const { name, appStore } of phones) {
		const { book, download, unreadMonths } = appStore.book.getState();
		const { waitingCount, refused } = appStore.sync.getState();
		if (!book || download || unreadMonths.size + waitingCount + refused.length > 0) {
			yield `${name} has not come to rest`;
			continue;
		}
		const held = new Map([[`owner/${book.owner.id}`, serializeRecord(book.owner)]]);
		for (const kind of collections) {
			for (const record of book[kind].all())
				held.set(`${kind}/${record.id}`, serializeRecord(record));
		}
		for (const key of new Set([...held.keys(), ...expected.keys()])) {
			if (held.get(key) !== expected.get(key)) yield `${name} and the server differ on ${key}`;
		}
		derivedValues.add(serializeDerivedValues(book));
	}
	if (derivedValues.size > 1) yield "The phones derive different clashes, stock or earnings";
}

/** Whether the server's last version is the edit itself, or one that may replace it. */
function isKeptOrOvertaken(edit, last) {
	if (!last) return false;
	if (sameContent(edit.record, last.record)) return true;
	// A time too far ahead is corrected later, so it promises nothing.
	const counts = (time) => time && Date.parse(time) <= edit.action.trueTime + LONGEST_LEAD_MS;
	if (counts(edit.on?.updatedAt) && last.updatedAt <= edit.on.updatedAt) return false;
	return edit.mayBeCorrected || last.updatedAt >= edit.now;
}

function* faultsOfRecord(world, edits, arrivals, last) {
	const [{ kind, id }] = edits;
	const name = keyOf({ kind, id });
	const possible = edits.filter(({ action }) => action.outcome !== "failed");
	for (const { record } of arrivals) {
		const wasMade = [...possible, { record: world.firstOwner }].some((edit) =>
			sameContent(edit.record, record),
		);
		if (!wasMade) yield `A version of ${name} that nobody saved was sent`;
	}

	// The server forgot the record, and a phone's copy was destroyed too.
	const isBeyondSaving =
		world.forgotten.has(id) && world.destroyed.some((text) => text.includes(id));
	const ranAhead = new Set();
	for (const [index, edit] of possible.entries()) {
		const { phone, outcome, trueTime } = edit.action;
		if (Date.parse(edit.now) > trueTime + LONGEST_LEAD_MS) ranAhead.add(phone);
		const next = possible.slice(index + 1).find(({ action }) => action.phone === phone);
		const sent = arrivals.filter(({ record }) => sameContent(record, edit.record));
		const wasEditedAgain = next && sameContent(next.on, edit.record);
		if (outcome !== "saved" || edit.record?.notes === REFUSED_NOTES || wasEditedAgain) continue;

		if (sent.length === 0) yield `${phone.name} never sent its edit of ${name}`;
		const mayBeCorrected = ranAhead.has(phone);
		if (!isBeyondSaving && !isKeptOrOvertaken({ ...edit, mayBeCorrected }, last)) {
			yield `${phone.name}'s ${edit.record ? "edit" : "deletion"} of ${name} lost to an earlier one`;
		}
		const hasLost = edit.isTraced && !sent.some(({ reply }) => reply.applied);
		const wasTold = [...phone.lostShown].some(({ lost }) => sameContent(lost.record, edit.record));
		if (hasLost && !wasTold && kind !== "followUpMarks") {
			yield `${phone.name}'s edit of ${name} lost in silence`;
		}
	}

	const acknowledged = arrivals.map(({ reply }) => reply.updatedAt);
	if (!isBeyondSaving && acknowledged.some((updatedAt) => !(last?.updatedAt >= updatedAt))) {
		yield `The server ends with an older ${name} than it once had`;
	}
}

/** Every saved edit or deletion is present or lost to a later one, and actions land whole. */
export function* losses(world) {
	const arrivals = byKey(world.arrivals);
	const rows = byKey(world.book.rows());
	const editsByKey = byKey(world.actions.flatMap((action) => action.edits));
	for (const [key, edits] of editsByKey) {
		yield* faultsOfRecord(world, edits, arrivals.get(key) ?? [], rows.get(key)?.[0]);
	}
	const hasLanded = (key) => arrivals.has(key) || editsByKey.get(key).length > 1;
	for (const { phone, edits } of world.actions) {
		const landed = edits.filter(({ isNew }) => isNew).map((edit) => hasLanded(keyOf(edit)));
		if (new Set(landed).size > 1) yield `Only part of an action of ${phone.name} landed`;
	}
}
