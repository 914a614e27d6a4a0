import { usualServicesOf } from "@halfmoon/domain/appointments/usualServices";
import { isSameValue } from "@halfmoon/domain/book/equality";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useBook } from "../book/useBook";
import { createDraftLine, type DraftLine } from "./appointmentDraft";
import type { AppointmentEditor } from "./useAppointmentEditor";

/** Selecting a client prefills their last visit's services, unless services were selected manually. */
export function useClientSelection({ form, set }: AppointmentEditor): {
	selectClient(clientId: string | null): void;
	areServicesPrefilled: boolean;
} {
	const book = useBook();
	const lines = useWatch({ control: form.control, name: "services" });
	const [prefilledLines, setPrefilledLines] = useState<DraftLine[]>([]);
	const areServicesPrefilled = lines.length > 0 && isSameValue(lines, prefilledLines);

	const selectClient = (clientId: string | null): void => {
		set("clientId", clientId);
		if (lines.length > 0 && !areServicesPrefilled) return;
		const clientLines = (clientId ? usualServicesOf(book, clientId) : []).map((service) =>
			createDraftLine(service),
		);
		set("services", clientLines);
		setPrefilledLines(clientLines);
	};
	return { selectClient, areServicesPrefilled };
}
