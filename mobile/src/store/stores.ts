import { createStore, type StoreApi } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import type { AppStore, BookState, SessionState, SyncState } from "./appStore.types";

export type Stores = Pick<AppStore, "session" | "book" | "sync">;

export function createStores(): Stores {
	return {
		session: createStore<SessionState>(() => ({
			status: "starting",
			endedBy: null,
			keptBooks: [],
		})),
		book: createStore<BookState>(() => ({ book: null, unreadMonths: new Set(), download: null })),
		sync: createStore<SyncState>(() => ({
			offline: false,
			storageFull: false,
			lastSyncAt: null,
			waitingCount: 0,
			nextWaiting: [],
			rejected: [],
			isReconciling: false,
			hasLostEdits: false,
			outdated: null,
		})),
	};
}

export function setIfChanged<State>(store: StoreApi<State>, changed: Partial<State>): void {
	const state = store.getState();
	if (!shallow(state, { ...state, ...changed })) store.setState(changed);
}

export function resetBookStores({ book, sync }: Stores): void {
	book.setState(book.getInitialState());
	sync.setState(sync.getInitialState());
}
