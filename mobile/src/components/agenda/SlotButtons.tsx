import { type DayLayout, freeMinuteAt } from "@halfmoon/domain/agenda/layout";
import { instantAt } from "@halfmoon/domain/calendar/days";
import { type ReactNode, useRef } from "react";
import { type GestureResponderEvent, Pressable, StyleSheet, View } from "react-native";
import { useLocale } from "../../context/LocaleContext";
import { getRangeRect, type GridGeometry } from "../../features/agenda/gridGeometry";
import type { AppointmentEditorParams } from "../../navigation/routes";
import { themedStyles } from "../../theme/theme";
import { radius } from "../../theme/tokens";

interface SlotButtonsProps {
	dayLayout: DayLayout;
	columnIndex: number;
	grid: GridGeometry;
	slotMinutes: number;
	onOpenEditor(params: AppointmentEditorParams): void;
}

/** Day view: one button for each slot that has free time. */
export function SlotButtons({
	dayLayout,
	columnIndex,
	grid,
	slotMinutes,
	onOpenEditor,
}: SlotButtonsProps): ReactNode {
	const { t, format } = useLocale();
	const styles = useStyles();
	const buttons: ReactNode[] = [];

	for (let from = grid.minuteRange.from; from < grid.minuteRange.to; from += slotMinutes) {
		const freeMinute = freeMinuteAt(dayLayout, from);
		if (freeMinute >= from + slotMinutes) continue;
		const rect = getRangeRect(grid, columnIndex, { from, to: from + slotMinutes });
		buttons.push(
			<Pressable
				key={from}
				role="button"
				aria-label={t("agenda.bookAt", { time: format.clock(freeMinute) })}
				onPress={() => onOpenEditor({ start: instantAt(dayLayout.day, freeMinute) })}
				style={({ pressed }) => [styles.button, rect, pressed && styles.pressed]}
			/>,
		);
	}
	return buttons;
}

/** Week view: one button for the whole column. The y coordinate of the press selects the slot. */
export function ColumnButton({
	dayLayout,
	columnIndex,
	grid,
	slotMinutes,
	onOpenEditor,
}: SlotButtonsProps): ReactNode {
	const { t, format } = useLocale();
	const styles = useStyles();
	const buttonRef = useRef<View>(null);
	const { day } = dayLayout;
	const rect = getRangeRect(grid, columnIndex, grid.minuteRange);

	const handlePress = ({ nativeEvent: { pageY } }: GestureResponderEvent): void => {
		// Keyboard and screen-reader presses have no `pageY`.
		if (!pageY) return onOpenEditor({ day });
		buttonRef.current?.measure((_x, _y, _width, _height, _pageX, buttonPageY) => {
			const slotIndex = Math.floor((pageY - buttonPageY) / grid.minuteHeight / slotMinutes);
			const minute = grid.minuteRange.from + slotIndex * slotMinutes;
			onOpenEditor({ start: instantAt(day, freeMinuteAt(dayLayout, minute)) });
		});
	};

	return (
		<Pressable
			ref={buttonRef}
			role="button"
			aria-label={t("agenda.bookOn", { day: format.day(day) })}
			onPress={handlePress}
			style={({ pressed }) => [styles.column, rect, pressed && styles.pressed]}
		/>
	);
}

const useStyles = themedStyles((colors) => ({
	button: { position: "absolute", borderRadius: radius.small },
	column: {
		position: "absolute",
		borderLeftWidth: StyleSheet.hairlineWidth,
		borderColor: colors.border,
	},
	pressed: { backgroundColor: colors.goldWash },
}));
