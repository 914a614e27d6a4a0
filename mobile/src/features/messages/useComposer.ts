import { dialable } from "@halfmoon/domain/clients/clients";
import { planChannel } from "@halfmoon/domain/messages/channels";
import type { Message } from "@halfmoon/domain/messages/message";
import type { Channel } from "@halfmoon/domain/records/clientChannel";
import { useAppStore, usePlatform } from "../../context/AppStoreContext";
import { useLocale } from "../../context/LocaleContext";
import { usePrompts } from "../../context/PromptContext";
import type { SendResult } from "../../services/platform";
import { useCommit } from "../editing/useCommit";
import { renderMessage } from "./messageText";

export interface Composer {
	/** Opens the SMS composer or the share sheet. */
	compose(message: Message, channel: Channel): Promise<SendResult | "unavailable">;
	/** Asks the owner, for Android, which does not report the result. */
	confirmSent(): Promise<boolean>;
	rememberChannel(message: Message, channel: Channel): Promise<unknown>;
}

export function useComposer(): Composer {
	const locale = useLocale();
	const { t } = locale;
	const appStore = useAppStore();
	const commit = useCommit();
	const { sms, shareSheet } = usePlatform();
	const { confirm, showDialog } = usePrompts();

	return {
		async compose(message, channel) {
			const { book } = appStore.book.getState();
			if (!book) return "cancelled";
			const { phone } = message.client;
			const text = renderMessage(locale, book, message);
			const pendingSend =
				channel === "sms" && phone
					? sms.compose(dialable(phone), text)
					: shareSheet.shareText(text);
			const result = await pendingSend.catch(() => "unavailable" as const);
			if (result === "unavailable") await showDialog({ title: t("messages.notSent") });
			return result;
		},
		confirmSent: () =>
			confirm({
				title: t("messages.didSend"),
				label: t("messages.yesSent"),
				dismissLabel: t("messages.notYet"),
			}),
		async rememberChannel({ client }, channel) {
			// Without a phone the share sheet is not a preference, and must not become others' default.
			if (client.phone)
				await commit((book, context) => planChannel(book, context, client.id, channel));
		},
	};
}
