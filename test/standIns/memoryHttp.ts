import { ApiError } from "../../mobile/src/services/api/errors";

/** The `ApiClient` call that a `fetch` stands for. */
export function parseCall(url, { method, headers, body: text }) {
	const { pathname, searchParams } = new URL(url);
	const { schemaVersion, ...query } = Object.fromEntries(searchParams);
	const token = headers.Authorization?.replace("Bearer ", "");
	const body = text && JSON.parse(text);
	const [, kind, id] = pathname.split("/");
	const routes = {
		"POST /auth/signup": ["signup", body],
		"POST /auth/login": ["login", body],
		"POST /auth/refresh": ["refresh", body?.refreshToken],
		"POST /auth/logout": ["logout", token],
		"DELETE /account": ["deleteAccount", token],
		"GET /health": ["checkHealth"],
		"HEAD /health": ["checkHealth"],
		"GET /sync": ["sync", token, { ...query, maxBytes: Number(query.maxBytes) || undefined }],
		"GET /sync/wait": ["waitForChanges", token, query.since],
		"POST /sync/batch": ["writeBatch", token, body?.actions],
		"PUT /account": ["put", token, "owner", body],
		[`PUT /${kind}/${id}`]: ["put", token, kind, body],
		[`DELETE /${kind}/${id}`]: ["delete", token, kind, { id, ...query, ...body }],
	};
	const [name, ...args] = routes[`${method} ${pathname}`];
	return { name, args };
}

/** As much of a `Response` as the app reads. */
export const createResponse = (status, text) => ({ status, json: async () => JSON.parse(text) });

/** The HTTP response for whatever `pendingReply` resolves to or rejects with. */
export async function toResponse(pendingReply) {
	try {
		const reply = await pendingReply;
		return reply ? createResponse(200, JSON.stringify(reply)) : createResponse(204, "");
	} catch (error) {
		if (!(error instanceof ApiError)) throw error;
		const { status, code, message, fields, serverTime } = error;
		return createResponse(status, JSON.stringify({ code, message, fields, serverTime }));
	}
}
