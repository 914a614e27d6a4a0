import { I18n } from "i18n-js";
import { en, type Dictionary } from "./en";
import { es } from "./es";

export const languages = ["en", "es"] as const;
export type Language = (typeof languages)[number];

type Phrase = string | { one: string; other: string };
type KeysOf<Tree> = {
	[Key in keyof Tree & string]: Tree[Key] extends Phrase ? Key : `${Key}.${KeysOf<Tree[Key]>}`;
}[keyof Tree & string];

export type TextKey = KeysOf<Dictionary>;
export type Translator = (key: TextKey, values?: Record<string, string | number>) => string;

// Only %{name} is ours: message templates keep their own {name} for the owner to edit.
const phrases = new I18n({ en, es }, { placeholder: /%\{(\w+)\}/g });

export function translatorFor(locale: Language): Translator {
	return (key, values) => phrases.t(key, { ...values, locale });
}
