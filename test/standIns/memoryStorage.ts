const MB = 1024 * 1024;

/**
 * AsyncStorage and the keychain, with Android's limits. A call with several keys takes them one at a
 * time, in the order that `shuffle` gives, so it can stop part way.
 */
export function createMemoryDisk({ totalMb = Infinity, shuffle = (items) => items } = {}) {
	const disk = {
		values: new Map<string, string>(),
		secrets: new Map<string, string>(),
		/** How many more values the disk takes before it is full. */
		room: Infinity,
		bytesWritten: 0,
		bytesRead: 0,
		bytesUsed: 0,
		connect,
	};
	const bytesOf = (key) =>
		disk.values.has(key) ? Buffer.byteLength(key + disk.values.get(key)) : 0;

	function read(key) {
		if (bytesOf(key) > 2 * MB) throw new Error("Row too big to fit into CursorWindow");
		disk.bytesRead += bytesOf(key);
		return disk.values.get(key) ?? null;
	}

	function write([key, value]) {
		const bytes = Buffer.byteLength(key + value);
		const used = disk.bytesUsed - bytesOf(key) + bytes;
		if (disk.room <= 0 || used > totalMb * MB) throw new Error("database or disk is full");
		disk.values.set(key, value);
		disk.room -= 1;
		disk.bytesUsed = used;
		disk.bytesWritten += bytes;
	}

	function remove(key) {
		disk.bytesUsed -= bytesOf(key);
		disk.values.delete(key);
	}

	/** Once `survivesWrite` says no, the app is dead: the write is not made and never returns. */
	function connect(survivesWrite = () => true) {
		async function each(items, change) {
			for (const item of shuffle([...items])) {
				if (!survivesWrite()) await new Promise(() => {});
				change(item);
			}
		}
		return {
			storage: {
				getAllKeys: async () => [...disk.values.keys()],
				multiGet: async (keys) => shuffle(keys.map((key) => [key, read(key)])),
				multiSet: (pairs) => each(pairs, write),
				multiRemove: (keys) => each(keys, remove),
			},
			secrets: {
				get: async (key) => disk.secrets.get(key) ?? null,
				set: (key, value) => each([key], () => disk.secrets.set(key, value)),
				remove: (key) => each([key], () => disk.secrets.delete(key)),
			},
		};
	}

	return disk;
}
