import { mark } from "@halfmoon/mobile/src/theme/mark";
import { palettes } from "@halfmoon/mobile/src/theme/tokens";
import { Resvg } from "@resvg/resvg-js";
import { writeFileSync } from "node:fs";
import path from "node:path";

interface Icon {
	pixels: number;
	/** The mark's height, as a percentage of the icon's. */
	height: number;
	fill: string;
	/** Draws a ground with this corner radius. */
	groundRadius?: number;
}

const colors = palettes.dark;

const icons: Record<string, Icon> = {
	icon: { pixels: 1024, height: 62, fill: colors.gold, groundRadius: 0 },
	// Android's masks may cut away all but the middle 61%.
	"adaptive-icon": { pixels: 1024, height: 42, fill: colors.gold },
	"monochrome-icon": { pixels: 1024, height: 42, fill: "white" },
	"splash-icon": { pixels: 1024, height: 90, fill: colors.gold },
	favicon: { pixels: 48, height: 72, fill: colors.gold, groundRadius: 22 },
};

function svgOf({ height, fill, groundRadius }: Icon): string {
	const ground = `<rect width="100" height="100" rx="${groundRadius}" fill="url(#ground)"/>`;
	const centred = `translate(50 50) scale(${height / mark.height}) translate(${-mark.width / 2} ${-mark.height / 2})`;
	return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
		<linearGradient id="ground" x2="0" y2="1">
			<stop stop-color="${colors.goldWash}"/>
			<stop stop-color="${colors.page}" offset="1"/>
		</linearGradient>
		${groundRadius === undefined ? "" : ground}
		<path d="${mark.nail} ${mark.halfMoon}" fill-rule="evenodd" fill="${fill}" transform="${centred}"/>
	</svg>`;
}

export function drawIcons(folder: string): void {
	for (const [name, icon] of Object.entries(icons)) {
		const drawing = new Resvg(svgOf(icon), { fitTo: { mode: "width", value: icon.pixels } });
		writeFileSync(path.join(folder, `${name}.png`), drawing.render().asPng());
	}
}
