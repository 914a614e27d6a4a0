import { paymentMethods, type PaymentMethod } from "@halfmoon/domain/records/appointment";
import type { ReactNode } from "react";
import { useText } from "../../context/LocaleContext";
import { ChipChoice } from "../ui/Chip";

interface MethodChipsProps {
	label: string;
	value: PaymentMethod | null;
	/** Receives null when the selected method is pressed again. */
	onChange(method: PaymentMethod | null): void;
}

export function MethodChips({ label, value, onChange }: MethodChipsProps): ReactNode {
	const t = useText();
	return (
		<ChipChoice
			label={label}
			columnCount={paymentMethods.length}
			options={paymentMethods.map((method) => ({
				value: method,
				label: t(`finance.methods.${method}`),
			}))}
			value={value}
			onChange={(method) => onChange(method === value ? null : method)}
		/>
	);
}
