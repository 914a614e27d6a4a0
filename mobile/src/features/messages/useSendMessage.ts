import { dialable } from "@halfmoon/domain/clients/clients";
import type { Appointment } from "@halfmoon/domain/records/appointment";
import type { Client } from "@halfmoon/domain/records/client";
import type { MessageKind } from "@halfmoon/domain/records/owner";
import { usePlatform } from "../../context/AppStoreContext";
import { useLocale } from "../../context/LocaleContext";
import { type Choice, usePrompts } from "../../context/PromptContext";
import { useBook } from "../book/useBook";
import { getTemplate, renderMessage } from "./messageText";

export interface Message {
	client: Client;
	/** Selects the template. If omitted, the text is only a greeting. */
	kind?: MessageKind;
	/** Supplies the date, time and services placeholders. */
	appointment?: Appointment;
}

type Channel = "sms" | "shareSheet";

/** Opens the SMS composer or the share sheet with `message`. Resolves to true if it was sent. */
export function useSendMessage(): (message: Message) => Promise<boolean> {
	const locale = useLocale();
	const { t } = locale;
	const { owner } = useBook();
	const { sms, shareSheet } = usePlatform();
	const { choose, confirm, showDialog } = usePrompts();

	return async ({ client: { name, phone }, kind, appointment }) => {
		const template = kind ? getTemplate(t, owner, kind) : t("messages.hello");
		const text = renderMessage(locale, owner, template, {
			name,
			start: appointment?.start,
			services: appointment?.services ?? [],
		});

		const choices: Choice<Channel>[] = [{ value: "shareSheet", label: t("messages.byApp") }];
		if (phone) choices.unshift({ value: "sms", label: t("messages.bySms") });
		const channel = await choose({
			title: t("messages.to", { name }),
			message: kind && text,
			choices,
		});
		if (!channel) return false;

		const pendingSend =
			channel === "sms" && phone ? sms.compose(dialable(phone), text) : shareSheet.shareText(text);
		const result = await pendingSend.catch(() => "unavailable");
		if (result === "unavailable") await showDialog({ title: t("messages.notSent") });
		// Android does not report the result, and an unsent reminder must not be marked as sent.
		if (result === "unknown" && kind) {
			return confirm({
				title: t("messages.didSend"),
				label: t("messages.yesSent"),
				dismissLabel: t("messages.notYet"),
			});
		}
		return result === "sent";
	};
}
