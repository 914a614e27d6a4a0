import { findRecord, type Book } from "../book/book";
import { createPutChange, type Change } from "../book/changes";
import { deriveId } from "../book/derivedIds";
import type { Instant } from "../calendar/interval";
import type { RecordOf } from "../records/collections";
import { limits } from "../records/limits";
import type { FieldErrors } from "../records/problems";
import { validateRecord, type ValidationResult } from "../records/validate";
import { listActiveMembers } from "../team/members";
import { EventError, type EventErrorCode } from "./events";
import type { NameMatch } from "./nameMatches";

type NamedKind = "clients" | "services" | "teamMembers";

function getErrorCode(errors: FieldErrors): EventErrorCode {
	const problems = Object.values(errors);
	if (problems.includes("nameTooLong")) return "nameTooLong";
	if (problems.includes("notesTooLong")) return "notesTooLong";
	return problems.includes("durationRange") ? "lengthOutOfRange" : "valueOutOfRange";
}

/** Throws `EventError` if `result` is not valid. */
export function requireValid<Value>(result: ValidationResult<Value>): Value {
	if (!result.ok) throw new EventError(getErrorCode(result.errors));
	return result.value;
}

/** The clients, services and team members that the user asked to add. Each is built once. */
export class NewRecords {
	private readonly changesById = new Map<string, Change>();
	private readonly mergedIds: ReadonlySet<string>;
	private memberCount: number;

	constructor(
		private readonly book: Book,
		private readonly now: Instant,
	) {
		this.mergedIds = new Set(book.clientMerges.all().map(({ duplicateId }) => duplicateId));
		this.memberCount = listActiveMembers(book).length;
	}

	/** Returns the record that this import, or an earlier one, built for `match`. */
	findCreated<Kind extends NamedKind>(kind: Kind, match: NameMatch): RecordOf<Kind> | undefined {
		const id = this.getRecordId(match);
		return (
			findRecord(this.book, kind, id) ??
			(this.changesById.get(id)?.record as RecordOf<Kind> | undefined)
		);
	}

	/** Throws `EventError`. */
	getOrCreate<Kind extends NamedKind>(
		kind: Kind,
		match: NameMatch,
		fields: Partial<RecordOf<Kind>> = {},
	): RecordOf<Kind> {
		const created = this.findCreated(kind, match);
		if (created) return created;

		const id = this.getRecordId(match);
		const { name, phone } = match;
		const record = requireValid(
			validateRecord(kind, {
				id,
				name,
				phone,
				...fields,
				createdAt: this.now,
				updatedAt: this.now,
			}),
		);
		if (kind === "teamMembers" && ++this.memberCount > limits.activeMembers)
			throw new EventError("teamFull");
		this.changesById.set(id, createPutChange(kind, record));
		return record;
	}

	listChanges(usedIds: ReadonlySet<string>): Change[] {
		return [...this.changesById.values()].filter(({ id }) => usedIds.has(id));
	}

	/** Skips the id of a client who has been merged into another, which must not come back. */
	private getRecordId({ key }: NameMatch): string {
		let id = deriveId("importedName", key);
		while (this.mergedIds.has(id)) id = deriveId("importedName", id);
		return id;
	}
}
