import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { BirthdayPanel } from "../components/clients/BirthdayPanel";
import { DuplicateWarning } from "../components/clients/DuplicateWarning";
import { SyncErrorNotice } from "../components/sync/SyncErrorCard";
import { EditorScreen } from "../components/ui/EditorScreen";
import { FormText } from "../components/ui/FormText";
import { Panel } from "../components/ui/Panel";
import { useText } from "../context/LocaleContext";
import { type ClientEditor, useClientEditor } from "../features/clients/useClientEditor";
import type { BookScreenProps } from "../navigation/routes";

function DraftDuplicateWarning({ editor: { form, id } }: { editor: ClientEditor }): ReactNode {
	const [name, phone] = useWatch({ control: form.control, name: ["name", "phone"] });
	return <DuplicateWarning draft={{ id, name, phone }} />;
}

export function ClientEditorScreen({
	route: { params },
}: BookScreenProps<"ClientEditor">): ReactNode {
	const t = useText();
	const editor = useClientEditor(params.id, params.query);
	const { form, originalRecord } = editor;
	return (
		<EditorScreen
			title={t(originalRecord ? "clients.editTitle" : "clients.newTitle")}
			onSave={editor.save}
		>
			<SyncErrorNotice id={editor.id} />
			<Panel>
				<FormText
					form={form}
					name="name"
					kind="name"
					label={t("common.name")}
					autoFocus={!originalRecord}
					onSubmit={() => form.setFocus("phone")}
				/>
				<FormText form={form} name="phone" kind="phone" label={t("clients.phone")} />
				<DraftDuplicateWarning editor={editor} />
				<FormText
					form={form}
					name="alert"
					kind="note"
					label={t("clients.alert")}
					hint={t("clients.alertHint")}
				/>
				<FormText form={form} name="notes" kind="paragraphs" label={t("common.notes")} />
			</Panel>
			<BirthdayPanel editor={editor} />
		</EditorScreen>
	);
}
