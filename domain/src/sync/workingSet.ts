import type { Instant } from "../calendar/interval";
import type { RecordType } from "../records/collections";
import { getRecordKey, type FieldValues, type RecordRef, type Version } from "./version";

/** One owner's stored records, read within the transaction that will write them. */
export interface RecordSource {
	/** Records and tombstones. A ref with neither is omitted. */
	readVersions(refs: readonly RecordRef[]): Promise<Version[]>;
	/** The appointments of `clientId` that start, or were created, later than `after`. */
	readClientAppointments(clientId: string, after: Instant): Promise<Version[]>;
	/** The unresolved conflicts about any of `recordIds`. */
	readConflicts(recordIds: readonly string[]): Promise<Version[]>;
}

export interface VersionChange {
	before: Version | undefined;
	after: Version;
}

/** The records that a batch has read from `source`, with the batch's changes laid over them. */
export class WorkingSet {
	private readonly storedVersions = new Map<string, Version | undefined>();
	private readonly changedVersions = new Map<string, Version>();

	constructor(private readonly source: RecordSource) {}

	async load(refs: readonly RecordRef[]): Promise<void> {
		const missingRefs = refs.filter((ref) => !this.storedVersions.has(getRecordKey(ref)));
		if (missingRefs.length === 0) return;
		const versions = await this.source.readVersions(missingRefs);
		for (const ref of missingRefs) this.storedVersions.set(getRecordKey(ref), undefined);
		for (const version of versions) this.storedVersions.set(getRecordKey(version), version);
	}

	/** `ref` must have been loaded. */
	get(ref: RecordRef): Version | undefined {
		const key = getRecordKey(ref);
		return this.changedVersions.get(key) ?? this.storedVersions.get(key);
	}

	set(version: Version): void {
		if (version !== this.get(version)) this.changedVersions.set(getRecordKey(version), version);
	}

	/** In the order in which the records were first changed. */
	listChanges(): VersionChange[] {
		return Array.from(this.changedVersions, ([key, after]) => ({
			before: this.storedVersions.get(key),
			after,
		}));
	}

	async listClientAppointments(clientId: string, after: Instant): Promise<Version[]> {
		return this.filterRecords(
			"appointments",
			await this.source.readClientAppointments(clientId, after),
			(record) =>
				record.clientId === clientId &&
				(String(record.start) > after || String(record.createdAt) > after),
		);
	}

	async listConflicts(recordIds: readonly string[]): Promise<Version[]> {
		return this.filterRecords("conflicts", await this.source.readConflicts(recordIds), (record) =>
			recordIds.includes(String(record.recordId)),
		);
	}

	/** Applies a query's condition to its `queryResult` as changed, and to the other changed records. */
	private filterRecords(
		kind: RecordType,
		queryResult: readonly Version[],
		matches: (record: FieldValues) => boolean,
	): Version[] {
		for (const version of queryResult) {
			const key = getRecordKey(version);
			if (!this.storedVersions.has(key)) this.storedVersions.set(key, version);
		}
		const currentVersions = queryResult.flatMap((version) => this.get(version) ?? []);
		return [...new Set([...currentVersions, ...this.changedVersions.values()])].filter(
			(version) => version.kind === kind && version.record && matches(version.record),
		);
	}
}
