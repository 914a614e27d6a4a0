import { supplyOutlooks } from "@halfmoon/domain/supplies/outlook";
import { type ReactNode, useMemo } from "react";
import { useLocale } from "../../context/LocaleContext";
import { useBook } from "../../features/book/useBook";
import { useToday } from "../../features/book/useNow";
import { formatStock } from "../../features/business/formatStock";
import { usePullToSync } from "../../features/sync/usePullToSync";
import { useShareText } from "../../features/transfer/useShareText";
import { useBookNavigation } from "../../navigation/routes";
import { Button } from "../ui/Button";
import { CardList } from "../ui/CardList";
import { EmptyState } from "../ui/EmptyState";
import { AddButton } from "../ui/IconButton";
import { SupplyCard } from "./SupplyCard";

export function SupplyList(): ReactNode {
	const { t, format } = useLocale();
	const shareText = useShareText();
	const navigation = useBookNavigation();
	const refreshControl = usePullToSync();
	const book = useBook();
	const today = useToday();
	const outlooks = useMemo(() => supplyOutlooks(book, today), [book, today]);
	const toBuy = outlooks.filter((outlook) => outlook.toBuy);

	const openNewEditor = (): void => navigation.navigate("SupplyEditor", {});
	const shareShoppingList = (): void => {
		const lines = toBuy.map(
			(outlook) =>
				`• ${outlook.supply.name} (${t("business.left", { stock: formatStock(format, outlook) })})`,
		);
		shareText([t("business.shoppingList"), ...lines].join("\n"));
	};
	const empty = (
		<EmptyState
			icon="flask-outline"
			title={t("business.noSupplies")}
			hint={t("business.noSuppliesHint")}
		>
			<Button label={t("business.newSupply")} onPress={openNewEditor} />
		</EmptyState>
	);

	return (
		<>
			<CardList
				header={
					toBuy.length > 0 && (
						<Button
							icon="cart-outline"
							label={t("business.shareShoppingList", { count: toBuy.length })}
							onPress={shareShoppingList}
						/>
					)
				}
				items={outlooks}
				renderItem={(outlook) => <SupplyCard outlook={outlook} />}
				empty={empty}
				refreshControl={refreshControl}
			/>
			<AddButton label={t("business.addSupply")} onPress={openNewEditor} />
		</>
	);
}
