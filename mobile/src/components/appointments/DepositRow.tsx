import { holdsSlot, isScheduled } from "@halfmoon/domain/appointments/lookup";
import { toLocalDate } from "@halfmoon/domain/calendar/days";
import { sumAmounts } from "@halfmoon/domain/money/sum";
import { planDepositPayback } from "@halfmoon/domain/payments/accountEntries";
import { getFeeCents } from "@halfmoon/domain/payments/postings";
import type { AccountEntry } from "@halfmoon/domain/records/accountEntry";
import type { Appointment } from "@halfmoon/domain/records/appointment";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useLocale } from "../../context/LocaleContext";
import { useUndoSnackbar } from "../../features/appointments/useUndoSnackbar";
import { useCommit } from "../../features/editing/useCommit";
import { useBookNavigation } from "../../navigation/routes";
import { MoneyRecordRows } from "../payments/MoneyRecordRows";
import { Button } from "../ui/Button";
import { layout } from "../ui/layout";
import { ListRow } from "../ui/Rows";
import { ExpandableRow } from "./ExpandableRow";
import { FeeFields } from "./FeeFields";

interface DepositRowProps {
	appointment: Appointment;
	deposits: readonly AccountEntry[];
}

/** Deposits are records of their own, so these actions save at once, apart from the draft. */
export function DepositRow({ appointment, deposits }: DepositRowProps): ReactNode {
	const { t, format } = useLocale();
	const navigation = useBookNavigation();
	const commit = useCommit();
	const showUndoSnackbar = useUndoSnackbar();

	const { id: appointmentId, clientId } = appointment;
	const label = t("ledger.types.deposit");
	const depositCents = sumAmounts(deposits);
	const feeCents = getFeeCents(appointment);

	const describeDeposit = ({ method, occurredAt }: AccountEntry): string =>
		[method && t(`finance.methods.${method}`), format.date(toLocalDate(occurredAt))]
			.filter(Boolean)
			.join(", ");
	const describeOutcome = (): string => {
		if (feeCents === 0) return t("checkout.deposit.leftAsCredit");
		if (feeCents >= depositCents) return t("checkout.deposit.keptAsFee");
		return t("checkout.deposit.partKeptAsFee", { amount: format.money(feeCents) });
	};
	const addDeposit = (): void =>
		navigation.navigate("AccountEntryEditor", { type: "deposit", clientId, appointmentId });
	const payBackDeposits = async (): Promise<void> => {
		const outcome = await commit((book, context) =>
			planDepositPayback(book, context, appointmentId),
		);
		if (!outcome?.ok || outcome.undo.length === 0) return;
		const amount = format.money(depositCents);
		showUndoSnackbar(t("checkout.deposit.paidBack", { amount }), outcome.undo);
	};

	if (deposits.length === 0)
		return <ListRow icon="wallet-outline" label={label} onPress={addDeposit} />;

	return (
		<ExpandableRow
			groupLabel={label}
			icon="wallet-outline"
			label={label}
			collapsedDetail={
				holdsSlot(appointment) ? deposits.map(describeDeposit).join(" · ") : describeOutcome()
			}
			figure={format.money(depositCents)}
		>
			<MoneyRecordRows items={deposits.map((record) => ({ kind: "accountEntries", record }))} />
			{isScheduled(appointment) && (
				<View style={layout.panelActions}>
					<Button kind="plain" icon="add" label={t("checkout.deposit.add")} onPress={addDeposit} />
					<Button
						kind="plain"
						icon="arrow-undo-outline"
						label={t("checkout.deposit.outcomes.payback")}
						onPress={() => void payBackDeposits()}
					/>
				</View>
			)}
			{!holdsSlot(appointment) && (
				<FeeFields appointment={appointment} depositCents={depositCents} />
			)}
		</ExpandableRow>
	);
}
