import { namesOfLines } from "@halfmoon/domain/appointments/lines";
import { isScheduled } from "@halfmoon/domain/appointments/lookup";
import { toLocalDate } from "@halfmoon/domain/calendar/days";
import { minutesIn } from "@halfmoon/domain/calendar/interval";
import { listDeposits } from "@halfmoon/domain/payments/deposits";
import type { Appointment } from "@halfmoon/domain/records/appointment";
import { hasTeam } from "@halfmoon/domain/team/members";
import { memo, type ReactNode } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { useLocale } from "../../context/LocaleContext";
import type { AppointmentEditor } from "../../features/appointments/useAppointmentEditor";
import { useDraftPrice } from "../../features/appointments/useDraftPrice";
import { useDraftTime } from "../../features/appointments/useDraftTime";
import { useBook } from "../../features/book/useBook";
import { describeSalonTime } from "../../features/settings/describeSalonTime";
import { getAssigneeName } from "../../features/team/memberName";
import { FormText } from "../ui/FormText";
import { Panel } from "../ui/Panel";
import { RowGroup } from "../ui/Rows";
import { DepositRow } from "./DepositRow";
import { ExpandableRow } from "./ExpandableRow";
import { MemberFields } from "./MemberFields";
import { RepeatFields } from "./RepeatFields";
import { ServiceFields } from "./ServiceFields";
import { WhenFields } from "./WhenFields";

interface SummaryRowsProps {
	editor: AppointmentEditor;
	appointment: Appointment;
}

export const SummaryRows = memo(function SummaryRows({
	editor,
	appointment,
}: SummaryRowsProps): ReactNode {
	const locale = useLocale();
	const { t, format } = locale;
	const book = useBook();
	const { form } = editor;
	const { errors } = useFormState({ control: form.control });
	const [clientId, notes] = useWatch({ control: form.control, name: ["clientId", "notes"] });
	const { span, services, query, clashingAppointment } = useDraftTime(editor);
	const priceText = useDraftPrice(editor);

	const { seriesId, seriesEveryWeeks } = appointment;
	const deposits = listDeposits(book, appointment);
	const canAddDeposit =
		isScheduled(appointment) &&
		clientId === appointment.clientId &&
		Boolean(book.clients.get(clientId));
	const times = minutesIn(span) > 0 ? format.times(span) : format.time(span.start);
	const timeDetails = [
		times,
		describeSalonTime(locale, book.owner, span.start),
		seriesEveryWeeks && t("booking.repeats", { count: seriesEveryWeeks }),
	];

	return (
		<Panel>
			<RowGroup>
				<ExpandableRow
					groupLabel={t("booking.when")}
					icon="time-outline"
					label={format.dayTitle(toLocalDate(span.start))}
					detail={timeDetails.filter(Boolean).join(" · ")}
					hasError={Boolean(errors.start ?? clashingAppointment)}
				>
					<WhenFields editor={editor} />
					{isScheduled(appointment) && !seriesId && <RepeatFields editor={editor} />}
				</ExpandableRow>
				{(hasTeam(book) || appointment.memberId !== null) && (
					<ExpandableRow
						groupLabel={t("team.with")}
						icon="person-outline"
						label={t("team.withName", { name: getAssigneeName(t, book, query) })}
					>
						<MemberFields editor={editor} />
					</ExpandableRow>
				)}
				<ExpandableRow
					groupLabel={t("booking.services")}
					icon="color-palette-outline"
					label={namesOfLines(services) || t("booking.services")}
					detail={t("common.minutes", { count: minutesIn(span) })}
					figure={priceText}
					hasError={Boolean(errors.services ?? errors.priceCents)}
				>
					<ServiceFields editor={editor} />
					<FormText form={form} name="priceCents" kind="decimal" label={t("booking.customPrice")} />
				</ExpandableRow>
				{(canAddDeposit || deposits.length > 0) && (
					<DepositRow appointment={appointment} deposits={deposits} />
				)}
				<ExpandableRow
					groupLabel={t("common.notes")}
					icon="document-text-outline"
					label={t("common.notes")}
					collapsedDetail={notes}
					hasError={Boolean(errors.notes)}
				>
					<FormText
						autoFocus
						form={form}
						name="notes"
						kind="paragraphs"
						label={t("common.notes")}
					/>
				</ExpandableRow>
			</RowGroup>
		</Panel>
	);
});
