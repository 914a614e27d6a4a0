import type { ReactNode } from "react";
import { WholeBook } from "../components/shell/WholeBook";
import { ExportList } from "../components/transfer/ExportList";
import { StackScreen } from "../components/ui/Screen";
import { useText } from "../context/LocaleContext";

export function ExportScreen(): ReactNode {
	const t = useText();
	return (
		<StackScreen title={t("transfer.exportBook")}>
			<WholeBook>
				<ExportList />
			</WholeBook>
		</StackScreen>
	);
}
