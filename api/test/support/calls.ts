import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { collections } from "@halfmoon/domain/records/collections";

export const PASSWORD = "plum lacquer nº 5";
export const newEmail = () => `${randomUUID()}@halfmoon.test`;
export const minutesFromNow = (minutes) => new Date(Date.now() + minutes * 60_000).toISOString();

/** `call(server, "PUT /clients/…", { token, body })`. A string body is sent as it is. */
export async function call({ url }, line, { token, body, headers } = {}) {
	const [, method, path] = line.match(/^(\w+) (.*)$/s);
	const response = await fetch(url + path, {
		method,
		headers: {
			"content-type": "application/json",
			...(token && { authorization: `Bearer ${token}` }),
			...headers,
		},
		body: typeof body === "string" || Buffer.isBuffer(body) ? body : JSON.stringify(body),
	});
	const text = await response.text();
	return { status: response.status, headers: response.headers, body: text && JSON.parse(text) };
}

export const post = (server, path, body, headers = {}) =>
	call(server, `POST /auth/${path}`, { body, headers });

/** Such as "200" or "401 unauthorized". */
export async function outcomeOf(reply) {
	const { status, body } = await reply;
	return [status, body.code].filter(Boolean).join(" ");
}

async function okBody(reply) {
	const { status, body } = await reply;
	if (status >= 300) throw new Error(`${status} ${JSON.stringify(body)}`);
	return body;
}

const omitSyncFields = ({ fieldTimes, stamp, ...record }) => record;

/** Lays a page over `{ "clients/<id>": record }`. A deleted record is null. */
export function applyPage(book, page) {
	for (const collection of collections) {
		for (const record of page[collection]) {
			book[`${collection}/${record.id}`] = omitSyncFields(record);
		}
	}
	for (const record of page.appointments) {
		book[`appointments/${record.id}`] = { ...omitSyncFields(record), services: [] };
	}
	for (const { appointmentId, ...line } of page.appointmentServices) {
		book[`appointments/${appointmentId}`].services.push(line);
	}
	for (const { collection, id } of page.deleted) book[`${collection}/${id}`] = null;
	return book;
}

export function sessionOn(server, { token, refreshToken, owner }) {
	const send = (line, body = undefined) => call(server, line, { token, body });
	const pull = (since = "", query = {}) =>
		okBody(send(`GET /sync?since=${since}&${new URLSearchParams(query)}`));
	async function pullPages(since = "", query = {}) {
		const page = await pull(since, query);
		return page.hasMore ? [page, ...(await pullPages(page.syncedAt, query))] : [page];
	}
	return {
		token,
		refreshToken,
		owner,
		email: owner.email,
		send,
		pull,
		pullPages,
		book: async () => (await pullPages()).reduce(applyPage, {}),
		put: (collection, record) => okBody(send(`PUT /${collection}/${record.id}`, record)),
		delete: (collection, id, updatedAt = "") =>
			okBody(send(`DELETE /${collection}/${id}?updatedAt=${updatedAt}`)),
		sendBatch: (actions) => okBody(send("POST /sync/batch", { actions })),
		isLive: async () => (await send("GET /sync")).status === 200,
		tryRefresh: () => outcomeOf(post(server, "refresh", { refreshToken })),
		refresh: async () => sessionOn(server, await okBody(post(server, "refresh", { refreshToken }))),
	};
}

export async function signUp(server, fields = {}) {
	const form = { email: newEmail(), password: PASSWORD, ...fields };
	return sessionOn(server, await okBody(post(server, "signup", form)));
}

export async function signIn(server, email, password = PASSWORD) {
	return sessionOn(server, await okBody(post(server, "login", { email, password })));
}

export async function eventually(probe) {
	for (const deadline = Date.now() + 30_000; Date.now() < deadline; await sleep(10)) {
		const found = await probe();
		if (found) return found;
	}
	throw new Error(`Still not so: ${probe}`);
}

export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));
