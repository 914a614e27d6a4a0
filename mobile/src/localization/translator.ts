import { memoizeByKey } from "@halfmoon/domain/book/memoize";
import type { Language } from "@halfmoon/domain/text/languages";
import { I18n } from "i18n-js";
import { en, type Dictionary } from "./en";
import { es } from "./es";
import { pt } from "./pt";

/** With Metro's inline requires, the getters load only the languages that are read. */
export const dictionaries: Readonly<Record<Language, Dictionary>> = {
	get en() {
		return en;
	},
	get es() {
		return es;
	},
	get pt() {
		return pt;
	},
};

type Phrase = string | { one: string; other: string };
type KeysOf<Tree> = {
	[Key in keyof Tree & string]: Tree[Key] extends Phrase ? Key : `${Key}.${KeysOf<Tree[Key]>}`;
}[keyof Tree & string];

export type TextKey = KeysOf<Dictionary>;
export type Translator = (key: TextKey, values?: Record<string, string | number>) => string;

// Only %{name} is ours: message templates keep their own {name} for the owner to edit.
const PLACEHOLDER = /%\{(\w+)\}/g;

const getI18n = memoizeByKey((language: Language) => {
	const i18n = new I18n({}, { placeholder: PLACEHOLDER });
	// Assigned, because the constructor would deep-copy every text at launch.
	i18n.translations = { [language]: dictionaries[language] };
	return i18n;
});

/** Texts that a currency replaces in every language. A transfer in reais is a Pix. */
const keyOverridesByCurrency: Record<string, Partial<Record<TextKey, TextKey>>> = {
	BRL: {
		"finance.methods.transfer": "finance.methods.pix",
		"checkout.footer.by.transfer": "checkout.footer.by.pix",
	},
};

export function createTranslator(locale: Language, currency = ""): Translator {
	const keyOverrides = keyOverridesByCurrency[currency];
	const translate: Translator = (key, values) =>
		getI18n(locale).t(keyOverrides?.[key] ?? key, { ...values, locale });
	// An i18n-js lookup costs more than rendering its text.
	const translateKey = memoizeByKey(translate);
	return (key, values) => (values ? translate(key, values) : translateKey(key));
}
