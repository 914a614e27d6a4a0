import type { Scheme } from "./theme";
import { palettes } from "./tokens";

const FILL_OPACITY: Record<Scheme, number> = { light: 0.26, dark: 0.3 };
const BORDER_OPACITY = 0.6;

/** Usable as a view style. */
export interface CardTint {
	backgroundColor: string;
	borderColor: string;
}

/** Composites `foreground` at `opacity` over `background`. All three colors are `#RRGGBB`. */
function blendColors(foreground: string, background: string, opacity: number): string {
	const channels = [1, 3, 5].map((offset) => {
		const readChannel = (color: string): number => parseInt(color.slice(offset, offset + 2), 16);
		const channel = readChannel(foreground) * opacity + readChannel(background) * (1 - opacity);
		return Math.round(channel).toString(16).padStart(2, "0");
	});
	return `#${channels.join("")}`;
}

/** Returns the opaque fill and border of a card tinted with `color`, or with gold if it has none. */
export function getCardTint(scheme: Scheme, color: string | null | undefined): CardTint {
	const { card, gold } = palettes[scheme];
	return {
		backgroundColor: blendColors(color ?? gold, card, FILL_OPACITY[scheme]),
		borderColor: blendColors(color ?? gold, card, BORDER_OPACITY),
	};
}
