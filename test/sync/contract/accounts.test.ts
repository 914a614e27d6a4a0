import { backendNames, expectApiError, setUpBackend } from "./support";

const NEW_PASSWORD = "a quite different phrase";

describe.each(backendNames)("%s", (name) => {
	let backend, api, login, grant, token;
	setUpBackend(name, (account) => ({ backend, api, login, grant, token } = account));

	test("sign-up and sign-in refuse what they must", async () => {
		await expectApiError(
			api.signup({ ...login, email: login.email.toUpperCase() }),
			409,
			"email_taken",
		);
		await expectApiError(api.signup({ email: "ana", password: "short" }), 422, "invalid", {
			fields: { email: "emailInvalid", password: "passwordLength" },
		});
		await expectApiError(api.login({ ...login, password: "wrong" }), 401, "wrong_credentials");
		await expectApiError(
			api.login({ ...login, email: "nobody@halfmoon.test" }),
			401,
			"wrong_credentials",
		);
		expect((await api.login(login)).owner).toEqual(grant.owner);
	});

	test("a refresh token works until its successor is used", async () => {
		await backend.expireTokens(login.email);
		await expectApiError(api.sync(token, {}), 401, "unauthorized");
		await api.refresh(grant.refreshToken);
		const second = await api.refresh(grant.refreshToken);
		const third = await api.refresh(second.refreshToken);
		await api.sync(third.token, {});
		await expectApiError(api.refresh(grant.refreshToken), 401, "unauthorized");
		await expectApiError(api.sync(third.token, {}), 401, "unauthorized");
	});

	test("logout ends its session, even with an expired token", async () => {
		await backend.expireTokens(login.email);
		await api.logout(token);
		await expectApiError(api.refresh(grant.refreshToken), 401, "unauthorized");
	});

	test("a password change ends the other sessions", async () => {
		const other = await api.login(login);
		const change = (currentPassword) =>
			api.changePassword(token, { currentPassword, password: NEW_PASSWORD });
		await expectApiError(change("wrong"), 403, "wrong_password");
		await change(login.password);
		await api.sync(token, {});
		await expectApiError(api.sync(other.token, {}), 401, "unauthorized");
	});

	test("a reset code works once", async () => {
		const { email } = login;
		await api.requestReset({ email });
		const request = { email, code: backend.codeFor(email), password: NEW_PASSWORD };
		await api.confirmReset(request);
		await api.login({ email, password: NEW_PASSWORD });
		await expectApiError(api.confirmReset(request), 403, "wrong_code");
		await expectApiError(api.sync(token, {}), 401, "unauthorized");
	});

	test("a deleted account's other devices learn of it when they refresh", async () => {
		await api.deleteAccount((await api.login(login)).token);
		await expectApiError(api.sync(token, {}), 401, "unauthorized");
		await expectApiError(api.refresh(grant.refreshToken), 401, "account_deleted");
	});
});
