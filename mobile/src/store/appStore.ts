import { LogoutQueue } from "../services/api/logoutQueue";
import { TokenStore } from "../services/api/tokens";
import { systemClock, type Clock } from "../services/clock";
import type { Platform } from "../services/platform";
import { NamespacedStorage } from "../services/storage/namespacedStorage";
import { StoredBooks } from "../services/sync/database/storedBooks";
import { createAccount } from "./account";
import type { AppStore } from "./appStore.types";
import { createPreferences } from "./preferences";
import { SessionManager } from "./sessions";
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
	const tokenStore = new TokenStore(secrets, logger);
	const logoutQueue = new LogoutQueue({ api, clock, logger, tokenStore });
	const sessions = new SessionManager({
		api,
		tokenStore,
		logoutQueue,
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
		account: createAccount(api, sessions, logoutQueue),

		async start() {
			isStarted = true;
			sessions.current?.book.loop.start(isForeground);
			await Promise.all([logoutQueue.start(), sessions.restoreSession()]);
		},
		stop() {
			isStarted = false;
			logoutQueue.stop();
			sessions.current?.book.loop.stop();
		},
		setForeground(value) {
			isForeground = value;
			if (isForeground) void logoutQueue.flushTokens();
			sessions.current?.book.loop.setForeground(isForeground);
		},
		hintOnline(isOnline) {
			if (isOnline) void logoutQueue.flushTokens();
			if (isOnline) void sessions.current?.book.loop.syncNow();
			else if (sessions.current) setIfChanged(stores.sync, { offline: true });
		},
		setPreferences: (changed) => preferences.set(changed),

		syncNow: async () => sessions.current?.book.syncNow(),
		republishBook: () => sessions.current?.book.republishBook(),
		commit: async (planner, options) => sessions.requireSession().book.commit(planner, options),
		discardRejectedEdit: async (edit) => sessions.requireSession().book.discardRejectedEdit(edit),
		dismissLostEditsNotice: async () => sessions.requireSession().book.dismissLostEditsNotice(),
	};
}
