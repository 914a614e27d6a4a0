import express from "express";
import { listen } from "../../src/http/listen";

test("requests and responses reach Express with the app's prototypes already set", async () => {
	const app = express().get("/", (_, response) => response.json({}));
	let prototypes;
	const observedApp = new Proxy(app, {
		apply(handleRequest, _, messages) {
			prototypes = messages.map(Object.getPrototypeOf);
			handleRequest(...messages);
		},
	});
	const listener = await listen(observedApp, "127.0.0.1", 0);
	await (await fetch(listener.url)).json();
	await listener.close();
	expect(prototypes[0]).toBe(app.request);
	expect(prototypes[1]).toBe(app.response);
});
