import type { ErrorCode, SessionGrant } from "@halfmoon/domain/wire/messages";
import { pageLimits } from "@halfmoon/domain/wire/pullQuery";
import type { ApiClient, Credentials } from "../services/api/apiClient";
import {
	hasCode,
	isRequestError,
	UnconfirmedError,
	UnreachableError,
} from "../services/api/errors";
import type { LogoutQueue } from "../services/api/logoutQueue";
import type { Account } from "./appStore.types";
import type { Session, SessionManager } from "./sessions";

/** The requests that set a password, and the error code that repeating a successful one gets. */
const REPEAT_ERROR_CODES = {
	signUp: "email_taken",
	confirmReset: "wrong_code",
	changePassword: "wrong_password",
} satisfies Record<string, ErrorCode>;

export function createAccount(
	api: ApiClient,
	sessions: SessionManager,
	logoutQueue: LogoutQueue,
): Account {
	const unconfirmedRequestKeys = new Set<string>();

	/**
	 * Handles `error` from a request that sets `credentials`. If its reply, or that of an earlier attempt,
	 * was lost, a login shows whether it took effect. Resolves to that login's grant, or else rejects.
	 */
	async function recoverLostReply(
		requestName: keyof typeof REPEAT_ERROR_CODES,
		credentials: Credentials,
		error: unknown,
	): Promise<SessionGrant> {
		const key = `${requestName} ${credentials.email}`;
		const isUnanswered = error instanceof UnreachableError;
		const mayBeRepeat =
			unconfirmedRequestKeys.has(key) && hasCode(error, REPEAT_ERROR_CODES[requestName]);
		if (!isUnanswered && !mayBeRepeat) throw error;

		unconfirmedRequestKeys.add(key);
		try {
			const grant = await api.login({ email: credentials.email, password: credentials.password });
			unconfirmedRequestKeys.delete(key);
			return grant;
		} catch (loginError) {
			if (!isRequestError(loginError)) throw loginError;
			// A rejected login does not settle an unanswered request, which may still be running.
			if (mayBeRepeat && hasCode(loginError, "wrong_credentials")) throw error;
			throw new UnconfirmedError(loginError);
		}
	}

	async function requestDeletion(session: Session, password: string): Promise<void> {
		const { token, owner } = await api.login({ email: session.owner.email, password });
		try {
			// A different id means that this account no longer exists, and a new one has its email.
			if (owner.id === session.owner.id) await api.deleteAccount(token);
		} catch (error) {
			throw error instanceof UnreachableError ? new UnconfirmedError(error) : error;
		} finally {
			await logoutQueue.enqueueToken(token);
		}
	}

	async function isDeletionConfirmed({ authorized }: Session): Promise<boolean> {
		try {
			await authorized((token) => api.sync(token, { maxBytes: pageLimits.minBytes }));
			return false;
		} catch (error) {
			if (!isRequestError(error)) throw error;
			return hasCode(error, "account_deleted");
		}
	}

	return {
		async signUp(details) {
			let isBookEmpty = true;
			const grant = await api.signup(details).catch((error: unknown) => {
				// The login may open an older account that has the same credentials.
				isBookEmpty = false;
				return recoverLostReply("signUp", details, error);
			});
			await sessions.beginSession(grant, { isBookEmpty, promptFirstService: true });
		},

		async signIn(credentials) {
			const grant = await api.login(credentials);
			await sessions.beginSession(grant, { isBookEmpty: false, promptFirstService: false });
		},

		requestReset: (request) => api.requestReset(request),

		async confirmReset(request) {
			try {
				await api.confirmReset(request);
			} catch (error) {
				const { token } = await recoverLostReply("confirmReset", request, error);
				await logoutQueue.enqueueToken(token);
			}
		},

		async changePassword(request) {
			const { owner, authorized } = sessions.requireSession();
			try {
				await authorized((token) => api.changePassword(token, request));
			} catch (error) {
				const credentials = { email: owner.email, password: request.password };
				const { token } = await recoverLostReply("changePassword", credentials, error);
				await logoutQueue.enqueueToken(token);
			}
		},

		assessSignOut: () => sessions.assessSignOut(),

		async signOut() {
			if (sessions.current) await sessions.endSession(sessions.current, "signOut");
		},

		removeKeptBook: (ownerId) => sessions.removeKeptBook(ownerId),

		async deleteAccount(password) {
			const session = sessions.requireSession();
			try {
				await requestDeletion(session, password);
			} catch (error) {
				// Repeating a successful deletion fails at the login.
				const mayBeDeleted =
					error instanceof UnconfirmedError || hasCode(error, "wrong_credentials");
				if (!mayBeDeleted || !(await isDeletionConfirmed(session))) throw error;
			}
			await sessions.endSession(session, "deletion");
		},
	};
}
