import { type MessageChoice, MessageDialog } from "../../components/messages/MessageDialog";
import { usePrompts } from "../../context/PromptContext";
import { useBookReader } from "../book/useBook";
import type { QueuedMessage } from "./messageQueue";
import { useComposer } from "./useComposer";

/** Previews `message`, lets the owner pick a channel or one of `alternatives`, and opens the composer. */
export function useSendMessage(): (
	message: QueuedMessage,
	...alternatives: QueuedMessage[]
) => Promise<void> {
	const readBook = useBookReader();
	const { open } = usePrompts();
	const { compose, confirmSent, rememberChannel } = useComposer();

	const sendChoice = async ({ message, channel }: MessageChoice): Promise<void> => {
		const result = await compose(message, channel);
		if (result !== "sent" && result !== "unknown") return;
		await rememberChannel(message, channel);
		if (message.onSent && (result === "sent" || (await confirmSent()))) await message.onSent();
	};

	// Not single-flight: on iOS, a share that is cancelled inside the chosen app may never settle.
	return async (...messages) => {
		const choice = await open<MessageChoice>((answer) => (
			<MessageDialog book={readBook()} messages={messages} onAnswer={answer} />
		));
		if (choice) await sendChoice(choice);
	};
}
