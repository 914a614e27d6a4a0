const dark = {
	page: "#111010",
	card: "#1B1A18",
	raised: "#262420",
	border: "#45413A",
	divider: "#302E29",
	hatch: "#3A3731",
	outline: "#7C766A",
	text: "#F7F4EE",
	muted: "#C4BEB2",
	gold: "#D2B05A",
	onGold: "#1A1507",
	goldText: "#DDBE70",
	goldWash: "#3A3221",
	goldQuiet: "#806C3C",
	scheduled: "#7FB2F5",
	completed: "#5FCB9B",
	cancelled: "#A8A39A",
	error: "#FFA69E",
	errorWash: "#3A2A27",
	warning: "#F4A950",
	scrim: "#000000B3",
};

export type Colors = typeof dark;
export type Tone = keyof Colors;

const light: Colors = {
	page: "#F7F3EC",
	card: "#FFFFFF",
	raised: "#FBF8F2",
	border: "#D9D0BF",
	divider: "#EBE6DC",
	hatch: "#E2DBCD",
	outline: "#8C8474",
	text: "#1E1B16",
	muted: "#57524A",
	gold: "#D2B05A",
	onGold: "#1A1507",
	goldText: "#7A5C10",
	goldWash: "#F2E8CF",
	goldQuiet: "#E2CE98",
	scheduled: "#1F5FB8",
	completed: "#16704A",
	cancelled: "#68635B",
	error: "#B3261E",
	errorWash: "#F6E3E2",
	warning: "#96500A",
	scrim: "#1E1B1680",
};

export const palettes = { dark, light };

export const serviceColors = {
	rose: "#D9668A",
	coral: "#E07B54",
	mint: "#3FA98A",
	sky: "#4C95D6",
	lilac: "#9B7BD4",
	cocoa: "#9C7458",
} as const;

export const space = { xs: 4, sm: 8, gutter: 12, md: 16, lg: 24, xl: 32 } as const;
export const radius = { panel: 20, card: 14, input: 12, small: 8, round: 999 } as const;
export const size = { touch: 44, addButton: 56, pane: 400, readable: 640, wide: 1400 } as const;
export const fontFamily = {
	regular: "Inter-Regular",
	semiBold: "Inter-SemiBold",
	bold: "Inter-Bold",
} as const;
