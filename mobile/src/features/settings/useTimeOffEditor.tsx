import { coveredBy } from "@halfmoon/domain/calendar/availability";
import { listWeekdaysFrom, type Day } from "@halfmoon/domain/calendar/days";
import { validateRecord } from "@halfmoon/domain/records/validate";
import type { OpenHours } from "@halfmoon/domain/records/owner";
import type { TimeOff } from "@halfmoon/domain/records/timeOff";
import { FigureRow } from "../../components/ui/Figures";
import { useLocale } from "../../context/LocaleContext";
import { usePrompts } from "../../context/PromptContext";
import { useBook } from "../book/useBook";
import { useToday } from "../book/useNow";
import { getClientName } from "../clients/clientName";
import { useRecordEditor, type RecordEditor } from "../editing/useRecordEditor";

const ALL_DAY_HOURS: OpenHours = { start: "00:00", end: "00:00" };
const DEFAULT_PARTIAL_HOURS: OpenHours = { start: "13:00", end: "14:00" };

interface TimeOffDraft {
	label: string;
	firstDay: Day;
	lastDay: Day;
	weekly: boolean;
	weekdays: number[];
	allDay: boolean;
	hours: OpenHours;
}

function toDraft(timeOff: TimeOff | undefined, today: Day): TimeOffDraft {
	const allDay = !timeOff || timeOff.startTime === timeOff.endTime;
	return {
		label: timeOff?.label ?? "",
		firstDay: timeOff?.firstDay ?? today,
		lastDay: timeOff?.lastDay ?? today,
		weekly: timeOff?.lastDay === null,
		weekdays: timeOff?.weekdays ?? listWeekdaysFrom(0),
		allDay,
		hours: allDay ? DEFAULT_PARTIAL_HOURS : { start: timeOff.startTime, end: timeOff.endTime },
	};
}

function toFields({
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
		label,
		firstDay,
		lastDay: weekly ? null : lastDay,
		weekdays: weekdays.length < 7 ? weekdays : null,
		startTime: start,
		endTime: end,
	};
}

export function useTimeOffEditor(id: string | undefined): RecordEditor<"timeOff", TimeOffDraft> {
	const { t, format } = useLocale();
	const { confirm } = usePrompts();
	const book = useBook();
	const today = useToday();
	const editor = useRecordEditor({
		kind: "timeOff",
		id,
		toDraft: (timeOff) => toDraft(timeOff, today),
		toFields,
	});

	const confirmCoveredAppointments = async (): Promise<boolean> => {
		const checked = validateRecord("timeOff", {
			...toFields(editor.form.getValues()),
			id: editor.id,
			updatedAt: new Date().toISOString(),
		});
		const coveredAppointments = checked.ok ? coveredBy(checked.value, book) : [];
		const detail = coveredAppointments.map((appointment) => (
			<FigureRow
				key={appointment.id}
				label={getClientName(t, book, appointment.clientId)}
				value={format.dayAndTime(appointment.start)}
			/>
		));
		return (
			coveredAppointments.length === 0 ||
			confirm({
				title: t("settings.covers", { count: coveredAppointments.length }),
				message: t("settings.coversHint"),
				detail,
				label: t("settings.saveTimeOff"),
			})
		);
	};

	return {
		...editor,
		save: () =>
			editor.finish(async () => (await confirmCoveredAppointments()) && editor.commitDraft()),
	};
}
