import {
	type Day,
	daysOfMonth,
	monthOf,
	shiftDay,
	shiftDayByMonths,
	spanOfDays,
	type Weekday,
	weekOf,
} from "@halfmoon/domain/calendar/days";
import type { Span } from "@halfmoon/domain/calendar/span";
import { useMemo, useState } from "react";
import { useLocale } from "../../context/LocaleContext";
import { useToday } from "../book/useNow";

export const agendaViews = ["day", "week", "month"] as const;
export type AgendaView = (typeof agendaViews)[number];

export interface AgendaPeriod {
	view: AgendaView;
	today: Day;
	selectedDay: Day;
	visibleDays: readonly Day[];
	span: Span;
	setView(view: AgendaView): void;
	selectDay(day: Day): void;
	openDayView(day: Day): void;
	shiftPeriod(delta: 1 | -1): void;
}

function listVisibleDays(view: AgendaView, day: Day, weekStartsOn: Weekday): Day[] {
	if (view === "month") return daysOfMonth(monthOf(day));
	if (view === "week") return weekOf(day, weekStartsOn);
	return [day];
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
	const visibleDays = useMemo(
		() => listVisibleDays(view, selectedDay, weekStartsOn),
		[view, selectedDay, weekStartsOn],
	);

	const selectDay = (day: Day): void => setExplicitDay(day === today ? null : day);
	const openDayView = (day: Day): void => {
		selectDay(day);
		setView("day");
	};
	const shiftPeriod = (delta: number): void => {
		if (view === "month") selectDay(shiftDayByMonths(selectedDay, delta));
		else selectDay(shiftDay(selectedDay, delta * visibleDays.length));
	};

	if (request && request !== appliedRequest) {
		setAppliedRequest(request);
		openDayView(request.day);
	}

	const span = spanOfDays(visibleDays[0] ?? selectedDay, visibleDays.at(-1));
	return {
		view,
		today,
		selectedDay,
		visibleDays,
		span,
		setView,
		selectDay,
		openDayView,
		shiftPeriod,
	};
}
