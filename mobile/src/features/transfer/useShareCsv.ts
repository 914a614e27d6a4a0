import { toCsv, type CsvRows } from "@halfmoon/domain/csv/write";
import { usePlatform } from "../../context/AppStoreContext";
import { useLocale, useText } from "../../context/LocaleContext";
import { usePrompts } from "../../context/PromptContext";
import { useSingleFlight } from "../editing/useSingleFlight";

/** Opens the share sheet with a finished file. `fileName` ends in `.csv`. */
export function useShareCsvText(): (fileName: string, text: string) => Promise<void> {
	const t = useText();
	const { shareSheet } = usePlatform();
	const { showDialog } = usePrompts();
	const once = useSingleFlight();
	return (fileName, text) =>
		once(() =>
			shareSheet
				.shareCsv(fileName, text)
				.catch(() =>
					showDialog({ title: t("common.notShared"), message: t("common.notSharedHint") }),
				),
		);
}

export function useShareCsv(): (fileName: string, rows: CsvRows) => Promise<void> {
	const { format } = useLocale();
	const share = useShareCsvText();
	return (fileName, rows) => share(fileName, toCsv(rows, format.numberStyle));
}
