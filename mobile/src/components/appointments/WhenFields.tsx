import { minutesIn } from "@halfmoon/domain/calendar/interval";
import type { ReactNode } from "react";
import { useText } from "../../context/LocaleContext";
import type { AppointmentEditor } from "../../features/appointments/useAppointmentEditor";
import { useDraftTime } from "../../features/appointments/useDraftTime";
import { useBook } from "../../features/book/useBook";
import { FormProblem } from "../ui/FormText";
import { ErrorText } from "../ui/Text";
import { ClashingAppointmentCard } from "./AppointmentCard";
import { FreeTimes } from "./FreeTimes";
import { StartFields } from "./StartFields";

export function WhenFields({ editor }: { editor: AppointmentEditor }): ReactNode {
	const t = useText();
	const book = useBook();
	const { span, services, clashingAppointment } = useDraftTime(editor);

	return (
		<>
			<StartFields start={span.start} onChange={editor.pickStart} />
			<FormProblem form={editor.form} name="start" />
			{clashingAppointment && (
				<>
					<ErrorText>{t("booking.taken")}</ErrorText>
					<ClashingAppointmentCard appointment={clashingAppointment} />
				</>
			)}
			{minutesIn(span) > 0 && (
				<FreeTimes
					book={book}
					query={{ id: editor.id, start: span.start, minutes: minutesIn(span), services }}
					selected={span.start}
					onSelect={editor.pickStart}
				/>
			)}
		</>
	);
}
