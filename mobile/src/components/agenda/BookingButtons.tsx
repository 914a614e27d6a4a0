import { findTappedStart, listFreeRanges } from "@halfmoon/domain/agenda/freeRanges";
import type { MinuteRange } from "@halfmoon/domain/agenda/minuteRange";
import { getInstantAt } from "@halfmoon/domain/calendar/days";
import { type ReactNode, useRef, useState } from "react";
import { type GestureResponderEvent, View } from "react-native";
import { useLocale } from "../../context/LocaleContext";
import { getRangeRect, type GridColumn, type TimeScale } from "../../features/agenda/gridGeometry";
import type { ColumnKind } from "../../features/agenda/usePageColumns";
import { getMemberName } from "../../features/team/memberName";
import type { AppointmentEditorParams } from "../../navigation/routes";
import { themedStyles } from "../../theme/theme";
import { space } from "../../theme/tokens";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

interface ColumnBookingProps {
	column: GridColumn;
	scale: TimeScale;
	slotMinutes: number;
	onBook(params: AppointmentEditorParams): void;
}

interface RangeButtonProps extends ColumnBookingProps {
	range: MinuteRange;
	label: string;
	/** What a screen reader or a keyboard books, since their presses have no position. */
	defaultParams: AppointmentEditorParams;
}

/** One button for many slots. The y coordinate of the touch selects the slot. */
function RangeButton({
	column,
	scale,
	slotMinutes,
	range,
	label,
	defaultParams,
	onBook,
}: RangeButtonProps): ReactNode {
	const { format } = useLocale();
	const styles = useStyles();
	const [highlightedMinute, setHighlightedMinute] = useState<number | null>(null);
	// Outlives the highlight, because `onPressOut` can fire before `onPress`.
	const touchedMinute = useRef(range.from);

	const handlePressIn = ({ nativeEvent: { pageY, locationY } }: GestureResponderEvent): void => {
		if (!pageY) return;
		const minute = range.from + locationY / scale.minuteHeight;
		touchedMinute.current = findTappedStart(
			listFreeRanges(column.layout, scale),
			minute,
			slotMinutes,
		);
		setHighlightedMinute(touchedMinute.current);
	};

	const handlePress = ({ nativeEvent: { pageY } }: GestureResponderEvent): void => {
		const { day } = column.layout.column;
		onBook(pageY ? { start: getInstantAt(day, touchedMinute.current) } : defaultParams);
	};

	return (
		<Touchable
			aria-label={label}
			onPressIn={handlePressIn}
			onPressOut={() => setHighlightedMinute(null)}
			onPress={handlePress}
			// Without this, VoiceOver simulates a touch at the button's centre.
			onAccessibilityTap={() => onBook(defaultParams)}
			style={[styles.button, getRangeRect(scale, column, range)]}
		>
			{highlightedMinute !== null && (
				<View
					style={[
						styles.highlight,
						{
							top: (highlightedMinute - range.from) * scale.minuteHeight,
							minHeight: slotMinutes * scale.minuteHeight,
						},
					]}
				>
					<Text variant="tag" tone="onGold" numberOfLines={1} allowFontScaling={false}>
						{format.bareClock(highlightedMinute)}
					</Text>
				</View>
			)}
		</Touchable>
	);
}

/** Day has a button for each free range, so a screen reader can list them. Week has one a column. */
export function BookingButtons({
	columnKind,
	...props
}: ColumnBookingProps & { columnKind: ColumnKind }): ReactNode {
	const { t, format } = useLocale();
	const { layout } = props.column;
	const { day } = layout.column;
	if (layout.member.archived) return null;

	if (columnKind === "day") {
		const label = t("agenda.bookOn", { day: format.day(day) });
		return <RangeButton {...props} range={props.scale} label={label} defaultParams={{ day }} />;
	}
	const name = getMemberName(t, layout.member);
	const labelKey = columnKind === "member" ? "agenda.bookWith" : "agenda.bookAt";
	return listFreeRanges(layout, props.scale).map((range) => (
		<RangeButton
			key={range.from}
			{...props}
			range={range}
			label={t(labelKey, { time: format.clock(range.from), name })}
			defaultParams={{ start: getInstantAt(day, range.from) }}
		/>
	));
}

const useStyles = themedStyles((colors) => ({
	button: { position: "absolute" },
	highlight: {
		justifyContent: "center",
		paddingLeft: space.xs,
		borderRadius: space.xs,
		backgroundColor: colors.gold,
		pointerEvents: "none",
	},
}));
