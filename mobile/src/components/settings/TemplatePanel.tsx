import { blanks, blankWords, unknownBlanks } from "@halfmoon/domain/followUps/templates";
import type { MessageKind } from "@halfmoon/domain/records/owner";
import { type ReactNode, useState } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import { useLocale } from "../../context/LocaleContext";
import { useBook } from "../../features/book/useBook";
import type { DraftControls } from "../../features/editing/useDraft";
import { type MessageData, renderMessage } from "../../features/messages/messageText";
import { Button } from "../ui/Button";
import { Chip } from "../ui/Chip";
import { FormText } from "../ui/FormText";
import { layout } from "../ui/layout";
import { Panel } from "../ui/Panel";
import { Text } from "../ui/Text";

export type TemplatesDraft = { templates: Record<MessageKind, string> };

interface TemplatePanelProps {
	kind: MessageKind;
	editor: DraftControls<TemplatesDraft>;
	example: MessageData;
}

export function TemplatePanel({
	kind,
	editor: { form, set },
	example,
}: TemplatePanelProps): ReactNode {
	const locale = useLocale();
	const { t, language } = locale;
	const { owner } = useBook();
	const name = `templates.${kind}` as const;
	const template = useWatch({ control: form.control, name });
	const [cursorIndex, setCursorIndex] = useState<number | null>(null);
	const [unknownPlaceholder] = unknownBlanks(template);
	const defaultTemplate = t(`messages.defaults.${kind}`);

	const insertPlaceholder = (blank: string): void => {
		const insertionIndex = cursorIndex ?? template.length;
		set(name, template.slice(0, insertionIndex) + blank + template.slice(insertionIndex));
		setCursorIndex(insertionIndex + blank.length);
	};

	return (
		<Panel title={t(`messages.kinds.${kind}`)}>
			<FormText
				form={form}
				name={name}
				kind="message"
				label={t("messages.wording")}
				onSelectionChange={({ nativeEvent }) => setCursorIndex(nativeEvent.selection.end)}
			/>
			{unknownPlaceholder ? (
				<Text variant="label" tone="warning">
					{t("messages.unknownBlank", { blank: unknownPlaceholder })}
				</Text>
			) : null}
			<View style={layout.wrap}>
				{blanks
					.map((blank) => `{${blankWords[blank][language]}}`)
					.map((blank) => (
						<Chip
							key={blank}
							label={blank}
							accessibilityLabel={t("messages.insert", { blank })}
							onPress={() => insertPlaceholder(blank)}
						/>
					))}
			</View>
			<View role="group" aria-label={t("messages.preview")} style={layout.stack}>
				<Text variant="eyebrow">{t("messages.preview")}</Text>
				<Text>{renderMessage(locale, owner, template.trim() || defaultTemplate, example)}</Text>
			</View>
			{template !== defaultTemplate && (
				<Button
					kind="plain"
					label={t("messages.useDefault")}
					onPress={() => set(name, defaultTemplate)}
				/>
			)}
		</Panel>
	);
}
