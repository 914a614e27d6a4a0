import { exportCsv } from "@halfmoon/domain/export/exportCsv";
import type { SheetType } from "@halfmoon/domain/export/sheetTypes";
import { foldText } from "@halfmoon/domain/text/clean";
import { useLocale } from "../../context/LocaleContext";
import { useBook } from "../book/useBook";
import { useToday } from "../book/useNow";
import { createExportLabels } from "./exportLabels";
import { useShareCsvText } from "./useShareCsv";
import { useTaskRunner, type ProgressStore } from "./useTaskRunner";

interface BookExport {
	progressStore: ProgressStore;
	exportSheet(kind: SheetType): Promise<void>;
}

export function useExport(): BookExport {
	const locale = useLocale();
	const { t, format } = locale;
	const book = useBook();
	const today = useToday();
	const shareCsvText = useShareCsvText();
	const { progressStore, runTask } = useTaskRunner();

	async function exportSheet(kind: SheetType): Promise<void> {
		const name = t(`transfer.sheets.${kind}`);
		const task = exportCsv(book, kind, createExportLabels(locale), format.numberStyle);
		const csvText = await runTask(t("transfer.progress.exporting", { name }), task);
		const slug = foldText(name).replace(/\W+/g, "-");
		if (csvText !== null) await shareCsvText(`halfmoon-${slug}-${today}.csv`, csvText);
	}

	return { progressStore, exportSheet };
}
