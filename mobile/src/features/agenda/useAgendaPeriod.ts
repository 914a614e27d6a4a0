import {
	type Day,
	daysFrom,
	daysOfMonth,
	firstDayOf,
	toYearMonth,
	shiftDay,
	shiftDayByMonths,
	getDaysSpan,
	type Weekday,
	weekOf,
} from "@halfmoon/domain/calendar/days";
import type { Interval } from "@halfmoon/domain/calendar/interval";
import { useMemo, useState } from "react";
import { useLocale } from "../../context/LocaleContext";
import type { AgendaRequest } from "../../navigation/routes";
import { useToday } from "../book/useNow";
import { type MemberFilter, useMemberFilter } from "./useMemberFilter";

export const agendaViews = ["day", "week", "month"] as const;
export type AgendaView = (typeof agendaViews)[number];

/** Identifies one day, week or month. */
export interface PageDates {
	view: AgendaView;
	firstDay: Day;
}

export interface AgendaPage extends PageDates {
	/** Null shows everyone. */
	memberId: string | null;
}

export interface AgendaPeriod extends AgendaPage, Pick<MemberFilter, "selectMember"> {
	today: Day;
	selectedDay: Day;
	visibleDays: readonly Day[];
	/** The three views of `selectedDay`, and the following period of this view. */
	nearbyPages: readonly AgendaPage[];
	/** The navigation request that opened this page, until the owner leaves it. */
	request: AgendaRequest | undefined;
	setView(view: AgendaView): void;
	selectDay(day: Day): void;
	openDayView(day: Day): void;
	shiftPeriod(delta: 1 | -1): void;
}

interface Selection {
	view: AgendaView;
	/** Null tracks today, so the selection advances at midnight. */
	day: Day | null;
	request?: AgendaRequest;
}

export function getPageKey({ view, firstDay }: PageDates): string {
	return `${view} ${firstDay}`;
}

export function listPageDays({ view, firstDay }: PageDates): Day[] {
	if (view === "month") return daysOfMonth(toYearMonth(firstDay));
	return daysFrom(firstDay, view === "week" ? 7 : 1);
}

function getPageDates(view: AgendaView, day: Day, weekStartsOn: Weekday): PageDates {
	if (view === "month") return { view, firstDay: firstDayOf(toYearMonth(day)) };
	if (view === "week") return { view, firstDay: weekOf(day, weekStartsOn)[0] ?? day };
	return { view, firstDay: day };
}

function shiftDayByPeriods(day: Day, view: AgendaView, delta: number): Day {
	if (view === "month") return shiftDayByMonths(day, delta);
	return shiftDay(day, view === "week" ? delta * 7 : delta);
}

function createSelection(view: AgendaView, day: Day, today: Day): Selection {
	return { view, day: day === today ? null : day };
}

/**
 * Holds the agenda's view, date and person. Each new `request` object opens its day for everyone.
 * The actions keep their identity across pages, so that a page change renders no preloaded page.
 */
export function useAgendaPeriod(request: AgendaRequest | undefined): AgendaPeriod {
	const { weekStartsOn } = useLocale();
	const today = useToday();
	const [selection, setSelection] = useState<Selection>({ view: "day", day: null });
	const [appliedRequest, setAppliedRequest] = useState<AgendaRequest>();
	const [appliedToday, setAppliedToday] = useState(today);
	const { memberIds, selectMember } = useMemberFilter();

	// The app can stay in memory for days, and must not open on a day that has since passed.
	if (today !== appliedToday) {
		setAppliedToday(today);
		if (selection.day && selection.day <= today) setSelection({ view: selection.view, day: null });
	}

	if (request && request !== appliedRequest) {
		setAppliedRequest(request);
		selectMember("day", null);
		setSelection({ ...createSelection("day", request.day, today), request });
	}

	const actions = useMemo(
		() => ({
			setView: (view: AgendaView) => setSelection(({ day }) => ({ view, day })),
			selectDay: (day: Day) => setSelection(({ view }) => createSelection(view, day, today)),
			openDayView: (day: Day) => setSelection(createSelection("day", day, today)),
			shiftPeriod: (delta: 1 | -1) =>
				setSelection(({ view, day }) =>
					createSelection(view, shiftDayByPeriods(day ?? today, view, delta), today),
				),
		}),
		[today],
	);

	return useMemo(() => {
		const { view } = selection;
		const selectedDay = selection.day ?? today;
		const getPage = (pageView: AgendaView, day: Day): AgendaPage => ({
			...getPageDates(pageView, day, weekStartsOn),
			memberId: memberIds[pageView],
		});
		const page = getPage(view, selectedDay);
		return {
			...page,
			...actions,
			selectMember,
			today,
			selectedDay,
			visibleDays: listPageDays(page),
			nearbyPages: [
				...agendaViews.map((nearbyView) => getPage(nearbyView, selectedDay)),
				getPage(view, shiftDayByPeriods(selectedDay, view, 1)),
			],
			request: selection.request,
		};
	}, [selection, today, weekStartsOn, actions, memberIds, selectMember]);
}

export function getPeriodSpan(page: PageDates): Interval {
	return getDaysSpan(page.firstDay, listPageDays(page).at(-1));
}
