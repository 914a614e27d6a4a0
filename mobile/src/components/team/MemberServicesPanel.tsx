import { sortByName } from "@halfmoon/domain/text/order";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import { useText } from "../../context/LocaleContext";
import { useBookPart } from "../../features/book/useBook";
import type { MemberEditor } from "../../features/team/useMemberEditor";
import { Chip } from "../ui/Chip";
import { FormProblem } from "../ui/FormText";
import { layout } from "../ui/layout";
import { Panel } from "../ui/Panel";
import { SwitchRow } from "../ui/Rows";

export function MemberServicesPanel({
	editor: { form, set },
}: {
	editor: MemberEditor;
}): ReactNode {
	const t = useText();
	const services = sortByName(
		useBookPart("services")
			.all()
			.filter(({ archived }) => !archived),
	);
	const serviceIds = useWatch({ control: form.control, name: "serviceIds" });

	const toggleService = (id: string, selectedIds: readonly string[]): void =>
		set(
			"serviceIds",
			selectedIds.includes(id) ? selectedIds.filter((each) => each !== id) : [...selectedIds, id],
		);

	return (
		<Panel title={t("booking.services")}>
			<SwitchRow
				icon="color-palette-outline"
				label={t("team.doesAllServices")}
				value={serviceIds === null}
				onChange={(doesAll) => set("serviceIds", doesAll ? null : [])}
			/>
			{serviceIds && (
				<View style={layout.wrap}>
					{services.map(({ id, name, color }) => (
						<Chip
							key={id}
							role="checkbox"
							label={name}
							swatch={color}
							checked={serviceIds.includes(id)}
							onPress={() => toggleService(id, serviceIds)}
						/>
					))}
				</View>
			)}
			<FormProblem form={form} name="serviceIds" />
		</Panel>
	);
}
