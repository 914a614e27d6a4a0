import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";
import { palettes, type Colors } from "./tokens";

export type Scheme = keyof typeof palettes;

export const SchemeContext = createContext<Scheme>("light");

export function useTheme(): { scheme: Scheme; colors: Colors } {
	const scheme = useContext(SchemeContext);
	return { scheme, colors: palettes[scheme] };
}

/** Makes a hook that gives the sheet for the current theme, built once a theme. */
export function themedStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(
	build: (colors: Colors) => Sheet,
): () => Sheet {
	const sheets: Partial<Record<Scheme, Sheet>> = {};
	return function useStyles(): Sheet {
		const scheme = useContext(SchemeContext);
		return (sheets[scheme] ??= StyleSheet.create(build(palettes[scheme])));
	};
}
