import type { Instant } from "@halfmoon/domain/calendar/interval";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useLocale } from "../../context/LocaleContext";
import { getRangeRect } from "../../features/agenda/gridGeometry";
import type { DropTarget } from "../../features/agenda/dropTarget";
import type { GridLayout } from "../../features/agenda/useGridLayout";
import { getMemberName } from "../../features/team/memberName";
import { themedStyles } from "../../theme/theme";
import { radius, space } from "../../theme/tokens";
import { Text } from "../ui/Text";

interface DropPreviewProps {
	grid: GridLayout;
	/** The columns' horizontal offset. */
	scrollOffset: number;
	target: DropTarget;
	start: Instant;
}

/** The outline and the new start and person of the card being dragged. */
export function DropPreview({
	grid: { scale, width, columnKind },
	scrollOffset,
	target: { source, column, minute },
	start,
}: DropPreviewProps): ReactNode {
	const { t, format } = useLocale();
	const styles = useStyles();
	const durationMin = source.card.to - source.card.from;
	const rect = getRangeRect(scale, column, { from: minute, to: minute + durationMin });
	const labelTop = Math.max(-space.sm, rect.top - space.xl);
	const label =
		columnKind === "member"
			? `${format.time(start)} · ${getMemberName(t, column.layout.member)}`
			: format.dayAndTime(start);

	return (
		<>
			<View testID="dropPreview" style={[styles.outline, rect]} />
			<View style={[styles.labelRow, { top: labelTop, left: scrollOffset, width }]}>
				<View role="status" style={styles.timeLabel}>
					<Text variant="label" tone="onGold">
						{label}
					</Text>
				</View>
			</View>
		</>
	);
}

const useStyles = themedStyles((colors) => ({
	outline: {
		position: "absolute",
		borderWidth: 2,
		borderRadius: radius.small,
		borderColor: colors.goldText,
		backgroundColor: colors.goldWash,
		opacity: 0.85,
		pointerEvents: "none",
	},
	labelRow: { position: "absolute", alignItems: "center", pointerEvents: "none" },
	timeLabel: {
		maxWidth: "100%",
		paddingVertical: space.xs,
		paddingHorizontal: space.gutter,
		borderRadius: radius.round,
		backgroundColor: colors.gold,
	},
}));
