/** The languages of the app and its mail. After adding one, the type errors list what it needs. */
export const languages = ["en", "es", "pt"] as const;

export type Language = (typeof languages)[number];

/** Each language's name in that language. */
export const languageNames: Record<Language, string> = {
	en: "English",
	es: "Español",
	pt: "Português",
};
