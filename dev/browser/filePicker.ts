import type { FilePicker } from "@halfmoon/mobile/src/services/platform";
import { element } from "./element";

export const filePicker: FilePicker = {
	async pick() {
		const input = element("input", "display: none");
		input.type = "file";
		document.body.append(input);
		await new Promise((settled) => {
			input.onchange = input.oncancel = settled;
			input.click();
		});
		input.remove();

		const file = input.files?.[0];
		if (!file) return null;
		const readBytes = async (): Promise<Uint8Array> => new Uint8Array(await file.arrayBuffer());
		return { name: file.name, size: file.size, readBytes };
	},
};
