import * as z from "zod/mini";
import { endsAfter } from "../calendar/clock";
import { isCurrencyCode } from "../money/currencies";
import { phoneSchema } from "./client";
import * as field from "./fields";
import { limits } from "./limits";
import { openHoursSchema, weekHoursSchema } from "./weeklyHours";

export const themeChoices = ["light", "dark", "system"] as const;

export const currencySchema = z
	.string()
	.check(z.trim(), z.toUpperCase(), z.refine(isCurrencyCode, field.problem("currencyUnknown")));

const templateSchema = field.paragraphs(limits.templateLength, "templateTooLong");

// Checks only the form of the name, because phones and servers know different sets of zones.
export const timeZoneSchema = z
	.string()
	.check(z.regex(/^[\w/:+-]{1,64}$/, field.problem("invalid")));

export const ownerSchema = z
	.object({
		id: field.id,
		email: z.string(),
		businessName: field.title,
		businessAddress: field.paragraphs(limits.shortTextLength, "shortTextTooLong"),
		businessPhone: phoneSchema,
		taxNumber: field.blankAsNull(field.title),
		currency: currencySchema,
		workStart: field.clockTime,
		workEnd: field.clockTime,
		slotMinutes: field.wholeNumber(5, 60, "invalid"),
		theme: z.enum(themeChoices),
		weekHours: weekHoursSchema,
		/** A null template is the app's own wording. */
		templates: field.orNull(
			z.object({ reminder: templateSchema, comeBack: templateSchema, birthday: templateSchema }),
		),
		/** Not in `templates`, from which version 1.0 of the app strips unknown keys. */
		noticeTemplates: field.orNull(
			z.object({
				booked: templateSchema,
				moved: templateSchema,
				handedOver: templateSchema,
				cancelled: templateSchema,
				late: templateSchema,
				opening: templateSchema,
				debt: templateSchema,
			}),
		),
		/** The salon's IANA time zone. Null until a device supplies its own. */
		timeZone: field.orNull(timeZoneSchema),
		createdAt: field.instant,
		updatedAt: field.instant,
	})
	.check(
		field.ruleOn("workEnd", "endBeforeStart", (owner) => endsAfter(owner.workStart, owner.workEnd)),
	);

export type Owner = z.output<typeof ownerSchema>;
export type OpenHours = z.output<typeof openHoursSchema>;
export type ThemeChoice = (typeof themeChoices)[number];
export type OwnerSettings = Omit<Owner, "id" | "email" | "createdAt" | "updatedAt">;
