import { randomInt, randomUUID } from "node:crypto";
import { validateInput } from "@halfmoon/domain/records/validate";
import { defaultOwnerSettings } from "@halfmoon/domain/records/defaultSettings";
import { batchLimits, batchSchema } from "@halfmoon/domain/wire/actions";
import * as forms from "@halfmoon/domain/wire/credentials";
import { systemClock } from "../../mobile/src/services/clock";
import { requireValid, createMemoryBook, toInstant, createApiError } from "./memoryBook";

const TOKEN_LIFE_MS = 15 * 60_000;

/** The API's accounts and books in memory. Its `calls` are those of `ApiClient`. */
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
		const endedSessions = sessions.filter(isEnded);
		sessions = sessions.filter((session) => !endedSessions.includes(session));
		for (const { account } of endedSessions) account.book.wakeWaiters();
	}

	function requireSession(token, { evenIfExpired = false } = {}) {
		const grant = grants.get(`access ${token}`);
		if (!sessions.includes(grant?.session) || (grant.expiresAt < clock.now() && !evenIfExpired)) {
			throw createApiError(401, "unauthorized");
		}
		return grant.session;
	}

	const getBook = (token) => requireSession(token).account.book;

	const calls = {
		signup(details) {
			const { email, password, ...settings } = requireValid(
				validateInput(forms.signUpSchema, details),
			);
			if (accounts.has(email)) throw createApiError(409, "email_taken");
			const now = toInstant(clock.now());
			const identity = { id: newId(), email, createdAt: now, updatedAt: now };
			const owner = { ...defaultOwnerSettings, ...settings, ...identity };
			const book = createMemoryBook(owner, { clock, newId, pageSize });
			accounts.set(email, { email, password, book });
			return openSession(accounts.get(email));
		},
		login(credentials) {
			const { email, password } = requireValid(validateInput(forms.signInSchema, credentials));
			if (accounts.get(email)?.password !== password)
				throw createApiError(401, "wrong_credentials");
			return openSession(accounts.get(email));
		},
		refresh(refreshToken) {
			const grant = grants.get(`refresh ${refreshToken}`);
			const session = grant?.session;
			if (session?.account.isDeleted) throw createApiError(401, "account_deleted");
			if (!sessions.includes(session) || ![grant, grant.parent].includes(session.lastUsed)) {
				endSessions((other) => other === session);
				throw createApiError(401, "unauthorized");
			}
			session.lastUsed = grant;
			return issue(session);
		},
		logout(token) {
			const session = requireSession(token, { evenIfExpired: true });
			endSessions((other) => other === session);
		},
		requestReset(request) {
			const account = accounts.get(
				requireValid(validateInput(forms.resetRequestSchema, request)).email,
			);
			const digits = forms.RESET_CODE_LENGTH;
			if (account) account.code = String(randomInt(10 ** digits)).padStart(digits, "0");
		},
		confirmReset(request) {
			const { email, code, password } = requireValid(
				validateInput(forms.resetConfirmSchema, request),
			);
			const account = accounts.get(email);
			if (account?.code !== code) throw createApiError(403, "wrong_code");
			Object.assign(account, { password, code: undefined });
			endSessions((session) => session.account === account);
		},
		changePassword(token, request) {
			const session = requireSession(token);
			const { currentPassword, password } = requireValid(
				validateInput(forms.passwordChangeSchema, request),
			);
			if (session.account.password !== currentPassword) throw createApiError(403, "wrong_password");
			session.account.password = password;
			endSessions((other) => other.account === session.account && other !== session);
		},
		deleteAccount(token) {
			const { account } = requireSession(token);
			account.isDeleted = true;
			accounts.delete(account.email);
			endSessions((session) => session.account === account);
		},
		checkHealth: () => ({ status: "ok" }),
		sync: (token, query) => getBook(token).pullPage(query),
		async waitForChanges(token, since) {
			const result = await getBook(token).waitForChanges(since);
			requireSession(token, { evenIfExpired: true });
			return result;
		},
		put: (token, kind, { edit, updatedAt, ...record }) =>
			getBook(token).writeRecord({ kind, id: record.id, updatedAt, record }, edit),
		delete: (token, kind, { edit, id, updatedAt }) =>
			getBook(token).writeRecord({ kind, id, updatedAt, record: null }, edit),
		writeBatch(token, actions) {
			const book = getBook(token);
			if (actions.flatMap(({ writes }) => writes).length > batchLimits.writes)
				throw createApiError(413, "too_large");
			return book.writeBatch(requireValid(validateInput(batchSchema, { actions })).actions);
		},
	};

	/** Answers a call, rejecting any record for which `validateRecord` returns field errors. */
	async function handleCall({ name, args }, validateRecord = (_record) => undefined) {
		if (name === "put" && requireSession(args[0]) && validateRecord(args[2])) {
			throw createApiError(422, "invalid", { fields: validateRecord(args[2]) });
		}
		if (name !== "writeBatch") return calls[name](...args);

		const [token, actions] = args;
		const findInvalidWrite = ({ writes }) =>
			writes.find(({ record }) => record && validateRecord(record));
		const index = actions.findIndex(findInvalidWrite);
		const result = await calls.writeBatch(token, index < 0 ? actions : actions.slice(0, index));
		if (index < 0 || result.error) return result;
		const { kind, id, record } = findInvalidWrite(actions[index]);
		return {
			...result,
			error: { code: "invalid", record: { kind, id }, fields: validateRecord(record) },
		};
	}

	return {
		calls,
		handleCall,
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
