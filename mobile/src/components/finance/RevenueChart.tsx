import { shiftMonth, type Month } from "@halfmoon/domain/calendar/days";
import { getMonthTally } from "@halfmoon/domain/finance/tally";
import { type ReactNode, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { BarChart } from "react-native-gifted-charts";
import { useLocale } from "../../context/LocaleContext";
import { useBookPart } from "../../features/book/useBook";
import { useTheme } from "../../theme/theme";
import { size, space } from "../../theme/tokens";
import { Panel } from "../ui/Panel";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

const MONTH_COUNT = 12;
const CHART_HEIGHT = 120;
const BAR_GAP = 6;
// The screen gutter and the panel's border and padding, on both sides.
const HORIZONTAL_INSET = 2 * (space.gutter + 15);

/** Twelve months ending at `currentMonth`, or at `month` if it is outside that range. */
export function RevenueChart({
	month,
	currentMonth,
	onSelect,
}: {
	month: Month;
	currentMonth: Month;
	onSelect(month: Month): void;
}): ReactNode {
	const { t, format } = useLocale();
	const { colors } = useTheme();
	const appointments = useBookPart("appointments");
	const estimatedWidth = Math.min(useWindowDimensions().width, size.readable) - HORIZONTAL_INSET;
	// Zero before the first layout, and while the tab is inactive.
	const [measuredWidth, setMeasuredWidth] = useState(0);
	const width = measuredWidth || estimatedWidth;

	const lastMonth =
		month <= currentMonth && month > shiftMonth(currentMonth, -MONTH_COUNT) ? currentMonth : month;
	const bars = Array.from({ length: MONTH_COUNT }, (_, index) =>
		shiftMonth(lastMonth, index + 1 - MONTH_COUNT),
	).map((barMonth) => ({
		month: barMonth,
		value: getMonthTally(appointments, barMonth).revenueCents,
	}));
	const maxRevenueCents = Math.max(...bars.map(({ value }) => value));

	return (
		<Panel
			title={t("finance.chart")}
			aside={
				maxRevenueCents > 0
					? t("finance.best", { amount: format.money(maxRevenueCents) })
					: undefined
			}
		>
			<View
				style={styles.chart}
				onLayout={({ nativeEvent }) => setMeasuredWidth(nativeEvent.layout.width)}
			>
				<View testID="chartBars" aria-hidden style={styles.bars}>
					<BarChart
						data={bars.map((bar) => ({
							value: bar.value,
							frontColor: bar.month === month ? colors.goldText : colors.goldQuiet,
						}))}
						width={width}
						height={CHART_HEIGHT}
						maxValue={maxRevenueCents || 1}
						barWidth={width / MONTH_COUNT - BAR_GAP}
						spacing={BAR_GAP}
						initialSpacing={BAR_GAP / 2}
						endSpacing={0}
						barBorderTopLeftRadius={6}
						barBorderTopRightRadius={6}
						yAxisLabelWidth={0}
						yAxisThickness={0}
						xAxisColor={colors.border}
						hideYAxisText
						hideRules
						disableScroll
						disablePress
					/>
				</View>
				{/* Full-height buttons give each bar an accessibility label and a large touch target. */}
				<View style={[StyleSheet.absoluteFill, styles.months]}>
					{bars.map((bar) => (
						<Touchable
							key={bar.month}
							aria-label={`${format.month(bar.month)}: ${format.money(bar.value)}`}
							onPress={() => onSelect(bar.month)}
							style={styles.month}
						>
							<Text
								variant="caption"
								tone={bar.month === month ? "goldText" : "muted"}
								allowFontScaling={false}
							>
								{format.monthName(bar.month, width > 320 ? "short" : "narrow").slice(0, 3)}
							</Text>
						</Touchable>
					))}
				</View>
			</View>
		</Panel>
	);
}

const styles = StyleSheet.create({
	chart: { height: CHART_HEIGHT + 30, overflow: "hidden" },
	bars: { pointerEvents: "none" },
	months: { flexDirection: "row" },
	month: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
});
