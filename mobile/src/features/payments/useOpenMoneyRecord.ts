import { findBillingVisit, type MoneyRecord } from "@halfmoon/domain/payments/moneyRecords";
import { useBookNavigation } from "../../navigation/routes";
import { useBookReader } from "../book/useBook";

export const moneyEditorRoutes = {
	accountEntries: "AccountEntryEditor",
	productSales: "ProductSaleEditor",
	refunds: "RefundEditor",
} as const;

/** Opens the screen that corrects `item`. For a debt collected with a visit, that is its checkout. */
export function useOpenMoneyRecord(): (item: MoneyRecord) => void {
	const readBook = useBookReader();
	const navigation = useBookNavigation();
	return (item) => {
		const visit = item.kind === "accountEntries" && findBillingVisit(readBook(), item);
		if (visit) navigation.navigate("AppointmentEditor", { id: visit.id });
		else navigation.navigate(moneyEditorRoutes[item.kind], { id: item.record.id });
	};
}
