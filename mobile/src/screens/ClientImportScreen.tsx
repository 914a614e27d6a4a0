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
				{step.name === "columns" && <ColumnsStep flow={flow} source={step.source} />}
				{step.name === "preview" && (
					<PreviewStep flow={flow} source={step.source} preview={step.preview} />
				)}
				{step.name === "done" && <DoneStep addedCount={step.addedCount} />}
			</HydrationGate>
		</StackScreen>
	);
}
