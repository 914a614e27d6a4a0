import { clashMadeBy, type Clash } from "@halfmoon/domain/appointments/clashes";
import { endOfLines } from "@halfmoon/domain/appointments/lines";
import { findRecord, type Book } from "@halfmoon/domain/book/book";
import { put, type Change, type Plan } from "@halfmoon/domain/book/changes";
import { validateRecord } from "@halfmoon/domain/records/validate";
import type { RecordType } from "@halfmoon/domain/records/collections";
import { differingFields, keyOf, sameValue, type Version } from "./versions";

export interface LostEdit {
	key: string;
	/** This device's edit lost to a later one, or it overwrote another device's. */
	madeOn: "thisDevice" | "anotherDevice";
	/** The version that was lost. Its record is null where a deletion lost. */
	lost: Change;
	/** The fields whose values were lost. Empty where either side is a deletion. */
	fields: readonly string[];
}

/** Two devices that do the same thing still differ in these. `id` covers an appointment's lines. */
const BOOKKEEPING = ["id", "createdAt", "updatedAt", "completedAt"];

/** Fields that only make sense together. */
const COUPLED: { [K in RecordType]?: string[][] } = {
	owner: [["workStart", "workEnd"]],
	appointments: [
		["services", "priceCents", "customPrice"],
		["status", "completedAt", "supplyUse"],
		["seriesId", "seriesEveryWeeks"],
	],
	supplies: [["quantity", "countedAt"]],
	timeOff: [
		["firstDay", "lastDay"],
		["startTime", "endTime"],
	],
	expenses: [["date", "monthly", "lastMonth"]],
};

/** What `lost` changed from the versions it may have been made on, and `kept` does not have. */
export function findLoss(
	madeOn: LostEdit["madeOn"],
	lost: Version,
	kept: Version,
	bases: readonly (Version | null)[],
): LostEdit | undefined {
	const saysTheSame = (other: Version | null): boolean =>
		other !== null && sameValue(lost.record, other.record, BOOKKEEPING);
	if (lost.kind === "followUpMarks" || saysTheSame(kept) || bases.every(saysTheSame)) {
		return undefined;
	}

	const loss = { key: `${keyOf(lost)}/${lost.updatedAt}`, madeOn, lost, fields: [] };
	const { record } = lost;
	if (!record || !kept.record) return loss;

	const changed = bases.flatMap((base) => differingFields(record, base?.record ?? {}, BOOKKEEPING));
	const fields = differingFields(record, kept.record, BOOKKEEPING).filter((field) =>
		changed.includes(field),
	);
	return fields.length > 0 ? { ...loss, fields } : undefined;
}

function withLostFields(book: Book, { lost, fields }: LostEdit): Change {
	const { kind, id, record } = lost;
	const current = findRecord(book, kind, id);
	if (!record || !current || fields.length === 0) return lost;

	const coupled = COUPLED[kind]?.filter((group) => group.some((field) => fields.includes(field)));
	const merged = { ...current };
	for (const field of [...fields, ...(coupled ?? []).flat()]) {
		Reflect.set(merged, field, Reflect.get(record, field));
	}
	if ("services" in merged) merged.end = endOfLines(merged.start, merged.services);

	const checked = validateRecord(kind, merged);
	return checked.ok ? put(kind, checked.value) : lost;
}

/** Puts the lost fields back on the current record, unless that would double-book. */
export function planPutBack(book: Book, edit: LostEdit): Plan<Clash> {
	const changes = [withLostFields(book, edit)];
	const clash = clashMadeBy(book, changes);
	return clash ? { error: clash } : changes;
}
