import { coveredBy } from "@halfmoon/domain/calendar/availability";
import { listWeekdaysFrom, type Day, weekdayOf } from "@halfmoon/domain/calendar/days";
import { listRepeatedWeekdays } from "@halfmoon/domain/calendar/weeklyTimeOff";
import { validateRecord } from "@halfmoon/domain/records/validate";
import type { OpenHours } from "@halfmoon/domain/records/owner";
import type { TimeOff } from "@halfmoon/domain/records/timeOff";
import { useText } from "../../context/LocaleContext";
import type { BookRoutes } from "../../navigation/routes";
import { useBook } from "../book/useBook";
import { useToday } from "../book/useNow";
import { useRecordEditor, type RecordEditor } from "../editing/useRecordEditor";
import { useConfirmAffectedAppointments } from "./useConfirmAffectedAppointments";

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
}: TimeOffDraft): Omit<TimeOff, "id" | "updatedAt"> {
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

interface TimeOffEditor extends RecordEditor<"timeOff", TimeOffDraft> {
	setFirstDay(day: Day): void;
	setWeekly(isWeekly: boolean): void;
}

export function useTimeOffEditor({ id, memberId }: BookRoutes["TimeOffEditor"]): TimeOffEditor {
	const t = useText();
	const confirmAffectedAppointments = useConfirmAffectedAppointments();
	const book = useBook();
	const today = useToday();
	const editor = useRecordEditor({
		kind: "timeOff",
		id,
		toDraft: (timeOff) => toDraft(timeOff, today, memberId ?? null),
		toFields,
	});

	// A single day, or a single weekday, moves with the first day.
	const setFirstDay = (day: Day): void => {
		const { firstDay, lastDay, weekly, weekdays } = editor.form.getValues();
		editor.set("firstDay", day);
		editor.set("lastDay", lastDay === firstDay || lastDay < day ? day : lastDay);
		if (weekly && weekdays.length === 1 && weekdays[0] === weekdayOf(firstDay))
			editor.set("weekdays", [weekdayOf(day)]);
	};

	const setWeekly = (isWeekly: boolean): void => {
		const { firstDay, lastDay } = editor.form.getValues();
		editor.set("weekly", isWeekly);
		editor.set(
			"weekdays",
			isWeekly ? listRepeatedWeekdays(firstDay, lastDay) : listWeekdaysFrom(0),
		);
	};

	const confirmCoveredAppointments = (): Promise<boolean> => {
		const checked = validateRecord("timeOff", {
			...toFields(editor.form.getValues()),
			id: editor.id,
			updatedAt: new Date().toISOString(),
		});
		const coveredAppointments = checked.ok ? coveredBy(checked.value, book) : [];
		return confirmAffectedAppointments(coveredAppointments, {
			title: t("settings.covers", { count: coveredAppointments.length }),
			label: t("settings.saveTimeOff"),
		});
	};

	return {
		...editor,
		setFirstDay,
		setWeekly,
		save: () =>
			editor.finish(async () => (await confirmCoveredAppointments()) && editor.commitDraft()),
	};
}
