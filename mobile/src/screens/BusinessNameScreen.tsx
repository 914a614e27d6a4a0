import type { ReactNode } from "react";
import { EditorScreen } from "../components/ui/EditorScreen";
import { FormText } from "../components/ui/FormText";
import { Panel } from "../components/ui/Panel";
import { useText } from "../context/LocaleContext";
import { useRecordEditor } from "../features/editing/useRecordEditor";

export function BusinessNameScreen(): ReactNode {
	const t = useText();
	const { form, save } = useRecordEditor({
		kind: "owner",
		toDraft: (owner) => ({ businessName: owner?.businessName ?? "" }),
		toFields: (draft) => draft,
	});
	return (
		<EditorScreen title={t("settings.yourBusiness")} onSave={save}>
			<Panel>
				<FormText
					form={form}
					name="businessName"
					kind="name"
					label={t("settings.businessName")}
					hint={t("settings.businessNameHint")}
					autoFocus
					onSubmit={save}
				/>
			</Panel>
		</EditorScreen>
	);
}
