import { searchClientsAndNotes } from "@halfmoon/domain/clients/noteSearch";
import { memo, type ReactNode, useMemo } from "react";
import { useText } from "../../context/LocaleContext";
import {
	useBookPart,
	useBookIsWhole,
	useIsDownloading,
	useIsLoadingDeferredRecords,
} from "../../features/book/useBook";
import { useToday } from "../../features/book/useNow";
import { usePullToSync } from "../../features/sync/usePullToSync";
import { useBookNavigation } from "../../navigation/routes";
import { Button } from "../ui/Button";
import { CardList } from "../ui/CardList";
import { EmptyState, Loading } from "../ui/EmptyState";
import { useSearchRows } from "../../features/clients/useSearchRows";
import { ClientCard } from "./ClientCard";

function EmptyClientList(): ReactNode {
	const t = useText();
	const navigation = useBookNavigation();
	return (
		<EmptyState icon="people-outline" title={t("clients.empty")} hint={t("clients.emptyHint")}>
			<Button
				label={t("clients.newTitle")}
				onPress={() => navigation.navigate("ClientEditor", {})}
			/>
			<Button
				kind="plain"
				label={t("clients.bringList")}
				onPress={() => navigation.navigate("ClientImport")}
			/>
		</EmptyState>
	);
}

function NoSearchResults({ query }: { query: string }): ReactNode {
	const t = useText();
	const navigation = useBookNavigation();
	return (
		<EmptyState icon="search-outline" title={t("clients.noMatch", { query })}>
			<Button
				label={t("booking.addClient", { name: query })}
				onPress={() => navigation.navigate("ClientEditor", { query })}
			/>
		</EmptyState>
	);
}

export const ClientList = memo(function ClientList({ query }: { query: string }): ReactNode {
	const today = useToday();
	const clients = useBookPart("clients");
	const appointments = useBookPart("appointments");
	const services = useBookPart("services");
	const isFullyLoaded = useBookIsWhole();
	const isDownloading = useIsDownloading();
	const isLoadingClients = useIsLoadingDeferredRecords();
	const refreshControl = usePullToSync();
	const results = useMemo(() => searchClientsAndNotes(clients, query), [clients, query]);
	const rows = useSearchRows(results.clients, query);
	const emptyState =
		clients.size > 0 ? <NoSearchResults query={query.trim()} /> : <EmptyClientList />;

	return (
		<CardList
			items={rows}
			query={query}
			renderItem={(client) => (
				<ClientCard
					client={client}
					appointments={isFullyLoaded ? appointments : null}
					services={services}
					today={today}
					noteQuery={results.noteMatches.has(client) ? query : null}
				/>
			)}
			empty={isDownloading || isLoadingClients ? <Loading /> : emptyState}
			refreshControl={refreshControl}
		/>
	);
});
