import { hasNameColumn, setHasHeader } from "@halfmoon/domain/import/clientTable";
import { columnRoles } from "@halfmoon/domain/import/headers";
import type { ReactNode } from "react";
import { HydrationGate } from "../components/shell/HydrationGate";
import { ColumnsStep } from "../components/transfer/ColumnsStep";
import { ContactsStep } from "../components/transfer/ContactsStep";
import { DoneStep } from "../components/transfer/DoneStep";
import { PreviewStep } from "../components/transfer/PreviewStep";
import { SourceStep } from "../components/transfer/SourceStep";
import { StackScreen } from "../components/ui/Screen";
import { useText } from "../context/LocaleContext";
import { useClientImport } from "../features/transfer/useClientImport";

export function ClientImportScreen(): ReactNode {
	const t = useText();
	const flow = useClientImport();
	const { step } = flow;
	return (
		<StackScreen title={t("transfer.importClients")}>
			<HydrationGate>
				{step.name === "source" && <SourceStep flow={flow} />}
				{step.name === "contacts" && (
					<ContactsStep
						flow={flow}
						contacts={step.contacts}
						isLimited={step.isLimited}
						initialSelectedIds={step.selectedIds}
					/>
				)}
				{step.name === "columns" && (
					<ColumnsStep
						initialTable={step.source.table}
						roles={columnRoles}
						formatRole={(role) => t(`transfer.roles.${role}`)}
						progressStore={flow.progressStore}
						setHasHeader={setHasHeader}
						validateTable={(table) =>
							hasNameColumn(table) ? null : t("transfer.nameColumnRequired")
						}
						onConfirm={(table) => flow.previewFile({ ...step.source, table })}
					/>
				)}
				{step.name === "preview" && (
					<PreviewStep flow={flow} source={step.source} preview={step.preview} />
				)}
				{step.name === "done" && (
					<DoneStep addedCount={step.addedCount} progressStore={flow.progressStore} />
				)}
			</HydrationGate>
		</StackScreen>
	);
}
