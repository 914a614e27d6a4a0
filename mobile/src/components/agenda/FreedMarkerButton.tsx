import { getWallMinutes } from "@halfmoon/domain/calendar/days";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useLocale } from "../../context/LocaleContext";
import { usePrompts } from "../../context/PromptContext";
import { describeAppointment, type GridEntry } from "../../features/agenda/describeAppointment";
import { type Rect, WIDE_CARD_MIN_WIDTH } from "../../features/agenda/gridGeometry";
import { themedStyles } from "../../theme/theme";
import { radius, space } from "../../theme/tokens";
import { statusStyles } from "../appointments/statusStyles";
import { Icon } from "../ui/Icon";
import { layout } from "../ui/layout";
import { Text, TIGHT_TEXT_SCALE } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { warningStyles } from "./CardIcons";

/** The width that a wide card keeps clear of text for a marker on its corner. */
export const MARKER_CLEARANCE = 38;
const NARROW_MARKER_SIZE = 16;
const singleLine = { numberOfLines: 1, maxFontSizeMultiplier: TIGHT_TEXT_SCALE };

interface FreedMarkerButtonProps {
	entries: readonly GridEntry[];
	/** The marker is right-aligned in this row, and the rest of the row takes no touches. */
	rowRect: Rect;
	isOnCard: boolean;
	includeDayInLabel: boolean;
	onOpen(appointmentId: string): void;
}

/** Opens a cancelled or no-show appointment. If it stands for several, it asks which. */
export function FreedMarkerButton({
	entries,
	rowRect,
	isOnCard,
	includeDayInLabel,
	onOpen,
}: FreedMarkerButtonProps): ReactNode {
	const locale = useLocale();
	const { choose } = usePrompts();
	const styles = useStyles();
	const { t, format } = locale;
	const [first] = entries;
	if (!first) return null;

	const { status, start } = first.appointment;
	const { icon, tone } = first.warning ? warningStyles[first.warning] : statusStyles[status];
	const isWide = rowRect.width >= WIDE_CARD_MIN_WIDTH;
	const isGroup = entries.length > 1;
	const label = isGroup
		? t("agenda.freedCount", { count: entries.length })
		: describeAppointment(locale, first, includeDayInLabel);

	const chooseAppointment = async (): Promise<void> => {
		const choices = entries.map(({ appointment, clientName }) => ({
			value: appointment.id,
			label: [
				clientName,
				format.time(appointment.start),
				t(`booking.status.${appointment.status}`),
			].join(" · "),
		}));
		const id = await choose({ title: label, choices, dismissLabel: t("agenda.dismiss") });
		if (id) onOpen(id);
	};

	return (
		<View style={[styles.row, isOnCard && styles.rowOnCard, rowRect]}>
			<Touchable
				aria-label={label}
				hitSlop={space.xs}
				onPress={() => (isGroup ? void chooseAppointment() : onOpen(first.appointment.id))}
				style={[styles.marker, isWide ? styles.wideMarker : styles.narrowMarker]}
			>
				<Icon name={icon} tone={tone} size={12} />
				{isGroup && (
					<Text variant="tag" tone="muted" allowFontScaling={false}>
						{entries.length}
					</Text>
				)}
				{isWide && !isGroup && !isOnCard && (
					<>
						<Text
							{...singleLine}
							variant="caption"
							tone="muted"
							style={[layout.shrink, styles.struckOut]}
						>
							{`${first.clientName} ${format.bareClock(getWallMinutes(start))}`}
						</Text>
						<Text {...singleLine} variant="tag" tone={tone} style={styles.status}>
							{t(`booking.status.${status}`)}
						</Text>
					</>
				)}
			</Touchable>
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	row: { position: "absolute", alignItems: "flex-end", padding: 1, pointerEvents: "box-none" },
	rowOnCard: { justifyContent: "flex-end", paddingRight: 3, paddingBottom: 3 },
	marker: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		borderWidth: 1,
		borderRadius: radius.small,
		borderColor: colors.border,
		backgroundColor: colors.card,
	},
	wideMarker: {
		flex: 1,
		gap: space.xs,
		minWidth: 36,
		maxWidth: "70%",
		paddingHorizontal: space.sm,
	},
	narrowMarker: { minWidth: NARROW_MARKER_SIZE, height: NARROW_MARKER_SIZE, paddingHorizontal: 1 },
	status: { flexShrink: 0 },
	struckOut: { textDecorationLine: "line-through" },
}));
