import type { Column } from "@halfmoon/domain/import/columnMatching";
import { setColumnRole, type ImportTable } from "@halfmoon/domain/import/importTable";
import { useState, type ReactNode } from "react";
import { useText } from "../../context/LocaleContext";
import { usePrompts } from "../../context/PromptContext";
import type { ProgressStore } from "../../features/transfer/useTaskRunner";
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

interface RoleOptions<Role extends string> {
	roles: readonly Role[];
	formatRole(role: Role): string;
}

interface ColumnCardProps<Role extends string> extends RoleOptions<Role> {
	column: Column<Role>;
	onChangeRole(role: Role): void;
}

function ColumnCard<Role extends string>({
	column,
	roles,
	formatRole,
	onChangeRole,
}: ColumnCardProps<Role>): ReactNode {
	const t = useText();
	const { colors } = useTheme();
	const { open } = usePrompts();
	const title = formatColumnTitle(t, column);
	const sampleText = column.samples.slice(0, VISIBLE_SAMPLE_COUNT).join(" · ");
	const isIgnored = column.role === "ignored";

	async function promptForRole(): Promise<void> {
		const question = t("transfer.roleQuestion", { name: title });
		const role = await open<Role>((resolve) => (
			<Dialog
				title={question}
				onDismiss={() => resolve(null)}
				actions={<Button kind="plain" label={t("common.cancel")} onPress={() => resolve(null)} />}
			>
				<Hint numberOfLines={3}>{sampleText}</Hint>
				<ChipChoice
					label={question}
					options={roles.map((value) => ({ value, label: formatRole(value) }))}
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
					label={formatRole(column.role)}
					tone={isIgnored ? "muted" : "goldText"}
					icon={isIgnored ? "close" : "arrow-forward"}
				/>
			}
			onPress={promptForRole}
		/>
	);
}

interface ColumnsStepProps<Role extends string> extends RoleOptions<Role> {
	initialTable: ImportTable<Role>;
	progressStore: ProgressStore;
	setHasHeader(table: ImportTable<Role>, hasHeader: boolean): ImportTable<Role>;
	/** Returns the message for a mapping that lacks a required column, or else null. */
	validateTable(table: ImportTable<Role>): string | null;
	onConfirm(table: ImportTable<Role>): void;
}

export function ColumnsStep<Role extends string>({
	initialTable,
	progressStore,
	setHasHeader,
	validateTable,
	onConfirm,
	...roleOptions
}: ColumnsStepProps<Role>): ReactNode {
	const t = useText();
	const [table, setTable] = useState(initialTable);
	const error = validateTable(table);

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
						{...roleOptions}
						column={column}
						onChangeRole={(role) =>
							setTable((current) => setColumnRole(current, column.index, role))
						}
					/>
				)}
			/>
			<TaskFooter progressStore={progressStore}>
				<ErrorText>{error}</ErrorText>
				<Button
					kind="primary"
					label={t("transfer.showPreview")}
					disabled={error !== null}
					onPress={() => onConfirm(table)}
				/>
			</TaskFooter>
		</>
	);
}
