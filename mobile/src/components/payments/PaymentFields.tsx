import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useText } from "../../context/LocaleContext";
import type { DraftControls } from "../../features/editing/useDraft";
import type { PaymentDraft } from "../../features/payments/paymentDraft";
import { FormProblem, FormText } from "../ui/FormText";
import { DayField } from "../ui/MomentField";
import { Panel } from "../ui/Panel";
import { Text } from "../ui/Text";
import { MethodChips } from "./MethodChips";

interface PaymentFieldsProps {
	editor: DraftControls<PaymentDraft>;
	hint?: string;
	/** Null for an entry that moves no money. */
	methodLabel: string | null;
	autoFocus: boolean;
}

/** The amount, method, date and note of an account entry or a refund. */
export function PaymentFields({
	editor: { form, set },
	hint,
	methodLabel,
	autoFocus,
}: PaymentFieldsProps): ReactNode {
	const t = useText();
	const [method, day] = useWatch({ control: form.control, name: ["method", "day"] });
	return (
		<>
			<Panel>
				<FormText
					form={form}
					name="amountCents"
					kind="decimal"
					label={t("payments.amount")}
					hint={hint}
					autoFocus={autoFocus}
				/>
				{methodLabel ? (
					<>
						<Text variant="eyebrow">{methodLabel}</Text>
						<MethodChips
							label={methodLabel}
							value={method}
							onChange={(value) => set("method", value)}
						/>
					</>
				) : null}
			</Panel>
			<Panel>
				<DayField label={t("common.date")} value={day} onChange={(value) => set("day", value)} />
				<FormProblem form={form} name="day" />
				<FormText form={form} name="note" kind="note" label={t("payments.note")} />
			</Panel>
		</>
	);
}
