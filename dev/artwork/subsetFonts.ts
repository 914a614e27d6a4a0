import { copyFile, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import subsetFont from "subset-font";

const SOURCE = "@expo-google-fonts/inter";
const WEIGHTS = { Regular: "400Regular", SemiBold: "600SemiBold", Bold: "700Bold" };

// A phone draws any other script with its system font.
const KEPT_RANGES: Record<string, [first: number, last: number]> = {
	latinAndExtended: [0x20, 0x24f],
	schwa: [0x259, 0x259],
	modifierLetters: [0x2b9, 0x2dd],
	combiningAccents: [0x300, 0x328],
	vietnameseAndAdditional: [0x1e00, 0x1eff],
	punctuation: [0x2000, 0x206f],
	currencySigns: [0x20a0, 0x20c0],
	tradeMark: [0x2122, 0x2122],
	arrows: [0x2190, 0x2193],
	minus: [0x2212, 0x2212],
	almostEqual: [0x2248, 0x2248],
	comparisons: [0x2264, 0x2265],
};
const KEPT_FEATURES = ["calt", "ccmp", "kern", "locl", "mark", "mkmk", "tnum"];

const keptCharacters = Object.values(KEPT_RANGES)
	.flatMap(([first, last]) =>
		Array.from({ length: last - first + 1 }, (_, offset) => String.fromCodePoint(first + offset)),
	)
	.join("");

export async function subsetFonts(folder: string): Promise<void> {
	for (const [weight, name] of Object.entries(WEIGHTS)) {
		const whole = await readFile(require.resolve(`${SOURCE}/${name}/Inter_${name}.ttf`));
		const options = { targetFormat: "sfnt", keepFeatures: KEPT_FEATURES } as const;
		await writeFile(
			path.join(folder, `Inter-${weight}.ttf`),
			await subsetFont(whole, keptCharacters, options),
		);
	}
	await copyFile(require.resolve(`${SOURCE}/LICENSE_FONT`), path.join(folder, "OFL.txt"));
}
