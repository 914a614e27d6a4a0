import type { ReactNode } from "react";
import {
	type StyleProp,
	StyleSheet,
	useWindowDimensions,
	View,
	type ViewStyle,
} from "react-native";
import { layout } from "../components/ui/layout";
import { OpenRecordIdContext } from "../context/PaneContext";
import { useIsSplitLayout } from "../theme/breakpoints";
import { size, space } from "../theme/tokens";
import { isListTab } from "./DetailPlaceholder";
import type { TabRoutes } from "./routes";

interface SplitPanesProps {
	tab: keyof TabRoutes;
	isDetailOpen: boolean;
	openRecordId: string | undefined;
	/** Null on a phone, where `detail` holds the tabs too. */
	primary: ReactNode;
	detail: ReactNode;
}

/** Puts `detail` beside `primary` in a wide window, and over it in a narrow one. */
export function SplitPanes({
	tab,
	isDetailOpen,
	openRecordId,
	primary,
	detail,
}: SplitPanesProps): ReactNode {
	const { width } = useWindowDimensions();
	const isSplit = useIsSplitLayout();
	// A list keeps its pane while nothing is open, so that its rows do not move when one is tapped.
	const isDetailVisible = !primary || isDetailOpen || (isSplit && isListTab(tab));

	const getDetailStyle = (): StyleProp<ViewStyle> => {
		const paneWidth = tab === "Agenda" ? size.pane : Math.max(width / 2, width - size.readable);
		if (!isDetailVisible) return [styles.offscreen, { width: isSplit ? paneWidth : width }];
		return isSplit ? [styles.beside, { width: paneWidth }] : StyleSheet.absoluteFill;
	};

	return (
		<View style={styles.panes}>
			{primary ? (
				<View
					testID="primaryPane"
					collapsable={false}
					aria-hidden={isDetailOpen && !isSplit}
					style={layout.fill}
				>
					<OpenRecordIdContext value={isSplit ? openRecordId : undefined}>
						{primary}
					</OpenRecordIdContext>
				</View>
			) : null}
			<View
				testID="detailPane"
				collapsable={false}
				aria-hidden={!isDetailVisible}
				style={getDetailStyle()}
			>
				{detail}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	panes: { flex: 1, flexDirection: "row", overflow: "hidden" },
	// The two screens share one gutter.
	beside: { marginLeft: -space.gutter, overflow: "hidden" },
	offscreen: { position: "absolute", top: 0, bottom: 0, right: "100%", overflow: "hidden" },
});
