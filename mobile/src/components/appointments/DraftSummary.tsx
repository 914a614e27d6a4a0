import { toLocalDate } from "@halfmoon/domain/calendar/days";
import { minutesIn } from "@halfmoon/domain/calendar/interval";
import { memo, type ReactNode } from "react";
import { useLocale } from "../../context/LocaleContext";
import type { AppointmentEditor } from "../../features/appointments/useAppointmentEditor";
import { useDraftPrice } from "../../features/appointments/useDraftPrice";
import { useDraftTime } from "../../features/appointments/useDraftTime";
import { useBookSelector } from "../../features/book/useBook";
import { appendAssigneeName } from "../../features/team/memberName";
import { FooterTotal } from "./FooterTotal";

/** The draft's total price and time range, shown in the editor's footer. */
export const DraftSummary = memo(function DraftSummary({
	editor,
}: {
	editor: AppointmentEditor;
}): ReactNode {
	const { t, format } = useLocale();
	const { span, query, clashingAppointment } = useDraftTime(editor);
	const priceText = useDraftPrice(editor);
	const times = minutesIn(span) > 0 ? format.times(span) : format.time(span.start);
	const timesAndMember = useBookSelector((book) => appendAssigneeName(t, book, query, times));

	return (
		<FooterTotal
			amount={priceText}
			detail={`${clashingAppointment ? t("booking.clash") : format.date(toLocalDate(span.start))} · ${timesAndMember}`}
			tone={clashingAppointment ? "error" : "muted"}
		/>
	);
});
