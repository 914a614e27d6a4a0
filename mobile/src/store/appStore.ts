import { systemClock, type Clock } from "../services/clock";
import type { Platform } from "../services/platform";
import { NamespacedStorage } from "../services/storage/namespacedStorage";
import { StoredBooks } from "../services/sync/database/storedBooks";
import { createAccount } from "./account";
import type { AppStore } from "./appStore.types";
import { createPreferences } from "./preferences";
import { Sessions } from "./sessions";
import { createStores, setIfChanged } from "./stores";

export interface AppStoreDependencies extends Pick<
	Platform,
	"api" | "storage" | "secrets" | "logger"
> {
	newId(): string;
	clock?: Clock;
}

export function createAppStore(dependencies: AppStoreDependencies): AppStore {
	const { api, storage, secrets, logger, newId, clock = systemClock } = dependencies;
	let isStarted = false;
	let isForeground = true;

	const root = new NamespacedStorage(storage);
	const stores = createStores();
	const preferences = createPreferences(root);
	const sessions = new Sessions({
		api,
		secrets,
		logger,
		newId,
		clock,
		stores,
		preferences,
		books: new StoredBooks(root, clock),
		onOpened({ loop }) {
			if (isStarted) loop.start(isForeground);
		},
	});

	return {
		...stores,
		preferences: preferences.store,
		account: createAccount(api, sessions),

		start() {
			isStarted = true;
			sessions.current?.book.loop.start(isForeground);
			return sessions.resume();
		},
		stop() {
			isStarted = false;
			sessions.current?.book.loop.stop();
		},
		setForeground(value) {
			isForeground = value;
			sessions.current?.book.loop.setForeground(isForeground);
		},
		hintOnline(isOnline) {
			if (isOnline) void sessions.current?.book.loop.syncNow();
			else if (sessions.current) setIfChanged(stores.sync, { offline: true });
		},
		setPreferences: (changed) => preferences.set(changed),

		syncNow: async () => sessions.current?.book.syncNow(),
		republishBook: () => sessions.current?.book.republishBook(),
		commit: async (planner, options) => sessions.require().book.commit(planner, options),
		discardRejectedEdit: async (edit) => sessions.require().book.discardRejectedEdit(edit),
		dismissLostEditsNotice: async () => sessions.require().book.dismissLostEditsNotice(),
	};
}
