import type { UnavailableRange } from "@halfmoon/domain/agenda/columnLayout";
import { hasOverlap } from "@halfmoon/domain/agenda/minuteRange";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useText } from "../../context/LocaleContext";
import {
	getRangeRect,
	type GridColumn,
	MEDIUM_CARD_MIN_WIDTH,
	type TimeScale,
} from "../../features/agenda/gridGeometry";
import { Text, TIGHT_TEXT_SCALE } from "../ui/Text";
import { Hatch } from "./Hatch";

interface UnavailableRangesProps {
	column: GridColumn;
	scale: TimeScale;
}

/** A column's closed hours and time off. */
export function UnavailableRanges({ column, scale }: UnavailableRangesProps): ReactNode {
	const t = useText();
	const { open, isDayOff, unavailable } = column.layout;
	const isNarrow = column.width < MEDIUM_CARD_MIN_WIDTH;

	const getLabel = ({ timeOff }: UnavailableRange): string | null => {
		if (timeOff) return timeOff.label ?? t("settings.timeOff");
		if (open || column.isCollapsed) return null;
		return t(isDayOff ? "agenda.dayOff" : "agenda.closed");
	};

	const renderRange = (range: UnavailableRange): ReactNode => {
		const visiblePart = {
			from: Math.max(range.from, scale.from),
			to: Math.min(range.to, scale.to),
		};
		const rect = getRangeRect(scale, column, visiblePart);
		const label = getLabel(range);
		return (
			<View key={range.from} style={[styles.range, rect]}>
				<Hatch width={rect.width} height={rect.height} phase={rect.left + rect.top} />
				{label !== null && (
					<Text
						variant="caption"
						tone="muted"
						numberOfLines={1}
						maxFontSizeMultiplier={isNarrow ? 1 : TIGHT_TEXT_SCALE}
						style={[styles.label, isNarrow && styles.narrowLabel]}
					>
						{label}
					</Text>
				)}
			</View>
		);
	};

	return unavailable.filter((range) => hasOverlap(range, scale)).map(renderRange);
}

const styles = StyleSheet.create({
	range: { position: "absolute", justifyContent: "center", overflow: "hidden" },
	label: { textAlign: "center" },
	narrowLabel: { fontSize: 10, letterSpacing: -0.2 },
});
