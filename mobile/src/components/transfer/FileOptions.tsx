import type { AmbiguousBirthday, DateOrder } from "@halfmoon/domain/import/birthdays";
import type { ClientTable } from "@halfmoon/domain/import/clientTable";
import type { FileSource } from "@halfmoon/domain/import/preview";
import type { ReactNode } from "react";
import { useLocale } from "../../context/LocaleContext";
import type { ImportFlow } from "../../features/transfer/useClientImport";
import type { Translator } from "../../localization/translator";
import { ChipChoice } from "../ui/Chip";
import { Panel } from "../ui/Panel";
import { ListRow, RowGroup } from "../ui/Rows";
import { Hint, Text } from "../ui/Text";
import { OmissionNotice } from "./OmissionNotice";

interface FileOptionsProps {
	flow: ImportFlow;
	source: FileSource;
	ambiguousBirthday: AmbiguousBirthday | null;
}

function summarizeColumns(t: Translator, { columns }: ClientTable): string {
	const importedRoles = columns.map(({ role }) => role).filter((role) => role !== "ignored");
	return [...new Set(importedRoles)].map((role) => t(`transfer.roles.${role}`)).join(" · ");
}

/** The parsing choices that the user can correct: the column mapping and the date order. */
export function FileOptions({ flow, source, ambiguousBirthday }: FileOptionsProps): ReactNode {
	const { t, format } = useLocale();
	const { table } = source;
	const question = t("transfer.dateOrderQuestion", { text: ambiguousBirthday?.text ?? "" });

	return (
		<>
			<Panel>
				<RowGroup>
					<ListRow
						icon="grid-outline"
						label={t("transfer.columns")}
						detail={summarizeColumns(t, table)}
						onPress={() => flow.editColumns(source)}
					/>
				</RowGroup>
				<OmissionNotice table={table} />
			</Panel>
			{ambiguousBirthday && (
				<Panel>
					<Text variant="heading">{question}</Text>
					<Hint>{t("transfer.dateOrderHint")}</Hint>
					<ChipChoice<DateOrder | null>
						label={question}
						options={[
							{ value: "dayFirst", label: format.birthday(ambiguousBirthday.dayFirst) },
							{ value: "monthFirst", label: format.birthday(ambiguousBirthday.monthFirst) },
							{ value: null, label: t("transfer.notSure") },
						]}
						value={source.dateOrder}
						onChange={(dateOrder) => flow.previewFile({ table, dateOrder })}
					/>
				</Panel>
			)}
		</>
	);
}
