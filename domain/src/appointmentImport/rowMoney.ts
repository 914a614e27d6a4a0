import { isCurrencyCode } from "../money/currencies";
import { roundMoney } from "../money/rounding";
import { parseMoney, parsePercent, type MoneyStyle } from "../money/typedNumbers";
import type { Status } from "../records/appointment";
import { parseBoolean, parsePaymentMethod } from "./cellValues";
import { isSalesHeader, type AppointmentRole } from "./columnRoles";
import { EventError, type ImportEvent } from "./events";
import type { RowCells } from "./rowCells";

type RowMoney = Pick<ImportEvent, "priceCents" | "depositCents" | "serviceLines" | "payment"> & {
	/** The values that have no field to go to, each with its header. */
	notes: string[];
};

interface NamedAmount {
	name: string;
	amountCents: number;
}

const MAX_AMOUNT_LENGTH = 40;
const BASIS_POINTS_IN_WHOLE = 10_000;

function parseAmount(cell: string, style: MoneyStyle): number | undefined {
	if (!cell) return undefined;
	const cents = cell.length <= MAX_AMOUNT_LENGTH && parseMoney(cell, style);
	if (typeof cents !== "number" || cents < 0) throw new EventError("amountInvalid", cell);
	return cents;
}

/** Parses a list in the form that the export writes: "Gel nails: 40 · Brows: 20". */
function parseNamedAmounts(cell: string, style: MoneyStyle): NamedAmount[] {
	const parts = cell.split(/: ([\d.,]+)(?: · |$)/);
	if (parts.pop() !== "") throw new EventError("amountInvalid", cell);
	return parts.flatMap((name, index) =>
		index % 2 === 0 ? { name, amountCents: parseAmount(parts[index + 1] ?? "", style) ?? 0 } : [],
	);
}

function applyDiscount(priceCents: number, cell: string, style: MoneyStyle): number {
	const discount = cell.replace(/^-/, "");
	const basisPoints =
		discount.endsWith("%") && discount.length <= MAX_AMOUNT_LENGTH && parsePercent(discount, style);
	const discountCents =
		typeof basisPoints === "number"
			? roundMoney((priceCents * basisPoints) / BASIS_POINTS_IN_WHOLE, style.currency)
			: (parseAmount(discount, style) ?? 0);
	if (discountCents > priceCents) throw new EventError("amountInvalid", cell);
	return priceCents - discountCents;
}

function readPrice(
	{ getCell, getHeader }: RowCells,
	status: Status | null,
	style: MoneyStyle,
): number | undefined {
	const cents = parseAmount(getCell("price"), style);
	const isUnbilled = cents === 0 && status !== "completed" && isSalesHeader(getHeader("price"));
	return cents === undefined || isUnbilled
		? undefined
		: applyDiscount(cents, getCell("discount"), style);
}

/** What went on the client's account is omitted: without her payments it would be a false debt. */
function readPayment(
	{ getCell }: RowCells,
	style: MoneyStyle,
): NonNullable<ImportEvent["payment"]> {
	const namedParts = parseNamedAmounts(getCell("paymentParts"), style);
	const parts = namedParts.flatMap(({ name, amountCents }) => {
		const method = parsePaymentMethod(name);
		return method && amountCents > 0 ? { method, amountCents } : [];
	});
	return {
		paymentMethod: namedParts.length > 0 ? null : parsePaymentMethod(getCell("paidBy")),
		paymentParts: parts.length > 0 ? parts : null,
		tipCents: parseAmount(getCell("tip"), style) || null,
		tipMethod: parsePaymentMethod(getCell("tipMethod")),
	};
}

/** Throws `EventError`. */
export function readRowMoney(row: RowCells, status: Status | null, style: MoneyStyle): RowMoney {
	const { getCell, getHeader } = row;
	const currency = getCell("currency").toUpperCase();
	if (isCurrencyCode(currency) && currency !== style.currency)
		throw new EventError("otherCurrency", currency);

	const priceCents = readPrice(row, status, style);
	const isPaid = parseBoolean(getCell("deposit"));
	const prepaidCents = isPaid ? priceCents : undefined;
	const serviceLines = parseNamedAmounts(getCell("servicePrices"), style).map(
		({ name, amountCents }) => ({ name, priceCents: amountCents }),
	);

	const unusedRoles: AppointmentRole[] = [];
	if (priceCents === undefined) unusedRoles.push("discount");
	if (priceCents === undefined && isPaid) unusedRoles.push("deposit");
	if (!parsePaymentMethod(getCell("paidBy"))) unusedRoles.push("paidBy");
	return {
		priceCents,
		depositCents:
			(isPaid === undefined ? parseAmount(getCell("deposit"), style) : prepaidCents) || undefined,
		serviceLines: serviceLines.length > 0 ? serviceLines : undefined,
		payment: readPayment(row, style),
		notes: unusedRoles
			.filter(getCell)
			.map((role) => [getHeader(role), getCell(role)].filter(Boolean).join(": ")),
	};
}
