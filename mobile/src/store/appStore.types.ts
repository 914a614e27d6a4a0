import type { Clash } from "@halfmoon/domain/appointments/clashes";
import type { Book } from "@halfmoon/domain/book/book";
import type { Change, Planner } from "@halfmoon/domain/book/changes";
import type { Instant } from "@halfmoon/domain/calendar/interval";
import type { StoreApi } from "zustand/vanilla";
import type { LostEdit } from "../services/sync/lostEdits";
import type { CommitOptions } from "../services/sync/queueEdits";
import type { RejectedEdit } from "../services/sync/queueEntry";

export type { CommitOptions, LostEdit, RejectedEdit };

export interface SessionState {
	status: "starting" | "signedOut" | "signedIn";
	/** Why the last session ended, if the owner did not end it here. */
	endedBy: "expiry" | "deletion" | null;
	/** The owner whose book an expired session left on this device. */
	kept: { email: string; unsentEdits: number } | null;
}

export interface BookState {
	/** Null while signed out. */
	book: Book | null;
	/** Keys of the appointment shards still to be read from disk. */
	unreadMonths: ReadonlySet<string>;
	/** Set until a download from the start has ended, across restarts too. */
	download: { received: number; total: number | null } | null;
}

export interface SyncState {
	offline: boolean;
	/** The disk refused what a pull brought. */
	storageFull: boolean;
	lastSyncAt: Instant | null;
	waitingCount: number;
	/** The first few of the waiting edits. */
	nextWaiting: readonly Change[];
	refused: readonly RejectedEdit[];
	lost: readonly LostEdit[];
}

/** Kept on this device only. */
export interface Preferences {
	language: "system" | "en" | "es";
	appLock: boolean;
	/** Set by signing up. */
	promptFirstService: boolean;
}

export type Outcome<PlanError> = { ok: true; undo: Change[] } | { ok: false; error: PlanError };

/** Each call rejects with `ApiError` when the server refuses, or `UnreachableError`. */
export interface Account {
	signUp(details: {
		email: string;
		password: string;
		businessName?: string;
		currency?: string;
	}): Promise<void>;
	signIn(credentials: { email: string; password: string }): Promise<void>;
	requestReset(request: { email: string; language?: "en" | "es" }): Promise<void>;
	confirmReset(request: { email: string; code: string; password: string }): Promise<void>;
	changePassword(request: { currentPassword: string; password: string }): Promise<void>;
	/** Wipes the book from this device. Works offline. */
	signOut(): Promise<void>;
	deleteAccount(password: string): Promise<void>;
}

/** One phone's book, session and sync. */
export interface AppStore {
	session: StoreApi<SessionState>;
	book: StoreApi<BookState>;
	sync: StoreApi<SyncState>;
	preferences: StoreApi<Preferences>;
	account: Account;

	/** Reads the preferences, the session and the recent months. The rest follows by itself. */
	start(): Promise<void>;
	stop(): void;
	setForeground(inFront: boolean): void;
	hintOnline(online: boolean): void;
	/** Resolves when the try ends, however it ends. */
	syncNow(): Promise<void>;
	setPreferences(changed: Partial<Preferences>): Promise<void>;

	/**
	 * The one way to edit the book. Planners run one at a time, each on the whole, current book. It
	 * sets `updatedAt`, resolves once the edit is on disk, and rejects with `StorageError`, changing
	 * nothing, if the disk refuses.
	 */
	commit<PlanError = never>(
		planner: Planner<PlanError>,
		options?: CommitOptions,
	): Promise<Outcome<PlanError>>;
	discardRefused(edit: RejectedEdit): Promise<void>;
	/** Puts the lost fields back on the current record, unless that would double-book. */
	putBack(edit: LostEdit): Promise<Outcome<Clash>>;
	dismissLost(edit: LostEdit): Promise<void>;
}
