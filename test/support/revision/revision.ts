import { existsSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";
import { build } from "esbuild";
import { extractCommit, readManifest, REPOSITORY_ROOT, resolveCommit } from "./checkout";

export const FIRST_RELEASE = "a6ce03b";

// Bundles leave the API's dependencies external, and these resolve from here. Test workers build at
// the same time, so each has its own directory.
const BUILD_ROOT = path.join(
	REPOSITORY_ROOT,
	"api/node_modules/.cache/revisions",
	process.env.JEST_WORKER_ID ?? process.env.TEST_PARALLEL_INDEX ?? "",
);

/** A version of the whole repository, whose app and API can be built and run. */
export interface Revision {
	label: string;
	root: string;
	buildDirectory: string;
}

export const workingTree: Revision = {
	label: "Working tree",
	root: REPOSITORY_ROOT,
	buildDirectory: path.join(BUILD_ROOT, "working-tree"),
};

/** `revisionName` is anything that git resolves to a commit. */
export function openRevision(revisionName: string): Revision {
	const commit = resolveCommit(revisionName);
	return {
		label: revisionName,
		root: extractCommit(commit),
		buildDirectory: path.join(BUILD_ROOT, commit),
	};
}

export function hasFile(revision: Revision, filePath: string): boolean {
	return existsSync(path.join(revision.root, filePath));
}

/** Bundles the modules at `modulePaths`, relative to the revision's root, and returns the bundle's path. */
export async function bundleModules(revision: Revision, bundleName: string, modulePaths: string[]) {
	const outfile = path.join(revision.buildDirectory, `${bundleName}.cjs`);
	await build({
		stdin: {
			contents: modulePaths.map((modulePath) => `export * from "./${modulePath}";`).join("\n"),
			resolveDir: revision.root,
		},
		outfile,
		bundle: true,
		platform: "node",
		external: Object.keys(readManifest(path.join(revision.root, "api")).dependencies),
	});
	return outfile;
}

export async function loadModules(revision: Revision, bundleName: string, modulePaths: string[]) {
	return createRequire(__filename)(await bundleModules(revision, bundleName, modulePaths));
}
