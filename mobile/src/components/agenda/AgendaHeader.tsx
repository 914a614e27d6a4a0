import { listCountedAppointments } from "@halfmoon/domain/agenda/daySummary";
import { toYearMonth } from "@halfmoon/domain/calendar/days";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useLocale, useText } from "../../context/LocaleContext";
import {
	type AgendaPeriod,
	agendaViews,
	getPeriodSpan,
} from "../../features/agenda/useAgendaPeriod";
import { useBookPart, useIsDownloading, useSpanIsRead } from "../../features/book/useBook";
import type { Formats } from "../../localization/locale";
import { size, space } from "../../theme/tokens";
import { Icon } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { layout } from "../ui/layout";
import { useMomentPicker } from "../ui/MomentField";
import { Panel } from "../ui/Panel";
import { Segmented } from "../ui/Segmented";
import { Text, TIGHT_TEXT_SCALE } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { AgendaActions } from "./AgendaActions";

const FULL_TITLE_MIN_WIDTH = 375;
const SINGLE_ROW_MIN_WIDTH = 730;

interface PeriodProps {
	period: AgendaPeriod;
	isCompact: boolean;
}

function formatPeriodTitle(format: Formats, { period, isCompact }: PeriodProps): string {
	const { view, selectedDay, firstDay, visibleDays } = period;
	if (view === "day") return format.dayTitle(selectedDay);
	if (view === "week") return format.dateRange(firstDay, visibleDays.at(-1) ?? firstDay);
	const monthName = format.monthName(toYearMonth(selectedDay), isCompact ? "short" : "long");
	return `${monthName} ${selectedDay.slice(0, 4)}`;
}

function PeriodSummary({ period, isCompact }: PeriodProps): ReactNode {
	const t = useText();
	const appointments = useBookPart("appointments");
	const span = getPeriodSpan(period);
	const isLoaded = useSpanIsRead(span);
	const isDownloading = useIsDownloading();
	const { view, today, visibleDays } = period;

	const count = listCountedAppointments(appointments, span, period.memberId).length;
	const parts = [
		isLoaded && !isDownloading ? t("agenda.visitCount", { count }) : t("common.loading"),
	];
	if (visibleDays.includes(today) && (view === "day" || !isCompact)) {
		parts.unshift(t(`agenda.current.${view}`));
	}
	return (
		<Text
			variant="eyebrow"
			maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
			style={isCompact ? styles.compactEyebrow : styles.eyebrow}
		>
			{parts.join(" · ")}
		</Text>
	);
}

function PeriodTitle(props: PeriodProps): ReactNode {
	const { t, format } = useLocale();
	const datePicker = useMomentPicker("date", {
		label: t("agenda.goToDate"),
		value: props.period.selectedDay,
		onChange: props.period.selectDay,
	});
	const title = formatPeriodTitle(format, props);

	return (
		<View style={layout.fill}>
			<Touchable
				aria-label={`${t("agenda.goToDate")}: ${title}`}
				onPress={datePicker.open}
				style={styles.titleButton}
			>
				<PeriodSummary {...props} />
				<View style={styles.row}>
					<Text
						variant="title"
						maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
						style={[layout.shrink, props.isCompact && styles.compactTitle]}
					>
						{title}
					</Text>
					<Icon name="chevron-down" tone="text" size={14} />
				</View>
			</Touchable>
			{datePicker.picker}
		</View>
	);
}

const ViewSwitcher = memo(function ViewSwitcher({
	view,
	setView,
	shiftPeriod,
}: Pick<AgendaPeriod, "view" | "setView" | "shiftPeriod">): ReactNode {
	const t = useText();
	return (
		<View style={styles.switcher}>
			<IconButton
				borderless
				repeatable
				icon="chevron-back"
				label={t(`agenda.previous.${view}`)}
				onPress={() => shiftPeriod(-1)}
			/>
			<View style={layout.fill}>
				<Segmented
					options={agendaViews.map((value) => ({ value, label: t(`agenda.views.${value}`) }))}
					value={view}
					onChange={setView}
				/>
			</View>
			<IconButton
				borderless
				repeatable
				icon="chevron-forward"
				label={t(`agenda.next.${view}`)}
				onPress={() => shiftPeriod(1)}
			/>
		</View>
	);
});

/** `width` is the agenda's measured width, which may be less than the window's. */
export function AgendaHeader({
	period,
	width,
}: {
	period: AgendaPeriod;
	width: number;
}): ReactNode {
	const isSingleRow = width >= SINGLE_ROW_MIN_WIDTH;
	const switcher = (
		<ViewSwitcher view={period.view} setView={period.setView} shiftPeriod={period.shiftPeriod} />
	);

	return (
		<Panel style={styles.panel}>
			<View style={styles.row}>
				<PeriodTitle period={period} isCompact={width < FULL_TITLE_MIN_WIDTH} />
				{isSingleRow && <View style={styles.inlineSwitcher}>{switcher}</View>}
				<AgendaActions
					memberId={period.memberId ?? undefined}
					today={period.today}
					selectedDay={period.selectedDay}
					onSelectDay={period.selectDay}
				/>
			</View>
			{!isSingleRow && switcher}
		</Panel>
	);
}

const styles = StyleSheet.create({
	panel: { gap: 6, paddingVertical: 9, paddingHorizontal: space.gutter },
	row: { flexDirection: "row", alignItems: "center", gap: space.xs },
	titleButton: { justifyContent: "center", minHeight: size.touch },
	eyebrow: { letterSpacing: 0.6 },
	compactEyebrow: { fontSize: 10, letterSpacing: 0.4 },
	compactTitle: { fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
	switcher: { flexDirection: "row", alignItems: "center", marginHorizontal: -space.sm },
	inlineSwitcher: { width: 340, marginHorizontal: space.sm },
});
