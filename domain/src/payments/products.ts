import type { Book } from "../book/book";
import { roundMoney } from "../money/rounding";
import type { ParsedNumber } from "../money/typedNumbers";
import type { ProductSale } from "../records/productSale";
import { cleanLine, foldText } from "../text/clean";
import { sortByName } from "../text/order";
import { listRecentProducts } from "./productSales";

export interface ProductSuggestion {
	name: string;
	/** Null for a supply that has not been sold. */
	unitPriceCents: number | null;
	supplyId: string | null;
}

export function getUnitPrice({ amountCents, quantity }: ProductSale, currency: string): number {
	return roundMoney(amountCents / quantity, currency);
}

/** If either input is invalid, returns `unitPriceCents` as it is, so each error stays on its field. */
export function computeSaleTotal(
	unitPriceCents: ParsedNumber,
	quantity: ParsedNumber,
	currency: string,
): ParsedNumber {
	if (typeof unitPriceCents !== "number" || typeof quantity !== "number" || quantity <= 0)
		return unitPriceCents;
	return roundMoney(unitPriceCents * quantity, currency);
}

/** Recently sold products at their last price, then other supplies, whose names contain `query`. */
export function suggestProducts(book: Book, query: string): ProductSuggestion[] {
	const sold = listRecentProducts(book, Infinity).map((sale) => ({
		name: sale.name,
		unitPriceCents: getUnitPrice(sale, book.owner.currency),
		supplyId: sale.supplyId && book.supplies.get(sale.supplyId) ? sale.supplyId : null,
	}));
	const soldNames = new Set(sold.map(({ name }) => foldText(name)));
	const unsold = sortByName(book.supplies.all())
		.filter(({ name }) => !soldNames.has(foldText(name)))
		.map(({ id, name }) => ({ name, unitPriceCents: null, supplyId: id }));
	const foldedQuery = foldText(cleanLine(query));
	return [...sold, ...unsold].filter(({ name }) => foldText(name).includes(foldedQuery));
}
