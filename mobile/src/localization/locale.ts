import type { Weekday } from "@halfmoon/domain/calendar/days";
import { languages, type Language } from "@halfmoon/domain/text/languages";
import type { Calendar, Locale as PhoneLocale } from "expo-localization";
import { createDateFormats, type DateFormats } from "./dateFormats";
import { createNumberFormats, type NumberFormats } from "./numberFormats";
import { createTranslator, type Translator } from "./translator";

export type Formats = DateFormats & NumberFormats;

export interface Locale {
	language: Language;
	/** The app's language in the phone's region. */
	tag: string;
	uses24Hours: boolean;
	weekStartsOn: Weekday;
	t: Translator;
	format: Formats;
}

export interface PhoneSettings {
	locales: readonly [PhoneLocale, ...PhoneLocale[]];
	calendar: Calendar;
}

function preferredLanguage(locales: readonly PhoneLocale[]): Language {
	const spoken = locales.flatMap(({ languageCode }) =>
		languages.filter((code) => code === languageCode),
	);
	return spoken[0] ?? "en";
}

export function resolveLocale(
	{ locales, calendar }: PhoneSettings,
	chosen: Language | "system",
	currency: string,
): Locale {
	const [phone] = locales;
	const language = chosen === "system" ? preferredLanguage(locales) : chosen;
	const inRegion = (code: string): string =>
		phone.regionCode ? `${code}-${phone.regionCode}` : code;
	// The texts are Brazilian, and other regions abbreviate a Portuguese date as digits only.
	const tag = language === "pt" ? "pt-BR" : inRegion(language);
	const phoneTag = inRegion(phone.languageCode ?? language);
	const uses24Hours =
		calendar.uses24hourClock ??
		!new Intl.DateTimeFormat(phoneTag, { hour: "numeric" }).resolvedOptions().hour12;
	const separators = {
		group: phone.digitGroupingSeparator ?? ",",
		decimal: phone.decimalSeparator ?? ".",
	};

	return {
		language,
		tag,
		uses24Hours,
		// The library counts from Sunday as 1.
		weekStartsOn: calendar.firstWeekday ? ((calendar.firstWeekday - 1) as Weekday) : 1,
		t: createTranslator(language, currency),
		format: {
			...createDateFormats(tag, uses24Hours),
			...createNumberFormats(phoneTag, separators, currency),
		},
	};
}
