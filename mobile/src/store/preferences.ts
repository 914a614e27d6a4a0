import { languages } from "@halfmoon/domain/text/languages";
import * as z from "zod/mini";
import { createStore, type StoreApi } from "zustand/vanilla";
import { createMutex } from "../services/mutex";
import type { NamespacedStorage } from "../services/storage/namespacedStorage";
import type { Preferences } from "./appStore.types";
import { setIfChanged } from "./stores";

/** Preferences are still stored in format 1. */
const PREFERENCES_KEY = "1/preferences";

const preferencesSchema = z.object({
	language: z.catch(z.enum(["system", ...languages]), "system"),
	appLock: z.catch(z.boolean(), false),
	promptFirstService: z.catch(z.boolean(), false),
});

export interface StoredPreferences {
	store: StoreApi<Preferences>;
	load(): Promise<void>;
	/** Updates the store synchronously. On `StorageError`, the change stays in memory only. */
	set(changed: Partial<Preferences>): Promise<void>;
}

export function createPreferences(storage: NamespacedStorage): StoredPreferences {
	const store = createStore<Preferences>(() => preferencesSchema.parse({}));
	const runExclusive = createMutex();
	return {
		store,
		async load() {
			const stored = await storage.readJson(PREFERENCES_KEY);
			setIfChanged(store, preferencesSchema.safeParse(stored).data ?? {});
		},
		set(changed) {
			setIfChanged(store, changed);
			return runExclusive(() => storage.writeJson(PREFERENCES_KEY, store.getState()));
		},
	};
}
