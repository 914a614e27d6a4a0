import { listMenuSections } from "@halfmoon/domain/services/menuSections";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useText } from "../../context/LocaleContext";
import { useBookPart } from "../../features/book/useBook";
import type { ServiceEditor } from "../../features/business/useServiceEditor";
import { ChipChoice } from "../ui/Chip";
import { FormText } from "../ui/FormText";
import { Panel } from "../ui/Panel";
import { SwitchRow } from "../ui/Rows";

export function ServiceGroupPanel({ editor: { form, set } }: { editor: ServiceEditor }): ReactNode {
	const t = useText();
	const [groupName, isAddOn] = useWatch({ control: form.control, name: ["groupName", "addOn"] });
	const groups = listMenuSections(useBookPart("services").all()).filter(
		({ kind }) => kind === "group",
	);

	return (
		<Panel>
			<SwitchRow
				label={t("menu.addOn")}
				detail={t("menu.addOnHint")}
				value={isAddOn}
				onChange={(value) => set("addOn", value)}
			/>
			{!isAddOn && <FormText form={form} name="groupName" label={t("menu.group")} />}
			{!isAddOn && groups.length > 0 && (
				<ChipChoice
					label={t("menu.groups")}
					options={groups.map(({ name }) => ({ value: name, label: name }))}
					value={groupName}
					onChange={(name) => set("groupName", name)}
				/>
			)}
		</Panel>
	);
}
