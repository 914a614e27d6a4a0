import * as z from "zod/mini";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { Folder } from "../services/storage/folder";
import { takeTurns } from "../services/sync/timing";
import type { Preferences } from "./appStore.types";
import { setIfChanged } from "./stores";

const NAME = "preferences";

const preferencesSchema = z.object({
	language: z.catch(z.enum(["system", "en", "es"]), "system"),
	appLock: z.catch(z.boolean(), false),
	promptFirstService: z.catch(z.boolean(), false),
});

export interface StoredPreferences {
	store: StoreApi<Preferences>;
	load(): Promise<void>;
	/** Takes effect at once. If the disk refuses, it rejects and lasts until the app closes. */
	set(changed: Partial<Preferences>): Promise<void>;
}

export function createPreferences(folder: Folder): StoredPreferences {
	const store = createStore<Preferences>(() => preferencesSchema.parse({}));
	const inTurn = takeTurns();
	return {
		store,
		async load() {
			const stored = await folder.read(NAME);
			setIfChanged(store, preferencesSchema.safeParse(stored).data ?? {});
		},
		set(changed) {
			setIfChanged(store, changed);
			return inTurn(() => folder.write([[NAME, store.getState()]]));
		},
	};
}
