import type { Page, SessionGrant, WriteResult } from "@halfmoon/domain/wire/messages";
import type * as z from "zod/mini";
import type { ApiClient } from "./apiClient";
import { ApiError, UnreachableError } from "./errors";
import { errorSchema, grantSchema, pageSchema, writeResultSchema } from "./replySchemas";

const TIME_OUT_MS = 15_000;
const PAGE_TIME_OUT_MS = 30_000;

interface Call {
	token?: string;
	body?: object;
	timeOutMs?: number;
}

interface Reply {
	status: number;
	body: unknown;
}

function read<T>(schema: z.ZodMiniType<T>, { body }: Reply): T {
	const result = schema.safeParse(body);
	if (!result.success) throw new UnreachableError(result.error);
	return result.data;
}

const asGrant = (reply: Reply): SessionGrant => read(grantSchema, reply);
const asPage = (reply: Reply): Page => read<unknown>(pageSchema, reply) as Page;
const asWriteResult = (reply: Reply): WriteResult =>
	read<unknown>(writeResultSchema, reply) as WriteResult;

function asNothing({ status }: Reply): void {
	if (status !== 204) throw new UnreachableError();
}

export function createHttpApi(baseUrl: string, send: typeof fetch = fetch): ApiClient {
	const root = baseUrl.replace(/\/+$/, "");

	async function exchange(method: string, path: string, call: Call): Promise<Reply> {
		const { token, body, timeOutMs = TIME_OUT_MS } = call;
		const timeOut = new AbortController();
		const timer = setTimeout(() => timeOut.abort(), timeOutMs);
		try {
			const response = await send(root + path, {
				method,
				headers: {
					...(token && { Authorization: `Bearer ${token}` }),
					...(body && { "Content-Type": "application/json" }),
				},
				body: body && JSON.stringify(body),
				signal: timeOut.signal,
			});
			const { status } = response;
			return { status, body: status === 204 ? null : await response.json() };
		} catch (error) {
			throw new UnreachableError(error);
		} finally {
			clearTimeout(timer);
		}
	}

	async function request(method: string, path: string, call: Call): Promise<Reply> {
		const reply = await exchange(method, path, call);
		if (reply.status >= 500) throw new UnreachableError();
		if (reply.status >= 300) throw new ApiError(reply.status, read(errorSchema, reply));
		return reply;
	}

	return {
		signup: (body) => request("POST", "/auth/signup", { body }).then(asGrant),
		login: (body) => request("POST", "/auth/login", { body }).then(asGrant),
		refresh: (refreshToken) =>
			request("POST", "/auth/refresh", { body: { refreshToken } }).then(asGrant),
		logout: (token) => request("POST", "/auth/logout", { token }).then(asNothing),
		requestReset: (body) => request("POST", "/auth/reset", { body }).then(asNothing),
		confirmReset: (body) => request("POST", "/auth/reset/confirm", { body }).then(asNothing),
		changePassword: (token, body) =>
			request("POST", "/auth/password", { token, body }).then(asNothing),
		deleteAccount: (token) => request("DELETE", "/account", { token }).then(asNothing),

		sync(token, since) {
			const path = since ? `/sync?since=${encodeURIComponent(since)}` : "/sync";
			return request("GET", path, { token, timeOutMs: PAGE_TIME_OUT_MS }).then(asPage);
		},
		put(token, kind, record) {
			const path = kind === "owner" ? "/account" : `/${kind}/${encodeURIComponent(record.id)}`;
			return request("PUT", path, { token, body: record }).then(asWriteResult);
		},
		delete(token, kind, id, updatedAt) {
			const path = `/${kind}/${encodeURIComponent(id)}?updatedAt=${encodeURIComponent(updatedAt)}`;
			return request("DELETE", path, { token }).then(asWriteResult);
		},
	};
}
