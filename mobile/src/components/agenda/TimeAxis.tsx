import { getWallMinutes } from "@halfmoon/domain/calendar/days";
import { Fragment, memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useLocale } from "../../context/LocaleContext";
import { getMinuteOffset, type TimeScale } from "../../features/agenda/gridGeometry";
import { useNow } from "../../features/book/useNow";
import { themedStyles } from "../../theme/theme";
import { space } from "../../theme/tokens";
import { Text } from "../ui/Text";

export const AXIS_WIDTH = 50;
export const COMPACT_AXIS_WIDTH = 19;
const LABEL_HEIGHT = 14;
/** An hour's label is omitted within this many points of the current time's. */
const CURRENT_TIME_CLEARANCE = 15;

interface TimeAxisProps {
	scale: TimeScale;
	/** Shows only each hour's number. */
	isCompact: boolean;
	hasToday: boolean;
}

/** The hour lines, with their labels in the grid's left margin. */
export const TimeAxis = memo(function TimeAxis({
	scale,
	isCompact,
	hasToday,
}: TimeAxisProps): ReactNode {
	const { format } = useLocale();
	const styles = useStyles();
	const currentTimeTop = getMinuteOffset(scale, getWallMinutes(useNow()));
	const showsCurrentTime =
		hasToday &&
		!isCompact &&
		currentTimeTop >= 0 &&
		currentTimeTop <= getMinuteOffset(scale, scale.to);

	const renderHour = (hour: number): ReactNode => {
		const top = getMinuteOffset(scale, hour * 60);
		const isLabelCovered =
			showsCurrentTime && Math.abs(top - currentTimeTop) < CURRENT_TIME_CLEARANCE;
		return (
			<Fragment key={hour}>
				<View style={[styles.line, { top }]} />
				{!isLabelCovered && (
					<Text
						variant="caption"
						tone="muted"
						numberOfLines={1}
						allowFontScaling={false}
						style={[
							styles.label,
							isCompact && styles.compactLabel,
							{ top: top - LABEL_HEIGHT / 2 },
						]}
					>
						{isCompact ? parseInt(format.bareClock(hour * 60), 10) : format.hour(hour)}
					</Text>
				)}
			</Fragment>
		);
	};

	const hourCount = (scale.to - scale.from) / 60 + 1;
	return (
		<View aria-hidden style={StyleSheet.absoluteFill}>
			{Array.from({ length: hourCount }, (_, index) => renderHour(scale.from / 60 + index))}
		</View>
	);
});

const useStyles = themedStyles((colors) => ({
	line: { position: "absolute", left: 0, right: 0, height: 1, backgroundColor: colors.divider },
	label: {
		position: "absolute",
		left: -AXIS_WIDTH,
		width: AXIS_WIDTH - space.xs,
		textAlign: "right",
	},
	compactLabel: { left: -COMPACT_AXIS_WIDTH, width: COMPACT_AXIS_WIDTH - 3, fontSize: 10 },
}));
