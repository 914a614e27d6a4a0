import AsyncStorage from "@react-native-async-storage/async-storage";
import type { KeyValueStorage } from "../platform";

export const storage: KeyValueStorage = {
	getAllKeys: () => AsyncStorage.getAllKeys(),
	multiSet: (pairs) => AsyncStorage.multiSet(pairs),
	multiRemove: (keys) => AsyncStorage.multiRemove(keys),

	// AsyncStorage batches concurrent `multiGet` calls and rejects them all if one value is
	// unreadable. `getItem` is not batched, so a single-key read fails only for its own key.
	async multiGet(keys) {
		const [key] = keys;
		if (key === undefined || keys.length > 1) return AsyncStorage.multiGet(keys);
		return [[key, await AsyncStorage.getItem(key)]];
	},
};
