// Reduces Ionicons to the icons that the app's source names. The glyph map defines `IconName`, so an
// icon that is missing from the font is a type error until this has run again.

import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import subsetFont from "subset-font";

const IONICONS = "@expo/vector-icons/build/vendor/react-native-vector-icons";
const SOURCE_DIRECTORY = path.join(__dirname, "../../mobile/src");
const FONT_DIRECTORY = path.join(__dirname, "../../mobile/assets/fonts");

function readAppSource(): string {
	return readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: "utf8" })
		.filter((filePath) => /\.tsx?$/.test(filePath))
		.map((filePath) => readFileSync(path.join(SOURCE_DIRECTORY, filePath), "utf8"))
		.join("\n");
}

async function subsetIcons(): Promise<void> {
	const codePoints: Record<string, number> = JSON.parse(
		readFileSync(require.resolve(`${IONICONS}/glyphmaps/Ionicons.json`), "utf8"),
	);
	const source = readAppSource();
	const usedIcons = Object.entries(codePoints).filter(([name]) => source.includes(`"${name}"`));
	const font = await subsetFont(
		readFileSync(require.resolve(`${IONICONS}/Fonts/Ionicons.ttf`)),
		String.fromCodePoint(...usedIcons.map(([, codePoint]) => codePoint)),
		{ targetFormat: "sfnt" },
	);
	writeFileSync(path.join(FONT_DIRECTORY, "Icons.ttf"), font);
	writeFileSync(
		path.join(FONT_DIRECTORY, "Icons.json"),
		`${JSON.stringify(Object.fromEntries(usedIcons), null, "\t")}\n`,
	);
}

void subsetIcons();
