import { exportCsv } from "@halfmoon/domain/export/exportCsv";
import { runTask } from "../../../domain/test/import/helpers";
import { createExportLabels } from "../../src/features/transfer/exportLabels";
import { resolveLocale } from "../../src/localization/locale";

const regionSettings = {
	en: { regionCode: "US", digitGroupingSeparator: ",", decimalSeparator: "." },
	es: { regionCode: "ES", digitGroupingSeparator: ".", decimalSeparator: "," },
	pt: { regionCode: "BR", digitGroupingSeparator: ".", decimalSeparator: "," },
};

export function exportSheet(book, kind, languageCode = "en") {
	const locales = [{ languageCode, ...regionSettings[languageCode] }];
	const locale = resolveLocale({ locales, calendar: {} }, "system", book.owner.currency);
	return runTask(exportCsv(book, kind, createExportLabels(locale), locale.format.numberStyle));
}
