import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Snackbar } from "react-native-paper";
import type { NoticeAction } from "../../context/PromptContext";
import { useIsSplitLayout } from "../../theme/breakpoints";
import { SchemeContext, useTheme } from "../../theme/theme";
import { radius, size, space } from "../../theme/tokens";
import { Button } from "./Button";
import { layout } from "./layout";
import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";

const NOTICE_DURATION_MS = 8_000;

interface NoticeProps {
	message: string;
	actions: readonly NoticeAction[];
	onDismiss(): void;
}

/** A snackbar in the inverse theme. Its actions are the kit's buttons, which ignore a double tap. */
export function Notice({ message, actions, onDismiss }: NoticeProps): ReactNode {
	const inverseScheme = useTheme().scheme === "dark" ? "light" : "dark";
	const isSplit = useIsSplitLayout();
	useAnnouncement([message, ...actions.map(({ label }) => label)].join(". "));

	const runAction = (action: NoticeAction): void => {
		action.onPress();
		onDismiss();
	};

	return (
		<Snackbar
			visible
			duration={NOTICE_DURATION_MS}
			onDismiss={onDismiss}
			// With Paper's live region, TalkBack would speak the message twice.
			accessibilityLiveRegion="none"
			wrapperStyle={[isSplit ? styles.inPrimaryPane : layout.readable, styles.area]}
			style={styles.notice}
			contentStyle={styles.content}
		>
			<SchemeContext value={inverseScheme}>
				<View style={[layout.spread, styles.row]}>
					<Text variant="small" style={[styles.message, actions.length > 1 && styles.fullRow]}>
						{message}
					</Text>
					<View style={styles.actions}>
						{actions.map((action) => (
							<Button
								key={action.label}
								kind="plain"
								label={action.label}
								onPress={() => runAction(action)}
							/>
						))}
					</View>
				</View>
			</SchemeContext>
		</Snackbar>
	);
}

// A notice covers neither the tab bar, an editor's Save, nor the "+".
const styles = StyleSheet.create({
	area: { bottom: 84 },
	inPrimaryPane: { maxWidth: size.pane },
	notice: {
		marginLeft: space.gutter + space.sm,
		marginRight: size.addButton + space.gutter + space.md,
		borderRadius: radius.card,
	},
	content: { justifyContent: "center", marginVertical: 0, marginRight: space.sm },
	fullRow: { flexBasis: "100%", paddingTop: space.gutter, paddingBottom: 0 },
	row: { rowGap: 0 },
	actions: {
		flexDirection: "row",
		flexWrap: "wrap",
		flexShrink: 1,
		justifyContent: "flex-end",
		marginLeft: "auto",
	},
	message: { flexGrow: 1, flexShrink: 1, flexBasis: 130, paddingVertical: space.sm },
});
