import { sumOf } from "@halfmoon/domain/money/sum";
import type { SessionGrant } from "@halfmoon/domain/wire/messages";
import {
	createAuthorizer,
	type Authorized,
	type SessionEndCause,
} from "../services/api/authorizer";
import type { LogoutQueue } from "../services/api/logoutQueue";
import { extractTokens, type Tokens, type TokenStore } from "../services/api/tokens";
import { waitWithTimeout } from "../services/clock";
import { createMutex, type RunExclusive } from "../services/mutex";
import { ignoreStorageError, StorageError } from "../services/storage/storageError";
import {
	copyBook,
	hasUnreadableRecords,
	isReplacementAccount,
} from "../services/sync/accountRecovery";
import type { StoredBook, StoredBooks } from "../services/sync/database/storedBooks";
import { BookClosedError } from "../services/sync/errors";
import type { KeptBook, SessionState, SignOutRisk } from "./appStore.types";
import { openBook, type BookDependencies, type OpenBook } from "./openBook";
import type { StoredPreferences } from "./preferences";
import { resetBookStores } from "./stores";

const SIGN_OUT_SYNC_TIMEOUT_MS = 2_000;

export interface Session extends StoredBook {
	authorized: Authorized;
	book: OpenBook;
	accessToken: string;
}

interface SessionDependencies extends BookDependencies {
	books: StoredBooks;
	tokenStore: TokenStore;
	logoutQueue: LogoutQueue;
	preferences: StoredPreferences;
	onOpened(book: OpenBook): void;
}

interface SessionOptions {
	/** The server is known to hold no records, so edits need not wait for a download. */
	isBookEmpty: boolean;
	promptFirstService: boolean;
}

function countUnsentEdits({ database }: StoredBook): number {
	return sumOf(database.queue.listActions(), ({ writes }) => writes.length);
}

function toKeptBook(book: StoredBook): KeptBook {
	return {
		ownerId: book.owner.id,
		email: book.owner.email,
		unsentEditCount: countUnsentEdits(book),
	};
}

/** Owns the session lifecycle. A mutex serializes its transitions. */
export class SessionManager {
	current: Session | null = null;

	private readonly runExclusive: RunExclusive = createMutex();

	constructor(private readonly dependencies: SessionDependencies) {}

	requireSession(): Session {
		if (!this.current) throw new BookClosedError();
		return this.current;
	}

	/** Restores the previous session if both its tokens and its book are stored. */
	restoreSession(): Promise<void> {
		const { books, tokenStore, preferences, stores, logger } = this.dependencies;
		return this.runExclusive(async () => {
			if (stores.session.getState().status !== "starting") return;
			const [tokens, deviceKeys] = await Promise.all([
				tokenStore.readSession(),
				// `openBook` lists the keys again if this fails.
				books.listDeviceKeys().catch(ignoreStorageError),
				preferences.load(),
			]);
			try {
				const stored = tokens && (await books.openBook(tokens.ownerId, deviceKeys));
				if (stored) return await this.openSession(stored, tokens);
				// The iOS keychain outlives an uninstall. A new install must still sign in.
				if (tokens) await this.discardTokens(tokens.token);
			} catch (error) {
				if (!(error instanceof StorageError)) throw error;
				logger.error("Restoring the session failed", error);
			}
			const keptBooks = await this.listKeptBooks();
			this.publishSignedOut({ endedBy: keptBooks.length > 0 ? "expiry" : null, keptBooks });
		});
	}

	/** Leaves other owners' books on disk, except one that it has fully copied into this account. */
	beginSession(
		grant: SessionGrant,
		{ isBookEmpty, promptFirstService }: SessionOptions,
	): Promise<void> {
		const { books, tokenStore, preferences } = this.dependencies;
		return this.runExclusive(async () => {
			await this.closeSession();
			for (const keptBook of await books.openOtherBooks(grant.owner.id)) {
				if (!isReplacementAccount(grant, keptBook.owner)) continue;
				await copyBook(keptBook, await books.openOrCreateBook(grant.owner));
				if (!hasUnreadableRecords(keptBook)) await books.wipeBook(keptBook.owner.id);
			}
			const stored = await books.openOrCreateBook(grant.owner);
			if (isBookEmpty) await stored.database.markComplete();
			const tokens = extractTokens(grant);
			await tokenStore.writeSession(tokens);
			await preferences.set({ promptFirstService }).catch(ignoreStorageError);
			await this.openSession(stored, tokens);
		});
	}

