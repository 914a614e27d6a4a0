import { parseMoney } from "@halfmoon/domain/money/typedNumbers";
import { planFee } from "@halfmoon/domain/payments/accountEntries";
import { getFeeCents } from "@halfmoon/domain/payments/postings";
import type { Appointment } from "@halfmoon/domain/records/appointment";
import { type ReactNode, useState } from "react";
import { useLocale } from "../../context/LocaleContext";
import { useAutosave } from "../../features/editing/useAutosave";
import { useCommit } from "../../features/editing/useCommit";
import { SwitchRow } from "../ui/Rows";
import { TextField } from "../ui/TextField";

interface FeeFieldsProps {
	appointment: Appointment;
	depositCents: number;
}

/** Sets the fee of a cancellation or no-show, which starts at its whole deposit. */
export function FeeFields({ appointment, depositCents }: FeeFieldsProps): ReactNode {
	const { t, format } = useLocale();
	const commit = useCommit();
	const { bindField, resetFields } = useAutosave();
	// Keeps the field on screen while its text is empty.
	const [hasTyped, setHasTyped] = useState(false);

	const feeCents = getFeeCents(appointment);
	const isKept = feeCents > 0 || hasTyped;
	const field = bindField(
		"fee",
		format.moneyInput(feeCents),
		(text) => (book) => planFee(book, appointment.id, parseMoney(text, format.numberStyle)),
	);
	const differenceHint = t(
		feeCents < depositCents ? "checkout.deposit.restIsCredit" : "checkout.deposit.restIsCharged",
		{ amount: format.money(Math.abs(depositCents - feeCents)) },
	);

	const toggleFee = (shouldKeep: boolean): void => {
		resetFields(["fee"]);
		setHasTyped(false);
		void commit((book) => planFee(book, appointment.id, shouldKeep ? depositCents : null));
	};
	const changeText = (text: string): void => {
		setHasTyped(true);
		field.onChangeText(text);
	};

	return (
		<>
			<SwitchRow label={t("checkout.deposit.outcomes.fee")} value={isKept} onChange={toggleFee} />
			{isKept && (
				<TextField
					{...field}
					kind="decimal"
					label={t("checkout.deposit.feeAmount")}
					hint={feeCents === depositCents ? undefined : differenceHint}
					onChangeText={changeText}
				/>
			)}
		</>
	);
}
