import type { ReactNode } from "react";
import { View } from "react-native";
import { themedStyles } from "../../theme/theme";
import { radius, space } from "../../theme/tokens";

/** The width that an inset surface's margins and borders take. */
export const SURFACE_INSET = 2 * (space.gutter + 1);

interface PageSurfaceProps {
	/** Draws a rounded panel within the screen's gutter, instead of edge to edge. */
	isInset: boolean;
	children: ReactNode;
}

export function PageSurface({ isInset, children }: PageSurfaceProps): ReactNode {
	const styles = useStyles();
	return (
		<View style={[styles.surface, isInset ? styles.inset : styles.edgeToEdge]}>{children}</View>
	);
}

const useStyles = themedStyles((colors) => ({
	surface: { flex: 1, borderColor: colors.border, backgroundColor: colors.card },
	inset: {
		marginHorizontal: space.gutter,
		overflow: "hidden",
		borderWidth: 1,
		borderRadius: radius.panel,
	},
	edgeToEdge: { borderTopWidth: 1, borderBottomWidth: 1 },
}));
