import { StyleSheet } from "react-native";
import { size, space } from "../../theme/tokens";

export const layout = StyleSheet.create({
	fill: { flex: 1 },
	grow: { flexGrow: 1 },
	shrink: { flexShrink: 1 },
	row: { flexDirection: "row", alignItems: "center", gap: space.sm },
	wrap: {
		maxWidth: "100%",
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		gap: space.sm,
	},
	/** Two ends of a line, stacked when large text leaves no room. */
	spread: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		columnGap: space.sm,
	},
	/** Fields side by side, each of which may grow an error beneath it. */
	columns: { flexDirection: "row", alignItems: "flex-start", gap: space.sm },
	/** Text buttons beneath a screen's panels. */
	textActions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-around" },
	/** Text buttons in a panel, with the first label aligned to the panel's content. */
	panelActions: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -space.sm },
	stack: { gap: space.sm },
	centered: { alignItems: "center", justifyContent: "center" },
	centeredText: { textAlign: "center" },
	readable: { width: "100%", maxWidth: size.readable, alignSelf: "center" },
});
