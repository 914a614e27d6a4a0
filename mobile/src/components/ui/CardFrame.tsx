import { createContext, memo, type ReactNode, useContext } from "react";
import { StyleSheet } from "react-native";
import { Card } from "react-native-paper";
import { radius } from "../../theme/tokens";

const ContentContext = createContext<ReactNode>(null);

function CardContent(): ReactNode {
	return useContext(ContentContext);
}

const PaperCard = memo(function PaperCard(): ReactNode {
	return (
		<Card mode="contained" style={styles.card}>
			<CardContent />
		</Card>
	);
});

/**
 * Paper's card, which rebuilds its animated styles on each render. `children` reach it through a
 * context, so it does not render when a list recycles its row.
 */
export function CardFrame({ children }: { children: ReactNode }): ReactNode {
	return (
		<ContentContext value={children}>
			<PaperCard />
		</ContentContext>
	);
}

const styles = StyleSheet.create({
	card: { borderRadius: radius.card, backgroundColor: "transparent" },
});
