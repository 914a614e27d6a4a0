import { toLocalDate } from "@halfmoon/domain/calendar/days";
import { minutesIn } from "@halfmoon/domain/calendar/interval";
import type { ReactNode } from "react";
import { useLocale } from "../../context/LocaleContext";
import type { AppointmentEditor } from "../../features/appointments/useAppointmentEditor";
import { useDraftPrice } from "../../features/appointments/useDraftPrice";
import { useDraftTime } from "../../features/appointments/useDraftTime";
import { useBook } from "../../features/book/useBook";
import { appendAssigneeName } from "../../features/team/memberName";
import { FooterTotal } from "./FooterTotal";

/** The draft's total price and time range, shown in the editor's footer. */
export function DraftSummary({ editor }: { editor: AppointmentEditor }): ReactNode {
	const { t, format } = useLocale();
	const book = useBook();
	const { span, query, clashingAppointment } = useDraftTime(editor);
	const priceText = useDraftPrice(editor);
	const times = minutesIn(span) > 0 ? format.times(span) : format.time(span.start);

	return (
		<FooterTotal
			amount={priceText}
			detail={`${clashingAppointment ? t("booking.clash") : format.date(toLocalDate(span.start))} · ${appendAssigneeName(t, book, query, times)}`}
			tone={clashingAppointment ? "error" : "muted"}
		/>
	);
}
