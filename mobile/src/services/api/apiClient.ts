import type { Instant } from "@halfmoon/domain/calendar/interval";
import type { Collection, RecordType } from "@halfmoon/domain/records/collections";
import type { FieldValues } from "@halfmoon/domain/sync/version";
import type { Language } from "@halfmoon/domain/text/languages";
import type { ActionRequest, EditDetails } from "@halfmoon/domain/wire/actions";
import type {
	BatchResult,
	Page,
	SessionGrant,
	WaitResult,
	WriteResult,
} from "@halfmoon/domain/wire/messages";
import type { PullQuery } from "@halfmoon/domain/wire/pullQuery";

export interface Credentials {
	email: string;
	password: string;
}

interface WriteDetails {
	id: string;
	updatedAt: Instant;
	edit?: EditDetails;
}

/** The server's calls. Each rejects with `ApiError` or `UnreachableError`. */
export interface ApiClient {
	signup(
		details: Credentials & { businessName?: string; currency?: string },
	): Promise<SessionGrant>;
	login(credentials: Credentials): Promise<SessionGrant>;
	refresh(refreshToken: string): Promise<SessionGrant>;
	logout(token: string): Promise<void>;
	requestReset(request: { email: string; language?: Language }): Promise<void>;
	confirmReset(request: Credentials & { code: string }): Promise<void>;
	changePassword(
		token: string,
		request: { currentPassword: string; password: string },
	): Promise<void>;
	deleteAccount(token: string): Promise<void>;
	/** Has a short timeout. */
	checkHealth(): Promise<void>;

	/** One page of changes. */
	sync(token: string, query: PullQuery, signal?: AbortSignal): Promise<Page>;
	waitForChanges(token: string, since: Instant, signal?: AbortSignal): Promise<WaitResult>;
	put(
		token: string,
		kind: RecordType,
		record: FieldValues & WriteDetails,
		signal?: AbortSignal,
	): Promise<WriteResult>;
	delete(
		token: string,
		kind: Collection,
		deletion: WriteDetails,
		signal?: AbortSignal,
	): Promise<WriteResult>;
	writeBatch(
		token: string,
		actions: readonly ActionRequest[],
		signal?: AbortSignal,
	): Promise<BatchResult>;
}
