import { type ReactNode, useContext } from "react";
import { StyleSheet, View } from "react-native";
import { OpenRecordIdContext } from "../../context/PaneContext";
import { themedStyles, useTheme } from "../../theme/theme";
import { getCardTint } from "../../theme/tint";
import { radius, size, space } from "../../theme/tokens";
import { CardFrame } from "./CardFrame";
import { ControlFillContext } from "./controlFill";
import { layout } from "./layout";
import { Hint, Text } from "./Text";
import { Touchable } from "./Touchable";

export interface RecordCardProps {
	/** Outlines the card while this record is open in a tablet's detail pane. */
	recordId?: string;
	title: string;
	/** A time or an amount, opposite the title. */
	figure?: string;
	lines?: readonly (string | null | false | undefined)[];
	/** How many rows each line may wrap to. */
	lineRows?: number;
	badges?: ReactNode;
	/** Gold unless given. */
	stripe?: string | null;
	/** The color that tints an appointment, a client or a service. Other cards have none. */
	tint?: string;
	leading?: ReactNode;
	/** Buttons beside and beneath the part that `onPress` covers. */
	trailing?: ReactNode;
	footer?: ReactNode;
	onPress?(): void;
}

/** Renders wrapper views only when there is an `accessory`, which keeps long lists cheap. */
function CardRow({
	accessory,
	children,
}: {
	accessory: ReactNode;
	children: ReactNode;
}): ReactNode {
	const styles = useStyles();
	if (!accessory) return children;
	return (
		<View style={layout.spread}>
			<View style={styles.lead}>{children}</View>
			{accessory}
		</View>
	);
}

/** The one card of appointments, clients, services and supplies. */
export function RecordCard({
	recordId,
	title,
	figure,
	lines = [],
	lineRows = 2,
	badges,
	stripe,
	tint,
	leading,
	trailing,
	footer,
	onPress,
}: RecordCardProps): ReactNode {
	const styles = useStyles();
	const { scheme } = useTheme();
	const openRecordId = useContext(OpenRecordIdContext);
	const isOpen = recordId !== undefined && recordId === openRecordId;
	const body = (
		<>
			{leading}
			<View style={layout.fill}>
				<CardRow accessory={figure && <Text variant="label">{figure}</Text>}>
					<Text variant="heading" numberOfLines={2}>
						{title}
					</Text>
				</CardRow>
				<CardRow accessory={badges && <View style={styles.badges}>{badges}</View>}>
					{lines.filter(Boolean).map((line, index) => (
						<Hint key={index} numberOfLines={lineRows}>
							{line}
						</Hint>
					))}
				</CardRow>
			</View>
		</>
	);

	return (
		<CardFrame>
			<View
				role="group"
				aria-label={title}
				style={[
					styles.card,
					tint ? getCardTint(scheme, tint) : null,
					footer ? styles.withFooter : null,
				]}
			>
				<View style={[styles.stripe, stripe ? { backgroundColor: stripe } : null]} />
				{onPress ? (
					<Touchable onPress={() => onPress()} style={styles.body}>
						{body}
					</Touchable>
				) : (
					<View style={styles.body}>{body}</View>
				)}
				<ControlFillContext value={tint ? "card" : "goldWash"}>
					{trailing}
					{footer ? <View style={[layout.wrap, styles.footer]}>{footer}</View> : null}
				</ControlFillContext>
				{isOpen && (
					<View testID="openRecordOutline" style={[StyleSheet.absoluteFill, styles.outline]} />
				)}
			</View>
		</CardFrame>
	);
}

const useStyles = themedStyles((colors) => ({
	card: {
		flexDirection: "row",
		alignItems: "center",
		paddingRight: space.xs,
		overflow: "hidden",
		borderWidth: 1,
		borderRadius: radius.card,
		borderColor: colors.border,
		backgroundColor: colors.card,
	},
	outline: {
		borderWidth: 2,
		borderRadius: radius.card - 1,
		borderColor: colors.goldText,
		pointerEvents: "none",
	},
	stripe: {
		position: "absolute",
		top: 0,
		bottom: 0,
		left: 0,
		width: 4,
		backgroundColor: colors.gold,
	},
	body: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: space.gutter,
		minHeight: size.touch,
		paddingVertical: 10,
		paddingLeft: space.md,
		paddingRight: space.sm,
	},
	lead: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
	badges: { maxWidth: "100%", alignItems: "flex-end", gap: 2, paddingTop: 2 },
	withFooter: { flexWrap: "wrap" },
	footer: { width: "100%", paddingLeft: space.md, paddingRight: space.gutter, paddingBottom: 10 },
}));
