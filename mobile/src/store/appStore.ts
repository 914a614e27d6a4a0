import type { Platform } from "../services/platform";
import { Folder } from "../services/storage/folder";
import { StoredBooks } from "../services/storage/storedBooks";
import { systemClock, type Clock } from "../services/sync/timing";
import { createAccount } from "./account";
import type { AppStore } from "./appStore.types";
import { createPreferences } from "./preferences";
import { Sessions } from "./sessions";
import { createStores, setIfChanged } from "./stores";

export interface DeviceParts extends Pick<Platform, "api" | "storage" | "secrets" | "logger"> {
	newId(): string;
	clock?: Clock;
}

export function createAppStore(parts: DeviceParts): AppStore {
	const { api, storage, secrets, newId, clock = systemClock } = parts;
	let started = false;
	let inFront = true;

	const root = new Folder(storage);
	const stores = createStores();
	const preferences = createPreferences(root);
	const sessions = new Sessions({
		api,
		secrets,
		newId,
		clock,
		stores,
		preferences,
		books: new StoredBooks(root, clock),
		onOpened({ loop }) {
			if (started) loop.start(inFront);
		},
	});

	async function syncNow(): Promise<void> {
		await sessions.current?.book.loop.syncNow();
	}

	return {
		...stores,
		preferences: preferences.store,
		account: createAccount(api, sessions),

		start() {
			started = true;
			sessions.current?.book.loop.start(inFront);
			return sessions.resume();
		},
		stop() {
			started = false;
			sessions.current?.book.loop.stop();
		},
		setForeground(isInFront) {
			inFront = isInFront;
			sessions.current?.book.loop.setForeground(inFront);
		},
		hintOnline(online) {
			if (online) void syncNow();
			else if (sessions.current) setIfChanged(stores.sync, { offline: true });
		},
		syncNow,
		setPreferences: (changed) => preferences.set(changed),

		commit: async (planner, options) => sessions.require().book.commit(planner, options),
		discardRefused: async (edit) => sessions.require().book.discardRefused(edit),
		putBack: async (edit) => sessions.require().book.putBack(edit),
		dismissLost: async (edit) => sessions.require().book.dismissLost(edit),
	};
}
