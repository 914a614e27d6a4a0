import type { Instant } from "@halfmoon/domain/calendar/interval";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useLocale } from "../../context/LocaleContext";
import { getRangeRect, type GridGeometry } from "../../features/agenda/gridGeometry";
import type { DropTarget } from "../../features/agenda/useCardDrag";
import { themedStyles } from "../../theme/theme";
import { radius, space } from "../../theme/tokens";
import { Text } from "../ui/Text";

interface DropPreviewProps {
	grid: GridGeometry;
	target: DropTarget;
	start: Instant;
}

/** The outline and new start time of the card being dragged. */
export function DropPreview({
	grid,
	target: { source, columnIndex, minute },
	start,
}: DropPreviewProps): ReactNode {
	const { format } = useLocale();
	const styles = useStyles();
	const durationMin = source.card.to - source.card.from;
	const rect = getRangeRect(grid, columnIndex, { from: minute, to: minute + durationMin });

	return (
		<>
			<View testID="dropPreview" style={[styles.outline, rect]} />
			<View
				role="status"
				style={[styles.timeLabel, { top: Math.max(-space.sm, rect.top - space.xl) }]}
			>
				<Text variant="label" tone="onGold">
					{format.dayAndTime(start)}
				</Text>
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
	timeLabel: {
		position: "absolute",
		alignSelf: "center",
		paddingVertical: space.xs,
		paddingHorizontal: space.gutter,
		borderRadius: radius.round,
		backgroundColor: colors.gold,
		pointerEvents: "none",
	},
}));
