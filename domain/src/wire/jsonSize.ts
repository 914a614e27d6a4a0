/** An upper bound on the UTF-8 bytes of `value` as JSON: a UTF-16 unit takes at most three. */
export function estimateJsonBytes(value: unknown): number {
	const json = JSON.stringify(value);
	return json.length + 2 * (json.match(/[^ -~]/g)?.length ?? 0);
}

/** The longest prefix of `changes` within `maxBytes`, and at least the first. */
export function takeWithinBytes<Change>(
	changes: readonly Change[],
	maxBytes: number,
	getBytes: (change: Change) => number = estimateJsonBytes,
): Change[] {
	let bytes = 0;
	const count = changes.findIndex((change) => (bytes += getBytes(change)) > maxBytes);
	return changes.slice(0, count === -1 ? changes.length : Math.max(1, count));
}
