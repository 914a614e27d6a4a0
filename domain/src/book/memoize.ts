/**
 * Computes once for each shard, table or record. They are immutable, so after an edit only what it
 * touched is computed again, however long the book is.
 */
export function memoizeByReference<Source extends object, Result>(
	compute: (source: Source) => Result,
): (source: Source) => Result {
	const results = new WeakMap<Source, Result>();
	return (source) => {
		if (!results.has(source)) results.set(source, compute(source));
		return results.get(source) as Result;
	};
}
