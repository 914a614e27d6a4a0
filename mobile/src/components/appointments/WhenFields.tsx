import { type ComponentProps, memo, type ReactNode } from "react";
import { useLocale } from "../../context/LocaleContext";
import type { AppointmentEditor } from "../../features/appointments/useAppointmentEditor";
import { useDraftTime } from "../../features/appointments/useDraftTime";
import { useBook, useBookPart } from "../../features/book/useBook";
import { describeSalonTime } from "../../features/settings/describeSalonTime";
import { FormProblem } from "../ui/FormText";
import { ErrorText, Text } from "../ui/Text";
import { ClashingAppointmentCard } from "./AppointmentCard";
import { FreeTimes } from "./FreeTimes";
import { StartFields } from "./StartFields";
import { TeamFreeTimes } from "./TeamFreeTimes";

function CurrentFreeTimes(props: Omit<ComponentProps<typeof FreeTimes>, "book">): ReactNode {
	return <FreeTimes {...props} book={useBook()} />;
}

interface WhenFieldsProps {
	editor: AppointmentEditor;
	/** Offers the whole team's free times in place of one person's. */
	isAnyone?: boolean;
}

export const WhenFields = memo(function WhenFields({
	editor,
	isAnyone,
}: WhenFieldsProps): ReactNode {
	const locale = useLocale();
	const { t } = locale;
	const owner = useBookPart("owner");
	const { span, query, clashingAppointment } = useDraftTime(editor);
	const salonTime = describeSalonTime(locale, owner, span.start);
	const freeTimes = isAnyone ? (
		<TeamFreeTimes query={query} onSelect={editor.pickSlot} />
	) : (
		<CurrentFreeTimes query={query} selected={span.start} onSelect={editor.pickStart} />
	);

	return (
		<>
			<StartFields start={span.start} onChange={editor.pickStart} />
			{salonTime ? (
				<Text variant="label" tone="goldText">
					{salonTime}
				</Text>
			) : null}
			<FormProblem form={editor.form} name="start" />
			{clashingAppointment && (
				<>
					<ErrorText>{t("booking.taken")}</ErrorText>
					<ClashingAppointmentCard appointment={clashingAppointment} />
				</>
			)}
			{query.minutes > 0 && freeTimes}
		</>
	);
});
