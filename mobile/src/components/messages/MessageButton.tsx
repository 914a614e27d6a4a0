import { buildReminderMark } from "@halfmoon/domain/followUps/reminders";
import { listMessageKinds } from "@halfmoon/domain/messages/appointmentMessages";
import { getAccount } from "@halfmoon/domain/payments/accounts";
import type { Appointment } from "@halfmoon/domain/records/appointment";
import type { Client } from "@halfmoon/domain/records/client";
import type { ReactNode } from "react";
import { useText } from "../../context/LocaleContext";
import { useBookReader, useBookIsWhole } from "../../features/book/useBook";
import { useFollowUpActions } from "../../features/followUps/useFollowUpActions";
import type { QueuedMessage } from "../../features/messages/messageQueue";
import { useSendMessage } from "../../features/messages/useSendMessage";
import { IconButton } from "../ui/IconButton";

interface MessageButtonProps {
	client: Client;
	appointment?: Appointment;
}

/** Offers the templates that apply to `appointment`, free text, and the client's debt if she has one. */
export function MessageButton({ client, appointment }: MessageButtonProps): ReactNode {
	const t = useText();
	const readBook = useBookReader();
	const isFullyLoaded = useBookIsWhole();
	const sendMessage = useSendMessage();
	const { saveMarks } = useFollowUpActions();

	const listVisitMessages = (visit: Appointment): QueuedMessage[] => {
		const markReminded = (): Promise<unknown> => saveMarks([buildReminderMark(visit)], "messaged");
		return listMessageKinds(readBook(), visit, new Date().toISOString()).map((kind) => ({
			client,
			kind,
			visits: [visit],
			onSent: kind === "reminder" ? markReminded : undefined,
		}));
	};

	const openMessageDialog = (): void => {
		const messages = appointment?.clientId === client.id ? listVisitMessages(appointment) : [];
		messages.push({ client });
		const debtCents = isFullyLoaded ? getAccount(readBook(), client.id).debtCents : 0;
		if (debtCents > 0) messages.push({ client, kind: "debt", amountCents: debtCents });
		const [first, ...alternatives] = messages;
		if (first) void sendMessage(first, ...alternatives);
	};

	return (
		<IconButton
			icon="chatbubble-outline"
			label={t("messages.message")}
			onPress={openMessageDialog}
		/>
	);
}
