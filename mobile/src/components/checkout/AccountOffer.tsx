import { getCheckoutAccount } from "@halfmoon/domain/payments/checkout";
import type { ReactNode } from "react";
import { useLocale } from "../../context/LocaleContext";
import { useBook } from "../../features/book/useBook";
import type { CheckoutControls } from "../../features/checkout/useCheckout";
import { Button } from "../ui/Button";
import { ListRow } from "../ui/Rows";

/** Offers to collect the client's old debt, or to use her credit. Needs the whole book. */
export function AccountOffer({ checkout }: { checkout: CheckoutControls }): ReactNode {
	const { t, format } = useLocale();
	const { visits, bill, resetFields, saveFields } = checkout;
	const { availableCents, oldDebtCents } = getCheckoutAccount(useBook(), ...visits);
	const usableCents = Math.min(availableCents, bill.totalCents - bill.debtCents);

	const collectDebt = (): void => {
		resetFields(["debt"]);
		saveFields({ debtCents: oldDebtCents });
	};
	const applyCredit = (): void => {
		resetFields(["credit"]);
		saveFields({ accountCents: usableCents });
	};

	return (
		<>
			{oldDebtCents > 0 && bill.debtCents === 0 && (
				<ListRow
					icon="wallet-outline"
					tone="warning"
					label={t("checkout.alsoOwes", { amount: format.money(oldDebtCents) })}
					trailing={<Button label={t("checkout.collectDebt")} onPress={collectDebt} />}
				/>
			)}
			{usableCents > bill.accountCents && bill.unpaidCents === 0 && (
				<ListRow
					icon="wallet-outline"
					tone="completed"
					label={t("checkout.creditAvailable", {
						amount: format.money(availableCents - bill.accountCents),
					})}
					trailing={<Button label={t("checkout.useCredit")} onPress={applyCredit} />}
				/>
			)}
		</>
	);
}
