import { type Day, getWeekday } from "@halfmoon/domain/calendar/days";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { useLocale } from "../../context/LocaleContext";
import { type GridColumn, COLUMN_HEADER_HEIGHT } from "../../features/agenda/gridGeometry";
import { themedStyles } from "../../theme/theme";
import { radius, size, space } from "../../theme/tokens";
import { layout } from "../ui/layout";
import { Text, TIGHT_TEXT_SCALE } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import type { GridMargins } from "./TimeGrid";

interface WeekHeaderProps {
	columns: readonly GridColumn[];
	margins: GridMargins;
	today: Day;
	onOpenDay(day: Day): void;
}

export const WeekHeader = memo(function WeekHeader({
	columns,
	margins,
	today,
	onOpenDay,
}: WeekHeaderProps): ReactNode {
	const { t, format } = useLocale();
	const styles = useStyles();

	const renderDay = ({
		layout: { column, open, isDayOff },
		width,
		isCollapsed,
	}: GridColumn): ReactNode => {
		const { day } = column;
		const isToday = day === today;
		const closedLabel = t(isDayOff ? "agenda.dayOff" : "agenda.closed");
		const maxFontScale = isCollapsed ? 1 : TIGHT_TEXT_SCALE;
		return (
			<Touchable
				key={day}
				aria-label={open ? format.fullDay(day) : `${format.fullDay(day)}, ${closedLabel}`}
				onPress={() => onOpenDay(day)}
				style={[layout.centered, { width }]}
			>
				{isToday && <View style={styles.todayHighlight} />}
				<Text
					variant="caption"
					tone={isToday ? "onGold" : "muted"}
					maxFontSizeMultiplier={maxFontScale}
				>
					{format.weekday(getWeekday(day), isCollapsed ? "narrow" : "short")}
				</Text>
				<Text
					variant="heading"
					tone={isToday ? "onGold" : "text"}
					maxFontSizeMultiplier={maxFontScale}
				>
					{Number(day.slice(8))}
				</Text>
			</Touchable>
		);
	};

	return <View style={[styles.row, margins]}>{columns.map(renderDay)}</View>;
});

const useStyles = themedStyles((colors) => ({
	row: { flexDirection: "row", height: COLUMN_HEADER_HEIGHT, paddingTop: space.xs },
	todayHighlight: {
		position: "absolute",
		top: 2,
		bottom: 2,
		width: "100%",
		maxWidth: size.touch,
		borderRadius: radius.input,
		backgroundColor: colors.gold,
	},
}));
