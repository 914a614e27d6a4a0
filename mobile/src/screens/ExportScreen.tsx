import type { ReactNode } from "react";
import { HydrationGate } from "../components/shell/HydrationGate";
import { ExportList } from "../components/transfer/ExportList";
import { StackScreen } from "../components/ui/Screen";
import { useText } from "../context/LocaleContext";

export function ExportScreen(): ReactNode {
	const t = useText();
	return (
		<StackScreen title={t("transfer.exportBook")}>
			<HydrationGate>
				<ExportList />
			</HydrationGate>
		</StackScreen>
	);
}
