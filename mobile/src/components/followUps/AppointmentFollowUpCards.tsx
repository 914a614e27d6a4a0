import { namesOfLines } from "@halfmoon/domain/appointments/lines";
import { sumOf } from "@halfmoon/domain/money/sum";
import { getMemberId } from "@halfmoon/domain/records/teamMember";
import type { ReactNode } from "react";
import { useLocale } from "../../context/LocaleContext";
import { DEFAULT_REPEAT } from "../../features/appointments/appointmentDraft";
import { useBookFields, useBookSelector } from "../../features/book/useBook";
import { getClientName } from "../../features/clients/clientName";
import { useFollowUpActions } from "../../features/followUps/useFollowUpActions";
import { joinList } from "../../localization/joinList";
import { useBookNavigation } from "../../navigation/routes";
import { AppointmentCard } from "../appointments/AppointmentCard";
import { Badge } from "../ui/Badge";
import { Button } from "../ui/Button";
import type { FollowUpCardProps } from "./FollowUpCardProps";

export function ClashCard({
	item: { appointment, conflictingAppointment },
}: FollowUpCardProps<"clash">): ReactNode {
	const { t, format } = useLocale();
	const name = useBookSelector((book) => getClientName(t, book, conflictingAppointment.clientId));
	const navigation = useBookNavigation();
	const description = t("booking.clashesWith", {
		name,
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

export function UnassignedCard({
	item: { appointment },
}: FollowUpCardProps<"unassigned">): ReactNode {
	const { t } = useLocale();
	const navigation = useBookNavigation();

	return (
		<AppointmentCard
			appointment={appointment}
			footer={
				<Button
					label={t("team.handOver.title")}
					onPress={() => navigation.navigate("HandOver", { memberId: getMemberId(appointment) })}
				/>
			}
		/>
	);
}

export function ReminderCard({
	item: { appointments, sent, marks },
}: FollowUpCardProps<"reminder">): ReactNode {
	const { t, format } = useLocale();
	const { saveMarks, sendAndMark } = useFollowUpActions();
	const { client, title } = useBookFields((book) => ({
		client: book.clients.get(appointments[0].clientId),
		title: joinList(
			t,
			appointments.map(({ clientId }) => getClientName(t, book, clientId)),
		),
	}));

	return (
		<AppointmentCard
			appointment={appointments[0]}
			title={title}
			figure={format.money(sumOf(appointments, ({ priceCents }) => priceCents))}
			lines={appointments.map(
				({ start, services }) => `${format.dayAndTime(start)} · ${namesOfLines(services)}`,
			)}
			badges={sent && <Badge icon="checkmark" tone="completed" label={t("followUps.sent")} />}
			footer={
				<>
					{client && (
						<Button
							label={t(sent ? "followUps.remindAgain" : "followUps.remind")}
							onPress={() => sendAndMark({ client, kind: "reminder", visits: appointments }, marks)}
						/>
					)}
					{!sent && (
						<Button
							kind="plain"
							label={t("followUps.markSent")}
							onPress={() => saveMarks(marks, "messaged")}
						/>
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
	const { saveMarks } = useFollowUpActions();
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
					<Button
						kind="plain"
						label={t("followUps.letEnd")}
						onPress={() => saveMarks([mark], "dismissed")}
					/>
				</>
			}
		/>
	);
}
