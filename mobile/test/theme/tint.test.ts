import { getCardTint } from "../../src/theme/tint";
import { palettes, serviceColors } from "../../src/theme/tokens";

/** WCAG 2 relative luminance. */
function getLuminance(color) {
	const [red, green, blue] = [1, 3, 5]
		.map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
		.map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
	return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
	const luminances = colors.map(getLuminance);
	return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test("a card without a color is tinted gold", () => {
	expect(getCardTint("light", null).backgroundColor).toBe("#f3ead4");
});

test("a three-digit color tints like its six-digit form", () => {
	expect(getCardTint("dark", "#f80")).toEqual(getCardTint("dark", "#FF8800"));
});

describe.each(["light", "dark"])("in the %s theme", (scheme) => {
	test.each(["text", "muted", "goldText", "error"])(
		"%s has 4.5:1 contrast on every tint",
		(tone) => {
			for (const color of [null, ...Object.values(serviceColors)]) {
				const { backgroundColor } = getCardTint(scheme, color);
				expect(getContrast(palettes[scheme][tone], backgroundColor)).toBeGreaterThanOrEqual(4.5);
			}
		},
	);
});
