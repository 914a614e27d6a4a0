import type { Locale } from "../localization/locale";
import type { Translator } from "../localization/translator";
import { requiredContext } from "./requiredContext";

export const [LocaleContext, useLocale] = requiredContext<Locale>("The locale");

export function useText(): Translator {
	return useLocale().t;
}
