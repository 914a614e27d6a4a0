import type { Locale } from "../../localization/locale";
import type { TextKey } from "../../localization/translator";

export function formatCount({ t, format }: Locale, key: TextKey, count: number): string {
	return t(key, { count, formattedCount: format.number(count) });
}
