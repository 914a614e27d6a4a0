import { createApiError } from "../../standIns/memoryBook";
import { ANA, BEA, createDevicePair, dropReplies, dropRequests, MINUTE } from "../harness";
import { client } from "./support";

const isRefresh = ({ name }) => name === "refresh";

describe("an expired token", () => {
	test("is refreshed once for all the calls in flight", async () => {
		const { a, server, settle } = await createDevicePair();
		a.api.delayMs = 100;
		server.expireTokens();
		await a.add("clients", client);
		await settle(
			a.appStore.account.changePassword({ currentPassword: ANA.password, password: BEA.password }),
		);
		await a.sync();
		expect([a.callsTo("changePassword").length, a.callsTo("refresh").length]).toEqual([2, 1]);
		expect(a.state().waitingCount).toBe(0);
	});

	test("is replaced in the keychain, so a restart reuses no old one", async () => {
		const { a, server } = await createDevicePair();
		for (let round = 0; round < 4; round++) {
			server.expireTokens();
			await (round === 3 ? a.restart() : a.sync());
		}
		expect([a.state().status, a.callsTo("refresh").length]).toEqual(["signedIn", 4]);
	});

	test.each([
		["request", dropRequests(isRefresh)],
		["reply", dropReplies(isRefresh)],
	])("signs nobody out when the refresh's %s is lost", async (_, intercept) => {
		const { a, server } = await createDevicePair();
		server.expireTokens();
		a.api.intercept = intercept;
		await a.add("clients", client);
		expect(a.state()).toMatchObject({ status: "signedIn", offline: true });
		await a.reconnect();
		expect(a.state()).toMatchObject({ status: "signedIn", waitingCount: 0 });
	});

	test("signs nobody out when its replacement expires while the app is suspended", async () => {
		const { a, server } = await createDevicePair();
		a.api.intercept = async (call, sendCall) => {
			const reply = await sendCall();
			if (isRefresh(call) && a.callsTo("refresh").length === 1) {
				a.clockErrorMs += 20 * MINUTE;
				server.expireTokens();
			}
			return reply;
		};
		server.expireTokens();
		await a.add("clients", client);
		expect(a.state()).toMatchObject({ status: "signedIn", waitingCount: 0 });
		expect(a.callsTo("refresh")).toHaveLength(2);
	});

	test("gets one refresh, then a return to sign-in", async () => {
		const { a } = await createDevicePair();
		a.api.intercept = (call, sendCall) =>
			isRefresh(call) ? sendCall() : Promise.reject(createApiError(401, "unauthorized"));
		await a.sync();
		expect([a.state().endedBy, a.callsTo("refresh").length]).toEqual(["expiry", 1]);
	});

	test("does not stand in the way of a password change, and a wrong password ends nothing", async () => {
		const { a, server, settle } = await createDevicePair();
		const change = (currentPassword) =>
			settle(a.appStore.account.changePassword({ currentPassword, password: BEA.password }));
		server.expireTokens();
		await expect(change("wrong")).rejects.toMatchObject({ code: "wrong_password" });
		await change(ANA.password);
		expect(a.state().status).toBe("signedIn");
	});
});
