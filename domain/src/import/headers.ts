import { foldText, normalizeText } from "../text/clean";

export const columnRoles = [
	"name",
	"firstName",
	"middleName",
	"lastName",
	"nameSuffix",
	"company",
	"phone",
	"phoneLabel",
	"birthday",
	"alert",
	"notes",
	"ignored",
] as const;

export type ColumnRole = (typeof columnRoles)[number];

// The patterns match English, Spanish and Portuguese headers after `normalizeHeader`.
const CLIENT_WORDS = "(client[ae]?|customer|contacto?|contato|patient|paciente)s?";
const CLIENT_HEADER = new RegExp(`^${CLIENT_WORDS}$`);
/** Reduces "Client's name" and "Nombre del cliente" to the field name. */
const QUALIFIER_WORDS = new RegExp(`\\b(${CLIENT_WORDS}|del?|d[ao]|la|of|s)\\b`, "g");
const ORDINAL_SUFFIX = /(\d)\.?(er|[rd]?o|a|st|nd)\b/g;
const CONTACT_HEADER =
	/^(contacto?|contato|number|numero|no|day(time)?|night|evening|home|work|casa|trabajo|trabalho|residencial|comercial)( (contacto?|contato|number|no|de|info))*$/;
const NOTES_HEADER =
	/\b(notes?|notas?|memo|comments?|coment(arios?)?|remarks?|obs|observ(acion(es)?|acao|acoes)?|anot(acion(es)?|acao|acoes)?)\b/;
const ALERT_HEADER = /^(medical |health )?alerta?s?( medicas?)?$/;
const ALLERGY_HEADER = /\b(allerg(y|ies)|alergias?)\b/;
const PHONE_HEADER =
	/\b((tele)?phone(s|number)?|(tele)?fon[eo]s?|tel(e?f)?|t(el|l)?fnos?|tlf|landline|fi[jx]o)\b/;
const MOBILE_HEADER = /mobile|mov[ie]l|\bcell?(phone|ular)?\b|\bi ?phone|whats ?app/;
const LABEL_HEADER = /\b(label|type|tipo|etiqueta|rotulo|marcador)\b/;
/** Metadata, and numbers and dates other than the client's phone and birthday. */
const EXCLUDED_HEADER =
	/\b(id|fax|code|codigo|prefijo|carrier|consent|opt|accepts|marketing|emergenc(y|ia)|place|lugar|casamento|boda)\b/;
const OTHER_PERSON_HEADER =
	/\b(assistant|ass?istente|spouse|husband|wife|partner|manager|conyuge|conjuge|recados?)\b/;

/** The first match wins. */
const ROLE_PATTERNS: readonly [ColumnRole, RegExp][] = [
	["ignored", LABEL_HEADER],
	[
		"firstName",
		/^((first|given|fore) ?names?|first|nombre pila|primer nombre|primeiro nome|nome proprio)$/,
	],
	["middleName", /^((middle|additional) ?names?|segundo nom(br)?e|nome meio)$/],
	["lastName", /^((last|family|sur) ?names?|last|sobrenomes?|(ultimo nome|nome familia))$/],
	["lastName", /^(primer |segundo )?apell(idos?)?( [pm]aterno)?$/],
	["nameSuffix", /^((name )?suffix|sufi[jx]o( nom(br)?e)?)$/],
	["name", /^((full ?|display |first (and )?last )?names?|name (and )?surname)$/],
	["name", /^(nombres?( completo| (y )?apellidos?)?|apellidos? (y )?nombres?)$/],
	["name", /^nomes?( completo| (e )?sobrenome)?$/],
	[
		"company",
		/^((company|organi[sz]ation)( name)?|business name|(nom(br)?e )?(empresa|organizacion|organizacao))$/,
	],
	[
		"birthday",
		/\b(birth ?(days?|date|month|year)|(date|day|month|year) ?(of)?birth|b ?day|d ?o ?b|born)\b/,
	],
	["birthday", /\b(cumple(anos)?|nacim(iento)?|f?nac|nasc(imento)?|aniversario)\b/],
	["alert", ALERT_HEADER],
	["alert", ALLERGY_HEADER],
	["notes", NOTES_HEADER],
	["ignored", /\b(e ?mail|correo)\b/],
];

const DATE_PART_PATTERNS = {
	day: /\b(day|dia)\b/,
	month: /\b(month|mes)\b/,
	year: /\b(year|ano)\b/,
};

export type DatePart = keyof typeof DATE_PART_PATTERNS;

/** Converts to lowercase, unaccented words: "FirstName" and "first_name" give "first name". */
export function normalizeHeader(header: string): string {
	const spaced = normalizeText(header, "NFKC").replace(/([a-z])([A-Z][a-z])/g, "$1 $2");
	const folded = foldText(spaced).replace(ORDINAL_SUFFIX, "$1");
	return (folded.match(/[a-z]+/g) ?? []).join(" ");
}

/** Returns null if `header` does not name a field. */
export function matchHeaderRole(header: string): ColumnRole | null {
	const field = normalizeHeader(header).replace(QUALIFIER_WORDS, "").replace(/ +/g, " ").trim();
	if (EXCLUDED_HEADER.test(field)) return "ignored";
	if (PHONE_HEADER.test(field) || MOBILE_HEADER.test(field)) {
		if (LABEL_HEADER.test(field)) return "phoneLabel";
		return OTHER_PERSON_HEADER.test(field) ? "notes" : "phone";
	}
	return ROLE_PATTERNS.find(([, pattern]) => pattern.test(field))?.[0] ?? null;
}

/** A header such as "Client", whose column may hold names or reference numbers. */
export function isClientHeader(header: string): boolean {
	return !/\d/.test(header) && CLIENT_HEADER.test(normalizeHeader(header));
}

/** A header such as "Contact", "Number" or "Home", whose column may hold phone numbers. */
export function isContactHeader(header: string): boolean {
	return CONTACT_HEADER.test(normalizeHeader(header));
}

export function isMobileHeader(header: string): boolean {
	return MOBILE_HEADER.test(normalizeHeader(header));
}

export function isOtherPersonHeader(header: string): boolean {
	return OTHER_PERSON_HEADER.test(normalizeHeader(header));
}

export function isNotesHeader(header: string): boolean {
	return NOTES_HEADER.test(normalizeHeader(header));
}

export function isAlertHeader(header: string): boolean {
	return ALERT_HEADER.test(normalizeHeader(header));
}

/** The word means a birthday in Portuguese, and usually another anniversary in Spanish. */
export function isAnniversaryHeader(header: string): boolean {
	return normalizeHeader(header).includes("aniversario");
}

export function isDatePartHeader(header: string, part: DatePart): boolean {
	return DATE_PART_PATTERNS[part].test(normalizeHeader(header));
}
