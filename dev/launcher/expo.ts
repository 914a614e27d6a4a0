import { spawn, type ChildProcess, type StdioOptions } from "node:child_process";
import { once } from "node:events";
import path from "node:path";

type Workspace = "dev" | "mobile";

// Without these, Expo calls its servers, announces itself on the network and edits tsconfig.json.
const QUIET_EXPO = {
	EXPO_OFFLINE: "1",
	EXPO_NO_TELEMETRY: "1",
	EXPO_UNSTABLE_HEADLESS: "1",
	EXPO_NO_TYPESCRIPT_SETUP: "1",
};

// As on a phone, no screen may need the network to load its code.
const ONE_BUNDLE = { EXPO_NO_METRO_LAZY: "1", EXPO_NO_BUNDLE_SPLITTING: "1" };

export function spawnExpo(
	workspace: Workspace,
	args: string[],
	env: Record<string, string>,
	stdio: StdioOptions,
): ChildProcess {
	return spawn(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
		cwd: path.join(__dirname, "../..", workspace),
		env: { ...process.env, ...QUIET_EXPO, ...ONE_BUNDLE, ...env },
		stdio,
	});
}

export async function exportWithExpo(
	workspace: Workspace,
	args: string[],
	env: Record<string, string> = {},
): Promise<void> {
	const expo = spawnExpo(workspace, ["export", ...args], env, ["ignore", "pipe", "inherit"]);
	let progress = "";
	expo.stdout?.on("data", (chunk: Buffer) => (progress += chunk.toString()));
	const [code] = await once(expo, "close");
	if (code !== 0) throw new Error(`Exporting ${workspace}/ failed.\n${progress}`);
}
