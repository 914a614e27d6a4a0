import type { KeyValueStorage, SecretStore } from "@halfmoon/mobile/src/services/platform";
import { createStore, delMany, getMany, keys, setMany } from "idb-keyval";

// In a browser AsyncStorage is localStorage, which is full at 5 MB.
const store = createStore("halfmoon", "storage");

export const storage: KeyValueStorage = {
	getAllKeys: () => keys<string>(store),
	async multiGet(wanted) {
		const values = await getMany<string | undefined>([...wanted], store);
		return wanted.map((key, index) => [key, values[index] ?? null]);
	},
	multiSet: (pairs) => setMany(pairs, store),
	multiRemove: (unwanted) => delMany([...unwanted], store),
};

export const secrets: SecretStore = {
	get: async (key) => localStorage.getItem(key),
	set: async (key, value) => localStorage.setItem(key, value),
	remove: async (key) => localStorage.removeItem(key),
};
