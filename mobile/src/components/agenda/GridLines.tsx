import type { MinuteRange } from "@halfmoon/domain/agenda/layout";
import { wallMinutesOf } from "@halfmoon/domain/calendar/days";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useLocale } from "../../context/LocaleContext";
import {
	getRangeRect,
	HOUR_LABEL_WIDTH,
	type GridGeometry,
} from "../../features/agenda/gridGeometry";
import { useNow } from "../../features/book/useNow";
import { themedStyles } from "../../theme/theme";
import { radius } from "../../theme/tokens";
import { Text } from "../ui/Text";

export const HourLines = memo(function HourLines({
	from,
	to,
	minuteHeight,
}: MinuteRange & { minuteHeight: number }): ReactNode {
	const { format } = useLocale();
	const styles = useStyles();
	return Array.from({ length: (to - from) / 60 + 1 }, (_, index) => (
		<View key={index} aria-hidden style={[styles.line, { top: index * 60 * minuteHeight }]}>
			<Text
				variant="caption"
				tone="muted"
				numberOfLines={1}
				allowFontScaling={false}
				style={styles.hour}
			>
				{format.hour(from / 60 + index)}
			</Text>
		</View>
	));
});

export function CurrentTimeLine({
	grid,
	columnIndex,
}: {
	grid: GridGeometry;
	columnIndex: number;
}): ReactNode {
	const { t, format } = useLocale();
	const styles = useStyles();
	const minute = wallMinutesOf(useNow());
	if (minute < grid.minuteRange.from || minute > grid.minuteRange.to) return null;
	const { left, top, width } = getRangeRect(grid, columnIndex, { from: minute, to: minute });
	return (
		<View
			role="img"
			aria-label={t("agenda.now", { time: format.clock(minute) })}
			style={[styles.currentTimeLine, { left, top, width }]}
		>
			<View style={styles.currentTimeDot} />
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	line: {
		position: "absolute",
		left: 0,
		right: 0,
		height: StyleSheet.hairlineWidth,
		backgroundColor: colors.border,
	},
	hour: {
		position: "absolute",
		top: -7,
		left: -HOUR_LABEL_WIDTH,
		width: HOUR_LABEL_WIDTH,
		textAlign: "center",
	},
	currentTimeLine: {
		position: "absolute",
		height: 1,
		backgroundColor: colors.goldText,
		pointerEvents: "none",
	},
	currentTimeDot: {
		top: -4,
		left: -8,
		width: 9,
		height: 9,
		borderRadius: radius.round,
		backgroundColor: colors.goldText,
	},
}));
