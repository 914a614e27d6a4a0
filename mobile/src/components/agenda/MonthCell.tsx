import type { DaySummary } from "@halfmoon/domain/agenda/daySummary";
import type { Day } from "@halfmoon/domain/calendar/days";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { useLocale } from "../../context/LocaleContext";
import type { Size } from "../../features/agenda/gridGeometry";
import type { Translator } from "../../localization/translator";
import { themedStyles } from "../../theme/theme";
import { radius, space } from "../../theme/tokens";
import { Text, TIGHT_TEXT_SCALE } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { Hatch } from "./Hatch";

const FULL_DAY_MIN_PERCENT = 90;

interface MonthCellProps extends DaySummary, Size {
	day: Day;
	isToday: boolean;
	onOpenDay(day: Day): void;
}

function describeAvailability(
	t: Translator,
	{ closure, timeOffLabel, bookedPercent }: DaySummary,
): string {
	if (closure === "closed") return t("agenda.closed");
	if (closure === "timeOff") return timeOffLabel ?? t("agenda.dayOff");
	return t("agenda.bookedPercent", { percent: bookedPercent });
}

export const MonthCell = memo(function MonthCell({
	day,
	isToday,
	width,
	height,
	onOpenDay,
	...summary
}: MonthCellProps): ReactNode {
	const { t, format } = useLocale();
	const styles = useStyles();
	const { count, bookedPercent, closure } = summary;
	const availability = describeAvailability(t, summary);
	const isFull = bookedPercent >= FULL_DAY_MIN_PERCENT;

	return (
		<Touchable
			aria-label={`${format.fullDay(day)}, ${availability}, ${t("agenda.count", { count })}`}
			onPress={() => onOpenDay(day)}
			style={[styles.cell, !closure && styles.open, isToday && styles.today, { width, height }]}
		>
			{closure && <Hatch width={width} height={height} />}
			<Text
				variant="heading"
				tone={closure ? "muted" : "text"}
				maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
			>
				{Number(day.slice(8))}
			</Text>
			{count > 0 && (
				<Text
					variant="label"
					tone={isFull ? "onGold" : "goldText"}
					maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
					style={[styles.count, isFull && styles.fullCount]}
				>
					{count}
				</Text>
			)}
			{closure === "timeOff" && (
				<Text
					variant="caption"
					tone="muted"
					numberOfLines={1}
					allowFontScaling={false}
					style={styles.timeOffLabel}
				>
					{availability}
				</Text>
			)}
			{!closure && (
				<View style={styles.track}>
					{bookedPercent > 0 && (
						<View style={[styles.bar, isFull && styles.fullBar, { width: `${bookedPercent}%` }]} />
					)}
				</View>
			)}
		</Touchable>
	);
});

const useStyles = themedStyles((colors) => ({
	cell: {
		alignItems: "center",
		paddingTop: 7,
		overflow: "hidden",
		borderWidth: 1,
		borderRadius: 10,
		borderColor: colors.divider,
	},
	open: { backgroundColor: colors.raised },
	today: { paddingTop: 6, borderWidth: 2, borderColor: colors.goldText },
	count: {
		minWidth: 26,
		marginTop: space.xs,
		paddingVertical: 1,
		paddingHorizontal: space.xs,
		overflow: "hidden",
		textAlign: "center",
		borderRadius: 10,
		backgroundColor: colors.goldWash,
	},
	fullCount: { backgroundColor: colors.gold },
	timeOffLabel: { marginTop: 2, fontSize: 10, letterSpacing: -0.2 },
	track: {
		position: "absolute",
		left: space.xs,
		right: space.xs,
		bottom: 6,
		height: 5,
		borderRadius: radius.round,
		backgroundColor: colors.divider,
	},
	bar: { height: "100%", minWidth: 5, borderRadius: radius.round, backgroundColor: colors.gold },
	fullBar: { backgroundColor: colors.goldText },
}));
