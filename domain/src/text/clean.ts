// Control characters and halves of an emoji: PostgreSQL refuses NUL and the halves.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\u007f\ud800-\udfff]/gu;
// Invisible marks that come along with pasted text. Joiners stay: emoji and some scripts need them.
const PASTED_MARKS = /[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
// Any other character is printable ASCII or a line feed, which cleaning keeps.
const NEEDS_CLEANING = /[^ -~\n]/;
const NEEDS_LINE_CLEANING = /[^ -~]|^ | $| {2}/;
const DASHES = /[\u2010-\u2015\u2212]/g;
// Any other character needs only a change of case.
const NEEDS_FOLDING = /[`\u0080-\uffff]/;
// Letters that NFD does not decompose, as they are typed on a keyboard that lacks them.
const ASCII_SPELLINGS: Record<string, string> = {
	ß: "ss",
	æ: "ae",
	œ: "oe",
	ø: "o",
	ł: "l",
	đ: "d",
	ı: "i",
};

// `normalize` takes quadratic time in a run of combining marks, and no language has a run this long.
// The two half-width kana marks become combining marks under NFKC.
const LONG_MARK_RUN = /([\p{M}\uff9e\uff9f]{30})/u;

/** Skips ASCII text, which is already normalized: on Hermes each `normalize` is a slow native call. */
export function normalizeText(text: string, form: "NFC" | "NFD" | "NFKC"): string {
	if (!/[\u0080-\uffff]/.test(text)) return text;
	return text
		.split(LONG_MARK_RUN)
		.map((segment) => segment.normalize(form))
		.join("");
}

export function cleanText(text: string): string {
	if (!NEEDS_CLEANING.test(text)) return text.trim();
	const storable = text.replace(UNSTORABLE, "").replace(PASTED_MARKS, "").replace(/\r\n?/g, "\n");
	return normalizeText(storable, "NFC").trim();
}

export function cleanLine(text: string): string {
	if (!NEEDS_LINE_CLEANING.test(text)) return text;
	return cleanText(text).replace(/\s+/g, " ");
}

/** A phone number or an amount, with full-width digits and typographic dashes made plain. */
export function cleanFigures(text: string): string {
	if (!NEEDS_LINE_CLEANING.test(text)) return text;
	return cleanLine(normalizeText(text, "NFKC")).replace(DASHES, "-");
}

/** Text without case or accents, for searching and matching. */
export function foldText(text: string): string {
	if (!NEEDS_FOLDING.test(text)) return text.toLowerCase();
	return normalizeText(text, "NFD")
		.replace(/[\u0300-\u036f]/g, "")
		.replace(/[‘’`´]/g, "'")
		.toLowerCase()
		.replace(/[\u00df-\u0153]/g, (letter) => ASCII_SPELLINGS[letter] ?? letter);
}
