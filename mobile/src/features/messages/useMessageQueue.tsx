import type { Book } from "@halfmoon/domain/book/book";
import { findRememberedChannel, listChannels } from "@halfmoon/domain/messages/channels";
import { QueueStepDialog } from "../../components/messages/QueueStepDialog";
import { useAppStore } from "../../context/AppStoreContext";
import { usePrompts } from "../../context/PromptContext";
import { type QueuedMessage, runMessageQueue, type StepAnswer } from "./messageQueue";
import { useComposer } from "./useComposer";

/** Sends `messages` at one tap each, each through its client's channel. The first opens at once. */
export function useMessageQueue(): (messages: readonly QueuedMessage[]) => Promise<void> {
	const appStore = useAppStore();
	const composer = useComposer();
	const { open } = usePrompts();

	return async (messages) => {
		const initialBook = appStore.book.getState().book;
		if (!initialBook) return;
		const getBook = (): Book => appStore.book.getState().book ?? initialBook;
		// Not single-flight: on iOS, a share that is cancelled inside the chosen app may never settle.
		await runMessageQueue(messages, {
			...composer,
			getChannel: ({ client }) => ({
				channel: listChannels(getBook(), client)[0],
				isKnown: !client.phone || findRememberedChannel(getBook(), client.id) !== undefined,
			}),
			promptForStep: (step) =>
				open<StepAnswer>((answer) => (
					<QueueStepDialog book={getBook()} step={step} onAnswer={answer} />
				)),
		});
	};
}
