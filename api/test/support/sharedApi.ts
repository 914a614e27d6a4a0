import { startTestApi } from "../../../test/support/api";

/** One API for all the tests of a file or a `describe`. */
export function sharedApi(options = {}) {
	const api = {};
	beforeAll(async () => Object.assign(api, await startTestApi(options)));
	afterAll(() => api.close?.());
	return api;
}
