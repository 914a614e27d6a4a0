import {
	blanksByKind,
	blankWords,
	listUnknownBlanks,
	planTemplate,
} from "@halfmoon/domain/messages/templates";
import { hasTeam } from "@halfmoon/domain/team/members";
import { type ReactNode, useState } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import { MessageBubble } from "../components/messages/MessageBubble";
import { Button } from "../components/ui/Button";
import { Chip } from "../components/ui/Chip";
import { EditorScreen } from "../components/ui/EditorScreen";
import { FormText } from "../components/ui/FormText";
import { layout } from "../components/ui/layout";
import { Panel } from "../components/ui/Panel";
import { Text } from "../components/ui/Text";
import { useLocale } from "../context/LocaleContext";
import { useBook } from "../features/book/useBook";
import { useNow } from "../features/book/useNow";
import { useDraft } from "../features/editing/useDraft";
import { buildExampleMessage } from "../features/messages/exampleMessage";
import { getTemplate, renderMessage } from "../features/messages/messageText";
import type { BookScreenProps } from "../navigation/routes";

export function TemplateEditorScreen({ route }: BookScreenProps<"TemplateEditor">): ReactNode {
	const { kind } = route.params;
	const locale = useLocale();
	const { t, language } = locale;
	const book = useBook();
	const example = { ...buildExampleMessage(t, book, useNow()), kind };
	const { form, set, commitPlan, finish } = useDraft({
		template: getTemplate(t, book.owner, kind),
	});
	const template = useWatch({ control: form.control, name: "template" });
	const [cursorIndex, setCursorIndex] = useState<number | null>(null);
	const defaultTemplate = t(`messages.defaults.${kind}`);
	const [unknownBlank] = listUnknownBlanks(template, blanksByKind[kind]);
	const offeredBlanks = blanksByKind[kind]
		.filter((blank) => blank !== "person" || hasTeam(book))
		.map((blank) => `{${blankWords[blank][language]}}`);

	const insertBlank = (blank: string): void => {
		const insertionIndex = cursorIndex ?? template.length;
		set("template", template.slice(0, insertionIndex) + blank + template.slice(insertionIndex));
		setCursorIndex(insertionIndex + blank.length);
	};

	const commitTemplate = async (): Promise<boolean> => {
		const text = form.getValues("template");
		if (text === form.formState.defaultValues?.template) return true;
		// The default is stored as null, so that it follows the language setting.
		const custom = text === defaultTemplate ? null : text;
		return commitPlan((currentBook, context) => planTemplate(currentBook, context, kind, custom));
	};

	return (
		<EditorScreen title={t(`messages.kinds.${kind}`)} onSave={() => finish(commitTemplate)}>
			<Panel>
				<FormText
					form={form}
					name="template"
					kind="message"
					label={t("messages.wording")}
					onSelectionChange={({ nativeEvent }) => setCursorIndex(nativeEvent.selection.end)}
				/>
				{unknownBlank ? (
					<Text variant="label" tone="warning">
						{t("messages.unknownBlank", { blank: unknownBlank })}
					</Text>
				) : null}
				<View style={layout.wrap}>
					{offeredBlanks.map((blank) => (
						<Chip
							key={blank}
							label={blank}
							accessibilityLabel={t("messages.insert", { blank })}
							onPress={() => insertBlank(blank)}
						/>
					))}
				</View>
			</Panel>
			<Panel>
				<Text variant="eyebrow">{t("messages.preview")}</Text>
				<MessageBubble
					text={renderMessage(locale, book, example, template.trim() || defaultTemplate)}
				/>
			</Panel>
			{template !== defaultTemplate && (
				<Button
					kind="plain"
					label={t("messages.useDefault")}
					onPress={() => set("template", defaultTemplate)}
				/>
			)}
		</EditorScreen>
	);
}
