import { getTimeZoneName } from "../calendar/timeZone";

/**
 * Computes once for each shard, table or record. They are immutable, so after an edit only what it
 * touched is computed again, however long the book is. A change of time zone discards every result.
 */
export function memoizeByReference<Source extends object, Result>(
	compute: (source: Source) => Result,
): (source: Source) => Result {
	let results = new WeakMap<Source, Result>();
	let timeZone: string | undefined;
	return (source) => {
		if (timeZone !== getTimeZoneName()) {
			timeZone = getTimeZoneName();
			results = new WeakMap();
		}
		if (!results.has(source)) results.set(source, compute(source));
		return results.get(source) as Result;
	};
}

/** Computes once for each primitive key. Results live as long as the returned function. */
export function memoizeByKey<Key, Result>(compute: (key: Key) => Result): (key: Key) => Result {
	const results = new Map<Key, Result>();
	return (key) => {
		let result = results.get(key);
		if (result === undefined) {
			result = compute(key);
			results.set(key, result);
		}
		return result;
	};
}

/** `memoizeByKey` for two primitive keys. */
export function memoizeByKeyPair<First, Second, Result>(
	compute: (first: First, second: Second) => Result,
): (first: First, second: Second) => Result {
	const getByFirst = memoizeByKey((first: First) =>
		memoizeByKey((second: Second) => compute(first, second)),
	);
	return (first, second) => getByFirst(first)(second);
}

/** Keeps only the latest result, for a key that is asked for several times in a row. */
export function memoizeLastCall<Key, Result>(compute: (key: Key) => Result): (key: Key) => Result {
	let last: { key: Key; result: Result } | undefined;
	return (key) => {
		if (!last || last.key !== key) last = { key, result: compute(key) };
		return last.result;
	};
}
