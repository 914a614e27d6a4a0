import type { BookingRefusal } from "@halfmoon/domain/appointments/booking";
import { changedFields } from "@halfmoon/domain/book/edit";
import { dayOf } from "@halfmoon/domain/calendar/days";
import type { Instant } from "@halfmoon/domain/calendar/span";
import type { Appointment, Status } from "@halfmoon/domain/records/appointment";
import { useState } from "react";
import { useLocale } from "../../context/LocaleContext";
import { usePrompts } from "../../context/PromptContext";
import { type AppointmentEditorParams, useBookNavigation } from "../../navigation/routes";
import { newId } from "../../services/ids";
import { useBook } from "../book/useBook";
import { showProblems } from "../editing/showProblems";
import { type DraftControls, useDraft } from "../editing/useDraft";
import {
	type AppointmentDraft,
	createDraftFromAppointment,
	createNewAppointmentDraft,
	parseAppointmentDraft,
} from "./appointmentDraft";
import { useCommitBooking } from "./useCommitBooking";
import { useDeleteAppointment } from "./useDeleteAppointment";

export interface AppointmentEditor extends DraftControls<AppointmentDraft> {
	id: string;
	/** The current stored version. Undefined for a new appointment. */
	stored: Appointment | undefined;
	saveAppointment(status?: Status): void;
	rebookAppointment(weeks: number): void;
	confirmDelete(): void;
}

/** Scroll targets for validation and clash errors. */
export type EditorSection = "top" | "when";

export function useAppointmentEditor(
	params: AppointmentEditorParams,
	scrollToSection: (section: EditorSection) => void,
): AppointmentEditor {
	const { t, format } = useLocale();
	const { notify } = usePrompts();
	const navigation = useBookNavigation();
	const book = useBook();
	const commitBooking = useCommitBooking();
	const deleteAppointment = useDeleteAppointment();

	const [id] = useState(() => params.id ?? newId());
	const [opened] = useState(() => book.appointments.get(id));
	const [initial] = useState(() =>
		opened ? createDraftFromAppointment(opened, format) : createNewAppointmentDraft(book, params),
	);
	const draft = useDraft(initial);
	const stored = opened && (book.appointments.get(id) ?? opened);

	const showInlineError = (refusal: BookingRefusal, status: Status | undefined): boolean => {
		if (refusal.kind === "invalid") {
			showProblems(draft.form, refusal.problems);
			if (refusal.problems.clientId || refusal.problems.services) scrollToSection("top");
			return true;
		}
		// A cancelled or no-show draft renders no inline clash, so a blocked restore uses the dialog.
		if (refusal.kind === "clash" && status !== "scheduled") {
			scrollToSection("when");
			return true;
		}
		return false;
	};

	const showBookedSnackbar = (start: Instant): void => {
		const day = dayOf(start);
		if (day === (params.start ? dayOf(params.start) : params.day)) return;
		notify(t("booking.booked", { when: format.dayAndTime(start) }), {
			label: t("booking.show"),
			onPress: () =>
				navigation.navigate("Tabs", { screen: "Agenda", params: { show: { day } } }, { pop: true }),
		});
	};

	const commitDraft = async (status?: Status): Promise<boolean> => {
		const values = draft.form.getValues();
		const draftFields = parseAppointmentDraft(values, format.numberStyle);
		const fields = opened
			? changedFields(parseAppointmentDraft(initial, format.numberStyle), draftFields)
			: draftFields;
		const request = {
			id,
			opened,
			fields,
			status,
			newClient: values.newClient ?? undefined,
			repeat: values.repeat ?? undefined,
		};
		const isSaved = await commitBooking(request, (refusal) => showInlineError(refusal, status));
		if (isSaved && !opened) showBookedSnackbar(values.start);
		return isSaved;
	};

	return {
		...draft,
		id,
		stored,
		saveAppointment: (status) => void draft.finish(() => commitDraft(status)),
		rebookAppointment: (weeks) =>
			void draft.finish(commitDraft, () =>
				navigation.replace("AppointmentEditor", { rebook: { id, weeks } }),
			),
		confirmDelete: () => void draft.finish(async () => stored && deleteAppointment(stored)),
	};
}
