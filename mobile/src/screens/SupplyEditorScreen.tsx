import type { ReactNode } from "react";
import { View } from "react-native";
import { useWatch } from "react-hook-form";
import { DuplicateNameWarning } from "../components/business/DuplicateNameWarning";
import { StockHistoryPanel } from "../components/business/StockHistoryPanel";
import { SyncErrorNotice } from "../components/sync/SyncErrorCard";
import { EditorScreen } from "../components/ui/EditorScreen";
import { FormText } from "../components/ui/FormText";
import { layout } from "../components/ui/layout";
import { Panel } from "../components/ui/Panel";
import { useText } from "../context/LocaleContext";
import { useSupplyEditor } from "../features/business/useSupplyEditor";
import type { BookScreenProps } from "../navigation/routes";

export function SupplyEditorScreen({ route }: BookScreenProps<"SupplyEditor">): ReactNode {
	const t = useText();
	const { id, form, originalRecord, save, deleteSupply } = useSupplyEditor(route.params.id);
	const name = useWatch({ control: form.control, name: "name" });
	return (
		<EditorScreen
			title={t(originalRecord ? "business.editSupply" : "business.newSupply")}
			onSave={save}
			onDelete={deleteSupply}
		>
			<SyncErrorNotice id={id} />
			<Panel>
				<FormText
					form={form}
					name="name"
					label={t("common.name")}
					autoFocus={!originalRecord}
					onSubmit={() => form.setFocus("quantity")}
				/>
				<DuplicateNameWarning collection="supplies" draft={{ id, name }} />
				<View style={layout.columns}>
					<FormText
						form={form}
						name="quantity"
						kind="decimal"
						label={t("business.quantity")}
						style={layout.fill}
					/>
					<FormText
						form={form}
						name="unit"
						label={t("business.unit")}
						hint={t("business.unitHint")}
						style={layout.fill}
					/>
				</View>
				<FormText
					form={form}
					name="lowStockThreshold"
					kind="decimal"
					label={t("business.threshold")}
					hint={t("business.thresholdHint")}
				/>
				<FormText form={form} name="notes" kind="paragraphs" label={t("common.notes")} />
			</Panel>
			{originalRecord && <StockHistoryPanel supplyId={id} />}
		</EditorScreen>
	);
}
