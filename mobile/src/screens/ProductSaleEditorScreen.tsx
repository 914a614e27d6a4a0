import { getRefundableCents, listRefunds } from "@halfmoon/domain/payments/refunds";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { MoneyRecordRows } from "../components/payments/MoneyRecordRows";
import { ProductPanel } from "../components/payments/ProductPanel";
import { SalePaymentPanels } from "../components/payments/SalePaymentPanels";
import { SyncErrorNotice } from "../components/sync/SyncErrorCard";
import { Button } from "../components/ui/Button";
import { EditorScreen } from "../components/ui/EditorScreen";
import { Panel } from "../components/ui/Panel";
import { Hint, Text } from "../components/ui/Text";
import { useLocale, useText } from "../context/LocaleContext";
import { useBook } from "../features/book/useBook";
import {
	type ProductSaleEditor,
	useProductSaleEditor,
} from "../features/payments/useProductSaleEditor";
import type { BookScreenProps } from "../navigation/routes";

function SaleTotal({ editor: { form, toFields } }: { editor: ProductSaleEditor }): ReactNode {
	const { t, format } = useLocale();
	const [amountCents, quantity] = useWatch({
		control: form.control,
		name: ["amountCents", "quantity"],
	});
	const totalCents = toFields({ ...form.getValues(), amountCents, quantity }).amountCents;
	return (
		<>
			<Text variant="title">{typeof totalCents === "number" ? format.money(totalCents) : "—"}</Text>
			<Hint>{t("payments.total")}</Hint>
		</>
	);
}

export function ProductSaleEditorScreen({
	navigation,
	route,
}: BookScreenProps<"ProductSaleEditor">): ReactNode {
	const t = useText();
	const book = useBook();
	const editor = useProductSaleEditor(route.params);
	const { id, originalSale, isOnBill } = editor;
	const target = { productSaleId: id };
	const refunds = listRefunds(book, target);
	const deleteConsequences =
		refunds.length > 0 ? [t("payments.deleteRefunds", { count: refunds.length })] : [];

	return (
		<EditorScreen
			title={t(isOnBill && !originalSale ? "payments.addProduct" : "payments.sale")}
			summary={<SaleTotal editor={editor} />}
			onSave={editor.save}
			onDelete={originalSale && (() => editor.confirmDelete(deleteConsequences))}
		>
			<SyncErrorNotice id={id} />
			<ProductPanel editor={editor} />
			{!isOnBill && <SalePaymentPanels editor={editor} />}
			{refunds.length > 0 && (
				<Panel title={t("payments.refunds")}>
					<MoneyRecordRows items={refunds.map((record) => ({ kind: "refunds", record }))} />
				</Panel>
			)}
			{originalSale && getRefundableCents(book, target) > 0 && (
				<Button
					kind="plain"
					icon="arrow-undo-outline"
					label={t("payments.refund")}
					onPress={() => navigation.navigate("RefundEditor", target)}
				/>
			)}
		</EditorScreen>
	);
}
