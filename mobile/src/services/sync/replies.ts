import { validateRecord } from "@halfmoon/domain/records/validate";
import { collections, type RecordType } from "@halfmoon/domain/records/collections";
import * as field from "@halfmoon/domain/records/fields";
import type { Page, WriteResult } from "@halfmoon/domain/wire/messages";
import * as z from "zod/mini";
import { UnreachableError } from "../api/errors";
import { tombstoneOf, versionOf, type RecordRef, type Version } from "./versions";

const tombstoneSchema = z.object({
	collection: z.enum(collections),
	id: field.id,
	updatedAt: field.instant,
});

/** Something that a page lists, not yet checked. */
type PageItem = readonly [list: RecordType | "deleted", value: unknown];

/** Collections that this version does not know are left out. */
export function itemsOf(page: Page): PageItem[] {
	const lines = new Map<string, unknown[]>();
	for (const line of page.appointmentServices ?? []) {
		lines.set(line.appointmentId, [...(lines.get(line.appointmentId) ?? []), line]);
	}
	const lists = {
		...page,
		owner: page.owner ? [page.owner] : [],
		appointments: page.appointments?.map((each) => ({ ...each, services: lines.get(each.id) })),
	};
	return (["owner", ...collections, "deleted"] as const).flatMap((list) =>
		(lists[list] ?? []).map((value): PageItem => [list, value]),
	);
}

/** Undefined for an item that this version cannot read. Unknown fields are dropped. */
export function readItem([list, value]: PageItem): Version | undefined {
	if (list === "deleted") {
		const { data } = tombstoneSchema.safeParse(value);
		return data && tombstoneOf({ kind: data.collection, id: data.id }, data.updatedAt);
	}
	const checked = validateRecord(list, value);
	return checked.ok ? versionOf(list, checked.value) : undefined;
}

export interface Answer {
	applied: boolean;
	/** What the server holds now. */
	kept: Version;
	replaced: Version | undefined;
}

export function readWriteResult(sent: RecordRef, result: WriteResult): Answer {
	const read = (record: unknown, updatedAt: string | null): Version | undefined =>
		record === null && updatedAt ? tombstoneOf(sent, updatedAt) : readItem([sent.kind, record]);

	const kept = read(result.record, result.updatedAt);
	if (result.id !== sent.id || kept?.id !== sent.id) throw new UnreachableError();
	return { applied: result.applied, kept, replaced: read(result.replaced, result.replacedAt) };
}
