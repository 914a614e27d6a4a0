import { weekdayOf } from "@halfmoon/domain/calendar/days";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useLocale } from "../../context/LocaleContext";
import { GRID_RIGHT_PADDING, HOUR_LABEL_WIDTH } from "../../features/agenda/gridGeometry";
import type { AgendaPeriod } from "../../features/agenda/useAgendaPeriod";
import { themedStyles } from "../../theme/theme";
import { radius, size, space } from "../../theme/tokens";
import { Text, TIGHT_TEXT_SCALE } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

export function WeekHeader({
	period: { visibleDays, today, openDayView },
}: {
	period: AgendaPeriod;
}): ReactNode {
	const { format } = useLocale();
	const styles = useStyles();
	return (
		<View style={styles.row}>
			{visibleDays.map((day) => (
				<Touchable
					key={day}
					aria-label={format.fullDay(day)}
					onPress={() => openDayView(day)}
					style={[styles.day, day === today && styles.today]}
				>
					<Text
						variant="caption"
						tone={day === today ? "onGold" : "muted"}
						maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
					>
						{format.weekday(weekdayOf(day), "short")}
					</Text>
					<Text
						variant="heading"
						tone={day === today ? "onGold" : "text"}
						maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
					>
						{Number(day.slice(8))}
					</Text>
				</Touchable>
			))}
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	row: {
		flexDirection: "row",
		paddingTop: space.sm,
		paddingLeft: HOUR_LABEL_WIDTH,
		paddingRight: GRID_RIGHT_PADDING,
	},
	day: {
		flex: 1,
		alignItems: "center",
		justifyContent: "center",
		minHeight: size.touch,
		borderRadius: radius.input,
	},
	today: { backgroundColor: colors.gold },
}));
