import { findRecord } from "@halfmoon/domain/book/book";
import { createPutChange, createRemoveChange } from "@halfmoon/domain/book/changes";
import { UnreachableError } from "../../mobile/src/services/api/errors";
import { createMemoryApi } from "../standIns/memoryApi";
import { createMemoryServer } from "../standIns/memoryServer";
import { createPhone } from "../standIns/phone";
import { createVirtualClock } from "../standIns/virtualClock";

export const ANA = { email: "ana@halfmoon.test", password: "lilac almond coffin" };
export const BEA = { email: "bea@halfmoon.test", password: "chrome square ombre" };
export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const YEAR = 365 * 24 * HOUR;

export const buildList = (length, buildItem) =>
	Array.from({ length }, (_, index) => buildItem(index));
export const isWrite = ({ name }) => ["put", "delete", "writeBatch"].includes(name);

/** For `api.intercept`: the matching requests never reach the server. */
export const dropRequests = (matches) => (call, sendCall) => {
	if (matches(call)) throw new UnreachableError();
	return sendCall();
};

/** For `api.intercept`: the server acts on the matching requests, but no reply comes. */
export const dropReplies = (matches) => async (call, sendCall) => {
	const reply = await sendCall();
	return dropRequests(matches)(call, () => reply);
};

/** An in-memory server where Ana and Bea have accounts, on a virtual clock. */
export function createHarness({ pageSize = 500, ...records } = {}) {
	const clock = createVirtualClock();
	const server = createMemoryServer({ clock, pageSize });
	for (const login of [ANA, BEA]) server.calls.logout(server.calls.signup(login).token);
	const serverBook = server.bookOf(ANA.email);
	for (const [kind, list] of Object.entries(records)) {
		for (const record of list) serverBook.seedRecord(kind, record);
	}

	/** Waits for `promise`, and then 10 ms for the work that it started. */
	const settle = (promise) => clock.until(promise).finally(() => clock.pass(10));

	async function addPhone(login = ANA, { disk = undefined } = {}) {
		const api = createMemoryApi(server);
		const phone = createPhone({ clock, disk, connect: () => api });
		Object.assign(phone, {
			api,
			state: () => ({
				...phone.appStore.session.getState(),
				...phone.appStore.book.getState(),
				...phone.appStore.sync.getState(),
				...phone.appStore.preferences.getState(),
			}),
			get: (kind, { id }) => findRecord(phone.state().book, kind, id),
			callsTo: (name) => api.calls.filter((call) => call.name === name),
			commit: (changes, options) => settle(phone.appStore.commit(() => changes, options)),
			runPlanner: (planner) => settle(phone.appStore.commit(planner)),
			add: (kind, record) => phone.commit([createPutChange(kind, record)]),
			edit: (kind, record, fields) => phone.add(kind, { ...phone.get(kind, record), ...fields }),
			remove: (kind, { id }) => phone.commit([createRemoveChange(kind, id)]),
			signIn: (details) => settle(phone.appStore.account.signIn(details)),
			signOut: () => settle(phone.appStore.account.signOut()),
			restart: () => clock.until(phone.launch()).then(() => clock.pass(1_000)),
			sync: () => settle(phone.appStore.syncNow()),
			/** Ends every network fault, then syncs. */
			reconnect() {
				Object.assign(api, { offline: false, intercept: (_call, sendCall) => sendCall() });
				return phone.sync();
			},
		});
		await settle(phone.launch());
		if (login) await phone.signIn(login);
		api.calls.length = 0;
		return phone;
	}

	return { clock, server, serverBook, settle, addPhone };
}

/** The same, with two of Ana's phones signed in and up to date. */
export async function createDevicePair(records = {}) {
	const harness = createHarness(records);
	return { ...harness, a: await harness.addPhone(), b: await harness.addPhone() };
}
