import { buildClient } from "../../domain/test/builders";
import { UnconfirmedError, UnreachableError } from "../../mobile/src/services/api/errors";
import { ANA, createHarness, dropReplies, dropRequests } from "./harness";

const NEW_PASSWORD = "velvet cat eye";
const NEW_OWNER = { email: "new@halfmoon.test", password: NEW_PASSWORD };

function expectNewPassword(server, sessionCount) {
	expect(server.sessionCount()).toBe(sessionCount);
	expect(server.calls.login({ ...ANA, password: NEW_PASSWORD }).owner.email).toBe(ANA.email);
}

describe.each([
	{
		callName: "signup",
		login: null,
		sendRequest: (account, _code) => account.signUp(NEW_OWNER),
		expectSuccess: ({ phone }) =>
			expect(phone.state()).toMatchObject({ status: "signedIn", promptFirstService: true }),
	},
	{
		callName: "confirmReset",
		login: null,
		sendRequest: (account, code) => account.confirmReset({ ...ANA, code, password: NEW_PASSWORD }),
		expectSuccess: ({ server }) => expectNewPassword(server, 0),
	},
	{
		callName: "changePassword",
		login: ANA,
		sendRequest: (account, _code) =>
			account.changePassword({ currentPassword: ANA.password, password: NEW_PASSWORD }),
		expectSuccess: ({ server }) => expectNewPassword(server, 1),
	},
	{
		callName: "deleteAccount",
		login: ANA,
		sendRequest: (account, _code) => account.deleteAccount(ANA.password),
		expectSuccess: ({ phone }) =>
			expect(phone.state()).toMatchObject({ endedBy: "deletion", keptBooks: [] }),
	},
])("$callName", ({ callName, login, sendRequest, expectSuccess }) => {
	const isTestedCall = ({ name }) => name === callName;

	async function createScenario() {
		const { server, settle, addPhone } = createHarness();
		const phone = await addPhone(login);
		// A running sync loop would detect a deletion by itself.
		phone.appStore.stop();
		server.calls.requestReset(ANA);
		const code = server.codeFor(ANA.email);
		return { phone, server, submit: () => settle(sendRequest(phone.appStore.account, code)) };
	}

	test("succeeds when only its reply is lost", async () => {
		const scenario = await createScenario();
		scenario.phone.api.intercept = dropReplies(isTestedCall);
		await scenario.submit();
		expectSuccess(scenario);
	});

	test.each([
		["the request is lost", (_api) => dropRequests(isTestedCall)],
		[
			"the network fails before the reply",
			(api) => dropReplies((call) => (api.offline = isTestedCall(call))),
		],
	])("is unconfirmed when %s, and succeeds on a retry", async (_, createIntercept) => {
		const scenario = await createScenario();
		const { phone, submit } = scenario;
		phone.api.intercept = createIntercept(phone.api);
		await expect(submit()).rejects.toThrow(UnconfirmedError);
		await phone.reconnect();
		await submit();
		expectSuccess(scenario);
	});
});

test("a taken email is rejected when no reply was lost", async () => {
	const { addPhone, settle } = createHarness();
	const phone = await addPhone(null);
	await expect(settle(phone.appStore.account.signUp(ANA))).rejects.toMatchObject({
		code: "email_taken",
	});
});

test("an unanswered sign-up that opens an existing account waits for its download", async () => {
	const { addPhone, settle } = createHarness({ clients: [buildClient()] });
	const phone = await addPhone(null);
	phone.api.intercept = dropRequests(({ name }) => name !== "login");
	await settle(phone.appStore.account.signUp(ANA));
	expect(phone.state()).toMatchObject({ status: "signedIn", download: { received: 0 } });
});

test("a deletion that was never sent is reported as unreachable", async () => {
	const { addPhone, settle } = createHarness();
	const phone = await addPhone();
	phone.api.offline = true;
	await expect(settle(phone.appStore.account.deleteAccount(ANA.password))).rejects.toThrow(
		UnreachableError,
	);
});
