import { createStore, type StoreApi } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import { unreadMonthsOf } from "../services/sync/reading";
import type { Replica } from "../services/sync/replica";
import { sameValue } from "../services/sync/versions";
import type { BookState, AppStore, SessionState, SyncState } from "./appStore.types";

const WAITING_SHOWN = 20;

export type Stores = Pick<AppStore, "session" | "book" | "sync">;

export function createStores(): Stores {
	return {
		session: createStore<SessionState>(() => ({ status: "starting", endedBy: null, kept: null })),
		book: createStore<BookState>(() => ({ book: null, unreadMonths: new Set(), download: null })),
		sync: createStore<SyncState>(() => ({
			offline: false,
			storageFull: false,
			lastSyncAt: null,
			waitingCount: 0,
			nextWaiting: [],
			refused: [],
			lost: [],
		})),
	};
}

export function setIfChanged<State>(store: StoreApi<State>, changed: Partial<State>): void {
	const state = store.getState();
	if (!shallow(state, { ...state, ...changed })) store.setState(changed);
}

function keepIfSame<T>(old: T, next: T, same: (a: T, b: T) => boolean = sameValue): T {
	return same(old, next) ? old : next;
}

/** Copies the replica into the stores. Whatever has not changed keeps its identity. */
export function showReplica(stores: Stores, { book, files, storageFull }: Replica): void {
	const { download, lastSyncAt } = files.cursor;
	const shown = { ...stores.book.getState(), ...stores.sync.getState() };
	const entries = files.queue.all();
	const waiting = entries.filter(({ problems }) => !problems);
	const nextWaiting = waiting.slice(0, WAITING_SHOWN).map(({ edit }) => edit);
	const refused = entries
		.filter(({ problems }) => problems)
		.map(({ edit, problems = {} }) => ({ ...edit, problems }));

	setIfChanged(stores.book, {
		book,
		unreadMonths: keepIfSame(shown.unreadMonths, unreadMonthsOf(files), shallow),
		download: keepIfSame(shown.download, download),
	});
	setIfChanged(stores.sync, {
		storageFull,
		lastSyncAt,
		waitingCount: waiting.length,
		nextWaiting: keepIfSame(shown.nextWaiting, nextWaiting),
		refused: keepIfSame(shown.refused, refused),
		lost: keepIfSame(shown.lost, files.lost.all(), shallow),
	});
}

export function showNoBook({ book, sync }: Stores): void {
	book.setState(book.getInitialState());
	sync.setState(sync.getInitialState());
}
