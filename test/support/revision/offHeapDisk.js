/** AsyncStorage and the keychain. Stored values are Buffers, which stay out of the JavaScript heap. */
exports.createOffHeapDisk = function createOffHeapDisk({ values, secrets }) {
	return {
		storage: {
			getAllKeys: async () => [...values.keys()],
			multiGet: async (keys) => keys.map((key) => [key, values.get(key)?.toString() ?? null]),
			multiSet: async (pairs) => pairs.forEach(([key, text]) => values.set(key, Buffer.from(text))),
			multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
		},
		secrets: {
			get: async (key) => secrets.get(key) ?? null,
			set: async (key, value) => void secrets.set(key, value),
			remove: async (key) => void secrets.delete(key),
		},
	};
};
