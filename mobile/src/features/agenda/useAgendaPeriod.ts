import {
	type Day,
	daysFrom,
	daysOfMonth,
	firstDayOf,
	toYearMonth,
	shiftDay,
	shiftDayByMonths,
	spanOfDays,
	type Weekday,
	weekOf,
} from "@halfmoon/domain/calendar/days";
import type { Interval } from "@halfmoon/domain/calendar/interval";
import { useCallback, useMemo, useState } from "react";
import { useLocale } from "../../context/LocaleContext";
import { useToday } from "../book/useNow";

export const agendaViews = ["day", "week", "month"] as const;
export type AgendaView = (typeof agendaViews)[number];

/** Identifies one day, week or month. */
export interface AgendaPage {
	view: AgendaView;
	firstDay: Day;
}

export interface AgendaPeriod extends AgendaPage {
	today: Day;
	selectedDay: Day;
	visibleDays: readonly Day[];
	span: Interval;
	/** The pages that one press can reach next: the other two views, and the following period. */
	adjacentPages: readonly AgendaPage[];
	setView(view: AgendaView): void;
	selectDay(day: Day): void;
	openDayView(day: Day): void;
	shiftPeriod(delta: 1 | -1): void;
}

export function listPageDays({ view, firstDay }: AgendaPage): Day[] {
	if (view === "month") return daysOfMonth(toYearMonth(firstDay));
	return daysFrom(firstDay, view === "week" ? 7 : 1);
}

function getPage(view: AgendaView, day: Day, weekStartsOn: Weekday): AgendaPage {
	if (view === "month") return { view, firstDay: firstDayOf(toYearMonth(day)) };
	if (view === "week") return { view, firstDay: weekOf(day, weekStartsOn)[0] ?? day };
	return { view, firstDay: day };
}

function shiftDayByPeriods(day: Day, view: AgendaView, delta: number): Day {
	if (view === "month") return shiftDayByMonths(day, delta);
	return shiftDay(day, view === "week" ? delta * 7 : delta);
}

/** Holds the agenda's view and date. Each new `request` object opens its day in the Day view. */
export function useAgendaPeriod(request: { day: Day } | undefined): AgendaPeriod {
	const { weekStartsOn } = useLocale();
	const today = useToday();
	const [view, setView] = useState<AgendaView>("day");
	// Null tracks `today`, so the selection advances at midnight.
	const [explicitDay, setExplicitDay] = useState<Day | null>(null);
	const [appliedRequest, setAppliedRequest] = useState<typeof request>();
	const selectedDay = explicitDay ?? today;

	const selectDay = useCallback((day: Day) => setExplicitDay(day === today ? null : day), [today]);
	const openDayView = useCallback(
		(day: Day) => {
			selectDay(day);
			setView("day");
		},
		[selectDay],
	);

	if (request && request !== appliedRequest) {
		setAppliedRequest(request);
		openDayView(request.day);
	}

	const { firstDay } = getPage(view, selectedDay, weekStartsOn);
	const visibleDays = useMemo(() => listPageDays({ view, firstDay }), [view, firstDay]);
	const otherViews = agendaViews.filter((otherView) => otherView !== view);
	const adjacentPages = [
		getPage(view, shiftDayByPeriods(selectedDay, view, 1), weekStartsOn),
		...otherViews.map((otherView) => getPage(otherView, selectedDay, weekStartsOn)),
	];

	return {
		view,
		firstDay,
		today,
		selectedDay,
		visibleDays,
		span: spanOfDays(firstDay, visibleDays.at(-1)),
		adjacentPages,
		setView,
		selectDay,
		openDayView,
		shiftPeriod: (delta) => selectDay(shiftDayByPeriods(selectedDay, view, delta)),
	};
}
