import { DefaultTheme, type Theme as NavigationTheme } from "@react-navigation/native";
// Paper's Babel plugin cannot rewrite an `MD3DarkTheme` import, which would bundle all of Paper.
import {
	configureFonts,
	DefaultTheme as PaperDefaultTheme,
	type MD3Theme,
} from "react-native-paper";
import type { Scheme } from "./theme";
import { fontFamily, palettes } from "./tokens";

export function paperThemeFor(scheme: Scheme): MD3Theme {
	const colors = palettes[scheme];
	const inverse = palettes[scheme === "dark" ? "light" : "dark"];
	const { card } = colors;
	return {
		...PaperDefaultTheme,
		dark: scheme === "dark",
		fonts: configureFonts({
			config: { fontFamily: fontFamily.regular, fontWeight: "400", letterSpacing: 0 },
		}),
		colors: {
			...PaperDefaultTheme.colors,
			primary: colors.goldText,
			onPrimary: card,
			primaryContainer: colors.gold,
			onPrimaryContainer: colors.onGold,
			secondary: colors.goldText,
			secondaryContainer: colors.gold,
			onSecondaryContainer: colors.onGold,
			background: colors.raised,
			onBackground: colors.text,
			surface: card,
			onSurface: colors.text,
			surfaceVariant: colors.raised,
			onSurfaceVariant: colors.muted,
			inverseSurface: inverse.raised,
			inverseOnSurface: inverse.text,
			inversePrimary: inverse.goldText,
			outline: colors.outline,
			outlineVariant: colors.border,
			error: colors.error,
			backdrop: colors.scrim,
			elevation: {
				level0: "transparent",
				level1: card,
				level2: card,
				level3: card,
				level4: card,
				level5: card,
			},
		},
	};
}

export function navigationThemeFor(scheme: Scheme): NavigationTheme {
	const { goldText, page, card, text, border, error } = palettes[scheme];
	return {
		...DefaultTheme,
		dark: scheme === "dark",
		colors: { primary: goldText, background: page, card, text, border, notification: error },
	};
}
