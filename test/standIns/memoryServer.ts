import { randomInt, randomUUID } from "node:crypto";
import { validateInput } from "@halfmoon/domain/records/validate";
import { defaultOwnerSettings } from "@halfmoon/domain/records/owner";
import * as forms from "@halfmoon/domain/wire/credentials";
import { systemClock } from "../../mobile/src/services/sync/timing";
import { accepted, createMemoryBook, instantAt, refusal } from "./memoryBook";

const TOKEN_LIFE_MS = 15 * 60_000;

/** The API's accounts and books in memory. Its `calls` are those of `ApiClient`, answered at once. */
export function createMemoryServer({
	clock = systemClock,
	newId = randomUUID,
	pageSize = 500,
} = {}) {
	const accounts = new Map();
	const grants = new Map();
	let sessions = [];

	function issue(session) {
		const [token, refreshToken] = [newId(), newId()];
		const grant = { session, parent: session.lastUsed, expiresAt: clock.now() + TOKEN_LIFE_MS };
		grants.set(`access ${token}`, grant).set(`refresh ${refreshToken}`, grant);
		return { token, refreshToken, owner: session.account.book.get("owner") };
	}

	function openSession(account) {
		sessions.push({ account, lastUsed: null });
		return issue(sessions.at(-1));
	}

	function endSessions(isEnded = (_session) => true) {
		sessions = sessions.filter((session) => !isEnded(session));
	}

	function sessionOf(token, { evenIfExpired = false } = {}) {
		const grant = grants.get(`access ${token}`);
		if (!sessions.includes(grant?.session) || (grant.expiresAt < clock.now() && !evenIfExpired)) {
			throw refusal(401, "unauthorized");
		}
		return grant.session;
	}

	const calls = {
		signup(details) {
			const { email, password, ...settings } = accepted(validateInput(forms.signUpSchema, details));
			if (accounts.has(email)) throw refusal(409, "email_taken");
			const now = instantAt(clock.now());
			const identity = { id: newId(), email, createdAt: now, updatedAt: now };
			const owner = { ...defaultOwnerSettings, ...settings, ...identity };
			const book = createMemoryBook(owner, { clock, newId, pageSize });
			accounts.set(email, { email, password, book });
			return openSession(accounts.get(email));
		},
		login(credentials) {
			const { email, password } = accepted(validateInput(forms.signInSchema, credentials));
			if (accounts.get(email)?.password !== password) throw refusal(401, "wrong_credentials");
			return openSession(accounts.get(email));
		},
		refresh(refreshToken) {
			const grant = grants.get(`refresh ${refreshToken}`);
			const session = grant?.session;
			if (session?.account.isDeleted) throw refusal(401, "account_deleted");
			if (!sessions.includes(session) || ![grant, grant.parent].includes(session.lastUsed)) {
				endSessions((other) => other === session);
				throw refusal(401, "unauthorized");
			}
			session.lastUsed = grant;
			return issue(session);
		},
		logout(token) {
			const session = sessionOf(token, { evenIfExpired: true });
			endSessions((other) => other === session);
		},
		requestReset(request) {
			const account = accounts.get(
				accepted(validateInput(forms.resetRequestSchema, request)).email,
			);
			const digits = forms.RESET_CODE_LENGTH;
			if (account) account.code = String(randomInt(10 ** digits)).padStart(digits, "0");
		},
		confirmReset(request) {
			const { email, code, password } = accepted(validateInput(forms.resetConfirmSchema, request));
			const account = accounts.get(email);
			if (account?.code !== code) throw refusal(403, "wrong_code");
			Object.assign(account, { password, code: undefined });
			endSessions((session) => session.account === account);
		},
		changePassword(token, request) {
			const session = sessionOf(token);
			const { currentPassword, password } = accepted(
				validateInput(forms.passwordChangeSchema, request),
			);
			if (session.account.password !== currentPassword) throw refusal(403, "wrong_password");
			session.account.password = password;
			endSessions((other) => other.account === session.account && other !== session);
		},
		deleteAccount(token) {
			const { account } = sessionOf(token);
			account.isDeleted = true;
			accounts.delete(account.email);
			endSessions((session) => session.account === account);
		},
		sync: (token, since) => sessionOf(token).account.book.page(since),
		put: (token, kind, record) => sessionOf(token).account.book.put(kind, record),
		delete: (token, kind, id, at) => sessionOf(token).account.book.delete(kind, id, at),
	};

	return {
		calls,
		clock,
		endSessions,
		bookOf: (email) => accounts.get(email)?.book,
		codeFor: (email) => accounts.get(email).code,
		sessionCount: () => sessions.length,
		expireTokens() {
			for (const grant of grants.values()) grant.expiresAt = -Infinity;
		},
	};
}
