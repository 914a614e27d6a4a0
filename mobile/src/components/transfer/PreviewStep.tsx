import { isRowSelected } from "@halfmoon/domain/import/plan";
import {
	previewGroups,
	type ImportSource,
	type Preview,
	type PreviewGroup,
} from "@halfmoon/domain/import/preview";
import { useMemo, useState, type ReactNode } from "react";
import { useLocale } from "../../context/LocaleContext";
import { formatCount } from "../../features/transfer/formatCount";
import type { ImportFlow } from "../../features/transfer/useClientImport";
import { useBookNavigation } from "../../navigation/routes";
import { Button } from "../ui/Button";
import { CardList } from "../ui/CardList";
import { ChipChoice } from "../ui/Chip";
import { EmptyState } from "../ui/EmptyState";
import { layout } from "../ui/layout";
import { Hint } from "../ui/Text";
import { FileOptions } from "./FileOptions";
import { TaskFooter } from "./Footer";
import { PreviewCard } from "./PreviewCard";

interface PreviewStepProps {
	flow: ImportFlow;
	source: ImportSource;
	preview: Preview;
}

export function PreviewStep({ flow, source, preview }: PreviewStepProps): ReactNode {
	const locale = useLocale();
	const { t, format } = locale;
	const navigation = useBookNavigation();
	const { rows, groups, ambiguousBirthday } = preview;
	const [activeGroup, setActiveGroup] = useState<PreviewGroup>(
		previewGroups.find((group) => groups[group].length > 0) ?? "new",
	);
	const { rowChoices } = flow;
	const selectedCount = useMemo(
		() => rows.filter((row) => isRowSelected(row, rowChoices)).length,
		[rows, rowChoices],
	);

	const header = (
		<>
			{"table" in source && (
				<FileOptions flow={flow} source={source} ambiguousBirthday={ambiguousBirthday} />
			)}
			<ChipChoice
				label={t("transfer.preview")}
				columnCount={previewGroups.length}
				options={previewGroups.map((value) => ({
					value,
					label: `${t(`transfer.groups.${value}`)} · ${format.number(groups[value].length)}`,
				}))}
				value={activeGroup}
				onChange={setActiveGroup}
			/>
		</>
	);

	return (
		<>
			<CardList
				header={header}
				items={groups[activeGroup]}
				renderItem={(row) => (
					<PreviewCard
						row={row}
						checked={isRowSelected(row, rowChoices)}
						onToggle={() => flow.setRowSelected(row.key, !isRowSelected(row, rowChoices))}
					/>
				)}
				empty={<EmptyState icon="checkmark" title={t(`transfer.emptyGroups.${activeGroup}`)} />}
			/>
			<TaskFooter progressStore={flow.progressStore}>
				{selectedCount > 0 ? (
					<Button
						kind="primary"
						label={formatCount(locale, "transfer.add", selectedCount)}
						onPress={() => flow.saveClients(preview)}
					/>
				) : (
					<>
						<Hint style={layout.centeredText}>{t("transfer.nobodyToAdd")}</Hint>
						<Button label={t("common.done")} onPress={() => navigation.popToTop()} />
					</>
				)}
			</TaskFooter>
		</>
	);
}
