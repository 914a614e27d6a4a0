import { getWallMinutes } from "@halfmoon/domain/calendar/days";
import { sumOf } from "@halfmoon/domain/money/sum";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useLocale } from "../../context/LocaleContext";
import {
	type ColumnFrame,
	getMinuteOffset,
	type TimeScale,
} from "../../features/agenda/gridGeometry";
import { useNow } from "../../features/book/useNow";
import { themedStyles } from "../../theme/theme";
import { radius, space } from "../../theme/tokens";
import { Text } from "../ui/Text";
import { AXIS_WIDTH } from "./TimeAxis";

const PILL_HEIGHT = 18;
const DOT_SIZE = 10;

interface CurrentTimeProps {
	scale: TimeScale;
	/** The adjacent columns that show today. */
	frames: readonly ColumnFrame[];
}

/** Null when the current time is outside the visible hours. */
function useCurrentTimePosition({
	scale,
	frames,
}: CurrentTimeProps): (ColumnFrame & { top: number; minute: number }) | null {
	const minute = getWallMinutes(useNow());
	if (minute < scale.from || minute > scale.to) return null;
	return {
		minute,
		top: getMinuteOffset(scale, minute),
		left: frames[0]?.left ?? 0,
		width: sumOf(frames, ({ width }) => width),
	};
}

/** Rendered beneath the cards, because over a name it reads as a strikethrough. */
export function CurrentTimeLine(props: CurrentTimeProps): ReactNode {
	const styles = useStyles();
	const position = useCurrentTimePosition(props);
	if (!position) return null;
	const { top, left, width } = position;
	return <View style={[styles.line, { top, left, width }]} />;
}

/** Stays visible during a visit: the time on the axis, or a dot on the column's edge if `isCompact`. */
export function CurrentTimeMarker({
	isCompact,
	...props
}: CurrentTimeProps & { isCompact: boolean }): ReactNode {
	const { t, format } = useLocale();
	const styles = useStyles();
	const position = useCurrentTimePosition(props);
	if (!position) return null;
	const { top, left, width, minute } = position;

	return (
		<View
			accessible
			role="img"
			aria-label={t("agenda.now", { time: format.clock(minute) })}
			style={[
				styles.marker,
				{ top },
				isCompact ? [styles.dot, { left: left + width - DOT_SIZE + 2 }] : styles.pill,
			]}
		>
			{!isCompact && (
				<Text variant="tag" tone="onGold" allowFontScaling={false}>
					{format.bareClock(minute)}
				</Text>
			)}
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	line: { position: "absolute", height: 2, marginTop: -1, backgroundColor: colors.goldText },
	marker: { position: "absolute", borderRadius: radius.round, pointerEvents: "none" },
	pill: {
		alignItems: "center",
		justifyContent: "center",
		left: space.xs - AXIS_WIDTH,
		width: AXIS_WIDTH - space.xs - 2,
		height: PILL_HEIGHT,
		marginTop: -PILL_HEIGHT / 2,
		backgroundColor: colors.gold,
	},
	dot: {
		width: DOT_SIZE,
		height: DOT_SIZE,
		marginTop: -DOT_SIZE / 2,
		borderWidth: 1,
		borderColor: colors.card,
		backgroundColor: colors.goldText,
	},
}));
