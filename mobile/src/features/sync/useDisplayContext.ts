import { useMemo } from "react";
import { useLocale } from "../../context/LocaleContext";
import { useBook } from "../book/useBook";
import type { DisplayContext } from "./fieldFormatters";

export function useDisplayContext(): DisplayContext {
	const { t, format } = useLocale();
	const book = useBook();
	return useMemo(() => ({ t, format, book }), [t, format, book]);
}
