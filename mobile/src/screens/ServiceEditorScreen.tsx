import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { DuplicateNameWarning } from "../components/business/DuplicateNameWarning";
import { ServiceGroupPanel } from "../components/business/ServiceGroupPanel";
import { SupplyUsePanel } from "../components/business/SupplyUsePanel";
import { SyncErrorNotice } from "../components/sync/SyncErrorCard";
import { Button } from "../components/ui/Button";
import { ChipChoice } from "../components/ui/Chip";
import { EditorScreen } from "../components/ui/EditorScreen";
import { FormText } from "../components/ui/FormText";
import { layout } from "../components/ui/layout";
import { Panel } from "../components/ui/Panel";
import { Hint } from "../components/ui/Text";
import { useText } from "../context/LocaleContext";
import { useServiceEditor } from "../features/business/useServiceEditor";
import type { BookScreenProps } from "../navigation/routes";
import { serviceColors } from "../theme/tokens";

const colorNames = Object.keys(serviceColors) as (keyof typeof serviceColors)[];

export function ServiceEditorScreen({ route }: BookScreenProps<"ServiceEditor">): ReactNode {
	const t = useText();
	const editor = useServiceEditor(route.params.id);
	const { form, originalRecord } = editor;
	const [color, serviceName] = useWatch({ control: form.control, name: ["color", "name"] });
	const colors = colorNames.map((name) => ({
		value: serviceColors[name],
		swatch: serviceColors[name],
		label: t(`business.colors.${name}`),
	}));

	return (
		<EditorScreen
			title={t(originalRecord ? "business.editService" : "business.newService")}
			onSave={editor.save}
			onDelete={editor.deleteUnusedService}
		>
			<SyncErrorNotice id={editor.id} />
			<Panel>
				<FormText
					form={form}
					name="name"
					label={t("common.name")}
					autoFocus={!originalRecord}
					onSubmit={() => form.setFocus("durationMin")}
				/>
				<DuplicateNameWarning collection="services" draft={{ id: editor.id, name: serviceName }} />
				<FormText form={form} name="durationMin" kind="whole" label={t("business.duration")} />
				<FormText form={form} name="priceCents" kind="decimal" label={t("business.price")} />
				<FormText
					form={form}
					name="cleanupMin"
					kind="whole"
					label={t("business.cleanup")}
					hint={t("business.cleanupHint")}
				/>
			</Panel>
			<ServiceGroupPanel editor={editor} />
			<Panel title={t("business.color")}>
				<ChipChoice
					label={t("business.color")}
					options={[{ value: null, label: t("business.noColor") }, ...colors]}
					value={color}
					onChange={(selected) => editor.set("color", selected)}
				/>
			</Panel>
			<SupplyUsePanel editor={editor} />
			{originalRecord && (
				<>
					<Button
						kind="plain"
						icon="archive-outline"
						label={t(originalRecord.archived ? "business.restore" : "business.archive")}
						onPress={editor.toggleArchived}
					/>
					<Hint style={layout.centeredText}>{t("business.archiveHint")}</Hint>
				</>
			)}
		</EditorScreen>
	);
}
