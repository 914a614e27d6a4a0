import type { Instant } from "@halfmoon/domain/calendar/interval";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useLocale } from "../../context/LocaleContext";
import { getRangeRect, type TimeScale } from "../../features/agenda/gridGeometry";
import type { DropTarget } from "../../features/agenda/dropTarget";
import { themedStyles } from "../../theme/theme";
import { radius, space } from "../../theme/tokens";
import { Text } from "../ui/Text";

interface DropPreviewProps {
	scale: TimeScale;
	target: DropTarget;
	start: Instant;
}

/** The outline and new start time of the card being dragged. */
export function DropPreview({
	scale,
	target: { source, column, minute },
	start,
}: DropPreviewProps): ReactNode {
	const { format } = useLocale();
	const styles = useStyles();
	const durationMin = source.card.to - source.card.from;
	const rect = getRangeRect(scale, column, { from: minute, to: minute + durationMin });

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
