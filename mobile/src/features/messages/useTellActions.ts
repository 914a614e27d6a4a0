import type { Change } from "@halfmoon/domain/book/changes";
import { listChangeMessages } from "@halfmoon/domain/messages/changeMessages";
import type { MessageKind } from "@halfmoon/domain/records/owner";
import { useAppStore } from "../../context/AppStoreContext";
import { useText } from "../../context/LocaleContext";
import type { NoticeAction } from "../../context/PromptContext";
import { useMessageQueue } from "./useMessageQueue";

/**
 * Builds the snackbar action that tells clients about the commit which `inverse` reverses, or none
 * if nobody's plans changed. `kind` overrides the template that the change implies.
 */
export function useTellActions(): (
	inverse: readonly Change[],
	kind?: MessageKind,
) => NoticeAction[] {
	const t = useText();
	const appStore = useAppStore();
	const sendMessages = useMessageQueue();

	return (inverse, kind) => {
		const { book } = appStore.book.getState();
		if (!book) return [];
		const messages = listChangeMessages(book, inverse, new Date().toISOString()).map((message) => ({
			...message,
			kind: kind ?? message.kind,
		}));
		if (messages.length === 0) return [];
		const label = t("messages.tell", { count: messages.length });
		return [{ label, onPress: () => void sendMessages(messages) }];
	};
}
