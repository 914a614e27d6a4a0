import { deriveId, isDerivedId } from "../book/derivedIds";
import { CHECKSUM_LENGTH } from "../records/importBatch";
import { CLOCK_FIELDS } from "../sync/fieldGroups";

/** Two devices that import one file differ in these. */
const GENERATED_FIELDS = ["id", "ownerId", "updatedAt", ...CLOCK_FIELDS];
const UUID_LENGTH = 36;

/** Sorts keys and omits empty fields, so that neither the server nor a new field changes the text. */
function serializeContents(value: unknown): string {
	if (typeof value !== "object" || value === null) return JSON.stringify(value);
	const fields = Object.entries(value)
		.filter(([name, field]) => field && !GENERATED_FIELDS.includes(name))
		.map(([name, field]) => `${name}:${serializeContents(field)}`);
	return `{${fields.sort().join()}}`;
}

/** Changes when the owner edits `record`. */
export function computeChecksum(record: object): string {
	return deriveId(serializeContents(record)).slice(0, CHECKSUM_LENGTH);
}

/** Adds to `ids` every derived id in `value`, at any depth. All imported records have such ids. */
export function collectDerivedIds(value: unknown, ids: Set<string>): void {
	if (typeof value === "string" && value.length === UUID_LENGTH && isDerivedId(value))
		ids.add(value);
	if (typeof value !== "object" || value === null) return;
	for (const field of Object.values(value)) collectDerivedIds(field, ids);
}
