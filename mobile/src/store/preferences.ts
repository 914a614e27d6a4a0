import { languages } from "@halfmoon/domain/text/languages";
import { createStore, type StoreApi } from "zustand/vanilla";
import { createMutex } from "../services/mutex";
import type { NamespacedStorage } from "../services/storage/namespacedStorage";
import type { Preferences } from "./appStore.types";
import { setIfChanged } from "./stores";

/** Preferences are still stored in format 1. */
const PREFERENCES_KEY = "1/preferences";

/** A value that is missing or invalid gets its default. */
function parsePreferences(stored: Partial<Record<keyof Preferences, unknown>>): Preferences {
	return {
		language: languages.find((language) => language === stored.language) ?? "system",
		appLock: stored.appLock === true,
		promptFirstService: stored.promptFirstService === true,
	};
}

export interface StoredPreferences {
	store: StoreApi<Preferences>;
	load(): Promise<void>;
	/** Updates the store synchronously. On `StorageError`, the change stays in memory only. */
	set(changed: Partial<Preferences>): Promise<void>;
}

export function createPreferences(storage: NamespacedStorage): StoredPreferences {
	const store = createStore<Preferences>(() => parsePreferences({}));
	const runExclusive = createMutex();
	return {
		store,
		async load() {
			const stored = await storage.readJson(PREFERENCES_KEY);
			if (stored) setIfChanged(store, parsePreferences(stored));
		},
		set(changed) {
			setIfChanged(store, changed);
			return runExclusive(() => storage.writeJson(PREFERENCES_KEY, store.getState()));
		},
	};
}
