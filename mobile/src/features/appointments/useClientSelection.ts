import { usualServicesOf } from "@halfmoon/domain/appointments/usualServices";
import { isSameValue } from "@halfmoon/domain/book/equality";
import { useCallback, useState } from "react";
import { useWatch } from "react-hook-form";
import { useBookReader } from "../book/useBook";
import { createDraftLine, type DraftLine } from "./appointmentDraft";
import type { AppointmentEditor } from "./useAppointmentEditor";

/** Selecting a client prefills their last visit's services, unless services were selected manually. */
export function useClientSelection({ form, set }: AppointmentEditor): {
	selectClient(clientId: string | null): void;
	areServicesPrefilled: boolean;
} {
	const readBook = useBookReader();
	const lines = useWatch({ control: form.control, name: "services" });
	const [prefilledLines, setPrefilledLines] = useState<DraftLine[]>([]);
	const areServicesPrefilled = lines.length > 0 && isSameValue(lines, prefilledLines);

	const selectClient = useCallback(
		(clientId: string | null): void => {
			set("clientId", clientId);
			const currentLines = form.getValues("services");
			if (currentLines.length > 0 && !isSameValue(currentLines, prefilledLines)) return;
			const clientLines = (clientId ? usualServicesOf(readBook(), clientId) : []).map((service) =>
				createDraftLine(service),
			);
			set("services", clientLines);
			setPrefilledLines(clientLines);
		},
		[form, set, readBook, prefilledLines],
	);
	return { selectClient, areServicesPrefilled };
}
