import * as z from "zod/mini";
import { cleanLine, cleanText } from "../text/clean";
import { limits } from "./limits";
import type { ProblemKey } from "./problems";

/** Types a schema's error as a problem key. */
export const problem = (key: ProblemKey): ProblemKey => key;

/** A rule across fields, reported on one of them. */
export function ruleOn<T>(
	field: keyof T & string,
	key: ProblemKey,
	holds: (value: T) => boolean,
): z.core.$ZodCheck<T> {
	return z.refine<T>(holds, { error: key, path: [field] });
}

/** A `ruleOn` that is skipped once any issue is found. `z.compile` does not support the `when` option. */
export function createValidFieldsRule<T>(
	field: keyof T & string,
	key: ProblemKey,
	holds: (value: T) => boolean,
): z.core.$ZodCheck<T> {
	return z.check<T>(({ value, issues }) => {
		if (issues.length > 0 || holds(value)) return;
		issues.push({ code: "custom", message: key, path: [field], input: value });
	});
}

/** A field that may be null or left out. */
export function orNull<S extends z.ZodMiniType>(schema: S): z.ZodMiniType<z.output<S> | null> {
	return z._default(z.nullable(schema), null);
}

/** Text that counts as null once cleaning leaves nothing of it. */
export function blankAsNull(schema: z.ZodMiniString<string>): z.ZodMiniType<string | null> {
	return orNull(
		z.pipe(
			schema,
			z.transform((text: string) => text || null),
		),
	);
}

function atMost(length: number, key: ProblemKey): z.core.$ZodCheck<string> {
	// An emoji is one character to the person typing it.
	return z.refine<string>((text) => text.length <= length || [...text].length <= length, key);
}

/**
 * Rejects text far longer than `length` before any later check cleans it. The margin covers what
 * cleaning removes or composes: padding, invisible marks and decomposed accents.
 */
export function limitRawLength(length: number, key: ProblemKey): z.core.$ZodCheck<string> {
	return z.refine<string>((text) => text.length <= 4 * length + 1000, { error: key, abort: true });
}

export function line(length: number, key: ProblemKey): z.ZodMiniString<string> {
	return z.string().check(limitRawLength(length, key), z.overwrite(cleanLine), atMost(length, key));
}

export function paragraphs(length: number, key: ProblemKey): z.ZodMiniType<string | null> {
	return blankAsNull(
		z.string().check(limitRawLength(length, key), z.overwrite(cleanText), atMost(length, key)),
	);
}

export function wholeNumber(min: number, max: number, key: ProblemKey): z.ZodMiniType<number> {
	return z.int(key).check(z.gte(min, key), z.lte(max, key));
}

const inCalendarRange = z.refine<string>(
	(text) => text >= "1900" && text < "3000",
	problem("dateInvalid"),
);

export const filled = z.minLength(1, problem("required"));
export const id = z.guid().check(z.toLowerCase());
export const title = line(limits.nameLength, "nameTooLong");
export const name = title.check(filled);
export const notes = paragraphs(limits.notesLength, "notesTooLong");

/** Skips the `Date` for text that is already normal, as every instant in a download is. */
function normalizeInstant(text: string): string {
	return /\.\d{3}Z$/.test(text) ? text : new Date(text).toISOString();
}

/** Always UTC with milliseconds, so that instants compare as strings. */
export const instant = z.pipe(
	z.iso.datetime({ offset: true, error: problem("dateInvalid") }),
	z.transform(normalizeInstant).check(inCalendarRange),
);
export const day = z.iso.date(problem("dateInvalid")).check(inCalendarRange);
export const month = z
	.string()
	.check(z.regex(/^\d{4}-(0[1-9]|1[0-2])$/, problem("dateInvalid")), inCalendarRange);
export const clockTime = z
	.string()
	.check(z.regex(/^([01]\d|2[0-3]):[0-5]\d$/, problem("timeInvalid")));

export const cents = wholeNumber(0, limits.maxPriceCents, "priceRange");
export const amount = wholeNumber(0, limits.maxAmountCents, "amountRange");
export const positiveAmount = amount.check(z.positive(problem("aboveZero")));
export const durationMin = wholeNumber(
	limits.minDurationMin,
	limits.maxDurationMin,
	"durationRange",
);
export const quantity = z
	.number(problem("quantityRange"))
	.check(z.gte(0, problem("quantityRange")), z.lte(limits.maxQuantity, problem("quantityRange")));

const MAX_FIELD_PATHS = 100;

/** A field of a record, or an entry of one, such as `notes` or `weekHours.3`. */
export const fieldPath = z.string().check(z.regex(/^\w{1,40}(\.\w{1,40})?$/));

// These count their entries before validating any.
export const fieldPaths = z.pipe(
	z.array(z.any()).check(z.maxLength(MAX_FIELD_PATHS)),
	z.array(fieldPath),
);
export const fieldTimes = z.pipe(
	z.any().check(z.refine((times) => Object.keys(times ?? {}).length <= MAX_FIELD_PATHS)),
	z.record(fieldPath, instant),
);
