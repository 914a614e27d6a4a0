import type { ReactNode } from "react";
import { useText } from "../../context/LocaleContext";
import { useBookNavigation } from "../../navigation/routes";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";

export function NoRevenue(): ReactNode {
	const t = useText();
	const navigation = useBookNavigation();
	return (
		<EmptyState
			icon="cash-outline"
			title={t("finance.noRevenue")}
			hint={t("finance.noRevenueHint")}
		>
			<Button
				label={t("finance.openAgenda")}
				onPress={() => navigation.navigate("Tabs", { screen: "Agenda" }, { pop: true })}
			/>
		</EmptyState>
	);
}
