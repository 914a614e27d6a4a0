import { findRememberedChannel, listChannels } from "@halfmoon/domain/messages/channels";
import { QueueStepDialog } from "../../components/messages/QueueStepDialog";
import { usePrompts } from "../../context/PromptContext";
import { useBookReader } from "../book/useBook";
import { type QueuedMessage, runMessageQueue, type StepAnswer } from "./messageQueue";
import { useComposer } from "./useComposer";

/** Sends `messages` at one tap each, each through its client's channel. The first opens at once. */
export function useMessageQueue(): (messages: readonly QueuedMessage[]) => Promise<void> {
	const readBook = useBookReader();
	const composer = useComposer();
	const { open } = usePrompts();

	return async (messages) => {
		// Not single-flight: on iOS, a share that is cancelled inside the chosen app may never settle.
		await runMessageQueue(messages, {
			...composer,
			getChannel: ({ client }) => ({
				channel: listChannels(readBook(), client)[0],
				isKnown: !client.phone || findRememberedChannel(readBook(), client.id) !== undefined,
			}),
			promptForStep: (step) =>
				open<StepAnswer>((answer) => (
					<QueueStepDialog book={readBook()} step={step} onAnswer={answer} />
				)),
		});
	};
}
