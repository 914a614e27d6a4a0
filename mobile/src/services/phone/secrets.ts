import * as SecureStore from "expo-secure-store";
import type { SecretStore } from "../platform";

// A token can rotate just after the screen locks, and must not follow a backup to another phone.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: SecretStore = {
	get: (key) => SecureStore.getItemAsync(key, options),
	set: (key, value) => SecureStore.setItemAsync(key, value, options),
	remove: (key) => SecureStore.deleteItemAsync(key, options),
};
