import type { ApiClient } from "../services/api/apiClient";
import type { Account } from "./appStore.types";
import type { Sessions } from "./sessions";

export function createAccount(api: ApiClient, sessions: Sessions): Account {
	return {
		signUp: async (details) => sessions.begin(await api.signup(details), { isNewAccount: true }),
		signIn: async (credentials) =>
			sessions.begin(await api.login(credentials), { isNewAccount: false }),
		requestReset: (request) => api.requestReset(request),
		confirmReset: (request) => api.confirmReset(request),
		changePassword: async (request) =>
			sessions.require().authorized((token) => api.changePassword(token, request)),

		async signOut() {
			const session = sessions.current;
			if (!session) return;
			await sessions.end(session, null);
			// Not awaited, and it may fail: the tokens have already left this device.
			session.authorized((token) => api.logout(token)).catch(() => undefined);
		},

		async deleteAccount(password) {
			const session = sessions.require();
			const { token, owner } = await api.login({ email: session.owner.email, password });
			// Another id means that this account is already gone, and a new one has its address.
			if (owner.id === session.owner.id) await api.deleteAccount(token);
			await sessions.end(session, null);
		},
	};
}
