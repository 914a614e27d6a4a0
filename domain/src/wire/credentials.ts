import * as z from "zod/mini";
import * as field from "../records/fields";
import { currencySchema } from "../records/owner";
import { cleanFigures } from "../text/clean";
import { languages } from "../text/languages";

export const passwordLength = { min: 8, max: 128 } as const;
export const RESET_CODE_LENGTH = 8;
export const RESET_CODE_MINUTES = 10;

const MAX_EMAIL_LENGTH = 254;
const EMAIL = /^(?=.{1,254}$)[^\s@<>()[\],;:"\\]+@([\p{L}\p{M}\p{N}-]+\.)+[\p{L}\p{M}\p{N}-]{2,}$/u;

/** Mail apps copy an address as `Ana <ana@example.com>`, and browsers as a `mailto:` link. */
function cleanEmail(text: string): string {
	return cleanFigures(text)
		.toLowerCase()
		.replace(/^[^<]*<([^>]*)>$/, "$1")
		.replace(/^mailto:/, "")
		.trim();
}

const email = z
	.string()
	.check(
		field.limitRawLength(MAX_EMAIL_LENGTH, "emailInvalid"),
		z.overwrite(cleanEmail),
		field.filled,
		z.regex(EMAIL, field.problem("emailInvalid")),
	);

// Keyboards differ in how they encode an accented letter.
const password = z
	.string()
	.check(
		field.limitRawLength(passwordLength.max, "passwordLength"),
		z.normalize("NFKC"),
		field.filled,
	);

const newPassword = password.check(
	z.refine((text) => {
		const { length } = [...text];
		return length >= passwordLength.min && length <= passwordLength.max;
	}, field.problem("passwordLength")),
);

const resetCode = z.string().check(
	field.limitRawLength(RESET_CODE_LENGTH, "invalid"),
	z.overwrite((text) => cleanFigures(text).replace(/[ .-]/g, "")),
	field.filled,
	z.regex(new RegExp(`^\\d{${RESET_CODE_LENGTH}}$`), field.problem("invalid")),
);

export const signUpSchema = z.object({
	email,
	password: newPassword,
	businessName: z.nullish(field.title),
	currency: z.nullish(currencySchema),
});
export const signInSchema = z.object({ email, password });
export const refreshSchema = z.object({ refreshToken: z.string() });
export const resetRequestSchema = z.object({ email, language: z.optional(z.enum(languages)) });
export const resetConfirmSchema = z.object({ email, code: resetCode, password: newPassword });
export const passwordChangeSchema = z.object({ currentPassword: password, password: newPassword });

export type SignUp = z.output<typeof signUpSchema>;
export type SignIn = z.output<typeof signInSchema>;
export type ResetRequest = z.output<typeof resetRequestSchema>;
export type ResetConfirm = z.output<typeof resetConfirmSchema>;
export type PasswordChange = z.output<typeof passwordChangeSchema>;