	/** Syncs first, because an empty queue does not rule out a server restore since the last pull. */
	async assessSignOut(): Promise<SignOutRisk> {
		const { clock } = this.dependencies;
		const session = this.requireSession();
		const startedAt = clock.now();
		await waitWithTimeout(clock, session.book.loop.syncNow(), SIGN_OUT_SYNC_TIMEOUT_MS);
		const { download, lastSyncAt } = session.database.cursor;
		const syncedAt = lastSyncAt ? Date.parse(lastSyncAt) : -Infinity;
		return {
			unsentEditCount: countUnsentEdits(session),
			isReconciling: download?.mayResend ?? false,
			isServerVerified: startedAt <= syncedAt && syncedAt <= clock.now(),
		};
	}

	/** An expiry keeps the book on disk. A sign-out or a deletion wipes it. */
	endSession(session: Session, cause: SessionEndCause | "signOut"): Promise<void> {
		return this.runExclusive(async () => {
			// A deletion also applies to a book that an expiry has just kept.
			const isLateDeletion = cause === "deletion" && !this.current;
			if (this.current !== session && !isLateDeletion) return;
			await this.closeSession();
			try {
				if (cause !== "expiry") await this.dependencies.books.wipeBook(session.owner.id);
			} finally {
				await this.discardTokens(cause === "signOut" ? session.accessToken : undefined);
				const keptBooks = await this.listKeptBooks(session.owner.id);
				if (keptBooks.length === 0 && cause !== "expiry") await this.resetOwnerPreferences();
				this.publishSignedOut({ endedBy: cause === "signOut" ? null : cause, keptBooks });
			}
		});
	}

	removeKeptBook(ownerId: string): Promise<void> {
		const { books, stores } = this.dependencies;
		return this.runExclusive(async () => {
			// A sign-in completed while the confirmation was open.
			if (this.current) return;
			await books.wipeBook(ownerId);
			const keptBooks = await this.listKeptBooks();
			if (keptBooks.length === 0) await this.resetOwnerPreferences();
			stores.session.setState({ endedBy: null, keptBooks });
		});
	}

	private async openSession(stored: StoredBook, tokens: Tokens): Promise<void> {
		const { api, clock, tokenStore, stores, onOpened } = this.dependencies;
		const authorized = createAuthorizer(api, clock, tokens, {
			onRefreshed: (nextTokens) =>
				this.runExclusive(async () => {
					if (this.current !== session) return;
					session.accessToken = nextTokens.token;
					await tokenStore
						.writeSession(nextTokens)
						.catch(this.createErrorLogger("Storing the refreshed tokens failed"));
				}),
			onEnded: (cause) =>
				void this.endSession(session, cause).catch(
					this.createErrorLogger(`Ending the session on ${cause} failed`),
				),
		});
		const book = await openBook(this.dependencies, stored, authorized);
		const session: Session = { ...stored, authorized, book, accessToken: tokens.token };
		this.current = session;
		stores.session.setState({ status: "signedIn", endedBy: null, keptBooks: [] });
		onOpened(book);
	}

	private async closeSession(): Promise<void> {
		await this.current?.book.close();
		this.current = null;
	}

	/** Queues the logout before deleting the tokens, so that a crash between the two cannot skip it. */
	private async discardTokens(accessTokenToRevoke: string | undefined): Promise<void> {
		const { logoutQueue, tokenStore } = this.dependencies;
		if (accessTokenToRevoke) await logoutQueue.enqueueToken(accessTokenToRevoke);
		await tokenStore.deleteSession().catch(this.createErrorLogger("Deleting the tokens failed"));
	}

	private resetOwnerPreferences(): Promise<void> {
		return this.dependencies.preferences
			.set({ appLock: false, promptFirstService: false })
			.catch(ignoreStorageError);
	}

	private async listKeptBooks(firstOwnerId?: string): Promise<KeptBook[]> {
		const books = await this.dependencies.books
			.openOtherBooks()
			.catch(this.createErrorLogger("Listing the stored books failed"));
		const keptBooks = (books ?? []).map(toKeptBook);
		return [
			...keptBooks.filter(({ ownerId }) => ownerId === firstOwnerId),
			...keptBooks.filter(({ ownerId }) => ownerId !== firstOwnerId),
		];
	}

	private publishSignedOut(state: Omit<SessionState, "status">): void {
		// The status changes first, so that no mounted screen renders a null book.
		this.dependencies.stores.session.setState({ status: "signedOut", ...state });
		resetBookStores(this.dependencies.stores);
	}

	private createErrorLogger(message: string): (error: unknown) => void {
		return (error) => this.dependencies.logger.error(message, error);
	}
}
