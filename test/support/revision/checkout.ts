import { execFileSync } from "node:child_process";
import { hash } from "node:crypto";
import fs from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

export const REPOSITORY_ROOT = path.join(__dirname, "../../..");
const WORKSPACE_SCOPE = "@halfmoon";

const runGit = (...args) =>
	execFileSync("git", args, { cwd: REPOSITORY_ROOT, maxBuffer: Infinity, stdio: "pipe" });

export const readManifest = (directory) =>
	JSON.parse(fs.readFileSync(path.join(directory, "package.json"), "utf8"));

export function resolveCommit(revisionName) {
	try {
		return runGit("rev-parse", "--verify", `${revisionName}^{commit}`).toString().trim();
	} catch (cause) {
		throw new Error(
			`Git revision "${revisionName}" was not found. In a shallow clone, run "git fetch --unshallow".`,
			{ cause },
		);
	}
}

/** Links the third-party packages that are installed in `directory` of this checkout. */
function linkInstalledPackages(root, directory) {
	const installed = path.join(REPOSITORY_ROOT, directory, "node_modules");
	if (!fs.existsSync(installed)) return;

	const linked = path.join(root, directory, "node_modules");
	fs.mkdirSync(linked);
	for (const name of fs.readdirSync(installed)) {
		if (name === WORKSPACE_SCOPE || name.startsWith(".")) continue;
		fs.symlinkSync(path.join(installed, name), path.join(linked, name));
	}
}

function linkPackages(root) {
	linkInstalledPackages(root, ".");
	fs.mkdirSync(path.join(root, "node_modules", WORKSPACE_SCOPE));
	for (const workspace of readManifest(root).workspaces) {
		linkInstalledPackages(root, workspace);
		const { name } = readManifest(path.join(root, workspace));
		fs.symlinkSync(path.join("../..", workspace), path.join(root, "node_modules", name));
	}
}

/** The links, and whatever is built from them, are valid for one checkout and one lockfile. */
function createCacheDirectory() {
	const lockfile = fs.readFileSync(path.join(REPOSITORY_ROOT, "package-lock.json"), "utf8");
	const key = hash("sha256", REPOSITORY_ROOT + lockfile).slice(0, 12);
	const directory = path.join(fs.realpathSync(tmpdir()), `halfmoon-revisions-${key}`);
	fs.mkdirSync(directory, { recursive: true, mode: 0o700 });
	if (fs.lstatSync(directory).uid !== process.getuid()) {
		throw new Error(`The revision cache ${directory} belongs to another user.`);
	}
	return directory;
}

/**
 * Returns a cached directory with the files of `commit`, in which `@halfmoon/*` resolves to the
 * commit's own code and every other package to this checkout's installation.
 */
export function extractCommit(commit) {
	const root = path.join(createCacheDirectory(), commit);
	if (fs.existsSync(root)) return root;

	// Renamed once complete, so that an interrupted run caches nothing.
	const partialRoot = fs.mkdtempSync(`${root}-partial-`);
	execFileSync("tar", ["-xf", "-", "-C", partialRoot], { input: runGit("archive", commit) });
	linkPackages(partialRoot);
	try {
		fs.renameSync(partialRoot, root);
	} catch (error) {
		// Another process may have extracted the commit meanwhile.
		if (!fs.existsSync(root)) throw error;
		fs.rmSync(partialRoot, { recursive: true });
	}
	return root;
}
