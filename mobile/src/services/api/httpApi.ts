import { SCHEMA_VERSION } from "@halfmoon/domain/wire/messages";
import { LONG_POLL_MS } from "@halfmoon/domain/wire/pullQuery";
import type * as z from "zod/mini";
import type { ApiClient } from "./apiClient";
import { ApiError, UnreachableError } from "./errors";
import {
	batchResultSchema,
	errorSchema,
	grantSchema,
	healthSchema,
	pageSchema,
	waitResultSchema,
	writeResultSchema,
} from "./replySchemas";

const TIMEOUT_MS = 15_000;
const PAGE_TIMEOUT_MS = 30_000;
const HEALTH_TIMEOUT_MS = 3_000;
/** A body extends the timeout by the time that it takes to send at 32 kbit/s. */
const MIN_UPLOAD_BYTES_PER_MS = 4;

interface RequestOptions {
	token?: string;
	body?: object;
	timeoutMs?: number;
	signal?: AbortSignal;
}

interface Reply {
	status: number;
	body: unknown;
}

function parseReply<T>(schema: z.ZodMiniType<T>, { body }: Reply): T {
	const result = schema.safeParse(body);
	if (!result.success) throw new UnreachableError(result.error);
	return result.data;
}

/** The path of a call on records, which also names the app's schema version. */
function buildDataPath(
	path: string,
	parameters: Record<string, string | number | undefined> = {},
): string {
	const query = Object.entries({ ...parameters, schemaVersion: SCHEMA_VERSION })
		.filter(([, value]) => value !== undefined)
		.map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
	return `${path}?${query.join("&")}`;
}

export function createHttpApi(baseUrl: string, send: typeof fetch = fetch): ApiClient {
	const root = baseUrl.replace(/\/+$/, "");

	async function fetchReply(method: string, path: string, options: RequestOptions): Promise<Reply> {
		const { token, signal, timeoutMs = TIMEOUT_MS } = options;
		const body = options.body && JSON.stringify(options.body);
		const controller = new AbortController();
		const abortRequest = (): void => controller.abort();
		const timer = setTimeout(
			abortRequest,
			timeoutMs + (body?.length ?? 0) / MIN_UPLOAD_BYTES_PER_MS,
		);
		if (signal?.aborted) abortRequest();
		signal?.addEventListener("abort", abortRequest);
		try {
			const response = await send(root + path, {
				method,
				headers: {
					...(token && { Authorization: `Bearer ${token}` }),
					...(body && { "Content-Type": "application/json" }),
				},
				body,
				signal: controller.signal,
			});
			const { status } = response;
			return { status, body: status === 204 ? null : await response.json() };
		} catch (error) {
			throw new UnreachableError(error);
		} finally {
			clearTimeout(timer);
			signal?.removeEventListener("abort", abortRequest);
		}
	}

	async function sendRequest(
		method: string,
		path: string,
		options: RequestOptions,
	): Promise<Reply> {
		const reply = await fetchReply(method, path, options);
		if (reply.status >= 500) throw new UnreachableError();
		if (reply.status >= 300) throw new ApiError(reply.status, parseReply(errorSchema, reply));
		return reply;
	}

	async function requestJson<T>(
		schema: z.ZodMiniType<T>,
		method: string,
		path: string,
		options: RequestOptions,
	): Promise<T> {
		return parseReply(schema, await sendRequest(method, path, options));
	}

	async function requestNoContent(
		method: string,
		path: string,
		options: RequestOptions,
	): Promise<void> {
		const { status } = await sendRequest(method, path, options);
		if (status !== 204) throw new UnreachableError();
	}

	return {
		signup: (body) => requestJson(grantSchema, "POST", "/auth/signup", { body }),
		login: (body) => requestJson(grantSchema, "POST", "/auth/login", { body }),
		refresh: (refreshToken) =>
			requestJson(grantSchema, "POST", "/auth/refresh", { body: { refreshToken } }),
		logout: (token) => requestNoContent("POST", "/auth/logout", { token }),
		requestReset: (body) => requestNoContent("POST", "/auth/reset", { body }),
		confirmReset: (body) => requestNoContent("POST", "/auth/reset/confirm", { body }),
		changePassword: (token, body) => requestNoContent("POST", "/auth/password", { token, body }),
		deleteAccount: (token) => requestNoContent("DELETE", "/account", { token }),
		async checkHealth() {
			await requestJson(healthSchema, "GET", "/health", { timeoutMs: HEALTH_TIMEOUT_MS });
		},

		sync(token, query, signal) {
			const options = { token, signal, timeoutMs: PAGE_TIMEOUT_MS };
			return requestJson(pageSchema, "GET", buildDataPath("/sync", query), options);
		},
		waitForChanges(token, since, signal) {
			const options = { token, signal, timeoutMs: LONG_POLL_MS + TIMEOUT_MS };
			return requestJson(waitResultSchema, "GET", buildDataPath("/sync/wait", { since }), options);
		},
		put(token, kind, body, signal) {
			const path = buildDataPath(
				kind === "owner" ? "/account" : `/${kind}/${encodeURIComponent(body.id)}`,
			);
			return requestJson(writeResultSchema, "PUT", path, { token, body, signal });
		},
		delete(token, kind, { id, updatedAt, edit }, signal) {
			const path = buildDataPath(`/${kind}/${encodeURIComponent(id)}`, { updatedAt });
			const options = { token, body: edit && { edit }, signal };
			return requestJson(writeResultSchema, "DELETE", path, options);
		},
		writeBatch(token, actions, signal) {
			const options = { token, body: { actions }, signal };
			return requestJson(batchResultSchema, "POST", buildDataPath("/sync/batch"), options);
		},
	};
}
