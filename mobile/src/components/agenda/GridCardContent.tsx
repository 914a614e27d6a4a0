import { namesOfLines } from "@halfmoon/domain/appointments/lines";
import { holdsSlot } from "@halfmoon/domain/appointments/lookup";
import { wallMinutesOf } from "@halfmoon/domain/calendar/days";
import type { Appointment } from "@halfmoon/domain/records/appointment";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useLocale } from "../../context/LocaleContext";
import { GRID_MAX_FONT_SCALE } from "../../features/agenda/gridGeometry";
import { getFirstName } from "../../features/clients/clientName";
import { space } from "../../theme/tokens";
import { ClashBadge, StatusBadge } from "../appointments/AppointmentBadges";
import { statusStyles } from "../appointments/statusStyles";
import { SyncErrorBadge } from "../sync/SyncErrorBadge";
import { Icon } from "../ui/Icon";
import { layout } from "../ui/layout";
import { Hint, Text, type TextProps } from "../ui/Text";

const ICON_SIZE = 13;
const INLINE_BADGE_MIN_WIDTH = 290;
const FULL_NAME_MIN_WIDTH = 38;
const ABBREVIATED_NAME_LENGTH = 3;
const singleLine = { numberOfLines: 1, maxFontSizeMultiplier: GRID_MAX_FONT_SCALE };
const unscaledSingleLine = { numberOfLines: 1, allowFontScaling: false };

export type CardWarning = "clash" | "refused";

export interface GridCardContentProps {
	appointment: Appointment;
	clientName: string;
	warning: CardWarning | null;
	/** Number of text rows that fit in the card's height. */
	rowCount: number;
	width: number;
}

function ClientName({
	appointment,
	...textProps
}: TextProps & { appointment: Appointment }): ReactNode {
	return (
		<Text
			{...textProps}
			tone={holdsSlot(appointment) ? "text" : "muted"}
			style={[layout.shrink, appointment.status === "cancelled" && styles.strikethrough]}
		/>
	);
}

/** Replaces the status and warning badges on a card that is too small for their text. */
function StatusIcons({ appointment: { status }, warning }: GridCardContentProps): ReactNode {
	const { icon, tone } = statusStyles[status];
	return (
		<>
			{warning === "clash" && <Icon name="warning" tone="warning" size={ICON_SIZE} />}
			{warning === "refused" && <Icon name="alert-circle" tone="error" size={ICON_SIZE} />}
			{status !== "scheduled" && <Icon name={icon} tone={tone} size={ICON_SIZE} />}
		</>
	);
}

function NotesIcon({ appointment }: GridCardContentProps): ReactNode {
	if (!appointment.notes) return null;
	return <Icon name="document-text-outline" tone="muted" size={ICON_SIZE} />;
}

function CardBadge({ appointment, warning }: GridCardContentProps): ReactNode {
	if (warning === "clash") return <ClashBadge />;
	if (warning === "refused") return <SyncErrorBadge id={appointment.id} />;
	return <StatusBadge status={appointment.status} />;
}

export function WideCardContent(props: GridCardContentProps): ReactNode {
	const { format } = useLocale();
	const { appointment, clientName, warning, rowCount, width } = props;
	const serviceNames = namesOfLines(appointment.services);
	const price = format.money(appointment.priceCents);
	const hasServicesRow = rowCount > 3;
	const hasBadge = hasServicesRow || width >= INLINE_BADGE_MIN_WIDTH;

	if (rowCount < 2) {
		return (
			<View style={styles.row}>
				<ClientName {...singleLine} variant="label" appointment={appointment}>
					{clientName}
				</ClientName>
				<NotesIcon {...props} />
				<Hint {...singleLine} style={layout.fill}>
					{serviceNames}
				</Hint>
				<Text {...singleLine} variant="label" tone="goldText" style={styles.trailing}>
					{format.time(appointment.start)}
				</Text>
				<StatusIcons {...props} />
			</View>
		);
	}

	return (
		<>
			<View style={styles.row}>
				<ClientName
					{...singleLine}
					variant={rowCount > 2 ? "heading" : "label"}
					appointment={appointment}
				>
					{clientName}
				</ClientName>
				<NotesIcon {...props} />
				<Text {...singleLine} variant="label" tone="goldText" style={styles.trailing}>
					{format.times(appointment)}
				</Text>
				{warning && hasBadge && <StatusIcons {...props} warning={null} />}
			</View>
			{hasServicesRow && <Hint {...singleLine}>{serviceNames}</Hint>}
			<View style={styles.row}>
				{!hasServicesRow && (
					<Hint {...singleLine} style={layout.shrink}>
						{serviceNames}
					</Hint>
				)}
				<Hint {...singleLine} style={styles.price}>
					{hasServicesRow ? price : `· ${price}`}
				</Hint>
				<View style={[styles.row, styles.trailing]}>
					{hasBadge ? <CardBadge {...props} /> : <StatusIcons {...props} />}
				</View>
			</View>
		</>
	);
}

export function MediumCardContent(props: GridCardContentProps): ReactNode {
	const { format } = useLocale();
	const { appointment, clientName, rowCount } = props;
	return (
		<>
			<View style={styles.row}>
				<ClientName {...singleLine} variant="label" appointment={appointment}>
					{clientName}
				</ClientName>
				<StatusIcons {...props} />
				<NotesIcon {...props} />
			</View>
			{rowCount > 1 && (
				<Text {...singleLine} variant="caption" tone="muted">
					{format.times(appointment)}
				</Text>
			)}
			{rowCount > 2 && (
				<Text {...singleLine} variant="caption" tone="muted">
					{namesOfLines(appointment.services)}
				</Text>
			)}
		</>
	);
}

export function NarrowCardContent(props: GridCardContentProps): ReactNode {
	const { format } = useLocale();
	const { appointment, clientName, warning, rowCount, width } = props;
	const isAbbreviated = width < FULL_NAME_MIN_WIDTH;
	const hasIcons = warning !== null || appointment.status !== "scheduled";
	const firstName = (
		<ClientName {...unscaledSingleLine} variant="tag" appointment={appointment}>
			{isAbbreviated
				? [...clientName].slice(0, ABBREVIATED_NAME_LENGTH).join("")
				: getFirstName(clientName)}
		</ClientName>
	);

	if (rowCount < 2) {
		return (
			<View style={styles.row}>
				{firstName}
				<StatusIcons {...props} />
			</View>
		);
	}

	return (
		<>
			{firstName}
			{!isAbbreviated && (rowCount > 2 || !hasIcons) && (
				<Text allowFontScaling={false} variant="caption" tone="muted">
					{format.bareClock(wallMinutesOf(appointment.start))}
				</Text>
			)}
			<StatusIcons {...props} />
		</>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: space.xs },
	price: { flexShrink: 0 },
	trailing: { flexShrink: 0, marginLeft: "auto" },
	strikethrough: { textDecorationLine: "line-through" },
});
