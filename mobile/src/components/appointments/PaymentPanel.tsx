import { paymentMethods, type PaymentMethod } from "@halfmoon/domain/records/appointment";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useText } from "../../context/LocaleContext";
import type { AppointmentEditor } from "../../features/appointments/useAppointmentEditor";
import { ChipChoice } from "../ui/Chip";
import { FormText } from "../ui/FormText";
import { Panel } from "../ui/Panel";

interface PaymentMethodChoiceProps {
	label: string;
	value: PaymentMethod | null;
	onChange(method: PaymentMethod | null): void;
	methods?: readonly (PaymentMethod | null)[];
}

export function PaymentMethodChoice({
	methods = paymentMethods,
	...choice
}: PaymentMethodChoiceProps): ReactNode {
	const t = useText();
	return (
		<ChipChoice
			{...choice}
			options={methods.map((value) => ({ value, label: t(`finance.methods.${value ?? "none"}`) }))}
		/>
	);
}

export function PaymentPanel({ editor: { form, set } }: { editor: AppointmentEditor }): ReactNode {
	const t = useText();
	const method = useWatch({ control: form.control, name: "paymentMethod" });
	return (
		<Panel title={t("booking.payment")}>
			<PaymentMethodChoice
				label={t("booking.payment")}
				methods={[...paymentMethods, null]}
				value={method}
				onChange={(selected) => set("paymentMethod", selected)}
			/>
			<FormText form={form} name="tipCents" kind="decimal" label={t("booking.tip")} />
		</Panel>
	);
}
