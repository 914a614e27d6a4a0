import type { Column } from "@halfmoon/domain/import/columnMatching";
import { listIgnoredColumns, type ImportTable } from "@halfmoon/domain/import/importTable";
import type { ReactNode } from "react";
import { useText } from "../../context/LocaleContext";
import type { Translator } from "../../localization/translator";
import { Text } from "../ui/Text";

export function formatColumnTitle(t: Translator, { header, index }: Column<string>): string {
	return header || t("transfer.column", { columnNumber: index + 1 });
}

/** Names the filled columns and the sheets that the import leaves out, and warns if it may lose accents. */
export function OmissionNotice({ table }: { table: ImportTable<string> }): ReactNode {
	const t = useText();
	const omissions = [
		{
			key: "ignoredColumns",
			names: listIgnoredColumns(table).map((column) => formatColumnTitle(t, column)),
		},
		{ key: "skippedSheets", names: table.sheet.skippedSheetNames },
	] as const;

	const notices = omissions
		.filter(({ names }) => names.length > 0)
		.map(({ key, names }) =>
			t(`transfer.${key}`, { count: names.length, names: names.join(", ") }),
		);
	if (table.sheet.isEncodingAmbiguous) notices.push(t("transfer.checkAccents"));

	return notices.map((notice) => (
		<Text key={notice} variant="label" tone="warning">
			{notice}
		</Text>
	));
}
