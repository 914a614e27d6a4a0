import { ApiError } from "../../mobile/src/services/api/errors";

/** The `ApiClient` call that a `fetch` stands for. */
export function callOf(url, { method, headers, body: text }) {
	const { pathname, searchParams } = new URL(url);
	const token = headers.Authorization?.replace("Bearer ", "");
	const body = text && JSON.parse(text);
	const [, kind, id] = pathname.split("/");
	const routes = {
		"POST /auth/signup": ["signup", body],
		"POST /auth/login": ["login", body],
		"POST /auth/refresh": ["refresh", body?.refreshToken],
		"POST /auth/logout": ["logout", token],
		"GET /sync": ["sync", token, searchParams.get("since")],
		"PUT /account": ["put", token, "owner", body],
		[`PUT /${kind}/${id}`]: ["put", token, kind, body],
		[`DELETE /${kind}/${id}`]: ["delete", token, kind, id, searchParams.get("updatedAt")],
	};
	const [name, ...args] = routes[`${method} ${pathname}`];
	return { name, args };
}

/** As much of a `Response` as the app reads. */
export const responseOf = (status, text) => ({ status, json: async () => JSON.parse(text) });

/** The HTTP response for whatever `answer` returns or refuses. */
export function respond(answer) {
	try {
		const reply = answer();
		return reply ? responseOf(200, JSON.stringify(reply)) : responseOf(204, "");
	} catch (error) {
		if (!(error instanceof ApiError)) throw error;
		const { status, code, message, fields, serverTime } = error;
		return responseOf(status, JSON.stringify({ code, message, fields, serverTime }));
	}
}
