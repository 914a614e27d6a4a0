import type { Book } from "@halfmoon/domain/book/book";
import { listChannels } from "@halfmoon/domain/messages/channels";
import { blanksByKind, listUnknownBlanks } from "@halfmoon/domain/messages/templates";
import type { Channel } from "@halfmoon/domain/records/clientChannel";
import { type ReactNode, useState } from "react";
import { useLocale } from "../../context/LocaleContext";
import type { QueuedMessage } from "../../features/messages/messageQueue";
import { getTemplate, renderMessage } from "../../features/messages/messageText";
import { Button } from "../ui/Button";
import { ChipChoice } from "../ui/Chip";
import { Dialog } from "../ui/Dialog";
import { Text } from "../ui/Text";
import { ChannelButtons } from "./ChannelButtons";
import { MessageBubble } from "./MessageBubble";

export interface MessageChoice {
	message: QueuedMessage;
	channel: Channel;
}

interface MessageDialogProps {
	book: Book;
	/** Alternatives for one client, each of a different kind. The first is preselected. */
	messages: readonly [QueuedMessage, ...QueuedMessage[]];
	onAnswer(choice: MessageChoice | null): void;
}

export function MessageDialog({ book, messages, onAnswer }: MessageDialogProps): ReactNode {
	const locale = useLocale();
	const { t } = locale;
	const [selectedKind, setSelectedKind] = useState(messages[0].kind);
	const message = messages.find(({ kind }) => kind === selectedKind) ?? messages[0];
	const [unfilledBlank] = message.kind
		? listUnknownBlanks(getTemplate(t, book.owner, message.kind), blanksByKind[message.kind])
		: [];
	const dismiss = (): void => onAnswer(null);
	const actions = (
		<>
			<ChannelButtons
				channels={listChannels(book, message.client)}
				onSelect={(channel) => onAnswer({ message, channel })}
			/>
			<Button kind="plain" label={t("common.cancel")} onPress={dismiss} />
		</>
	);

	return (
		<Dialog
			title={t("messages.to", { name: message.client.name })}
			actions={actions}
			onDismiss={dismiss}
		>
			{messages.length > 1 && (
				<ChipChoice
					label={t("messages.about")}
					options={messages.map(({ kind }) => ({
						value: kind,
						label: t(kind ? `messages.kinds.${kind}` : "messages.ownWords"),
					}))}
					value={selectedKind}
					onChange={setSelectedKind}
				/>
			)}
			<MessageBubble text={renderMessage(locale, book, message)} />
			{unfilledBlank ? (
				<Text variant="label" tone="warning">
					{t("messages.unfilledBlank", { blank: unfilledBlank })}
				</Text>
			) : null}
		</Dialog>
	);
}
