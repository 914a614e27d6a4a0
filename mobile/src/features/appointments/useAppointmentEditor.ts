import type { BookingError, BookingRequest } from "@halfmoon/domain/appointments/bookingRequest";
import type { Clash } from "@halfmoon/domain/appointments/clashes";
import type { MemberStart } from "@halfmoon/domain/appointments/freeTimes";
import { holdsSlot } from "@halfmoon/domain/appointments/lookup";
import { isLaterScheduledDate } from "@halfmoon/domain/appointments/series";
import { changedFields } from "@halfmoon/domain/book/edit";
import { isSameValue } from "@halfmoon/domain/book/equality";
import { toLocalDate, type Day } from "@halfmoon/domain/calendar/days";
import type { Instant } from "@halfmoon/domain/calendar/interval";
import type { Appointment, Status } from "@halfmoon/domain/records/appointment";
import { useLayoutEffect, useMemo, useState } from "react";
import { useLocale } from "../../context/LocaleContext";
import { usePrompts } from "../../context/PromptContext";
import type { AppointmentEditorParams } from "../../navigation/routes";
import { newId } from "../../services/ids";
import { useBookReader } from "../book/useBook";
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
import { useDefaultMember } from "./useDefaultMember";
import { useDefaultStart } from "./useDefaultStart";

/** What the fields need. It keeps its identity while `stored` does, so that they can be memoized. */
export interface AppointmentEditor extends Pick<DraftControls<AppointmentDraft>, "form" | "set"> {
	id: string;
	/** The current stored version. Undefined for a new appointment. */
	stored: Appointment | undefined;
	pickStart(start: Instant): void;
	pickMember(memberId: string): void;
	pickSlot(slot: MemberStart): void;
}

interface AppointmentEditorControls extends Pick<DraftControls<AppointmentDraft>, "finish"> {
	editor: AppointmentEditor;
	/** These two resolve to true if saved. Pass them to `finish`. */
	commitDraft(): Promise<boolean>;
	commitStatus(status: Status): Promise<boolean>;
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

/** The day of the agenda that opened the editor. Find a time, which sets `serviceIds`, has none. */
function getAgendaDay({ start, day, serviceIds }: AppointmentEditorParams): Day | undefined {
	if (serviceIds) return undefined;
	return start ? toLocalDate(start) : day;
}

interface AppointmentEditorOptions {
	/** The appointment to edit. Without it, `params` describe a new one. */
	stored?: Appointment;
	params?: AppointmentEditorParams;
	scrollToSection(section: EditorSection): void;
}

export function useAppointmentEditor({
	stored,
	params = {},
	scrollToSection,
}: AppointmentEditorOptions): AppointmentEditorControls {
	const { t, format } = useLocale();
	const { choose } = usePrompts();
	const readBook = useBookReader();
	const commitBooking = useCommitBooking();

	const [id] = useState(() => stored?.id ?? newId());
	const [{ originalRecord, initial }, setBaseline] = useState(() => ({
		originalRecord: stored,
		initial: stored
			? createDraftFromAppointment(stored, format)
			: createNewAppointmentDraft(readBook(), params, format),
	}));
	const draft = useDraft(initial);
	const { form, set, finish } = draft;

	// An unedited draft follows `stored`, which a sync or an Undo can change while it is open.
	if (stored && stored !== originalRecord && !form.formState.isDirty)
		setBaseline({ originalRecord: stored, initial: createDraftFromAppointment(stored, format) });
	useLayoutEffect(() => {
		if (!isSameValue(form.formState.defaultValues, initial)) form.reset(initial);
	}, [form, initial]);

	const defaultDay = stored ? null : getDefaultStartDay(params);
	const pickMember = useDefaultMember(draft, params.memberId ? null : defaultDay);
	const pickStart = useDefaultStart(draft, defaultDay);
	const editor = useMemo((): AppointmentEditor => {
		const pickSlot = ({ memberId, start }: MemberStart): void => {
			pickStart(start);
			pickMember(memberId);
		};
		return { form, set, id, stored, pickStart, pickMember, pickSlot };
	}, [form, set, id, stored, pickStart, pickMember]);

	const showInlineError = (planError: BookingError): boolean => {
		if (planError.kind === "invalid") {
			showFieldErrors(form, planError.errors);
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
		const values = form.getValues();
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
			// A snackbar would cover the checkout that follows.
			isSilent: status === "completed",
			visibleDay: getAgendaDay(params),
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

	return { editor, finish, commitDraft, commitStatus };
}
