/** Halfmoon's mark, a nail with its half-moon, as SVG paths. */
export const mark = {
	width: 40,
	height: 56,
	nail: "M20 0C31 0 39 8 39 19V37C39 48 31 56 20 56S1 48 1 37V19C1 8 9 0 20 0Z",
	halfMoon:
		"M6.5 43C8.5 37 13.5 33.5 20 33.5S31.5 37 33.5 43C31.2 48.6 26.3 52 20 52S8.8 48.6 6.5 43Z",
} as const;
