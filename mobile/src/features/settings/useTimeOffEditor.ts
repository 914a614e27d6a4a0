import { clockTimeAt } from "@halfmoon/domain/calendar/clock";
import { listWeekdaysFrom, type Day, getWeekday } from "@halfmoon/domain/calendar/days";
import { toSalonTime } from "@halfmoon/domain/calendar/salonTime";
import { listRepeatedWeekdays } from "@halfmoon/domain/calendar/weeklyTimeOff";
import { validateRecord } from "@halfmoon/domain/records/validate";
import type { OpenHours } from "@halfmoon/domain/records/owner";
import type { TimeOff } from "@halfmoon/domain/records/timeOff";
import { listCoveredAppointments } from "@halfmoon/domain/rescheduling/coveredAppointments";
import { useMemo } from "react";
import { useWatch } from "react-hook-form";
import { type BookRoutes, useBookNavigation } from "../../navigation/routes";
import { useBook, useBookPart } from "../book/useBook";
import { useNow, useToday } from "../book/useNow";
import { useRecordEditor, type RecordEditor } from "../editing/useRecordEditor";

const ALL_DAY_HOURS: OpenHours = { start: "00:00", end: "00:00" };
const DEFAULT_PARTIAL_HOURS: OpenHours = { start: "13:00", end: "14:00" };

interface TimeOffDraft {
	memberId: string | null;
	label: string;
	firstDay: Day;
	lastDay: Day;
	weekly: boolean;
	weekdays: number[];
	allDay: boolean;
	hours: OpenHours;
}

function toDraft(
	timeOff: TimeOff | undefined,
	today: Day,
	defaultMemberId: string | null,
): TimeOffDraft {
	const allDay = !timeOff || timeOff.startTime === timeOff.endTime;
	return {
		memberId: timeOff ? timeOff.memberId : defaultMemberId,
		label: timeOff?.label ?? "",
		firstDay: timeOff?.firstDay ?? today,
		lastDay: timeOff?.lastDay ?? timeOff?.firstDay ?? today,
		weekly: timeOff?.lastDay === null,
		weekdays: timeOff?.weekdays ?? listWeekdaysFrom(0),
		allDay,
		hours: allDay ? DEFAULT_PARTIAL_HOURS : { start: timeOff.startTime, end: timeOff.endTime },
	};
}

function toFields({
	memberId,
	label,
	firstDay,
	lastDay,
	weekly,
	weekdays,
	allDay,
	hours,
}: TimeOffDraft): Omit<TimeOff, "id" | "createdAt" | "updatedAt"> {
	const { start, end } = allDay ? ALL_DAY_HOURS : hours;
	return {
		memberId,
		label,
		firstDay,
		lastDay: weekly ? null : lastDay,
		weekdays: weekdays.length < 7 ? weekdays : null,
		startTime: start,
		endTime: end,
	};
}

/** How many appointments the draft would cover once saved. */
function useCoveredCount({
	id,
	form,
	originalRecord,
}: RecordEditor<"timeOff", TimeOffDraft>): number {
	const book = useBook();
	const now = useNow();
	const today = useToday();
	// Without the label, so that typing it does not count again.
	const fields = useWatch({
		control: form.control,
		compute: (draft) => toFields({ ...draft, label: "" }),
	});
	return useMemo(() => {
		const result = validateRecord("timeOff", {
			createdAt: now,
			...originalRecord,
			...fields,
			id,
			updatedAt: now,
		});
		return result.ok ? listCoveredAppointments(book, today, [result.value]).length : 0;
	}, [book, fields, id, now, originalRecord, today]);
}

export interface TimeOffEditor extends RecordEditor<"timeOff", TimeOffDraft> {
	coveredCount: number;
	setWholeDay(day: Day): void;
	/** Starts now if `day` is today at the salon. */
	setRestOfDay(day: Day): void;
	setFirstDay(day: Day): void;
	setWeekly(isWeekly: boolean): void;
}

export function useTimeOffEditor(params: BookRoutes["TimeOffEditor"]): TimeOffEditor {
	const navigation = useBookNavigation();
	const owner = useBookPart("owner");
	const today = useToday();
	const editor = useRecordEditor({
		kind: "timeOff",
		id: params.id,
		toDraft: (timeOff) => toDraft(timeOff, params.day ?? today, params.memberId ?? null),
		toFields,
	});
	const coveredCount = useCoveredCount(editor);

	// A single day, or a single weekday, moves with the first day.
	const setFirstDay = (day: Day): void => {
		const { firstDay, lastDay, weekly, weekdays } = editor.form.getValues();
		editor.set("firstDay", day);
		editor.set("lastDay", lastDay === firstDay || lastDay < day ? day : lastDay);
		if (weekly && weekdays.length === 1 && weekdays[0] === getWeekday(firstDay))
			editor.set("weekdays", [getWeekday(day)]);
	};

	const setWeekly = (isWeekly: boolean): void => {
		const { firstDay, lastDay } = editor.form.getValues();
		editor.set("weekly", isWeekly);
		editor.set(
			"weekdays",
			isWeekly ? listRepeatedWeekdays(firstDay, lastDay) : listWeekdaysFrom(0),
		);
	};

	const setWholeDay = (day: Day): void => {
		setWeekly(false);
		editor.set("firstDay", day);
		editor.set("lastDay", day);
		editor.set("allDay", true);
	};

	const setRestOfDay = (day: Day): void => {
		const salonNow = toSalonTime(owner, new Date().toISOString());
		const start =
			day === salonNow.day ? clockTimeAt(salonNow.minutes) : DEFAULT_PARTIAL_HOURS.start;
		setWholeDay(day);
		editor.set("allDay", false);
		editor.set("hours", { start, end: ALL_DAY_HOURS.end });
	};

	const leaveEditor = (): void => {
		if (coveredCount > 0)
			navigation.replace("FollowUpList", { kind: "covered", timeOffId: editor.id });
		else navigation.goBack();
	};

	return {
		...editor,
		coveredCount,
		setWholeDay,
		setRestOfDay,
		setFirstDay,
		setWeekly,
		save: () => editor.finish(editor.commitDraft, leaveEditor),
	};
}
