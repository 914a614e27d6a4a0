import type { Planner } from "@halfmoon/domain/book/changes";
import { changedFields } from "@halfmoon/domain/book/edit";
import type { Day } from "@halfmoon/domain/calendar/days";
import {
	findPendingFirstDay,
	getLatestHours,
	getSalonHours,
	listExcludedAppointments,
	planHoursChange,
} from "@halfmoon/domain/calendar/hoursChange";
import type { OpenHours } from "@halfmoon/domain/records/owner";
import type { FieldErrors } from "@halfmoon/domain/records/problems";
import type { WeeklyHours } from "@halfmoon/domain/records/weeklyHours";
import { useState } from "react";
import type { WeekdayHours } from "../../components/settings/WeekdayHoursPanel";
import { useText } from "../../context/LocaleContext";
import { newId } from "../../services/ids";
import { useBook } from "../book/useBook";
import { useToday } from "../book/useNow";
import { type DraftControls, useDraft } from "../editing/useDraft";
import { useConfirmAffectedAppointments } from "./useConfirmAffectedAppointments";

interface WorkingHoursDraft {
	usesSalonHours: boolean;
	defaultHours: OpenHours;
	weekHours: WeekdayHours[];
	firstDay: Day;
}

interface WorkingHoursEditor extends DraftControls<WorkingHoursDraft> {
	save(): Promise<void>;
}

function toWeeklyHours({ defaultHours, weekHours }: WorkingHoursDraft): WeeklyHours {
	return {
		workStart: defaultHours.start,
		workEnd: defaultHours.end,
		weekHours: weekHours.some(Boolean) ? weekHours : null,
	};
}

/** Edits the hours of `memberId`, or the salon's if it is null. */
export function useWorkingHoursEditor(memberId: string | null): WorkingHoursEditor {
	const t = useText();
	const book = useBook();
	const today = useToday();
	const confirmAffectedAppointments = useConfirmAffectedAppointments();
	const [initial] = useState((): WorkingHoursDraft => {
		const latestHours = getLatestHours(book, memberId);
		const { workStart, workEnd, weekHours } = latestHours ?? getSalonHours(book);
		return {
			usesSalonHours: latestHours === null,
			defaultHours: { start: workStart, end: workEnd },
			weekHours: weekHours ?? Array<WeekdayHours>(7).fill(null),
			firstDay: findPendingFirstDay(book, memberId, today) ?? today,
		};
	});
	const draft = useDraft(initial);

	const planSave: Planner<FieldErrors> = (currentBook, context) => {
		const values = draft.form.getValues();
		const memberHours = values.usesSalonHours ? null : toWeeklyHours(values);
		const hours = memberId
			? memberHours
			: changedFields(toWeeklyHours(initial), toWeeklyHours(values));
		return planHoursChange(currentBook, context, { memberId, firstDay: values.firstDay, hours });
	};

	const confirmExcludedAppointments = (): Promise<boolean> => {
		const now = new Date().toISOString();
		const plan = planSave(book, { now, newId });
		const appointments = "error" in plan ? [] : listExcludedAppointments(book, plan, now);
		return confirmAffectedAppointments(appointments, {
			title: t("settings.outsideNewHours", { count: appointments.length }),
			label: t("settings.saveHours"),
		});
	};

	return {
		...draft,
		save: () =>
			draft.finish(async () => (await confirmExcludedAppointments()) && draft.commitPlan(planSave)),
	};
}
