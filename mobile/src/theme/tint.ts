import { memoizeByKey } from "@halfmoon/domain/book/memoize";
import type { Scheme } from "./theme";
import { palettes } from "./tokens";

const FILL_OPACITY: Record<Scheme, number> = { light: 0.26, dark: 0.3 };
const BORDER_OPACITY = 0.6;

/** Usable as a view style. */
export interface CardTint {
	backgroundColor: string;
	borderColor: string;
}

/** Returns the red, green or blue channel, by `index`, of a `#RGB` or `#RRGGBB` color. */
function readChannel(color: string, index: number): number {
	const isShorthand = color.length === 4;
	const digits = isShorthand
		? color.charAt(1 + index).repeat(2)
		: color.slice(1 + index * 2, 3 + index * 2);
	return parseInt(digits, 16);
}

/** Composites `foreground` at `opacity` over `background`, and returns `#RRGGBB`. */
function blendColors(foreground: string, background: string, opacity: number): string {
	const channels = [0, 1, 2].map((index) => {
		const channel =
			readChannel(foreground, index) * opacity + readChannel(background, index) * (1 - opacity);
		return Math.round(channel).toString(16).padStart(2, "0");
	});
	return `#${channels.join("")}`;
}

function blendCardTint(scheme: Scheme, color: string): CardTint {
	const { card } = palettes[scheme];
	return {
		backgroundColor: blendColors(color, card, FILL_OPACITY[scheme]),
		borderColor: blendColors(color, card, BORDER_OPACITY),
	};
}

const tintGetters: Record<Scheme, (color: string) => CardTint> = {
	light: memoizeByKey((color) => blendCardTint("light", color)),
	dark: memoizeByKey((color) => blendCardTint("dark", color)),
};

/** Returns the opaque fill and border of a card tinted with `color`, or with gold if it has none. */
export function getCardTint(scheme: Scheme, color: string | null | undefined): CardTint {
	return tintGetters[scheme](color ?? palettes[scheme].gold);
}
