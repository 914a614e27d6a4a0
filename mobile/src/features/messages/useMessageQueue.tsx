import { findRememberedChannel, listChannels } from "@halfmoon/domain/messages/channels";
import { QueueStepDialog } from "../../components/messages/QueueStepDialog";
import { useAppStore } from "../../context/AppStoreContext";
import { usePrompts } from "../../context/PromptContext";
import { useSingleFlight } from "../editing/useSingleFlight";
import { type QueuedMessage, runMessageQueue, type StepAnswer } from "./messageQueue";
import { useComposer } from "./useComposer";
import type { Book } from "@halfmoon/domain/book/book";

/** Sends `messages` at one tap each, each through its client's channel. The first opens at once. */
export function useMessageQueue(): (messages: readonly QueuedMessage[]) => Promise<void> {
	const appStore = useAppStore();
	const composer = useComposer();
	const { open } = usePrompts();
	const runSingleFlight = useSingleFlight();

	return async (messages) => {
		const initialBook = appStore.book.getState().book;
		if (!initialBook) return;
		const getBook = (): Book => appStore.book.getState().book ?? initialBook;
		await runSingleFlight(() =>
			runMessageQueue(messages, {
				...composer,
				getChannel: ({ client }) => ({
					channel: listChannels(getBook(), client)[0],
					isRemembered: findRememberedChannel(getBook(), client.id) !== undefined,
				}),
				promptForStep: (step) =>
					open<StepAnswer>((answer) => (
						<QueueStepDialog book={getBook()} step={step} onAnswer={answer} />
					)),
			}),
		);
	};
}
