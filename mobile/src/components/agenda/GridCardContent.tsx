import { namesOfLines } from "@halfmoon/domain/appointments/lines";
import { getWallMinutes } from "@halfmoon/domain/calendar/days";
import type { Interval } from "@halfmoon/domain/calendar/interval";
import type { ReactNode } from "react";
import { PixelRatio, type StyleProp, StyleSheet, type TextStyle, View } from "react-native";
import { clamp } from "react-native-reanimated";
import { useLocale } from "../../context/LocaleContext";
import type { GridEntry } from "../../features/agenda/describeAppointment";
import { GRID_MAX_FONT_SCALE, type Size } from "../../features/agenda/gridGeometry";
import type { Formats } from "../../localization/locale";
import { space } from "../../theme/tokens";
import { ClashBadge } from "../appointments/AppointmentBadges";
import { SyncErrorBadge } from "../sync/SyncErrorBadge";
import { layout } from "../ui/layout";
import { Hint, Text } from "../ui/Text";
import { DetailIcons, MarkIcons, StatusIcons } from "./CardIcons";
import { MARKER_CLEARANCE } from "./FreedMarkerButton";

/** The card heights, at font scale 1, from which each further part of the content fits. */
const MIN_HEIGHTS = {
	wide: { regularText: 20, secondRow: 38, heading: 48, badge: 56, thirdRow: 66 },
	medium: { secondRow: 36, thirdRow: 50 },
};
const HEADING_MIN_WIDTH = 290;
/** A shorter card would clip the descenders of the smallest text variants. */
const TAG_MIN_HEIGHT = 14;

const singleLine = { numberOfLines: 1, maxFontSizeMultiplier: GRID_MAX_FONT_SCALE };

export interface GridCardContentProps extends Size {
	entry: GridEntry;
	hasMarker: boolean;
}

function removeFontScale(height: number): number {
	return height / clamp(PixelRatio.getFontScale(), 1, GRID_MAX_FONT_SCALE);
}

function getShortCardTextStyle(height: number): StyleProp<TextStyle> {
	return removeFontScale(height) < TAG_MIN_HEIGHT && styles.shortCardText;
}

/** Omits AM and PM, which the position on the grid shows. */
function formatBareTimes(format: Formats, { start, end }: Interval): string {
	return `${format.bareClock(getWallMinutes(start))}–${format.bareClock(getWallMinutes(end))}`;
}

export function WideCardContent({
	entry,
	width,
	height,
	hasMarker,
}: GridCardContentProps): ReactNode {
	const { t, format } = useLocale();
	const { appointment, clientName, warning, marks } = entry;
	const fits = (part: keyof typeof MIN_HEIGHTS.wide): boolean =>
		removeFontScale(height) >= MIN_HEIGHTS.wide[part];
	const details = `${namesOfLines(appointment.services)} · ${format.money(appointment.priceCents)}`;
	const strongVariant = fits("regularText") ? "label" : "tag";
	const markerStyle = hasMarker && styles.besideMarker;
	const shortCardStyle = getShortCardTextStyle(height);
	const iconSize = fits("regularText") ? 14 : 11;
	const hasAlertRow = fits("thirdRow") && marks.includes("alert");
	const inlineMarks = hasAlertRow ? marks.filter((mark) => mark !== "alert") : marks;

	return (
		<>
			<View
				style={[
					styles.row,
					!fits("secondRow") && layout.fill,
					fits("heading") ? styles.padded : markerStyle,
				]}
			>
				<Text
					{...singleLine}
					variant={fits("heading") && width >= HEADING_MIN_WIDTH ? "heading" : strongVariant}
					style={[layout.shrink, shortCardStyle]}
				>
					{clientName}
				</Text>
				<MarkIcons marks={inlineMarks} size={iconSize} />
				<DetailIcons entry={entry} size={iconSize} />
				<StatusIcons entry={entry} size={iconSize} />
				{!fits("secondRow") && (
					<Hint
						{...singleLine}
						variant={fits("regularText") ? "small" : "caption"}
						style={[layout.fill, shortCardStyle]}
					>
						{details}
					</Hint>
				)}
				<Text {...singleLine} variant={strongVariant} style={[styles.trailing, shortCardStyle]}>
					{formatBareTimes(format, appointment)}
				</Text>
			</View>
			{fits("secondRow") && (
				<View style={[styles.row, markerStyle]}>
					<Hint {...singleLine} style={layout.shrink}>
						{namesOfLines(appointment.services)}
					</Hint>
					<Hint {...singleLine} style={styles.price}>
						{`· ${format.money(appointment.priceCents)}`}
					</Hint>
					{fits("badge") && warning === "clash" && <ClashBadge />}
					{fits("badge") && warning === "rejected" && <SyncErrorBadge id={appointment.id} />}
				</View>
			)}
			{hasAlertRow && (
				<View style={[styles.row, markerStyle]}>
					<MarkIcons marks={["alert"]} size={iconSize} />
					<Text {...singleLine} variant="label" tone="error" style={layout.shrink}>
						{t("clients.marks.alert")}
					</Text>
				</View>
			)}
		</>
	);
}

export function MediumCardContent({ entry, height }: GridCardContentProps): ReactNode {
	const { format } = useLocale();
	const { appointment, clientName, marks } = entry;
	const fits = (part: keyof typeof MIN_HEIGHTS.medium): boolean =>
		removeFontScale(height) >= MIN_HEIGHTS.medium[part];

	if (!fits("secondRow")) {
		return (
			<View style={[styles.row, layout.fill]}>
				<Text {...singleLine} variant="tag" style={[layout.shrink, getShortCardTextStyle(height)]}>
					{clientName}
				</Text>
				<MarkIcons marks={marks} size={11} />
				<StatusIcons entry={entry} size={11} />
			</View>
		);
	}

	return (
		<>
			<Text {...singleLine} variant="label" style={styles.mediumName}>
				{clientName}
			</Text>
			<View style={styles.row}>
				<Hint {...singleLine} variant="caption" style={layout.shrink}>
					{formatBareTimes(format, appointment)}
				</Hint>
				<MarkIcons marks={marks} size={12} />
				<StatusIcons entry={entry} size={12} />
			</View>
			{fits("thirdRow") && (
				<Hint {...singleLine} variant="caption">
					{namesOfLines(appointment.services)}
				</Hint>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: space.xs },
	shortCardText: { fontSize: 10, lineHeight: 10 },
	padded: { marginTop: 5 },
	besideMarker: { marginRight: MARKER_CLEARANCE },
	price: { flexGrow: 1, flexShrink: 0 },
	trailing: { flexShrink: 0, marginLeft: "auto" },
	mediumName: { marginTop: 2, fontSize: 12 },
});
