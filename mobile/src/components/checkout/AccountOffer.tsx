import { getAccount } from "@halfmoon/domain/payments/accounts";
import { getCheckoutAccount } from "@halfmoon/domain/payments/checkout";
import { getOwedCents } from "@halfmoon/domain/payments/laterSettlement";
import type { ReactNode } from "react";
import { useLocale } from "../../context/LocaleContext";
import { useBook } from "../../features/book/useBook";
import type { CheckoutControls } from "../../features/checkout/useCheckout";
import { Button } from "../ui/Button";
import { ListRow } from "../ui/Rows";

function OtherDebtRow({ cents, onCollect }: { cents: number; onCollect?(): void }): ReactNode {
	const { t, format } = useLocale();
	return (
		<ListRow
			icon="wallet-outline"
			tone="warning"
			label={t("checkout.alsoOwes", { amount: format.money(cents) })}
			trailing={onCollect && <Button label={t("checkout.collectDebt")} onPress={onCollect} />}
		/>
	);
}

/** Offers to collect the client's old debt, or to use her credit. Needs the whole book. */
export function AccountOffer({ checkout }: { checkout: CheckoutControls }): ReactNode {
	const { t, format } = useLocale();
	const book = useBook();
	const { visits, bill, settlement, resetFields, saveFields } = checkout;

	// `getCheckoutAccount` would count what has settled this bill against her other debts too.
	const owedCents = getOwedCents(bill, settlement);
	if (owedCents < bill.unpaidCents) {
		const otherDebtCents = getAccount(book, visits[0].clientId).debtCents - owedCents;
		return otherDebtCents > 0 && <OtherDebtRow cents={otherDebtCents} />;
	}

	const { availableCents, oldDebtCents } = getCheckoutAccount(book, ...visits);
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
				<OtherDebtRow cents={oldDebtCents} onCollect={collectDebt} />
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
