import { hasNameColumn, setColumnRole, setHasHeader } from "@halfmoon/domain/import/clientTable";
import type { Column } from "@halfmoon/domain/import/columnMatching";
import { columnRoles, type ColumnRole } from "@halfmoon/domain/import/headers";
import type { FileSource } from "@halfmoon/domain/import/preview";
import { useState, type ReactNode } from "react";
import { useText } from "../../context/LocaleContext";
import { usePrompts } from "../../context/PromptContext";
import type { ImportFlow } from "../../features/transfer/useClientImport";
import { useTheme } from "../../theme/theme";
import { Badge } from "../ui/Badge";
import { Button } from "../ui/Button";
import { CardList } from "../ui/CardList";
import { ChipChoice } from "../ui/Chip";
import { Dialog } from "../ui/Dialog";
import { Panel } from "../ui/Panel";
import { RecordCard } from "../ui/RecordCard";
import { SwitchRow } from "../ui/Rows";
import { ErrorText, Hint } from "../ui/Text";
import { TaskFooter } from "./Footer";
import { formatColumnTitle, OmissionNotice } from "./OmissionNotice";

const VISIBLE_SAMPLE_COUNT = 3;

interface ColumnCardProps {
	column: Column;
	onChangeRole(role: ColumnRole): void;
}

function ColumnCard({ column, onChangeRole }: ColumnCardProps): ReactNode {
	const t = useText();
	const { colors } = useTheme();
	const { open } = usePrompts();
	const title = formatColumnTitle(t, column);
	const sampleText = column.samples.slice(0, VISIBLE_SAMPLE_COUNT).join(" · ");
	const isIgnored = column.role === "ignored";

	async function promptForRole(): Promise<void> {
		const question = t("transfer.roleQuestion", { name: title });
		const role = await open<ColumnRole>((resolve) => (
			<Dialog
				title={question}
				onDismiss={() => resolve(null)}
				actions={<Button kind="plain" label={t("common.cancel")} onPress={() => resolve(null)} />}
			>
				<Hint numberOfLines={3}>{sampleText}</Hint>
				<ChipChoice
					label={question}
					options={columnRoles.map((value) => ({ value, label: t(`transfer.roles.${value}`) }))}
					value={column.role}
					onChange={resolve}
				/>
			</Dialog>
		));
		if (role) onChangeRole(role);
	}

	return (
		<RecordCard
			title={title}
			lines={[sampleText]}
			stripe={isIgnored ? colors.border : null}
			badges={
				<Badge
					label={t(`transfer.roles.${column.role}`)}
					tone={isIgnored ? "muted" : "goldText"}
					icon={isIgnored ? "close" : "arrow-forward"}
				/>
			}
			onPress={promptForRole}
		/>
	);
}

interface ColumnsStepProps {
	flow: ImportFlow;
	source: FileSource;
}

export function ColumnsStep({ flow, source }: ColumnsStepProps): ReactNode {
	const t = useText();
	const [table, setTable] = useState(source.table);
	const canPreview = hasNameColumn(table);

	return (
		<>
			<CardList
				header={
					<Panel title={t("transfer.columns")}>
						<Hint>{t("transfer.columnsHint")}</Hint>
						<SwitchRow
							label={t("transfer.hasHeader")}
							value={table.hasHeader}
							onChange={(hasHeader) => setTable(setHasHeader(table, hasHeader))}
						/>
						<OmissionNotice table={table} />
					</Panel>
				}
				items={table.columns}
				renderItem={(column) => (
					<ColumnCard
						column={column}
						onChangeRole={(role) =>
							setTable((current) => setColumnRole(current, column.index, role))
						}
					/>
				)}
			/>
			<TaskFooter progressStore={flow.progressStore}>
				<ErrorText>{canPreview ? null : t("transfer.nameColumnRequired")}</ErrorText>
				<Button
					kind="primary"
					label={t("transfer.showPreview")}
					disabled={!canPreview}
					onPress={() => flow.previewFile({ ...source, table })}
				/>
			</TaskFooter>
		</>
	);
}
