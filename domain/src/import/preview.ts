import type { Table } from "../book/table";
import { mapIncrementally, scaleProgress, type IncrementalTask } from "../csv/incrementalTask";
import type { Client } from "../records/client";
import { parseBirthday, type AmbiguousBirthday } from "./birthdays";
import { buildCandidate, type Candidate, type NoteLabels } from "./candidates";
import { ClientIndex } from "./clientIndex";
import { isHalfmoonExport, type ClientTable } from "./clientTable";
import { inferDateOrder, isAmbiguous, type DateOrder } from "./dateOrder";
import { extractRawClients, type RawClient } from "./rawClients";
import { isLikelyRepeat, mergeOrAddClient } from "./repeats";

export interface FileSource {
	table: ClientTable;
	/** The user's choice, applied only if the order cannot be inferred from the file. */
	dateOrder: DateOrder | null;
}

export type ImportSource = FileSource | { contacts: readonly RawClient[] };

export const previewGroups = ["new", "existing", "problems"] as const;

export type PreviewGroup = (typeof previewGroups)[number];

/**
 * "nameMatch" may be an existing client, and "likelyRepeat" may be the client of another row.
 * "repeated" was merged into an earlier row.
 */
type RowStatus = "new" | "existing" | "nameMatch" | "likelyRepeat" | "repeated" | "invalid";

export interface PreviewRow extends Candidate {
	/** Identifies the row in its source, whatever the column mapping. */
	key: number;
	status: RowStatus;
}

export interface Preview {
	rows: readonly PreviewRow[];
	/** A new client with warnings is in both "new" and "problems". */
	groups: Record<PreviewGroup, readonly PreviewRow[]>;
	/** An example with which to ask for the date order. Null if there is no need to ask. */
	ambiguousBirthday: AmbiguousBirthday | null;
	/** The clients that `rows` were compared with. */
	clientsSnapshot: Table<Client>;
}

function groupRows(rows: readonly PreviewRow[]): Preview["groups"] {
	const isExisting = ({ status }: PreviewRow): boolean =>
		status === "existing" || status === "nameMatch";
	const hasProblem = (row: PreviewRow): boolean =>
		row.status === "new" ? row.warnings.length > 0 : !isExisting(row);
	return {
		new: rows.filter(({ status }) => status === "new"),
		existing: rows.filter(isExisting),
		problems: rows.filter(hasProblem),
	};
}

function classifyCandidate(
	{ details, otherPhones, error }: Candidate,
	existingClients: ClientIndex,
): RowStatus {
	if (error) return "invalid";
	const phones = [details.phone, ...otherPhones];
	if (phones.some((phone) => existingClients.hasDuplicate({ ...details, phone })))
		return "existing";
	return existingClients.hasNameMatch(details) ? "nameMatch" : "new";
}

/** Computes what importing `source` would do, without changing the book. */
export function* previewImport(
	source: ImportSource,
	clients: Table<Client>,
	{ labels, currentYear }: { labels: NoteLabels; currentYear: number },
): IncrementalTask<Preview> {
	const isFile = "table" in source;
	const rawClients = isFile
		? yield* scaleProgress(0, 0.15, extractRawClients(source.table))
		: source.contacts;

	const parseTask = mapIncrementally(rawClients, ({ birthday, isVerbatim }) =>
		birthday
			? parseBirthday(birthday, currentYear, isVerbatim ? Infinity : currentYear)
			: undefined,
	);
	const birthdaysByRow = yield* scaleProgress(0.15, 0.35, parseTask);
	const birthdays = birthdaysByRow.filter((birthday) => birthday !== undefined);
	const inferredOrder = inferDateOrder(birthdays);
	const dateOrder = inferredOrder ?? (isFile ? source.dateOrder : null);

	const existingClients = new ClientIndex();
	const indexTask = mapIncrementally(clients.all(), (client) => existingClients.addClient(client));
	yield* scaleProgress(0.35, 0.45, indexTask);

	// Each row of this app's export is a distinct client, even if two rows are identical.
	const mergesRepeats = !(isFile && isHalfmoonExport(source.table));
	const newClients = new ClientIndex();
	const classifyTask = mapIncrementally(rawClients, (rawClient, index): PreviewRow => {
		const candidate = buildCandidate(rawClient, birthdaysByRow[index], dateOrder, labels);
		let status = classifyCandidate(candidate, existingClients);
		if (status === "new" && mergesRepeats) status = mergeOrAddClient(newClients, candidate.details);
		return { ...candidate, key: rawClient.rowNumber ?? index, status };
	});
	const classifiedRows = yield* scaleProgress(0.45, 0.95, classifyTask);

	const repeatTask = mapIncrementally(classifiedRows, (row): PreviewRow =>
		row.status === "new" && mergesRepeats && isLikelyRepeat(newClients, row.details)
			? { ...row, status: "likelyRepeat" }
			: row,
	);
	const rows = yield* scaleProgress(0.95, 1, repeatTask);

	const ambiguousBirthday = inferredOrder ? null : (birthdays.find(isAmbiguous) ?? null);
	return { rows, groups: groupRows(rows), ambiguousBirthday, clientsSnapshot: clients };
}
