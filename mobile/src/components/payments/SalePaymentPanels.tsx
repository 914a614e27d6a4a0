import type { NewClient } from "@halfmoon/domain/clients/newClient";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useText } from "../../context/LocaleContext";
import type { ProductSaleEditor } from "../../features/payments/useProductSaleEditor";
import { FormProblem } from "../ui/FormText";
import { DayField } from "../ui/MomentField";
import { Panel } from "../ui/Panel";
import { SwitchRow } from "../ui/Rows";
import { ClientField } from "./ClientField";
import { MethodChips } from "./MethodChips";

/** The method, date and client of a sale without a visit. */
export function SalePaymentPanels({
	editor: { form, set },
}: {
	editor: ProductSaleEditor;
}): ReactNode {
	const t = useText();
	const [method, day, clientId, newClient] = useWatch({
		control: form.control,
		name: ["method", "day", "clientId", "newClient"],
	});
	const isOnAccount = method === "account";

	const setClient = (id: string | null, client: NewClient | null): void => {
		set("clientId", id);
		set("newClient", client);
		if (!id && isOnAccount) set("method", null);
	};

	return (
		<>
			<Panel title={t("payments.paidBy")}>
				<MethodChips
					label={t("payments.paidBy")}
					value={isOnAccount ? null : method}
					onChange={(value) => set("method", value)}
				/>
				<DayField label={t("common.date")} value={day} onChange={(value) => set("day", value)} />
				<FormProblem form={form} name="day" />
			</Panel>
			<Panel title={t("payments.optionalClient")}>
				<ClientField clientId={clientId} newClient={newClient} onChange={setClient} />
				<FormProblem form={form} name="clientId" />
				<FormProblem form={form} name="newClient" />
				{clientId ? (
					<SwitchRow
						icon="wallet-outline"
						label={t("finance.methods.account")}
						detail={t("payments.onAccountHint")}
						value={isOnAccount}
						onChange={(isEnabled) => set("method", isEnabled ? "account" : null)}
					/>
				) : null}
			</Panel>
		</>
	);
}
