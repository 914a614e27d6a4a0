import type { Book } from "@halfmoon/domain/book/book";
import { toLocalDate } from "@halfmoon/domain/calendar/days";
import { type Mark, planMarks } from "@halfmoon/domain/followUps/marks";
import { findCurrentReminder, type Reminder } from "@halfmoon/domain/followUps/reminders";
import type { Message } from "@halfmoon/domain/messages/message";
import type { MarkOutcome } from "@halfmoon/domain/records/followUpMark";
import { useLocale } from "../../context/LocaleContext";
import type { CommitOutcome } from "../../store/appStore.types";
import { useUndoSnackbar } from "../appointments/useUndoSnackbar";
import { useBookReader } from "../book/useBook";
import { useCommit } from "../editing/useCommit";
import type { QueuedMessage } from "../messages/messageQueue";
import { useMessageQueue } from "../messages/useMessageQueue";
import { useSendMessage } from "../messages/useSendMessage";

interface FollowUpActions {
	saveMarks(marks: readonly Mark[], outcome: MarkOutcome): Promise<CommitOutcome<never> | null>;
	snoozeFollowUp(mark: Mark): Promise<void>;
	/** Saves `marks` only if `message` was sent. */
	sendAndMark(message: Message, marks: readonly Mark[]): Promise<void>;
	/** Queues those of `reminders` that are not yet sent. */
	sendReminders(reminders: readonly Reminder[]): Promise<void>;
}

export function useFollowUpActions(): FollowUpActions {
	const { t, format } = useLocale();
	const readBook = useBookReader();
	const commit = useCommit();
	const sendMessage = useSendMessage();
	const sendMessages = useMessageQueue();
	const showUndoSnackbar = useUndoSnackbar();

	const saveMarks: FollowUpActions["saveMarks"] = (marks, outcome) =>
		commit((book, context) => planMarks(book, context, marks, outcome));

	const snoozeFollowUp = async (mark: Mark): Promise<void> => {
		const outcome = await saveMarks([mark], "dismissed");
		if (outcome?.ok)
			showUndoSnackbar(t("followUps.snoozed", { day: format.date(mark.until) }), outcome.undo);
	};

	const attachMarks = (message: Message, marks: readonly Mark[]): QueuedMessage => ({
		...message,
		onSent: () => saveMarks(marks, "messaged"),
	});

	const buildReminderMessage = (
		book: Book,
		{ appointments, marks, sent }: Reminder,
	): QueuedMessage | undefined => {
		const client = book.clients.get(appointments[0].clientId);
		if (sent || !client) return undefined;
		return attachMarks({ client, kind: "reminder", visits: appointments }, marks);
	};

	const buildCurrentMessage = (reminder: Reminder): QueuedMessage | undefined => {
		const book = readBook();
		const current = findCurrentReminder(book, reminder, toLocalDate(new Date()));
		return current && buildReminderMessage(book, current);
	};

	const sendReminders = (reminders: readonly Reminder[]): Promise<void> =>
		sendMessages(
			reminders.flatMap((reminder) => {
				const message = buildReminderMessage(readBook(), reminder);
				return message ? { ...message, rebuildMessage: () => buildCurrentMessage(reminder) } : [];
			}),
		);

	return {
		saveMarks,
		snoozeFollowUp,
		sendAndMark: (message, marks) => sendMessage(attachMarks(message, marks)),
		sendReminders,
	};
}
