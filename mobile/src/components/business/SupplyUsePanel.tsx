import { sortByName } from "@halfmoon/domain/text/order";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import { useText } from "../../context/LocaleContext";
import { useBookPart } from "../../features/book/useBook";
import type { ServiceEditor } from "../../features/business/useServiceEditor";
import { Chip } from "../ui/Chip";
import { FormProblem, FormText } from "../ui/FormText";
import { layout } from "../ui/layout";
import { Panel } from "../ui/Panel";
import { Hint } from "../ui/Text";

export function SupplyUsePanel({ editor: { form, set } }: { editor: ServiceEditor }): ReactNode {
	const t = useText();
	const supplies = useBookPart("supplies");
	const usages = useWatch({ control: form.control, name: "supplyUse" });
	if (supplies.size === 0) return null;

	return (
		<Panel title={t("business.suppliesUsed")}>
			<Hint>{t("business.suppliesUsedHint")}</Hint>
			<FormProblem form={form} name="supplyUse" />
			<View style={layout.wrap}>
				{sortByName(supplies.all()).map(({ id, name }) => {
					const otherUsages = usages.filter(({ supplyId }) => supplyId !== id);
					const isUsed = otherUsages.length < usages.length;
					return (
						<Chip
							key={id}
							role="checkbox"
							label={name}
							checked={isUsed}
							onPress={() =>
								set(
									"supplyUse",
									isUsed ? otherUsages : [...usages, { supplyId: id, quantity: "1" }],
								)
							}
						/>
					);
				})}
			</View>
			{usages.map(({ supplyId }, index) => {
				const { name = "", unit = "" } = supplies.get(supplyId) ?? {};
				return (
					<FormText
						key={`${index} ${supplyId}`}
						form={form}
						name={`supplyUse.${index}.quantity`}
						kind="decimal"
						label={t("business.perVisitOf", { name: unit ? `${name} (${unit})` : name })}
					/>
				);
			})}
		</Panel>
	);
}
