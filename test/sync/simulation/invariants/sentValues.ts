import { groupBy } from "@halfmoon/domain/book/groupBy";
import { getRecordKey } from "@halfmoon/domain/sync/version";
import { formatValue } from "../trace";
import { getFieldValues, hasValue } from "./fieldValues";

const CLIENT_OWNED_KINDS = ["appointments", "seriesPatterns"];

/** The server makes the initial records and the conflicts, and deletes a deleted client's records. */
function isMadeByServer({ version, startTick }, firstTick) {
	const { kind, record } = version;
	return (
		startTick === firstTick ||
		kind === "conflicts" ||
		(CLIENT_OWNED_KINDS.includes(kind) && !record)
	);
}

/** Each value that was sent to the server, or stored by it, is one that somebody saved. */
export function* findUnsavedWrites({ history: { actions, serverRows, sentWrites } }) {
	const savedRecords = actions
		.filter(({ outcome }) => outcome !== "failed")
		.flatMap(({ edits }) => edits.map(({ key, after }) => ({ key, record: after })));
	const serverRecords = serverRows
		.filter((row) => isMadeByServer(row, serverRows[0].startTick))
		.map(({ key, version }) => ({ key, record: version.record }));
	const sourcesByKey = groupBy([...savedRecords, ...serverRecords], ({ key }) => key);

	for (const version of [...sentWrites, ...serverRows.map((row) => row.version)]) {
		const { kind, record } = version;
		const key = getRecordKey(version);
		for (const [path, value] of getFieldValues(kind, record)) {
			if (!sourcesByKey.get(key)?.some((source) => hasValue(source.record, { kind, path, value })))
				yield `Nobody saved ${key} ${formatValue({ path, value })}`;
		}
	}
}
