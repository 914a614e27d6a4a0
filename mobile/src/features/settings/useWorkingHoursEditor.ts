import { listExcludedAppointments } from "@halfmoon/domain/calendar/hoursChange";
import { defaultOwnerSettings, type OpenHours, type Owner } from "@halfmoon/domain/records/owner";
import { validateRecord } from "@halfmoon/domain/records/validate";
import type { WeekdayHours } from "../../components/settings/WeekdayHoursPanel";
import { useText } from "../../context/LocaleContext";
import { useBook } from "../book/useBook";
import { type RecordEditor, useRecordEditor } from "../editing/useRecordEditor";
import { useConfirmAffectedAppointments } from "./useConfirmAffectedAppointments";

interface WorkingHoursDraft {
	defaultHours: OpenHours;
	weekHours: WeekdayHours[];
}

function toDraft(owner: Owner | undefined): WorkingHoursDraft {
	const { workStart, workEnd, weekHours } = owner ?? defaultOwnerSettings;
	return {
		defaultHours: { start: workStart, end: workEnd },
		weekHours: weekHours ?? Array<WeekdayHours>(7).fill(null),
	};
}

function toFields({
	defaultHours,
	weekHours,
}: WorkingHoursDraft): Pick<Owner, "workStart" | "workEnd" | "weekHours"> {
	return {
		workStart: defaultHours.start,
		workEnd: defaultHours.end,
		weekHours: weekHours.some(Boolean) ? weekHours : null,
	};
}

export function useWorkingHoursEditor(): RecordEditor<"owner", WorkingHoursDraft> {
	const t = useText();
	const book = useBook();
	const confirmAffectedAppointments = useConfirmAffectedAppointments();
	const editor = useRecordEditor({ kind: "owner", toDraft, toFields });

	const confirmExcludedAppointments = (): Promise<boolean> => {
		const edited = validateRecord("owner", { ...book.owner, ...toFields(editor.form.getValues()) });
		const appointments = edited.ok
			? listExcludedAppointments(book, edited.value, new Date().toISOString())
			: [];
		return confirmAffectedAppointments(appointments, {
			title: t("settings.outsideNewHours", { count: appointments.length }),
			label: t("settings.saveHours"),
		});
	};

	return {
		...editor,
		save: () =>
			editor.finish(async () => (await confirmExcludedAppointments()) && editor.commitDraft()),
	};
}
