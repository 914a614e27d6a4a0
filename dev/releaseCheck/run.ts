import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { API_URL, buildApi, buildApps, makesBytecode } from "./builds";
import { readNativeConfig } from "./nativeConfig";
import { listNativeConfigErrors } from "./nativeConfigErrors";
import { faultsOf, megabytes } from "./verdict";

async function main(folder: string): Promise<void> {
	const builds = [
		...(await buildApps(path.join(folder, "app"))),
		buildApi(path.join(folder, "api")),
	];
	for (const { name, sources, bytes } of builds) {
		console.log(`${name}: ${megabytes(bytes)} from ${sources.length} modules`);
	}
	if (!makesBytecode) console.log("The apps were measured as JavaScript, not as Hermes bytecode.");

	const nativeConfig = await readNativeConfig(API_URL);
	const faults = [...builds.flatMap(faultsOf), ...listNativeConfigErrors(nativeConfig)];
	console.log(faults.join("\n") || "The builds and the native configuration pass.");
	process.exitCode = faults.length > 0 ? 1 : 0;
}

const folder = mkdtempSync(path.join(tmpdir(), "halfmoon-release-"));
void main(folder).finally(() => rmSync(folder, { recursive: true }));
