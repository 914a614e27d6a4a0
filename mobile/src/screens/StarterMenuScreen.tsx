import { groupBy } from "@halfmoon/domain/book/groupBy";
import { starterServices, trades } from "@halfmoon/domain/services/starterMenus";
import type { ReactNode } from "react";
import { StarterServiceRow } from "../components/business/StarterServiceRow";
import { ChipChoice } from "../components/ui/Chip";
import { EditorScreen } from "../components/ui/EditorScreen";
import { Panel } from "../components/ui/Panel";
import { ListRow, RowGroup } from "../components/ui/Rows";
import { Hint, Text } from "../components/ui/Text";
import { useText } from "../context/LocaleContext";
import { useBookPart } from "../features/book/useBook";
import { useStarterMenu } from "../features/business/useStarterMenu";
import type { BookScreenProps } from "../navigation/routes";

export function StarterMenuScreen({ navigation }: BookScreenProps<"StarterMenu">): ReactNode {
	const t = useText();
	const { currency } = useBookPart("owner");
	const editor = useStarterMenu();
	const servicesByGroup = groupBy(
		starterServices.filter(({ trade }) => trade === editor.trade),
		({ group }) => group,
	);

	return (
		<EditorScreen
			title={t("menu.starter.title")}
			onSave={editor.saveMenu}
			summary={
				<Text variant="heading">
					{t("business.serviceCount", { count: editor.selectedServices.length })}
				</Text>
			}
		>
			<Panel title={t("menu.starter.trade")}>
				<ChipChoice
					label={t("menu.starter.trade")}
					options={trades.map((value) => ({ value, label: t(`menu.starter.trades.${value}`) }))}
					value={editor.trade}
					onChange={editor.selectTrade}
				/>
				<Hint>{t("menu.starter.hint")}</Hint>
			</Panel>
			<Panel>
				<RowGroup>
					<ListRow
						icon="cash-outline"
						label={t("menu.starter.currency", { code: currency })}
						detail={t("menu.starter.currencyHint")}
						onPress={() => navigation.navigate("Currency")}
					/>
				</RowGroup>
			</Panel>
			{Array.from(servicesByGroup, ([group, services]) => (
				<Panel
					key={group}
					title={t(group === "addOns" ? "menu.addOns" : `menu.starter.groups.${group}`)}
				>
					<RowGroup>
						{services.map((service) => (
							<StarterServiceRow key={service.key} editor={editor} service={service} />
						))}
					</RowGroup>
				</Panel>
			))}
		</EditorScreen>
	);
}
