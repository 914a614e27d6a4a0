import { existsSync, renameSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";
import { serveDirectory, startPreview } from "../browser/preview";
import { workingTree, type Revision } from "./revision";

/** Exports a commit's preview with that commit's own launcher, unless the export is cached. */
async function exportPreview({ root }: Revision) {
	const directory = path.join(root, "dev/dist/preview");
	if (existsSync(directory)) return directory;

	const { exportWithExpo } = createRequire(__filename)(path.join(root, "dev/launcher/expo.ts"));
	const partialDirectory = `${directory}-partial`;
	await exportWithExpo("dev", ["--platform", "web", "--output-dir", partialDirectory]);
	renameSync(partialDirectory, directory);
	return directory;
}

/** Serves a release export of the revision's preview on loopback. */
export async function startRevisionPreview(revision: Revision) {
	return revision === workingTree ? startPreview() : serveDirectory(await exportPreview(revision));
}
