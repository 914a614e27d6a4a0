import { type ReactNode, useEffect } from "react";
import {
	type GestureResponderEvent,
	Keyboard,
	ScrollView,
	useWindowDimensions,
	View,
} from "react-native";
import { Dialog as PaperDialog, Portal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { themedStyles } from "../../theme/theme";
import { radius, space } from "../../theme/tokens";
import { guardPress } from "./doubleTapGuard";
import { layout } from "./layout";
import { Text } from "./Text";

interface DialogProps {
	title: string;
	/** Buttons, stacked, the main one first. */
	actions: ReactNode;
	onDismiss(): void;
	children?: ReactNode;
}

/** Open while it is mounted. */
export function Dialog({ title, actions, onDismiss, children }: DialogProps): ReactNode {
	const styles = useStyles();
	const insets = useSafeAreaInsets();
	// Not a percentage: on iOS it would resolve against Paper's content-sized wrapper.
	const maxHeight = useWindowDimensions().height - insets.top - insets.bottom - space.xl;
	// An open keyboard would cover the buttons.
	useEffect(() => Keyboard.dismiss(), []);
	// Paper passes the backdrop's press event to `onDismiss`, and none for the back button.
	const dismissDialog = guardPress<GestureResponderEvent | void>(() => onDismiss());

	return (
		<Portal>
			<PaperDialog visible onDismiss={dismissDialog} style={[styles.dialog, { maxHeight }]}>
				<View role="dialog" aria-modal aria-label={title} style={styles.content}>
					<ScrollView contentContainerStyle={styles.body}>
						<Text variant="title" role="heading">
							{title}
						</Text>
						{children}
					</ScrollView>
					<View style={layout.stack}>{actions}</View>
				</View>
			</PaperDialog>
		</Portal>
	);
}

const useStyles = themedStyles((colors) => ({
	dialog: {
		alignSelf: "center",
		width: "92%",
		maxWidth: 420,
		marginHorizontal: 0,
		borderWidth: 1,
		borderRadius: radius.panel,
		borderColor: colors.border,
	},
	content: { flexShrink: 1, gap: space.md, marginTop: 0, padding: space.md },
	body: { gap: space.gutter, paddingTop: space.xs },
}));
