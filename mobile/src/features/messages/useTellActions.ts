import type { Change } from "@halfmoon/domain/book/changes";
import { listChangeMessages } from "@halfmoon/domain/messages/changeMessages";
import type { Message } from "@halfmoon/domain/messages/message";
import type { MessageKind } from "@halfmoon/domain/records/messageKinds";
import { useAppStore } from "../../context/AppStoreContext";
import { useText } from "../../context/LocaleContext";
import type { NoticeAction } from "../../context/PromptContext";
import { useMessageQueue } from "./useMessageQueue";

/**
 * Builds the snackbar action that tells clients about the commit which `inverse` reverses, or none
 * if nobody's plans changed. `kind` replaces the template of a move.
 */
export function useTellActions(): (
	inverse: readonly Change[],
	kind?: MessageKind,
) => NoticeAction[] {
	const t = useText();
	const appStore = useAppStore();
	const sendMessages = useMessageQueue();

	const listMessages = (inverse: readonly Change[], kind?: MessageKind): Message[] => {
		const { book } = appStore.book.getState();
		if (!book) return [];
		return listChangeMessages(book, inverse, new Date().toISOString()).map((message) => ({
			...message,
			kind: message.kind === "moved" ? (kind ?? "moved") : message.kind,
		}));
	};

	return (inverse, kind) => {
		const messages = listMessages(inverse, kind).map((message) => ({
			...message,
			rebuildMessage: () =>
				listMessages(inverse, kind).find(({ client }) => client.id === message.client.id),
		}));
		if (messages.length === 0) return [];
		const label = t("messages.tell", { count: messages.length });
		return [{ label, onPress: () => void sendMessages(messages) }];
	};
}
