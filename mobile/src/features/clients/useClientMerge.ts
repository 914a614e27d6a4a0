import { listClientAppointments } from "@halfmoon/domain/appointments/lookup";
import {
	combineClients,
	type NoteLineFormatter,
} from "@halfmoon/domain/clientMerges/clientDetails";
import { planClientMerge } from "@halfmoon/domain/clientMerges/planMerge";
import type { Client } from "@halfmoon/domain/records/client";
import { useState } from "react";
import { useLocale } from "../../context/LocaleContext";
import { usePrompts } from "../../context/PromptContext";
import { useBookNavigation } from "../../navigation/routes";
import { useUndoSnackbar } from "../appointments/useUndoSnackbar";
import { useBookPart } from "../book/useBook";
import { useCommit } from "../editing/useCommit";
import { useSingleFlight } from "../editing/useSingleFlight";

export type ClientPair = readonly [Client, Client];

interface ClientMergeControls {
	/** The client as the merge will leave her. */
	mergedClient: Client;
	setKeptId(id: string): void;
	mergeClients(): void;
}

/** At first it keeps the client with more appointments. */
export function useClientMerge([first, second]: ClientPair): ClientMergeControls {
	const { t, format } = useLocale();
	const appointments = useBookPart("appointments");
	const { showDialog } = usePrompts();
	const navigation = useBookNavigation();
	const commit = useCommit();
	const showUndoSnackbar = useUndoSnackbar();
	const runSingleFlight = useSingleFlight();

	const countAppointments = ({ id }: Client): number =>
		listClientAppointments(appointments, id).length;
	const [keptId, setKeptId] = useState(() =>
		countAppointments(second) > countAppointments(first) ? second.id : first.id,
	);
	const [kept, duplicate] = keptId === first.id ? [first, second] : [second, first];

	const formatNoteLine: NoteLineFormatter = (field, value) =>
		t(`clientMerge.noteLines.${field}`, {
			value: field === "birthday" ? format.birthday(value) : value,
		});

	const commitMerge = async (): Promise<void> => {
		const request = { clientId: kept.id, duplicateId: duplicate.id, formatNoteLine };
		const outcome = await commit((book, context) => planClientMerge(book, context, request));
		if (!outcome) return;
		if (!outcome.ok) {
			const message = t(`clientMerge.errors.${outcome.error}`);
			return showDialog({ title: t("common.notSaved"), message });
		}
		navigation.goBack();
		if (outcome.undo.length > 0)
			showUndoSnackbar(t("clientMerge.merged", { name: kept.name }), outcome.undo);
	};

	return {
		mergedClient: combineClients(kept, duplicate, formatNoteLine),
		setKeptId,
		mergeClients: () => void runSingleFlight(commitMerge),
	};
}
