import { isScheduled, startingFrom } from "@halfmoon/domain/appointments/lookup";
import { type MessageKind, messageKinds } from "@halfmoon/domain/records/owner";
import type { ReactNode } from "react";
import { TemplatePanel, type TemplatesDraft } from "../components/settings/TemplatePanel";
import { EditorScreen } from "../components/ui/EditorScreen";
import { useText } from "../context/LocaleContext";
import { useBook } from "../features/book/useBook";
import { useNow } from "../features/book/useNow";
import { getClientName } from "../features/clients/clientName";
import { useRecordEditor } from "../features/editing/useRecordEditor";
import { getTemplate } from "../features/messages/messageText";

export function TemplatesScreen(): ReactNode {
	const t = useText();
	const book = useBook();
	const now = useNow();
	const mapMessageKinds = <Value,>(
		getValue: (kind: MessageKind) => Value,
	): Record<MessageKind, Value> =>
		Object.fromEntries(messageKinds.map((kind) => [kind, getValue(kind)])) as Record<
			MessageKind,
			Value
		>;
	const editor = useRecordEditor<"owner", TemplatesDraft>({
		kind: "owner",
		toDraft: () => ({ templates: mapMessageKinds((kind) => getTemplate(t, book.owner, kind)) }),
		// A default template is stored as null, so that it follows the language setting.
		toFields: ({ templates }) => ({
			templates: mapMessageKinds((kind) =>
				templates[kind] === t(`messages.defaults.${kind}`) ? null : templates[kind],
			),
		}),
	});

	// The preview uses the next scheduled appointment as its data.
	const nextAppointment = startingFrom(book.appointments, now).find(isScheduled);
	const example = nextAppointment
		? { ...nextAppointment, name: getClientName(t, book, nextAppointment.clientId) }
		: {
				name: t("booking.client"),
				start: now,
				services: [{ nameSnapshot: t("sync.kinds.services") }],
			};

	return (
		<EditorScreen title={t("messages.templates")} onSave={editor.save}>
			{messageKinds.map((kind) => (
				<TemplatePanel key={kind} kind={kind} editor={editor} example={example} />
			))}
		</EditorScreen>
	);
}
