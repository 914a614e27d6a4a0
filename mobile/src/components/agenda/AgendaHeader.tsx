import { countedIn } from "@halfmoon/domain/agenda/layout";
import { isScheduled } from "@halfmoon/domain/appointments/lookup";
import { toYearMonth } from "@halfmoon/domain/calendar/days";
import { memo, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useLocale, useText } from "../../context/LocaleContext";
import { type AgendaPeriod, agendaViews } from "../../features/agenda/useAgendaPeriod";
import { useBook, useIsDownloading, useSpanIsRead } from "../../features/book/useBook";
import { useNow } from "../../features/book/useNow";
import { useFollowUpCount } from "../../features/followUps/useFollowUpCount";
import type { Formats } from "../../localization/locale";
import { useBookNavigation } from "../../navigation/routes";
import { Icon } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { layout } from "../ui/layout";
import { useMomentPicker } from "../ui/MomentField";
import { Panel } from "../ui/Panel";
import { Segmented } from "../ui/Segmented";
import { Hint, Text, TIGHT_TEXT_SCALE } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

const FULL_TITLE_MIN_WIDTH = 360;

function formatPeriodTitle(
	{ view, selectedDay, visibleDays }: AgendaPeriod,
	format: Formats,
	isCompact: boolean,
): string {
	if (view === "day") return format.dayTitle(selectedDay);
	if (view === "month") {
		const monthName = format.monthName(toYearMonth(selectedDay), isCompact ? "short" : "long");
		return `${monthName} ${selectedDay.slice(0, 4)}`;
	}
	return format.dateRange(visibleDays[0] ?? selectedDay, visibleDays.at(-1) ?? selectedDay);
}

function PeriodSummary({
	period: { span, view, selectedDay, today },
}: {
	period: AgendaPeriod;
}): ReactNode {
	const { t, format } = useLocale();
	const now = useNow();
	const book = useBook();
	const isLoaded = useSpanIsRead(span);
	const isDownloading = useIsDownloading();
	if (!isLoaded || isDownloading) return <Hint>{t("common.loading")}</Hint>;

	const appointments = countedIn(book.appointments, span);
	const nextAppointment = appointments.find(
		(appointment) => isScheduled(appointment) && appointment.start >= now,
	);
	const parts = [t("agenda.count", { count: appointments.length })];
	if (view === "day" && selectedDay === today && nextAppointment) {
		parts.push(t("agenda.nextAt", { time: format.time(nextAppointment.start) }));
	}
	return <Hint>{parts.join(" · ")}</Hint>;
}

const FollowUpsButton = memo(function FollowUpsButton(): ReactNode {
	const t = useText();
	const navigation = useBookNavigation();
	const count = useFollowUpCount();
	return (
		<IconButton
			icon="notifications-outline"
			count={count}
			label={count > 0 ? t("followUps.withCount", { count }) : t("followUps.title")}
			onPress={() => navigation.navigate("FollowUps")}
		/>
	);
});

export function AgendaHeader({ period }: { period: AgendaPeriod }): ReactNode {
	const { t, format } = useLocale();
	const { view, today, selectedDay, visibleDays } = period;
	const datePicker = useMomentPicker("date", {
		label: t("agenda.goToDate"),
		value: selectedDay,
		onChange: period.selectDay,
	});
	const title = formatPeriodTitle(
		period,
		format,
		useWindowDimensions().width < FULL_TITLE_MIN_WIDTH,
	);

	return (
		<Panel>
			<View style={layout.row}>
				<Touchable
					aria-label={`${t("agenda.goToDate")}: ${title}`}
					onPress={datePicker.open}
					style={layout.fill}
				>
					<Text variant="eyebrow">
						{t(visibleDays.includes(today) ? `agenda.current.${view}` : "common.tabs.Agenda")}
					</Text>
					<View style={layout.row}>
						<Text variant="title" maxFontSizeMultiplier={TIGHT_TEXT_SCALE} style={layout.shrink}>
							{title}
						</Text>
						<Icon name="chevron-down" tone="text" size={14} />
					</View>
					<PeriodSummary period={period} />
				</Touchable>
				<IconButton
					icon="today-outline"
					label={t("agenda.goToToday")}
					onPress={() => period.selectDay(today)}
				/>
				<FollowUpsButton />
			</View>
			<View style={layout.row}>
				<IconButton
					icon="chevron-back"
					label={t(`agenda.previous.${view}`)}
					onPress={() => period.shiftPeriod(-1)}
				/>
				<View style={layout.fill}>
					<Segmented
						options={agendaViews.map((value) => ({ value, label: t(`agenda.views.${value}`) }))}
						value={view}
						onChange={period.setView}
					/>
				</View>
				<IconButton
					icon="chevron-forward"
					label={t(`agenda.next.${view}`)}
					onPress={() => period.shiftPeriod(1)}
				/>
			</View>
			{datePicker.picker}
		</Panel>
	);
}
