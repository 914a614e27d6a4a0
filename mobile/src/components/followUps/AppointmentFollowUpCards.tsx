import type { ReactNode } from "react";
import { useLocale, useText } from "../../context/LocaleContext";
import { DEFAULT_REPEAT } from "../../features/appointments/appointmentDraft";
import { useBook } from "../../features/book/useBook";
import { getClientName } from "../../features/clients/clientName";
import { useFollowUpActions } from "../../features/followUps/useFollowUpActions";
import { useBookNavigation } from "../../navigation/routes";
import { AppointmentCard } from "../appointments/AppointmentCard";
import { Badge } from "../ui/Badge";
import { Button } from "../ui/Button";
import type { FollowUpCardProps } from "./FollowUpCardProps";

export function ClashCard({
	item: { appointment, conflictingAppointment },
}: FollowUpCardProps<"clash">): ReactNode {
	const { t, format } = useLocale();
	const book = useBook();
	const navigation = useBookNavigation();
	const description = t("booking.clashesWith", {
		name: getClientName(t, book, conflictingAppointment.clientId),
		time: format.times(conflictingAppointment),
	});

	return (
		<AppointmentCard
			appointment={appointment}
			lines={[format.dayAndTime(appointment.start), description]}
			footer={
				<Button
					label={t("booking.move")}
					onPress={() => navigation.navigate("AppointmentEditor", { id: appointment.id })}
				/>
			}
		/>
	);
}

export function ReminderCard({
	item: { appointment, sent, mark },
}: FollowUpCardProps<"reminder">): ReactNode {
	const t = useText();
	const { saveMark, sendAndMark } = useFollowUpActions();
	const client = useBook().clients.get(appointment.clientId);

	return (
		<AppointmentCard
			appointment={appointment}
			badges={sent && <Badge icon="checkmark" tone="completed" label={t("followUps.sent")} />}
			footer={
				<>
					{client && (
						<Button
							label={t(sent ? "followUps.remindAgain" : "followUps.remind")}
							onPress={() => sendAndMark({ client, kind: "reminder", appointment }, mark)}
						/>
					)}
					{!sent && (
						<Button kind="plain" label={t("followUps.markSent")} onPress={() => saveMark(mark)} />
					)}
				</>
			}
		/>
	);
}

export function SeriesEndingCard({
	item: { appointment, mark },
}: FollowUpCardProps<"seriesEnding">): ReactNode {
	const { t, format } = useLocale();
	const navigation = useBookNavigation();
	const { saveMark } = useFollowUpActions();
	const weeks = appointment.seriesEveryWeeks ?? DEFAULT_REPEAT.everyWeeks;
	const extendSeries = (): void =>
		navigation.navigate("AppointmentEditor", { extendFromId: appointment.id });

	return (
		<AppointmentCard
			appointment={appointment}
			lines={[
				t("booking.repeats", { count: weeks }),
				t("followUps.lastOfSeries", { when: format.dayAndTime(appointment.start) }),
			]}
			badges={null}
			footer={
				<>
					<Button label={t("followUps.extend")} onPress={extendSeries} />
					<Button kind="plain" label={t("followUps.letEnd")} onPress={() => saveMark(mark)} />
				</>
			}
		/>
	);
}
