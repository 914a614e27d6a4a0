import type { BookingError, BookingRequest } from "@halfmoon/domain/appointments/bookingRequest";
import type { Clash } from "@halfmoon/domain/appointments/clashes";
import { holdsSlot } from "@halfmoon/domain/appointments/lookup";
import { isLaterScheduledDate } from "@halfmoon/domain/appointments/series";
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
	getDefaultStartDay,
	parseAppointmentDraft,
} from "./appointmentDraft";
import { useCommitBooking } from "./useCommitBooking";
import { useDefaultStart } from "./useDefaultStart";
import { useDeleteAppointment } from "./useDeleteAppointment";

export interface AppointmentEditor extends DraftControls<AppointmentDraft> {
	id: string;
	/** The current stored version. Undefined for a new appointment. */
	stored: Appointment | undefined;
	pickStart(start: Instant): void;
	saveAppointment(): void;
	changeStatus(status: Status): void;
	/** Saves the draft, then opens a copy of the appointment `weeks` later. */
	rebookAppointment(weeks: number): void;
	confirmDelete(): void;
}

/** Scroll targets for validation and clash errors. */
export type EditorSection = "top" | "when";

/** False for the clashes that `useDraftTime` does not report, which need a dialog. */
function isClashShownInline(clash: Clash, id: string, stored: Appointment | undefined): boolean {
	if (clash.appointment.id !== id) return false;
	return (
		!stored || (holdsSlot(stored) && !isLaterScheduledDate(stored, clash.conflictingAppointment))
	);
}

export function useAppointmentEditor(
	params: AppointmentEditorParams,
	scrollToSection: (section: EditorSection) => void,
): AppointmentEditor {
	const { t, format } = useLocale();
	const { choose } = usePrompts();
	const navigation = useBookNavigation();
	const book = useBook();
	const commitBooking = useCommitBooking();
	const deleteAppointment = useDeleteAppointment();

	const [id] = useState(() => params.id ?? newId());
	const [originalRecord] = useState(() => book.appointments.get(id));
	const [initial] = useState(() =>
		originalRecord
			? createDraftFromAppointment(originalRecord, format)
			: createNewAppointmentDraft(book, params, format),
	);
	const draft = useDraft(initial);
	const pickStart = useDefaultStart(draft, getDefaultStartDay(params));
	const stored = originalRecord && (book.appointments.get(id) ?? originalRecord);

	const showInlineError = (planError: BookingError): boolean => {
		if (planError.kind === "invalid") {
			showFieldErrors(draft.form, planError.errors);
			if (planError.errors.clientId || planError.errors.services) scrollToSection("top");
			return true;
		}
		if (planError.kind === "clash" && isClashShownInline(planError.clash, id, stored)) {
			scrollToSection("when");
			return true;
		}
		return false;
	};

	const buildRequest = (status?: Status): BookingRequest => {
		const values = draft.form.getValues();
		const draftFields = parseAppointmentDraft(values, format.numberStyle);
		return {
			id,
			originalRecord,
			fields: originalRecord
				? changedFields(parseAppointmentDraft(initial, format.numberStyle), draftFields)
				: draftFields,
			status,
			newClient: values.newClient ?? undefined,
			repeat: values.repeat ?? undefined,
		};
	};

	const commitDraft = (status?: Status): Promise<boolean> =>
		commitBooking(buildRequest(status), {
			showInlineError,
			visibleDay: params.start ? toLocalDate(params.start) : params.day,
		});

	/** A status that frees the time saves the draft's other edits only if the user confirms them. */
	const commitStatus = async (status: Status): Promise<boolean> => {
		const { fields = {}, newClient, repeat } = buildRequest();
		const hasEdits = Object.keys(fields).length > 0 || Boolean(newClient ?? repeat);
		if (!hasEdits || holdsSlot({ status })) return commitDraft(status);

		const choice = await choose({
			title: t(status === "cancelled" ? "booking.cancelWithEdits" : "booking.noShowWithEdits"),
			message: t("booking.unsavedEditsHint"),
			dismissLabel: t("common.keepEditing"),
			choices: [
				{ value: "discard", label: t("booking.withoutEdits") },
				{ value: "save", label: t("booking.withEdits") },
			],
		});
		if (!choice) return false;
		return choice === "save" ? commitDraft(status) : commitBooking({ originalRecord, status });
	};

	return {
		...draft,
		id,
		stored,
		pickStart,
		saveAppointment: () => void draft.finish(commitDraft),
		changeStatus: (status) => void draft.finish(() => commitStatus(status)),
		rebookAppointment: (weeks) =>
			void draft.finish(commitDraft, () =>
				navigation.replace("AppointmentEditor", { rebook: { id, weeks } }),
			),
		confirmDelete: () => void draft.finish(async () => stored && deleteAppointment(stored)),
	};
}
