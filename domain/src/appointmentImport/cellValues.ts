import { normalizeHeader } from "../import/headers";
import type { PaymentMethod, Status } from "../records/appointment";

/** Null stands for the words that say nothing of the outcome, so a past one is asked about. */
const STATUS_PATTERNS: readonly [Status | null, RegExp][] = [
	[
		"no_show",
		/\b(no ?show(ed)?|did not (show|attend)|missed|no (asistio|vino|se presento)|inasistencia|ausen(te|cia)|nao (compareceu|comparecimento|veio)|faltou)\b|^falta$/,
	],
	[
		"cancelled",
		/\b(cancell?ed|cancellation|declined|denied|rejected|deleted|(cancel|anul|rechaz|desmarc|recus)ad[ao])\b/,
	],
	[
		"completed",
		/^((service )?completed?|done|finished|attended|checked out|(complet|finaliz|termin|realiz)ad[ao]|(conclu|atend)id[ao])$/,
	],
	["scheduled", /^(scheduled|(agend|program)ad[ao])$/],
	[
		null,
		/^(new|booked|(un)?confirmed|accepted|pending|requested|tentative|arrived|started|in progress|checked in|(nuev|nov)[ao]|(confirm|reserv|acept|inici|marc)ad[ao]|aceit[ao]|pendi?ente|en curso|em andamento)$/,
	],
];

/** A calendar has no field for the outcome, so people write it in the title. */
export const TITLE_STATUS =
	/\b(?:cancell?ed|(?:cancel|anul|desmarc)ad[ao]|no[ -]?show|no vino|n[aã]o veio|faltou)\b/i;

const METHOD_PATTERNS: readonly [PaymentMethod, RegExp][] = [
	["cash", /^(cash|efectivo|dinheiro)$/],
	["card", /^((credit |debit )?card|(tarjeta|cartao)( de (credito|debito))?|credito|debito)$/],
	["transfer", /^((bank )?transfer|transferencia( bancaria)?|pix|bizum)$/],
	["other", /^(other|ou?tr[ao])$/],
];

/** Returns undefined if `cell` is not a known status. */
export function parseStatus(cell: string): Status | null | undefined {
	if (!cell) return null;
	const words = normalizeHeader(cell);
	return STATUS_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0];
}

export function findTitleStatus(title: string): Status | null {
	return parseStatus(TITLE_STATUS.exec(title)?.[0] ?? "") ?? null;
}

export function parsePaymentMethod(cell: string): PaymentMethod | null {
	const words = normalizeHeader(cell);
	return METHOD_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0] ?? null;
}

export function parseBoolean(cell: string): boolean | undefined {
	if (/^(yes|y|true|s[ií]|sim|verdadei?ro)$/i.test(cell)) return true;
	return /^(no|n|false|n[aã]o|falso)$/i.test(cell) ? false : undefined;
}
