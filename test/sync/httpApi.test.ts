import { UnreachableError } from "../../mobile/src/services/api/errors";
import { createHttpApi } from "../../mobile/src/services/api/httpApi";
import { buildClient, buildOwner } from "../../domain/test/builders";
import { ANA } from "./harness";

const PROXY_REPLIES = [
	[200, "<html>Sign in to Salon Wi-Fi</html>"],
	[200, '{"status":"ok"}'],
	[401, '{"code":"Unauthorized","message":"Proxy sign-in needed"}'],
	[403, "<html>Forbidden</html>"],
	[404, "<html>Not found</html>"],
	[422, '{"error":"Blocked"}'],
	[502, "<html>Bad gateway</html>"],
	[503, '{"code":"unavailable","message":"Try again"}'],
];
const NOW = "2027-01-07T08:00:00.000Z";
const serverState = { schemaVersion: 3, epoch: "first", serverTime: NOW };

const createApiWithReply = (body) =>
	createHttpApi("http://127.0.0.1", async () => Response.json(body));

afterEach(() => jest.useRealTimers());

test.each(PROXY_REPLIES)("%i %s is not an answer from our API", async (status, text) => {
	const api = createHttpApi("http://127.0.0.1", async () => new Response(text, { status }));
	await expect(api.login(ANA)).rejects.toThrow(UnreachableError);
	await expect(api.sync("token", {})).rejects.toThrow(UnreachableError);
	await expect(api.waitForChanges("token", NOW)).rejects.toThrow(UnreachableError);
	await expect(api.writeBatch("token", [])).rejects.toThrow(UnreachableError);
	await expect(api.put("token", "clients", buildClient())).rejects.toThrow(UnreachableError);
	await expect(api.deleteAccount("token")).rejects.toThrow(UnreachableError);
});

test("a request that hangs is given up after 15 seconds", async () => {
	jest.useFakeTimers();
	const hang = (_url, { signal }) => new Promise((_, reject) => (signal.onabort = reject));
	const onFailed = jest.fn();
	createHttpApi("http://127.0.0.1", hang).logout("token").catch(onFailed);
	await jest.advanceTimersByTimeAsync(14_999);
	expect(onFailed).not.toHaveBeenCalled();
	await jest.advanceTimersByTimeAsync(1);
	expect(onFailed).toHaveBeenCalledWith(expect.any(UnreachableError));
});

test("the address may have a path and a trailing slash", async () => {
	const send = jest.fn(async () => new Response(null, { status: 204 }));
	await createHttpApi("http://127.0.0.1/api/", send).logout("abc");
	expect(send.mock.calls).toMatchObject([
		["http://127.0.0.1/api/auth/logout", { headers: { Authorization: "Bearer abc" } }],
	]);
});

test("a problem that only a later server knows reads as invalid", async () => {
	const body = { code: "invalid", message: "No", fields: { name: "tooFancy", phone: "required" } };
	const api = createHttpApi("http://127.0.0.1", async () => Response.json(body, { status: 422 }));
	await expect(api.login(ANA)).rejects.toMatchObject({
		fields: { name: "invalid", phone: "required" },
	});
});

test("a session is refreshed although the settings hold a value from a newer schema", async () => {
	const owner = { ...buildOwner(), theme: "sepia" };
	const grant = await createApiWithReply({ token: "a", refreshToken: "b", owner }).refresh("c");
	expect(grant).toMatchObject({ token: "a", owner: { id: owner.id, theme: "system" } });
});

test("a batch error from a newer schema reads as invalid", async () => {
	const error = { code: "too_fancy", fields: { name: "tooFancy" } };
	const api = createApiWithReply({ ...serverState, appliedCount: 0, versions: [], error });
	expect((await api.writeBatch("token", [])).error).toEqual({
		code: "invalid",
		fields: { name: "invalid" },
	});
});

test("a batch reply whose version lacks its record is not read as a deletion", async () => {
	const versions = [{ kind: "clients", id: buildClient().id, updatedAt: NOW, stamp: NOW }];
	const api = createApiWithReply({ ...serverState, appliedCount: 1, versions });
	await expect(api.writeBatch("token", [])).rejects.toThrow(UnreachableError);
});
