import { UnreachableError } from "../../mobile/src/services/api/errors";
import { createHttpApi } from "../../mobile/src/services/api/httpApi";
import { buildClient } from "../../domain/test/builders";
import { ANA } from "./harness";
import { STRANGERS_REPLIES } from "./simulation/network";

afterEach(() => jest.useRealTimers());

test.each(STRANGERS_REPLIES)("%i %s is not an answer from our API", async (status, text) => {
	const api = createHttpApi("http://127.0.0.1", async () => new Response(text, { status }));
	await expect(api.login(ANA)).rejects.toThrow(UnreachableError);
	await expect(api.sync("token", null)).rejects.toThrow(UnreachableError);
	await expect(api.put("token", "clients", buildClient())).rejects.toThrow(UnreachableError);
	await expect(api.deleteAccount("token")).rejects.toThrow(UnreachableError);
});

test("a request that hangs is given up after 15 seconds", async () => {
	jest.useFakeTimers();
	const hang = (_url, { signal }) => new Promise((_, reject) => (signal.onabort = reject));
	const onFailed = jest.fn();
	createHttpApi("http://127.0.0.1", hang).login(ANA).catch(onFailed);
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
