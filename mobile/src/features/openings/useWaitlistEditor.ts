import { usualServicesOf } from "@halfmoon/domain/appointments/usualServices";
import { createRemoveChange } from "@halfmoon/domain/book/changes";
import { planEdit, type Fields } from "@halfmoon/domain/book/edit";
import { toLocalDate } from "@halfmoon/domain/calendar/days";
import { includeNewClient, type NewClient } from "@halfmoon/domain/clients/newClient";
import type { TimePreferences } from "@halfmoon/domain/openings/timeSearch";
import type { Appointment } from "@halfmoon/domain/records/appointment";
import { getMemberId } from "@halfmoon/domain/records/teamMember";
import type { WaitlistEntry } from "@halfmoon/domain/records/waitlistEntry";
import { useState } from "react";
import { useLocale } from "../../context/LocaleContext";
import { usePrompts } from "../../context/PromptContext";
import type { BookRoutes } from "../../navigation/routes";
import { useUndoSnackbar } from "../appointments/useUndoSnackbar";
import { useBook } from "../book/useBook";
import { useToday } from "../book/useNow";
import { getClientName } from "../clients/clientName";
import { useRecordEditor, type RecordEditor } from "../editing/useRecordEditor";
import { createOpenPreferences, getPeriods } from "./periods";

interface WaitlistDraft {
	clientId: string | null;
	newClient: NewClient | null;
	serviceIds: string[];
	preferences: TimePreferences;
}

interface WaitlistEditor extends RecordEditor<"waitlistEntries", WaitlistDraft> {
	/** The appointment that the client would like sooner. */
	appointment: Appointment | undefined;
	selectClient(clientId: string | null, newClient: NewClient | null): void;
	removeEntry(): Promise<void>;
}

function toEntryDraft(entry: WaitlistEntry, defaults: TimePreferences): WaitlistDraft {
	const { clientId, serviceIds, memberId, firstDay, weekdays, startTime, endTime } = entry;
	const lastDay = entry.lastDay ?? defaults.lastDay;
	return {
		clientId,
		newClient: null,
		serviceIds: serviceIds ?? [],
		preferences: { memberId, firstDay, lastDay, weekdays, startTime, endTime },
	};
}

function getSoonerFields({ id, clientId }: Appointment): Fields<"waitlistEntries"> {
	return { clientId, appointmentId: id, serviceIds: null, lastDay: null };
}

export function useWaitlistEditor(params: BookRoutes["WaitlistEditor"]): WaitlistEditor {
	const { t, weekStartsOn } = useLocale();
	const book = useBook();
	const today = useToday();
	const { notify } = usePrompts();
	const showUndoSnackbar = useUndoSnackbar();
	const [appointment] = useState(() =>
		params.appointmentId ? book.appointments.get(params.appointmentId) : undefined,
	);

	const defaults: TimePreferences = {
		...createOpenPreferences(getPeriods(today, weekStartsOn).fourWeeks),
		...(appointment && {
			lastDay: toLocalDate(appointment.start),
			memberId: getMemberId(appointment),
		}),
		...params.preferences,
	};
	const newDraft: WaitlistDraft = {
		clientId: null,
		newClient: null,
		serviceIds: params.serviceIds ?? [],
		preferences: defaults,
	};

	const editor: RecordEditor<"waitlistEntries", WaitlistDraft> = useRecordEditor({
		kind: "waitlistEntries",
		id: params.id,
		toDraft: (entry) => (entry ? toEntryDraft(entry, defaults) : newDraft),
		toFields: ({ clientId, serviceIds, preferences }) => ({ clientId, serviceIds, ...preferences }),
		plan: (currentBook, context, edit) => {
			const newClient = editor.form.getValues("newClient");
			if (!newClient) return planEdit(currentBook, context, edit);
			const planner = includeNewClient((extended) => planEdit(extended, context, edit), newClient);
			return planner(currentBook, context);
		},
	});
	const { id, form, set, finish, commitDraft, commitPlan } = editor;

	const getDraftClientName = (): string => {
		const { clientId, newClient } = form.getValues();
		return newClient?.name ?? getClientName(t, book, appointment?.clientId ?? clientId ?? "");
	};

	const selectClient: WaitlistEditor["selectClient"] = (clientId, newClient) => {
		set("clientId", clientId);
		set("newClient", newClient);
		if (!clientId || form.getValues("serviceIds").length > 0) return;
		const usualServiceIds = usualServicesOf(book, clientId).map((service) => service.id);
		set("serviceIds", usualServiceIds);
	};

	const saveEntry = async (): Promise<boolean> => {
		const isSaved = await commitDraft(appointment && getSoonerFields(appointment));
		if (isSaved && !editor.originalRecord)
			notify(t("openings.added", { name: getDraftClientName() }));
		return isSaved;
	};

	const commitRemoval = (): Promise<boolean> =>
		commitPlan(
			() => [createRemoveChange("waitlistEntries", id)],
			(undo) => showUndoSnackbar(t("openings.removed", { name: getDraftClientName() }), undo),
		);

	return {
		...editor,
		appointment,
		selectClient,
		save: () => finish(saveEntry),
		removeEntry: () => finish(commitRemoval),
	};
}
