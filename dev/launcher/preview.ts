import { SetupError } from "@halfmoon/api/setupError";
import { once } from "node:events";
import { createServer } from "node:net";
import { setTimeout } from "node:timers/promises";
import { spawnExpo } from "./expo";

interface PreviewOptions {
	port: number;
	apiPort: number;
	openToPhones: boolean;
}

const POLL_MS = 200;

async function assertFree(port: number): Promise<void> {
	const probe = createServer().listen(port, "127.0.0.1");
	await once(probe, "listening").catch(() => {
		throw new SetupError(`Port ${port} is taken. Stop what uses it, or set PREVIEW_PORT.`);
	});
	await once(probe.close(), "close");
}

/** Starts Metro, which lives and dies with this process, and waits until it answers. */
export async function startPreview({ port, apiPort, openToPhones }: PreviewOptions): Promise<void> {
	await assertFree(port);
	const metro = spawnExpo(
		"dev",
		["start", "--go", openToPhones ? "--lan" : "--localhost", "--port", String(port)],
		// With CI set, Metro would not watch for edits.
		{ EXPO_PUBLIC_API_PORT: String(apiPort), CI: "0" },
		["ignore", "inherit", "inherit"],
	);
	metro.on("exit", (code) => process.exit(code ?? 0));
	for (const ending of ["SIGINT", "SIGTERM", "SIGHUP", "exit"]) {
		process.on(ending, () => metro.kill());
	}

	while (!(await fetch(`http://127.0.0.1:${port}/status`).catch(() => null))) {
		await setTimeout(POLL_MS);
	}
}
