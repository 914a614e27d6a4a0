import type { RecordType } from "@halfmoon/domain/records/collections";
import { isValidRecord } from "@halfmoon/domain/records/validate";
import { fillDefaults, toReadableRecord } from "@halfmoon/domain/sync/unknownData";
import type { FieldValues } from "@halfmoon/domain/sync/version";

/** Completes `record` in place, and returns what `toReadableRecord` makes of it. */
export function verifyRecord(kind: RecordType, record: FieldValues): FieldValues | null {
	fillDefaults(kind, record);
	return isValidRecord(kind, record) ? record : toReadableRecord(kind, record);
}
