import * as z from "zod/mini";
import { validateInput } from "../records/validate";
import { clientSchema } from "../records/client";
import type { FieldErrors } from "../records/problems";
import type { ParsedBirthday } from "./birthdays";
import { isAmbiguous, resolveDate, type DateOrder } from "./dateOrder";
import { parseExportedPhones, parsePhones } from "./phones";
import type { RawClient } from "./rawClients";

const detailsSchema = z.pick(clientSchema, {
	name: true,
	phone: true,
	notes: true,
	birthday: true,
	alert: true,
});

/** A replacement character, or the dash that a Mac Roman ñ or ó is decoded as. */
const DAMAGED_NAME = /\ufffd|\p{L}[–—]\p{Ll}/u;

export type ClientDetails = z.output<typeof detailsSchema>;

/** A value that could not be stored in its field. The client is still imported. */
interface RowWarning {
	code: "phoneInvalid" | "birthdayInvalid" | "birthdayAmbiguous" | "yearAmbiguous";
	text: string;
}

type RowError = "nameMissing" | "nameDamaged" | "nameTooLong" | "notesTooLong";

/** A validated `RawClient`. */
export interface Candidate {
	rowNumber: number | undefined;
	details: ClientDetails;
	/** Valid numbers after the first. They are also in `details.notes`. */
	otherPhones: readonly string[];
	warnings: readonly RowWarning[];
	/** Set if the row cannot be imported. */
	error: RowError | null;
}

/** Localized prefixes for values that are moved to the notes. */
export interface NoteLabels {
	phone: string;
	birthday: string;
}

function getBirthdayWarning(parsed: ParsedBirthday, birthday: string | null): RowWarning | null {
	const { text, isYearAmbiguous } = parsed;
	if (birthday) return isYearAmbiguous ? { code: "yearAmbiguous", text } : null;
	return { code: isAmbiguous(parsed) ? "birthdayAmbiguous" : "birthdayInvalid", text };
}

/** The other fields are already valid or null, so only the name or the notes can fail. */
function getRowError(errors: FieldErrors): RowError {
	if (errors.name === "required") return "nameMissing";
	return errors.name ? "nameTooLong" : "notesTooLong";
}

export function buildCandidate(
	{ rowNumber, name, phones, alert = null, notes = [], isVerbatim }: RawClient,
	parsedBirthday: ParsedBirthday | undefined,
	dateOrder: DateOrder | null,
	labels: NoteLabels,
): Candidate {
	const { valid, invalid } = isVerbatim ? parseExportedPhones(phones) : parsePhones(phones);
	const [phone = null, ...otherPhones] = valid;
	const noteLines = [
		...notes,
		...[...otherPhones, ...invalid].map((text) => `${labels.phone}: ${text}`),
	];
	const warnings = invalid.map((text): RowWarning => ({ code: "phoneInvalid", text }));

	const birthday = parsedBirthday ? resolveDate(parsedBirthday, dateOrder) : null;
	const birthdayWarning = parsedBirthday && getBirthdayWarning(parsedBirthday, birthday);
	if (birthdayWarning) {
		warnings.push(birthdayWarning);
		noteLines.push(`${labels.birthday}: ${birthdayWarning.text}`);
	}

	const details = { name, phone, birthday, alert, notes: noteLines.join("\n") };
	// Contacts and this app's own export hold names as the owner has them.
	if (rowNumber !== undefined && !isVerbatim && DAMAGED_NAME.test(name))
		return { rowNumber, otherPhones, details, warnings: [], error: "nameDamaged" };
	const result = validateInput(detailsSchema, details);
	return result.ok
		? { rowNumber, otherPhones, details: result.value, warnings, error: null }
		: { rowNumber, otherPhones, details, warnings: [], error: getRowError(result.errors) };
}
