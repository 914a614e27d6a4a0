import { exportWithExpo } from "@halfmoon/dev/launcher/expo";
import express from "express";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

/** Serves the static files in `directory` on loopback. */
export async function serveDirectory(directory) {
	const server = express().use(express.static(directory)).listen(0, "127.0.0.1");
	await once(server, "listening");
	return {
		url: `http://127.0.0.1:${server.address().port}`,
		close() {
			server.close();
			server.closeAllConnections();
		},
	};
}

/** Serves a fresh release export of the preview on loopback, unless PREVIEW_URL names a running one. */
export async function startPreview() {
	if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, close: async () => {} };

	const folder = await mkdtemp(path.join(tmpdir(), "halfmoon-preview-"));
	await exportWithExpo("dev", ["--platform", "web", "--output-dir", folder]);
	const server = await serveDirectory(folder);

	return {
		url: server.url,
		async close() {
			server.close();
			await rm(folder, { recursive: true });
		},
	};
}

/** Makes every page of a browser context talk to this API. */
export function pointAtApi(context, apiUrl) {
	return context.addInitScript(`globalThis.halfmoonApiUrl = ${JSON.stringify(apiUrl)}`);
}
