import * as z from "zod/mini";
import { cleanFigures } from "../text/clean";
import { selectFastestSchema } from "./compiledSchemas";
import * as field from "./fields";
import { limits } from "./limits";

const LEAP_YEAR = "2000";
const MAX_PHONE_LENGTH = 20;
const PHONE_PATTERN = /^$|^(?=\D*\d)[\d +()-]{6,20}$/;

/** Dots between digit groups become spaces: "415.555.0166" gives "415 555 0166". */
function cleanPhone(text: string): string {
	return cleanFigures(text).replace(/([\d)])\.(?=\d)/g, "$1 ");
}

export const phoneSchema = field.blankAsNull(
	z.string().check(
		field.limitRawLength(MAX_PHONE_LENGTH, "phoneInvalid"),
		z.overwrite(cleanPhone),
		// A refinement, so that `toReadableRecord` still shows a number that breaks it.
		z.refine((phone) => PHONE_PATTERN.test(phone), field.problem("phoneInvalid")),
	),
);

/** `YYYY-MM-DD`, or `--MM-DD` when the year is not known. */
export const birthdaySchema = z
	.string()
	.check(
		z.refine(
			(text) => z.validate(selectFastestSchema(field.day), text.replace(/^-(?=-)/, LEAP_YEAR)),
			field.problem("dateInvalid"),
		),
	);

export const clientSchema = z.object({
	id: field.id,
	name: field.name,
	phone: phoneSchema,
	/** What must be known before every visit, such as an allergy. */
	alert: field.blankAsNull(field.line(limits.shortTextLength, "shortTextTooLong")),
	notes: field.notes,
	birthday: field.orNull(birthdaySchema),
	/** The details of her merged duplicates that are not to be shown again, one on each line. */
	omittedDetails: field.paragraphs(limits.omittedDetailsLength, "notesTooLong"),
	createdAt: field.instant,
	updatedAt: field.instant,
});

export type Client = z.output<typeof clientSchema>;
