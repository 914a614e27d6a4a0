import { startTestApi } from "../../../test/support/api";
import { createLog } from "../../src/infrastructure/log";
import { startServer } from "../../src/server";

/** One API for all the tests of a file or a `describe`. */
export function sharedApi(options = {}) {
	const api = {};
	beforeAll(async () => Object.assign(api, await startTestApi(options)));
	afterAll(() => api.close?.());
	return api;
}

/** Runs `work` with a second server, which has its own pool and queues, on the database of `api`. */
export async function withSecondServer(api, work) {
	const server = await startServer({
		databaseUrl: api.postgres.url,
		host: "127.0.0.1",
		port: 0,
		mailer: { send: async (mail) => void api.mails.push(mail) },
		log: createLog("silent"),
	});
	try {
		await work(server);
	} finally {
		await server.close();
	}
}
