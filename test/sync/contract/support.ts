import { randomUUID } from "node:crypto";
import { createHttpApi } from "../../../mobile/src/services/api/httpApi";
import { createMemoryApi } from "../../standIns/memoryApi";
import { createMemoryServer } from "../../standIns/memoryServer";
import { startTestApi } from "../../support/api";
import { ANA, MINUTE } from "../harness";

export const getInstantInMinutes = (minutes) =>
	new Date(Date.now() + minutes * MINUTE).toISOString();
export const expectApiError = (call, status, code, details = {}) =>
	expect(call).rejects.toMatchObject({ name: "ApiError", status, code, ...details });
export const buildWrite = (kind, record) => ({
	kind,
	id: record.id,
	updatedAt: record.updatedAt,
	record,
});
export const buildAction = (...clients) => ({
	id: randomUUID(),
	writes: clients.map((client) => buildWrite("clients", client)),
});

const backends = {
	"the stand-in": async () => {
		const server = createMemoryServer();
		return {
			api: createMemoryApi(server),
			codeFor: server.codeFor,
			expireTokens: server.expireTokens,
			restore: (email) => server.bookOf(email).backUp()(),
		};
	},
	"the real API": async () => {
		const server = await startTestApi();
		return {
			...server,
			api: createHttpApi(server.url),
			expireTokens: (email) => server.letTimePass(email, 16),
			restore: server.beginNewEpoch,
		};
	},
};

export const backendNames = Object.keys(backends);

/** Starts the backend `name`, and passes a new account to `onSignUp` before each test. */
export function setUpBackend(name, onSignUp) {
	let backend;
	beforeAll(async () => void (backend = await backends[name]()));
	afterAll(() => backend.close?.());
	beforeEach(async () => {
		const { api } = backend;
		const login = { ...ANA, email: `${randomUUID()}@halfmoon.test` };
		const grant = await api.signup({ ...login, businessName: "Luna", currency: "eur" });
		onSignUp({ backend, api, login, grant, token: grant.token });
	});
}
