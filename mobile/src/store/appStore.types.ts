import type { Book } from "@halfmoon/domain/book/book";
import type { Change, Planner } from "@halfmoon/domain/book/changes";
import type { Instant } from "@halfmoon/domain/calendar/interval";
import type { FieldErrors } from "@halfmoon/domain/records/problems";
import type { Language } from "@halfmoon/domain/text/languages";
import type { ErrorCode } from "@halfmoon/domain/wire/messages";
import type { StoreApi } from "zustand/vanilla";
import type { CommitOptions, CommitOutcome } from "../services/sync/commit";

export type { CommitOptions, CommitOutcome };

/** An action that the server rejected, shown by the record at fault. */
export type RejectedEdit = Change & {
	actionId: string;
	/** The records whose changes a discard would drop. */
	recordIds: readonly string[];
	/** The fields of the record that a discard would revert. Empty for a creation or a deletion. */
	discardedFields: readonly string[];
	code: ErrorCode;
	fieldErrors: FieldErrors;
};

/** A book that stays on disk, closed, after its session has expired. */
export interface KeptBook {
	ownerId: string;
	email: string;
	unsentEditCount: number;
}

/** What wiping the open book could lose. */
export interface SignOutRisk extends Pick<SyncState, "isReconciling"> {
	/** Includes rejected edits. */
	unsentEditCount: number;
	/** A pull has just reached the server's head. */
	isServerVerified: boolean;
}

export interface SessionState {
	status: "starting" | "signedOut" | "signedIn";
	/** Why the last session ended. Null after a sign-out. */
	endedBy: "expiry" | "deletion" | null;
	/** Empty while signed in. The book of the session that has just expired is first. */
	keptBooks: readonly KeptBook[];
}

export interface BookState {
	/** Null while signed out. */
	book: Book | null;
	/** What is still to be read from disk: months, as shard keys, and `deferred` for undated records. */
	unreadMonths: ReadonlySet<string>;
	/** Set while the book lacks records that a download has yet to bring, across restarts too. */
	download: { received: number; total: number | null } | null;
}

export interface SyncState {
	offline: boolean;
	/** Pulled records are in memory only, because writing them failed. */
	storageFull: boolean;
	lastSyncAt: Instant | null;
	waitingCount: number;
	/** The first few of the waiting edits. */
	nextWaiting: readonly Change[];
	rejected: readonly RejectedEdit[];
	/** The device is still finding out which of its records a restored server lacks. */
	isReconciling: boolean;
	/** Unsent edits could not be read from disk. Set until the owner dismisses the notice. */
	hasLostEdits: boolean;
	/** The side whose schema version is too old for the other's data. */
	outdated: "app" | "server" | null;
}

/** Kept on this device only. */
export interface Preferences {
	language: "system" | Language;
	appLock: boolean;
	/** Set by signing up. */
	promptFirstService: boolean;
}

/**
 * Requests reject with `ApiError` or `UnreachableError`. One that changes the account rejects with
 * `UnconfirmedError` if it may have taken effect, and is then safe to repeat.
 */
export interface Account {
	signUp(details: {
		email: string;
		password: string;
		businessName?: string;
		currency?: string;
	}): Promise<void>;
	signIn(credentials: { email: string; password: string }): Promise<void>;
	requestReset(request: { email: string; language?: Language }): Promise<void>;
	confirmReset(request: { email: string; code: string; password: string }): Promise<void>;
	changePassword(request: { currentPassword: string; password: string }): Promise<void>;
	assessSignOut(): Promise<SignOutRisk>;
	/** Wipes the book from this device, and revokes the server's session once it is reachable. */
	signOut(): Promise<void>;
	removeKeptBook(ownerId: string): Promise<void>;
	deleteAccount(password: string): Promise<void>;
}

/** The operations on the open book. */
export interface BookActions {
	/**
	 * The one way to edit the book. Planners run one at a time on the current book, and may run more
	 * than once. It sets `updatedAt` and resolves once the edit is on disk. It rejects, changing
	 * nothing, with `StorageError`, `NotDownloadedError` or `BookClosedError`.
	 */
	commit<PlanError = never>(
		planner: Planner<PlanError>,
		options?: CommitOptions,
	): Promise<CommitOutcome<PlanError>>;
	/** Sends rejected edits again too. Resolves when the attempt ends, however it ends. */
	syncNow(): Promise<void>;
	discardRejectedEdit(edit: RejectedEdit): Promise<void>;
	dismissLostEditsNotice(): Promise<void>;
	/** Publishes the book with new table identities, so that everything derived from it is recomputed. */
	republishBook(): void;
}

/** One phone's book, session and sync. */
export interface AppStore extends BookActions {
	session: StoreApi<SessionState>;
	book: StoreApi<BookState>;
	sync: StoreApi<SyncState>;
	preferences: StoreApi<Preferences>;
	account: Account;

	/** Reads the preferences, the session and the recent months. Older months load in the background. */
	start(): Promise<void>;
	stop(): void;
	setForeground(isForeground: boolean): void;
	hintOnline(isOnline: boolean): void;
	setPreferences(changed: Partial<Preferences>): Promise<void>;
}
