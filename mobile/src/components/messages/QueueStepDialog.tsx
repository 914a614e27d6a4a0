import type { Book } from "@halfmoon/domain/book/book";
import { listChannels } from "@halfmoon/domain/messages/channels";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useLocale } from "../../context/LocaleContext";
import type { QueueStep, StepAnswer } from "../../features/messages/messageQueue";
import { renderMessage } from "../../features/messages/messageText";
import { Button } from "../ui/Button";
import { Dialog } from "../ui/Dialog";
import { layout } from "../ui/layout";
import { Hint, Text } from "../ui/Text";
import { ChannelButtons } from "./ChannelButtons";
import { MessageBubble } from "./MessageBubble";

interface QueueStepDialogProps {
	book: Book;
	step: QueueStep;
	onAnswer(answer: StepAnswer | null): void;
}

export function QueueStepDialog({
	book,
	step: { message, index, total, unconfirmed },
	onAnswer,
}: QueueStepDialogProps): ReactNode {
	const locale = useLocale();
	const { t } = locale;
	const position = index + 1;
	const stopQueue = (): void => onAnswer(null);
	const actions = (
		<>
			<ChannelButtons channels={listChannels(book, message.client)} onSelect={onAnswer} />
			<View style={layout.row}>
				<Button
					kind="plain"
					label={t(total > 1 ? "messages.stop" : "common.cancel")}
					style={layout.fill}
					onPress={stopQueue}
				/>
				{position < total && (
					<Button
						kind="plain"
						label={t("messages.skip")}
						style={layout.fill}
						onPress={() => onAnswer("skip")}
					/>
				)}
			</View>
		</>
	);

	return (
		<Dialog
			title={t("messages.to", { name: message.client.name })}
			actions={actions}
			onDismiss={stopQueue}
		>
			{total > 1 && <Text variant="eyebrow">{t("messages.position", { position, total })}</Text>}
			<MessageBubble text={renderMessage(locale, book, message)} />
			{unconfirmed && (
				<View>
					<Hint>{t("messages.previousCountsAsSent", { name: unconfirmed.client.name })}</Hint>
					<Button
						kind="plain"
						icon="arrow-undo-outline"
						label={t("messages.previousNotSent")}
						onPress={() => onAnswer("back")}
					/>
				</View>
			)}
		</Dialog>
	);
}
