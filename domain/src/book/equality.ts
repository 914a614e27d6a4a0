/** Compares JSON values at any depth, skipping `ignoredKeys`. Null and undefined are equal. */
export function isSameValue(a: unknown, b: unknown, ignoredKeys: readonly string[] = []): boolean {
	if ((a ?? null) === (b ?? null)) return true;
	if (!a || !b || typeof a !== "object" || typeof b !== "object") return false;
	return Object.keys({ ...a, ...b }).every(
		(key) =>
			ignoredKeys.includes(key) ||
			isSameValue(Reflect.get(a, key), Reflect.get(b, key), ignoredKeys),
	);
}
