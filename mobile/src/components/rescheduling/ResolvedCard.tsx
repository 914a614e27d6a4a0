import { isScheduled } from "@halfmoon/domain/appointments/lookup";
import { createPutChange } from "@halfmoon/domain/book/changes";
import { listChangeMessages } from "@halfmoon/domain/messages/changeMessages";
import type { Appointment } from "@halfmoon/domain/records/appointment";
import { hasSameMember } from "@halfmoon/domain/records/teamMember";
import type { ReactNode } from "react";
import { useText } from "../../context/LocaleContext";
import { useBook } from "../../features/book/useBook";
import { useNow } from "../../features/book/useNow";
import { useMessageQueue } from "../../features/messages/useMessageQueue";
import { StatusBadge } from "../appointments/AppointmentBadges";
import { AppointmentCard } from "../appointments/AppointmentCard";
import { Badge } from "../ui/Badge";
import { Button } from "../ui/Button";

interface OutcomeBadgeProps {
	original: Appointment;
	current: Appointment | undefined;
}

function OutcomeBadge({ original, current }: OutcomeBadgeProps): ReactNode {
	const t = useText();
	if (!current) return <Badge tone="muted" label={t("rescheduling.covered.outcomes.deleted")} />;
	if (!isScheduled(current)) return <StatusBadge status={current.status} />;

	const timeOutcome = current.start === original.start ? "kept" : "moved";
	const outcome = hasSameMember(original, current) ? timeOutcome : "handedOver";
	return (
		<Badge
			tone="completed"
			icon="checkmark"
			label={t(`rescheduling.covered.outcomes.${outcome}`)}
		/>
	);
}

interface ResolvedCardProps {
	/** The appointment as it was while time off covered it. */
	original: Appointment;
	wasComposed: boolean;
	onComposed(): void;
}

/** What became of a covered appointment, with the message that tells its client. */
export function ResolvedCard({ original, wasComposed, onComposed }: ResolvedCardProps): ReactNode {
	const t = useText();
	const book = useBook();
	const now = useNow();
	const sendMessages = useMessageQueue();
	const current = book.appointments.get(original.id);
	const messages = listChangeMessages(book, [createPutChange("appointments", original)], now);

	const tellClient = (): void =>
		void sendMessages(messages.map((message) => ({ ...message, onComposed })));

	return (
		<AppointmentCard
			appointment={current ?? original}
			badges={<OutcomeBadge original={original} current={current} />}
			footer={
				messages.length > 0 && (
					<Button
						icon={wasComposed ? "refresh-outline" : "chatbubble-outline"}
						label={
							wasComposed
								? t("rescheduling.covered.tellAgain")
								: t("messages.tell", { count: messages.length })
						}
						onPress={tellClient}
					/>
				)
			}
			{...(!current && { onPress: undefined })}
		/>
	);
}
