import { memo, type ReactNode } from "react";
import type { UseFormReturn } from "react-hook-form";
import { useText } from "../../context/LocaleContext";
import type { AppointmentDraft } from "../../features/appointments/appointmentDraft";
import { FormText } from "../ui/FormText";
import { Panel } from "../ui/Panel";

export const PriceAndNotesPanel = memo(function PriceAndNotesPanel({
	form,
}: {
	form: UseFormReturn<AppointmentDraft>;
}): ReactNode {
	const t = useText();
	return (
		<Panel>
			<FormText form={form} name="priceCents" kind="decimal" label={t("booking.customPrice")} />
			<FormText form={form} name="notes" kind="paragraphs" label={t("common.notes")} />
		</Panel>
	);
});
