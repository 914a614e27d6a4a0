import { isCompleted } from "../appointments/lookup";
import type { Book } from "../book/book";
import { clockTimeAt } from "../calendar/clock";
import { toLocalDate, getWallMinutes } from "../calendar/days";
import { listVisitPostings } from "../payments/postings";
import type { Tender } from "../records/appointment";
import type { RecordOf } from "../records/collections";
import type { ExportLabels } from "./labels";
import type { Sheet, SheetColumn } from "./sheets";

type PaymentSheetType = "accountEntries" | "productSales" | "refunds";
type PaymentRecord = RecordOf<PaymentSheetType>;

/** A record on a visit's bill was paid with the visit, possibly by several methods. */
function listTenders(book: Book, { id, appointmentId, method }: PaymentRecord): Tender[] {
	const visit = appointmentId ? book.appointments.get(appointmentId) : undefined;
	const postings = visit && isCompleted(visit) ? listVisitPostings(book, visit) : [];
	const billTenders = postings
		.filter(({ sourceId }) => sourceId === id)
		.map((posting) => (posting.accountCents < 0 ? "account" : posting.method));
	return (billTenders.length > 0 ? billTenders : [method]).filter((tender) => tender !== null);
}

export function definePaymentSheets(
	book: Book,
	labels: ExportLabels,
): { [K in PaymentSheetType]: Sheet<RecordOf<K>> } {
	const { formatHeader } = labels;
	const getSortKey = ({ occurredAt }: PaymentRecord): string => occurredAt;
	const getClientName = (id: string | null): string | null =>
		id && (book.clients.get(id)?.name ?? labels.deletedClient);
	const leadingColumns: SheetColumn<PaymentRecord>[] = [
		[formatHeader("date"), ({ occurredAt }) => toLocalDate(occurredAt)],
		[formatHeader("client"), ({ clientId }) => getClientName(clientId)],
	];
	const paymentColumns: SheetColumn<PaymentRecord>[] = [
		[formatHeader("amount"), ({ amountCents }) => amountCents / 100],
		[formatHeader("currency"), () => book.owner.currency],
		[
			formatHeader("paidBy"),
			(record) => listTenders(book, record).map(labels.formatPaymentMethod).join(", "),
		],
		[
			formatHeader("appointment"),
			({ appointmentId }) => {
				const start = appointmentId && book.appointments.get(appointmentId)?.start;
				return start ? `${toLocalDate(start)} ${clockTimeAt(getWallMinutes(start))}` : null;
			},
		],
	];

	return {
		accountEntries: {
			getSortKey,
			columns: [
				...leadingColumns,
				[formatHeader("type"), ({ type }) => labels.formatEntryType(type)],
				...paymentColumns,
				[formatHeader("recipient"), ({ toClientId }) => getClientName(toClientId)],
				[formatHeader("notes"), ({ note }) => note],
			],
		},
		productSales: {
			getSortKey,
			columns: [
				...leadingColumns,
				[formatHeader("product"), ({ name }) => name],
				[formatHeader("quantity"), ({ quantity }) => quantity],
				...paymentColumns,
			],
		},
		refunds: {
			getSortKey,
			columns: [
				...leadingColumns,
				...paymentColumns,
				[
					formatHeader("product"),
					({ productSaleId }) =>
						productSaleId && (book.productSales.get(productSaleId)?.name ?? null),
				],
				[formatHeader("notes"), ({ note }) => note],
			],
		},
	};
}
