import type { Owner } from "@halfmoon/domain/records/owner";
import type { SessionGrant } from "@halfmoon/domain/wire/messages";
import { createAuthorizer, type Authorized, type SessionEnd } from "../services/api/authorizer";
import {
	forgetTokens,
	keepTokens,
	readTokens,
	tokensOf,
	type Tokens,
} from "../services/api/tokens";
import { createMutex, type RunExclusive } from "../services/mutex";
import type { SecretStore } from "../services/platform";
import { ignoreStorageError } from "../services/storage/storageError";
import { copyBook, isReplacementAccount } from "../services/sync/accountRecovery";
import type { StoredBook, StoredBooks } from "../services/sync/database/storedBooks";
import { BookClosedError } from "../services/sync/errors";
import type { SessionState } from "./appStore.types";
import { openBook, type BookDependencies, type OpenBook } from "./openBook";
import type { StoredPreferences } from "./preferences";
import { resetBookStores } from "./stores";

export interface Session {
	owner: Pick<Owner, "id" | "email">;
	authorized: Authorized;
	book: OpenBook;
}

interface SessionDependencies extends BookDependencies {
	books: StoredBooks;
	secrets: SecretStore;
	preferences: StoredPreferences;
	onOpened(book: OpenBook): void;
}

function countUnsentEdits({ database }: StoredBook): number {
	return database.queue.listActions().reduce((count, { writes }) => count + writes.length, 0);
}

/** Begins and ends this device's sessions, one step at a time. */
export class Sessions {
	current: Session | null = null;

	private readonly runExclusive: RunExclusive = createMutex();

	constructor(private readonly dependencies: SessionDependencies) {}

	require(): Session {
		if (!this.current) throw new BookClosedError();
		return this.current;
	}

	/** Takes up the session that the app last had, if both its tokens and its book are here. */
	resume(): Promise<void> {
		const { books, secrets, preferences, stores } = this.dependencies;
		return this.runExclusive(async () => {
			if (stores.session.getState().status !== "starting") return;
			const [tokens] = await Promise.all([readTokens(secrets), preferences.load()]);
			try {
				const stored = tokens && (await books.openBook(tokens.ownerId));
				if (stored) return await this.open(stored, tokens);
				// iOS keeps the keychain when the app is deleted. A new install must still sign in.
				if (tokens) await forgetTokens(secrets);
			} catch (error) {
				ignoreStorageError(error);
			}
			const kept = await this.findKept();
			this.showSignedOut({ endedBy: kept && "expiry", kept });
		});
	}

	begin(grant: SessionGrant, { isNewAccount }: { isNewAccount: boolean }): Promise<void> {
		const { books, secrets, preferences } = this.dependencies;
		return this.runExclusive(async () => {
			await this.closeCurrent();
			for (const other of await books.openOtherBooks(grant.owner.id)) {
				const isReplaced = isReplacementAccount(grant, other.owner);
				if (isReplaced) await copyBook(other, await books.openOrCreateBook(grant.owner));
				if (isReplaced || countUnsentEdits(other) === 0) await books.wipeBook(other.owner.id);
			}
			const stored = await books.openOrCreateBook(grant.owner);
			if (isNewAccount) await stored.database.markComplete();
			await keepTokens(secrets, tokensOf(grant));
			await preferences.set({ promptFirstService: isNewAccount }).catch(ignoreStorageError);
			await this.open(stored, tokensOf(grant));
		});
	}

	/** An expiry keeps the book on disk. A deletion, or the owner's own wish (null), wipes it. */
	end(session: Session, cause: SessionEnd | null): Promise<void> {
		const { books, secrets, preferences } = this.dependencies;
		return this.runExclusive(async () => {
			// The owner's wish still holds if the server ended the session a moment before.
			if (this.current !== session && (this.current || cause)) return;
			await this.closeCurrent();
			try {
				if (cause !== "expiry") {
					await books.wipeBook(session.owner.id);
					const cleared = { appLock: false, promptFirstService: false };
					await preferences.set(cleared).catch(ignoreStorageError);
				}
			} finally {
				await forgetTokens(secrets).catch(ignoreStorageError);
				this.showSignedOut({ endedBy: cause, kept: await this.findKept(session.owner.id) });
			}
		});
	}

	private async open(stored: StoredBook, tokens: Tokens): Promise<void> {
		const { api, secrets, stores, onOpened } = this.dependencies;
		const authorized = createAuthorizer(api, tokens, {
			onRefreshed: (next) =>
				this.runExclusive(async () => {
					if (this.current === session) await keepTokens(secrets, next).catch(ignoreStorageError);
				}),
			onEnded: (cause) => void this.end(session, cause).catch(ignoreStorageError),
		});
		const book = await openBook(this.dependencies, stored, authorized);
		const session: Session = { owner: stored.owner, authorized, book };
		this.current = session;
		stores.session.setState({ status: "signedIn", endedBy: null, kept: null });
		onOpened(book);
	}

	private async closeCurrent(): Promise<void> {
		await this.current?.book.close();
		this.current = null;
	}

	private async findKept(preferredId?: string): Promise<SessionState["kept"]> {
		const left = (await this.dependencies.books.openOtherBooks().catch(ignoreStorageError)) ?? [];
		const book = left.find(({ owner }) => owner.id === preferredId) ?? left[0];
		return book ? { email: book.owner.email, unsentEdits: countUnsentEdits(book) } : null;
	}

	private showSignedOut(state: Omit<SessionState, "status">): void {
		// The status goes first, so that no screen is left to draw a missing book.
		this.dependencies.stores.session.setState({ status: "signedOut", ...state });
		resetBookStores(this.dependencies.stores);
	}
}
