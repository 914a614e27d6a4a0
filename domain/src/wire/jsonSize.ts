/** An upper bound on the UTF-8 bytes of `value` as JSON: a UTF-16 unit takes at most three. */
export function estimateJsonBytes(value: unknown): number {
	const json = JSON.stringify(value);
	return json.length + 2 * (json.match(/[^ -~]/g)?.length ?? 0);
}
