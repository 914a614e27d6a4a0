import { startPreview } from "./preview";

export default async function globalSetup() {
	const preview = await startPreview();
	// Each worker loads the config afresh, and finds the address there.
	process.env.PREVIEW_URL = preview.url;
	return preview.close;
}
