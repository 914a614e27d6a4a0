import { isCompleted } from "../appointments/lookup";
import type { Book } from "../book/book";
import {
	createPutChange,
	createRemoveChange,
	type Change,
	type EditContext,
	type Plan,
} from "../book/changes";
import { deriveId } from "../book/derivedIds";
import { groupBy } from "../book/groupBy";
import { memoizeByKey, memoizeByReference } from "../book/memoize";
import type { Shard } from "../book/table";
import { resolveClientId } from "../clientMerges/mergeGroups";
import type { ParsedNumber } from "../money/typedNumbers";
import type { Tender } from "../records/appointment";
import type { FieldErrors } from "../records/problems";
import type { ProductSale } from "../records/productSale";
import { validateRecord } from "../records/validate";
import { foldText } from "../text/clean";
import { compareStrings } from "../text/order";
import { createRecordBase, type MoneyRequest } from "./moneyRequest";
import { listRefunds } from "./refunds";
import { cascadeToWriteOffs } from "./writeOffs";

export interface ProductFields {
	name: string;
	/** The total for the whole `quantity`. */
	amountCents: ParsedNumber;
	/** One by default. */
	quantity?: ParsedNumber;
	supplyId?: string | null;
}

export interface ProductSaleRequest extends ProductFields, MoneyRequest {
	/** "account" needs a client. It uses her credit, or makes a debt. */
	method: Tender | null;
	clientId?: string | null;
}

/** Sells a product without a visit. */
export function planProductSale(
	book: Book,
	context: EditContext,
	request: ProductSaleRequest,
): Plan<FieldErrors> {
	if (request.id && book.productSales.get(request.id)) return [];
	const clientId = request.clientId && resolveClientId(book, request.clientId);
	if (clientId && !book.clients.get(clientId)) return { error: { clientId: "recordChanged" } };
	const result = validateRecord("productSales", {
		...request,
		...createRecordBase(context, request),
		clientId,
		quantity: request.quantity ?? 1,
	});
	return result.ok ? [createPutChange("productSales", result.value)] : { error: result.errors };
}

/** Adds a product to the bill of a completed visit. Adding it again raises its quantity and amount. */
export function planCheckoutProduct(
	book: Book,
	{ now }: EditContext,
	visitId: string,
	{ name, amountCents, quantity, supplyId }: ProductFields,
): Plan<FieldErrors> {
	const visit = book.appointments.get(visitId);
	if (!visit || !isCompleted(visit)) return { error: { status: "recordChanged" } };

	const added = validateRecord("productSales", {
		id: deriveId("product", visitId, foldText(name).trim()),
		name,
		amountCents,
		quantity: quantity ?? 1,
		supplyId,
		clientId: visit.clientId,
		appointmentId: visitId,
		occurredAt: visit.start,
		updatedAt: now,
	});
	if (!added.ok) return { error: added.errors };

	const existing = book.productSales.get(added.value.id);
	const total = validateRecord("productSales", {
		...added.value,
		supplyId: supplyId ?? existing?.supplyId,
		amountCents: added.value.amountCents + (existing?.amountCents ?? 0),
		quantity: added.value.quantity + (existing?.quantity ?? 0),
	});
	return total.ok ? [createPutChange("productSales", total.value)] : { error: total.errors };
}

/** Deletes a sale, on a bill or not, together with its refunds. */
export function planSaleDeletion(book: Book, productSaleId: string): Change[] {
	if (!book.productSales.get(productSaleId)) return [];
	return cascadeToWriteOffs(book, [
		createRemoveChange("productSales", productSaleId),
		...listRefunds(book, { productSaleId }).map(({ id }) => createRemoveChange("refunds", id)),
	]);
}

function compareNewestFirst(a: ProductSale, b: ProductSale): number {
	return compareStrings(b.occurredAt, a.occurredAt) || compareStrings(a.id, b.id);
}

const sortNewestFirst = memoizeByReference((shard: Shard<ProductSale>) =>
	[...shard.values()].sort(compareNewestFirst),
);

const getClientSalesCache = memoizeByReference((sales: Book["productSales"]) =>
	memoizeByKey((clientId: string) =>
		sales
			.all()
			.filter((sale) => sale.clientId === clientId)
			.sort(compareNewestFirst),
	),
);

/** Newest first. */
export function listClientSales(book: Book, clientId: string): readonly ProductSale[] {
	return getClientSalesCache(book.productSales)(clientId);
}

const RECENT_PRODUCT_MONTHS = 12;

/** The last sale of each of the `limit` products that were sold most recently. */
export function listRecentProducts(book: Book, limit: number): ProductSale[] {
	const sales = book.productSales
		.listShards()
		.slice(-RECENT_PRODUCT_MONTHS)
		.reverse()
		.flatMap(([, shard]) => sortNewestFirst(shard));
	const salesByName = groupBy(sales, ({ name }) => foldText(name));
	return Array.from(salesByName.values(), ([latest]) => latest).slice(0, limit);
}
