import { type ReactNode, useState } from "react";
import { ClientList } from "../components/clients/ClientList";
import { DeferredMount } from "../components/ui/DeferredMount";
import { AddButton, IconButton } from "../components/ui/IconButton";
import { SummaryPanel } from "../components/ui/Panel";
import { TabScreen } from "../components/ui/Screen";
import { TextField } from "../components/ui/TextField";
import { useText } from "../context/LocaleContext";
import { useBookPart, useIsLoadingDeferredRecords } from "../features/book/useBook";
import { useBookNavigation } from "../navigation/routes";

export function ClientsScreen(): ReactNode {
	const t = useText();
	const navigation = useBookNavigation();
	const clients = useBookPart("clients");
	const isLoadingClients = useIsLoadingDeferredRecords();
	const [query, setQuery] = useState("");

	return (
		<TabScreen>
			<SummaryPanel
				eyebrow={t("common.tabs.Clients")}
				title={isLoadingClients ? t("common.loading") : t("clients.count", { count: clients.size })}
				actions={
					<IconButton
						icon="download-outline"
						label={t("transfer.importClients")}
						onPress={() => navigation.navigate("ClientImport")}
					/>
				}
			>
				<TextField
					kind="search"
					label={t("clients.search")}
					value={query}
					onChangeText={setQuery}
				/>
			</SummaryPanel>
			<DeferredMount>
				<ClientList query={query} />
			</DeferredMount>
			<AddButton label={t("clients.add")} onPress={() => navigation.navigate("ClientEditor", {})} />
		</TabScreen>
	);
}
