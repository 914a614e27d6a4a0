import type { AmbiguousBirthday } from "@halfmoon/domain/import/birthdays";
import type { DateOrder } from "@halfmoon/domain/import/dateOrder";
import type { FileSource } from "@halfmoon/domain/import/preview";
import type { ReactNode } from "react";
import { useLocale } from "../../context/LocaleContext";
import type { ImportFlow } from "../../features/transfer/useClientImport";
import { ChipChoice } from "../ui/Chip";
import { Panel } from "../ui/Panel";
import { Hint, Text } from "../ui/Text";
import { ColumnsPanel } from "./ColumnsPanel";

interface FileOptionsProps {
	flow: ImportFlow;
	source: FileSource;
	ambiguousBirthday: AmbiguousBirthday | null;
}

/** The parsing choices that the user can correct: the column mapping and the date order. */
export function FileOptions({ flow, source, ambiguousBirthday }: FileOptionsProps): ReactNode {
	const { t, format } = useLocale();
	const { table } = source;
	const question = t("transfer.dateOrderQuestion", { text: ambiguousBirthday?.text ?? "" });

	return (
		<>
			<ColumnsPanel
				table={table}
				formatRole={(role) => t(`transfer.roles.${role}`)}
				onEdit={() => flow.editColumns(source)}
			/>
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
