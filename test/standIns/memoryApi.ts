import { UnreachableError } from "../../mobile/src/services/api/errors";
import { pause } from "../../mobile/src/services/sync/timing";
import { refusal } from "./memoryBook";
import { createMemoryServer } from "./memoryServer";

/** An `ApiClient` with no network behind it. Give several the same server to have several phones. */
export function createMemoryApi(server = createMemoryServer()) {
	const api = {
		/** How long each reply takes. The server acts at once. */
		delayMs: 0,
		offline: false,
		/** Return field problems to have a record refused. */
		refuse: (_record) => undefined,
		/** Stands between each call and the server, to lose, hold or alter a request or its reply. */
		intercept: (_call, answer) => answer(),
		/** Every call made, as `{ name, args, at }`. */
		calls: [],
	};

	function answer({ name, args }) {
		if (api.offline) throw new UnreachableError();
		const fields = name === "put" && api.refuse(args[2]);
		if (fields) throw refusal(422, "invalid", { fields });
		const reply = server.calls[name](...args);
		return reply && JSON.parse(JSON.stringify(reply));
	}

	for (const name of Object.keys(server.calls)) {
		api[name] = async (...args) => {
			const call = { name, args, at: server.clock.now() };
			api.calls.push(call);
			try {
				return await api.intercept(call, () => answer(call));
			} finally {
				if (api.delayMs > 0) await pause(server.clock, api.delayMs);
			}
		};
	}
	return api;
}
