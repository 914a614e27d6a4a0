import type { Day } from "@halfmoon/domain/calendar/days";
import { listLikelyClients } from "@halfmoon/domain/clients/rhythm";
import { searchClients } from "@halfmoon/domain/clients/search";
import type { Client } from "@halfmoon/domain/records/client";
import { cleanLine } from "@halfmoon/domain/text/clean";
import { memo, type ReactNode, useMemo, useState } from "react";
import { View } from "react-native";
import { useText } from "../../context/LocaleContext";
import { useBook, useBookPart } from "../../features/book/useBook";
import { Chip } from "../ui/Chip";
import { DeferredMount } from "../ui/DeferredMount";
import { layout } from "../ui/layout";
import { ListRow } from "../ui/Rows";
import { TextField } from "../ui/TextField";

const MAX_CLIENT_COUNT = 4;

interface ClientSearchProps {
	day: Day;
	/** A client who is never offered. */
	excludedId?: string | null;
	onSelect(client: Client): void;
	onCreate(query: string): void;
}

function pickOfferedClients(clients: readonly Client[], excludedId?: string | null): Client[] {
	return clients.filter(({ id }) => id !== excludedId).slice(0, MAX_CLIENT_COUNT);
}

function LikelyClients({ day, excludedId, onSelect }: ClientSearchProps): ReactNode {
	const t = useText();
	const book = useBook();
	const clients = useMemo(
		() => pickOfferedClients(listLikelyClients(book, day, MAX_CLIENT_COUNT), excludedId),
		[book, day, excludedId],
	);
	if (clients.length === 0) return null;

	return (
		<View role="group" aria-label={t("booking.likely")} style={layout.wrap}>
			{clients.map((client) => (
				<Chip key={client.id} label={client.name} onPress={() => onSelect(client)} />
			))}
		</View>
	);
}

function SearchResults({
	query,
	excludedId,
	onSelect,
	onCreate,
}: ClientSearchProps & { query: string }): ReactNode {
	const t = useText();
	const clients = pickOfferedClients(searchClients(useBookPart("clients"), query), excludedId);

	return (
		<View>
			{clients.map((client, index) => (
				<ListRow
					key={index}
					icon="person-outline"
					label={client.name}
					detail={client.phone ?? undefined}
					onPress={() => onSelect(client)}
				/>
			))}
			<ListRow
				icon="add-circle-outline"
				tone="goldText"
				label={t("booking.addClient", { name: query })}
				onPress={() => onCreate(query)}
			/>
		</View>
	);
}

export const ClientSearch = memo(function ClientSearch(props: ClientSearchProps): ReactNode {
	const t = useText();
	const [input, setInput] = useState("");
	const query = cleanLine(input);

	return (
		<>
			<TextField
				kind="search"
				autoFocus
				label={t("booking.findClient")}
				value={input}
				onChangeText={setInput}
			/>
			<DeferredMount>
				{query ? <SearchResults {...props} query={query} /> : <LikelyClients {...props} />}
			</DeferredMount>
		</>
	);
});
