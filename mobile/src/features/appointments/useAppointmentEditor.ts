import type { BookingError } from "@halfmoon/domain/appointments/booking";
import { changedFields } from "@halfmoon/domain/book/edit";
import { toLocalDate } from "@halfmoon/domain/calendar/days";
import type { Instant } from "@halfmoon/domain/calendar/interval";
import type { Appointment, Status } from "@halfmoon/domain/records/appointment";
import { useState } from "react";
import { useLocale } from "../../context/LocaleContext";
import { usePrompts } from "../../context/PromptContext";
import { type AppointmentEditorParams, useBookNavigation } from "../../navigation/routes";
import { newId } from "../../services/ids";
import { useBook } from "../book/useBook";
import { showFieldErrors } from "../editing/showFieldErrors";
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
	const [originalRecord] = useState(() => book.appointments.get(id));
	const [initial] = useState(() =>
		originalRecord
			? createDraftFromAppointment(originalRecord, format)
			: createNewAppointmentDraft(book, params),
	);
	const draft = useDraft(initial);
	const stored = originalRecord && (book.appointments.get(id) ?? originalRecord);

	const showInlineError = (planError: BookingError, status: Status | undefined): boolean => {
		if (planError.kind === "invalid") {
			showFieldErrors(draft.form, planError.errors);
			if (planError.errors.clientId || planError.errors.services) scrollToSection("top");
			return true;
		}
		// A cancelled or no-show draft renders no inline clash, so a blocked restore uses the dialog.
		if (planError.kind === "clash" && status !== "scheduled") {
			scrollToSection("when");
			return true;
		}
		return false;
	};

	const showBookedSnackbar = (start: Instant): void => {
		const day = toLocalDate(start);
		if (day === (params.start ? toLocalDate(params.start) : params.day)) return;
		notify(t("booking.booked", { when: format.dayAndTime(start) }), {
			label: t("booking.show"),
			onPress: () =>
				navigation.navigate("Tabs", { screen: "Agenda", params: { show: { day } } }, { pop: true }),
		});
	};

	const commitDraft = async (status?: Status): Promise<boolean> => {
		const values = draft.form.getValues();
		const draftFields = parseAppointmentDraft(values, format.numberStyle);
		const fields = originalRecord
			? changedFields(parseAppointmentDraft(initial, format.numberStyle), draftFields)
			: draftFields;
		const request = {
			id,
			originalRecord,
			fields,
			status,
			newClient: values.newClient ?? undefined,
			repeat: values.repeat ?? undefined,
		};
		const isSaved = await commitBooking(request, (planError) => showInlineError(planError, status));
		if (isSaved && !originalRecord) showBookedSnackbar(values.start);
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
