import { foldText, normalizeText } from "../text/clean";

export const columnRoles = [
	"name",
	"firstName",
	"middleName",
	"lastName",
	"phone",
	"birthday",
	"notes",
	"ignored",
] as const;

export type ColumnRole = (typeof columnRoles)[number];

// The patterns match English and Spanish headers after `normalizeHeader`.
const CLIENT_WORDS = "(client[ae]?|customer|contacto?|patient|paciente)s?";
const CLIENT_HEADER = new RegExp(`^${CLIENT_WORDS}$`);
/** Reduces "Client's name" and "Nombre del cliente" to the field name. */
const QUALIFIER_WORDS = new RegExp(`\\b(${CLIENT_WORDS}|del?|la|of|s)\\b`, "g");
const CONTACT_HEADER = /^(contacto?|number|numero|no)( (contacto?|number|no|de|info))*$/;
const NOTES_HEADER =
	/\b(notes?|notas?|memo|comments?|comentarios?|remarks?|observacion(es)?|obs)\b/;
const MOBILE_HEADER = /mobile|movil|\bcell?(phone|ular)?\b|whats ?app/;
/** Metadata such as Google's "Phone 1 - Label", and numbers other than the client's phone. */
const EXCLUDED_HEADER =
	/\b(id|fax|label|type|tipo|etiqueta|code|codigo|prefijo|consent|opt|accepts|marketing|emergenc(y|ia)|place|lugar)\b/;

/** The first match wins. */
const ROLE_PATTERNS: readonly [ColumnRole, RegExp][] = [
	["ignored", EXCLUDED_HEADER],
	["firstName", /^((first|given|fore) ?names?|first|nombre pila|primer nombre)$/],
	["middleName", /^((middle|additional) ?names?|segundo nombre)$/],
	["lastName", /^((last|family|sur) ?names?|last|(primer |segundo )?apellidos?( [pm]aterno)?)$/],
	["name", /^((full ?|display |first (and )?last )?names?|name (and )?surname)$/],
	["name", /^(nombres?( completo| (y )?apellidos?)?|apellidos? (y )?nombres?)$/],
	["phone", /\b((tele)?phone(s|number)?|telefonos?|tel|telf|tlf|tfno|fono)\b/],
	["phone", MOBILE_HEADER],
	["birthday", /\b(birth ?(days?|date)|date ?(of)?birth|b ?day|d ?o ?b|born)\b/],
	["birthday", /\b(cumple(anos)?|nacimiento|nac)\b/],
	["notes", NOTES_HEADER],
	["notes", /\b(allerg(y|ies)|alergias?)\b/],
];

/** Converts to lowercase, unaccented words: "FirstName" and "first_name" give "first name". */
function normalizeHeader(header: string): string {
	const spaced = normalizeText(header, "NFKC").replace(/([a-z])([A-Z][a-z])/g, "$1 $2");
	return (foldText(spaced).match(/[a-z]+/g) ?? []).join(" ");
}

/** Returns null if `header` does not name a field. */
export function matchHeaderRole(header: string): ColumnRole | null {
	const field = normalizeHeader(header).replace(QUALIFIER_WORDS, "").replace(/ +/g, " ").trim();
	return ROLE_PATTERNS.find(([, pattern]) => pattern.test(field))?.[0] ?? null;
}

/** A header such as "Client", whose column may hold names or reference numbers. */
export function isClientHeader(header: string): boolean {
	return !/\d/.test(header) && CLIENT_HEADER.test(normalizeHeader(header));
}

/** A header such as "Contact" or "Number", whose column may hold phone numbers. */
export function isContactHeader(header: string): boolean {
	return CONTACT_HEADER.test(normalizeHeader(header));
}

export function isMobileHeader(header: string): boolean {
	return MOBILE_HEADER.test(normalizeHeader(header));
}

export function isNotesHeader(header: string): boolean {
	return NOTES_HEADER.test(normalizeHeader(header));
}
