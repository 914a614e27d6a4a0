import type { DayLayout, MinuteRange } from "@halfmoon/domain/agenda/layout";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useText } from "../../context/LocaleContext";
import { getRangeRect, type GridGeometry } from "../../features/agenda/gridGeometry";
import type { Translator } from "../../localization/translator";
import { themedStyles } from "../../theme/theme";
import { radius } from "../../theme/tokens";
import { Text, TIGHT_TEXT_SCALE } from "../ui/Text";

interface UnavailableRange extends MinuteRange {
	label?: string;
}

interface UnavailableRangesProps {
	dayLayout: DayLayout;
	columnIndex: number;
	grid: GridGeometry;
}

function listUnavailableRanges(
	t: Translator,
	{ open, timeOff }: DayLayout,
	minuteRange: MinuteRange,
): UnavailableRange[] {
	if (!open) return [{ ...minuteRange, label: t("agenda.closed") }];

	const timeOffRanges = timeOff.map((range) => ({
		...range,
		label: range.timeOff.label ?? t("settings.timeOff"),
	}));
	// Ascending by length, so an all-day range renders over a lunch break.
	timeOffRanges.sort((a, b) => a.to - a.from - (b.to - b.from));
	return [
		{ from: minuteRange.from, to: open.from },
		{ from: open.to, to: minuteRange.to },
		...timeOffRanges,
	];
}

/** A column's closed hours and time off. */
export function UnavailableRanges({
	dayLayout,
	columnIndex,
	grid,
}: UnavailableRangesProps): ReactNode {
	const t = useText();
	const styles = useStyles();

	return listUnavailableRanges(t, dayLayout, grid.minuteRange).map((range, index) => {
		const rect = getRangeRect(grid, columnIndex, range);
		if (rect.height === 0) return null;
		return (
			<View key={index} style={[styles.range, rect]}>
				{range.label ? (
					<Text
						variant="caption"
						tone="muted"
						numberOfLines={1}
						maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
					>
						{range.label}
					</Text>
				) : null}
			</View>
		);
	});
}

const useStyles = themedStyles((colors) => ({
	range: {
		position: "absolute",
		alignItems: "center",
		justifyContent: "center",
		overflow: "hidden",
		borderWidth: 1,
		borderRadius: radius.small,
		borderStyle: "dashed",
		borderColor: colors.outline,
		backgroundColor: colors.page,
	},
}));
