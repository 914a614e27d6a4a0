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
import type { SecretStore } from "../services/platform";
import { ignoreStorageError } from "../services/storage/storageError";
import type { StoredBook, StoredBooks } from "../services/storage/storedBooks";
import { copyBook, isReplacementAccount } from "../services/sync/accountRecovery";
import { takeTurns, type InTurn } from "../services/sync/timing";
import type { SessionState } from "./appStore.types";
import { openBook, type BookSetting, type OpenBook } from "./openBook";
import type { StoredPreferences } from "./preferences";
import { showNoBook } from "./stores";

export interface Session {
	owner: Pick<Owner, "id" | "email">;
	authorized: Authorized;
	book: OpenBook;
}

interface SessionSetting extends BookSetting {
	books: StoredBooks;
	secrets: SecretStore;
	preferences: StoredPreferences;
	onOpened(book: OpenBook): void;
}

const unsentEditsOf = ({ files }: StoredBook): number => files.queue.all().length;

/** Begins and ends this device's sessions, one step at a time. */
export class Sessions {
	current: Session | null = null;

	private readonly inTurn: InTurn = takeTurns();

	constructor(private readonly setting: SessionSetting) {}

	require(): Session {
		if (!this.current) throw new Error("Nobody is signed in");
		return this.current;
	}

	/** Takes up the session that the app last had, if both its tokens and its book are here. */
	resume(): Promise<void> {
		const { books, secrets, preferences, stores } = this.setting;
		return this.inTurn(async () => {
			if (stores.session.getState().status !== "starting") return;
			const [tokens] = await Promise.all([readTokens(secrets), preferences.load()]);
			try {
				const stored = tokens && (await books.open(tokens.ownerId));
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
		const { books, secrets, preferences } = this.setting;
		return this.inTurn(async () => {
			await this.closeCurrent();
			for (const other of await books.openOthers(grant.owner.id)) {
				const isReplaced = isReplacementAccount(grant, other.owner);
				if (isReplaced) await copyBook(other, await books.openFor(grant.owner));
				if (isReplaced || unsentEditsOf(other) === 0) await books.wipe(other.owner.id);
			}
			const stored = await books.openFor(grant.owner);
			if (isNewAccount) {
				stored.files.moveCursor({ download: null });
				await stored.files.save().catch(ignoreStorageError);
			}
			await keepTokens(secrets, tokensOf(grant));
			await preferences.set({ promptFirstService: isNewAccount }).catch(ignoreStorageError);
			await this.open(stored, tokensOf(grant));
		});
	}

	/** An expiry keeps the book on disk. A deletion, or the owner's own wish (null), wipes it. */
	end(session: Session, cause: SessionEnd | null): Promise<void> {
		const { books, secrets, preferences } = this.setting;
		return this.inTurn(async () => {
			// The owner's wish still holds if the server ended the session a moment before.
			if (this.current !== session && (this.current || cause)) return;
			await this.closeCurrent();
			try {
				if (cause !== "expiry") {
					await books.wipe(session.owner.id);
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
		const { api, secrets, stores, onOpened } = this.setting;
		const authorized = createAuthorizer(api, tokens, {
			onRefreshed: (next) =>
				this.inTurn(async () => {
					if (this.current === session) await keepTokens(secrets, next).catch(ignoreStorageError);
				}),
			onEnded: (cause) => void this.end(session, cause).catch(ignoreStorageError),
		});
		const book = await openBook(this.setting, stored, authorized);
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
		const left = (await this.setting.books.openOthers().catch(ignoreStorageError)) ?? [];
		const book = left.find(({ owner }) => owner.id === preferredId) ?? left[0];
		return book ? { email: book.owner.email, unsentEdits: unsentEditsOf(book) } : null;
	}

	private showSignedOut(state: Omit<SessionState, "status">): void {
		// The status goes first, so that no screen is left to draw a missing book.
		this.setting.stores.session.setState({ status: "signedOut", ...state });
		showNoBook(this.setting.stores);
	}
}
