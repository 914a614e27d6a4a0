import type { ReactNode } from "react";
import { EditorScreen } from "../components/ui/EditorScreen";
import { FormText } from "../components/ui/FormText";
import { Panel } from "../components/ui/Panel";
import { useText } from "../context/LocaleContext";
import { useRecordEditor } from "../features/editing/useRecordEditor";

export function BusinessDetailsScreen(): ReactNode {
	const t = useText();
	const { form, save } = useRecordEditor({
		kind: "owner",
		toDraft: (owner) => ({
			businessName: owner?.businessName ?? "",
			businessAddress: owner?.businessAddress ?? "",
			businessPhone: owner?.businessPhone ?? "",
			taxNumber: owner?.taxNumber ?? "",
		}),
		toFields: (draft) => draft,
	});
	return (
		<EditorScreen title={t("settings.businessDetails")} onSave={save}>
			<Panel>
				<FormText
					form={form}
					name="businessName"
					kind="name"
					label={t("settings.businessName")}
					hint={t("settings.businessNameHint")}
					autoFocus
				/>
			</Panel>
			<Panel title={t("checkout.business.title")}>
				<FormText
					form={form}
					name="businessAddress"
					kind="note"
					label={t("checkout.business.address")}
				/>
				<FormText form={form} name="businessPhone" kind="phone" label={t("clients.phone")} />
				<FormText
					form={form}
					name="taxNumber"
					kind="name"
					label={t("checkout.business.taxNumber")}
				/>
			</Panel>
		</EditorScreen>
	);
}
