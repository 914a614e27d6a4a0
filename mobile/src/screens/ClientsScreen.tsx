import { searchClients } from "@halfmoon/domain/clients/search";
import { useMemo, useState, type ReactNode } from "react";
import { ClientCard } from "../components/clients/ClientCard";
import { Button } from "../components/ui/Button";
import { CardList } from "../components/ui/CardList";
import { EmptyState, Loading } from "../components/ui/EmptyState";
import { AddButton, IconButton } from "../components/ui/IconButton";
import { SummaryPanel } from "../components/ui/Panel";
import { TabScreen } from "../components/ui/Screen";
import { TextField } from "../components/ui/TextField";
import { useText } from "../context/LocaleContext";
import { useBook, useBookIsWhole, useIsDownloading } from "../features/book/useBook";
import { useToday } from "../features/book/useNow";
import { usePullToSync } from "../features/sync/usePullToSync";
import { useBookNavigation } from "../navigation/routes";

export function ClientsScreen(): ReactNode {
	const t = useText();
	const navigation = useBookNavigation();
	const today = useToday();
	const { clients, appointments } = useBook();
	const isFullyLoaded = useBookIsWhole();
	const isDownloading = useIsDownloading();
	const refreshControl = usePullToSync();
	const [query, setQuery] = useState("");
	const matchingClients = useMemo(() => searchClients(clients, query), [clients, query]);

	const openNewEditor = (): void => navigation.navigate("ClientEditor", {});
	const empty =
		clients.size > 0 ? (
			<EmptyState icon="search-outline" title={t("clients.noMatch", { query: query.trim() })}>
				<Button
					label={t("booking.addClient", { name: query.trim() })}
					onPress={() => navigation.navigate("ClientEditor", { query: query })}
				/>
			</EmptyState>
		) : (
			<EmptyState icon="people-outline" title={t("clients.empty")} hint={t("clients.emptyHint")}>
				<Button kind="primary" label={t("clients.newTitle")} onPress={openNewEditor} />
				<Button
					label={t("clients.bringList")}
					onPress={() => navigation.navigate("ClientImport")}
				/>
			</EmptyState>
		);

	return (
		<TabScreen>
			<SummaryPanel
				eyebrow={t("common.tabs.Clients")}
				title={t("clients.count", { count: clients.size })}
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
			<CardList
				items={matchingClients}
				query={query}
				renderItem={(client) => (
					<ClientCard
						client={client}
						appointments={isFullyLoaded ? appointments : null}
						today={today}
					/>
				)}
				empty={isDownloading ? <Loading /> : empty}
				refreshControl={refreshControl}
			/>
			<AddButton label={t("clients.add")} onPress={openNewEditor} />
		</TabScreen>
	);
}
