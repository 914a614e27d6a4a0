import { type Day, toLocalDate } from "@halfmoon/domain/calendar/days";
import type { NewClient } from "@halfmoon/domain/clients/newClient";
import { parseMoney, parseQuantity } from "@halfmoon/domain/money/typedNumbers";
import { planSaleCorrection, type SaleFields } from "@halfmoon/domain/payments/corrections";
import { findBillingVisit } from "@halfmoon/domain/payments/moneyRecords";
import { computeSaleTotal, getUnitPrice } from "@halfmoon/domain/payments/products";
import {
	planCheckoutProduct,
	planProductSale,
	planSaleDeletion,
} from "@halfmoon/domain/payments/productSales";
import type { Tender } from "@halfmoon/domain/records/appointment";
import type { ProductSale } from "@halfmoon/domain/records/productSale";
import { useState } from "react";
import { useLocale } from "../../context/LocaleContext";
import type { BookRoutes } from "../../navigation/routes";
import { useBook } from "../book/useBook";
import { useToday } from "../book/useNow";
import { type MoneyEditor, useMoneyEditor } from "./useMoneyEditor";

export interface SaleDraft {
	name: string;
	/** The price of one unit. It has the name of the record's total in order to show its errors. */
	amountCents: string;
	quantity: string;
	supplyId: string | null;
	method: Tender | null;
	day: Day;
	clientId: string | null;
	newClient: NewClient | null;
}

export interface ProductSaleEditor extends MoneyEditor<SaleDraft> {
	originalSale: ProductSale | undefined;
	/** True if a visit's bill sets the sale's date, client and method. */
	isOnBill: boolean;
	toFields(draft: SaleDraft): SaleFields;
}

export function useProductSaleEditor(params: BookRoutes["ProductSaleEditor"]): ProductSaleEditor {
	const { format } = useLocale();
	const book = useBook();
	const today = useToday();
	const { currency } = book.owner;
	const [sale] = useState(() => (params.id ? book.productSales.get(params.id) : undefined));
	const unitPriceCents = sale ? getUnitPrice(sale, currency) : null;
	const visitId = sale
		? findBillingVisit(book, { kind: "productSales", record: sale })?.id
		: params.appointmentId;

	const toFields = (draft: SaleDraft): SaleFields => {
		const { name, supplyId, method, day, clientId } = draft;
		const priceCents = parseMoney(draft.amountCents, format.numberStyle);
		const quantity = parseQuantity(draft.quantity, format.numberStyle) ?? 1;
		// A stored total need not be a multiple of its quantity.
		const isUnchanged = sale && priceCents === unitPriceCents && quantity === sale.quantity;
		const amountCents = isUnchanged
			? sale.amountCents
			: computeSaleTotal(priceCents, quantity, currency);
		return { name, supplyId, method, day, clientId, quantity, amountCents };
	};

	const editor = useMoneyEditor<SaleDraft, SaleFields>({
		id: params.id,
		initialDraft: {
			name: sale?.name ?? "",
			amountCents: format.moneyInput(unitPriceCents),
			quantity: format.numberInput(sale?.quantity ?? 1),
			supplyId: sale?.supplyId ?? null,
			method: sale?.method ?? null,
			day: sale ? toLocalDate(sale.occurredAt) : (params.day ?? today),
			clientId: sale?.clientId ?? params.clientId ?? null,
			newClient: null,
		},
		toFields,
		getName: ({ name }) => name.trim(),
		planCreation: (currentBook, context, request) =>
			visitId
				? planCheckoutProduct(currentBook, context, visitId, request)
				: planProductSale(currentBook, context, request),
		planCorrection: planSaleCorrection,
		planDeletion: planSaleDeletion,
	});

	return { ...editor, originalSale: sale, isOnBill: visitId !== undefined, toFields };
}
