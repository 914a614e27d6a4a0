import type { Instant } from "@halfmoon/domain/calendar/interval";
import type { Collection, RecordType, RecordOf } from "@halfmoon/domain/records/collections";
import type { Page, SessionGrant, WriteResult } from "@halfmoon/domain/wire/messages";

export interface Credentials {
	email: string;
	password: string;
}

/** The server's calls. Each rejects with `ApiError` or `UnreachableError`. */
export interface ApiClient {
	signup(
		details: Credentials & { businessName?: string; currency?: string },
	): Promise<SessionGrant>;
	login(credentials: Credentials): Promise<SessionGrant>;
	refresh(refreshToken: string): Promise<SessionGrant>;
	logout(token: string): Promise<void>;
	requestReset(request: { email: string; language?: "en" | "es" }): Promise<void>;
	confirmReset(request: Credentials & { code: string }): Promise<void>;
	changePassword(
		token: string,
		request: { currentPassword: string; password: string },
	): Promise<void>;
	deleteAccount(token: string): Promise<void>;

	/** One page of changes. A null `since` starts from the beginning. */
	sync(token: string, since: Instant | null): Promise<Page>;
	put<K extends RecordType>(token: string, kind: K, record: RecordOf<K>): Promise<WriteResult>;
	delete(token: string, kind: Collection, id: string, updatedAt: Instant): Promise<WriteResult>;
}
