import { UnreachableError } from "../../mobile/src/services/api/errors";
import { waitForDelay } from "../../mobile/src/services/clock";
import { createMemoryServer } from "./memoryServer";

const cloneJson = (value) => value && JSON.parse(JSON.stringify(value));

/** An `ApiClient` with no network behind it. Give several the same server to have several phones. */
export function createMemoryApi(server = createMemoryServer()) {
	const api = {
		/** How long each reply takes. The server acts at once. */
		delayMs: 0,
		offline: false,
		/** Return field errors to have the server reject a record. */
		validateRecord: (_record) => undefined,
		/** Stands between each call and the server, to lose, hold or alter a request or its reply. */
		intercept: (_call, sendCall) => sendCall(),
		/** Every call made, as `{ name, args, at }`. */
		calls: [],
	};

	async function sendCall({ name, args }) {
		if (api.offline) throw new UnreachableError();
		const reply = await server.handleCall({ name, args: cloneJson(args) }, api.validateRecord);
		// The connection of a long poll can drop while the server holds it.
		if (api.offline && name === "waitForChanges") throw new UnreachableError();
		return cloneJson(reply);
	}

	async function exchangeCall(call) {
		try {
			return await api.intercept(call, () => sendCall(call));
		} finally {
			if (api.delayMs > 0) await waitForDelay(server.clock, api.delayMs);
		}
	}

	for (const name of Object.keys(server.calls)) {
		api[name] = (...args) => {
			const signal = args.at(-1)?.addEventListener && args.pop();
			const call = { name, args, at: server.clock.now() };
			api.calls.push(call);
			return new Promise((resolve, reject) => {
				signal?.addEventListener("abort", () => reject(new UnreachableError()));
				exchangeCall(call).then(resolve, reject);
			});
		};
	}
	return api;
}
