import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";
import { sumOf } from "@halfmoon/domain/money/sum";
import { exportWithExpo } from "../launcher/expo";
import type { Build } from "./verdict";

interface ExportedFiles {
	bundle: string;
	assets: { path: string }[];
}

export const API_URL = "https://api.example.com";

// React Native ships no Hermes compiler for Linux on Arm.
export const makesBytecode = process.platform !== "linux" || process.arch === "x64";

const readText = (...parts: string[]): string => readFileSync(path.join(...parts), "utf8");
const bytesOf = (folder: string, files: string[]): number =>
	sumOf([...new Set(files)], (file) => statSync(path.join(folder, file)).size);

export async function buildApps(folder: string): Promise<Build[]> {
	await exportWithExpo(
		"mobile",
		["--output-dir", folder, "--source-maps", ...(makesBytecode ? [] : ["--no-bytecode"])],
		{ EXPO_PUBLIC_API_URL: API_URL },
	);

	const { fileMetadata } = JSON.parse(readText(folder, "metadata.json"));
	return (["android", "ios"] as const).map((name) => {
		const { bundle, assets }: ExportedFiles = fileMetadata[name];
		const { sources }: { sources: string[] } = JSON.parse(readText(folder, `${bundle}.map`));
		return {
			name,
			entry: "mobile/index.ts",
			sources: sources.map((source) => source.replace(/^\//, "")),
			bytes: bytesOf(folder, [bundle, ...assets.map((asset) => asset.path)]),
		};
	});
}

export function buildApi(folder: string): Build {
	execFileSync(process.execPath, [path.join(__dirname, "../../api/build.mjs"), folder]);

	const files = readdirSync(folder);
	// esbuild heads each module that it bundles with a comment giving its path.
	const headings = files.flatMap((file) => readText(folder, file).match(/(?<=^\/\/ ).+$/gm) ?? []);
	return {
		name: "api",
		entry: "api/src/main.ts",
		sources: [...new Set(headings)].map((heading) => path.posix.join("api", heading)),
		bytes: bytesOf(folder, files),
	};
}
