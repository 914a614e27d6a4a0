import { listLikelyDuplicates } from "@halfmoon/domain/clients/duplicates";
import { searchClients } from "@halfmoon/domain/clients/search";
import type { Client } from "@halfmoon/domain/records/client";
import { type ReactNode, useMemo, useState } from "react";
import { useText } from "../../context/LocaleContext";
import { useBookPart } from "../../features/book/useBook";
import { CardList } from "../ui/CardList";
import { EmptyState } from "../ui/EmptyState";
import { Panel } from "../ui/Panel";
import { Text } from "../ui/Text";
import { TextField } from "../ui/TextField";
import { MergeCandidateCard } from "./MergeCandidateCard";

interface DuplicatePickerProps {
	client: Client;
	onSelect(other: Client): void;
}

/** Lists every other client, the likely duplicates of `client` first. */
export function DuplicatePicker({ client, onSelect }: DuplicatePickerProps): ReactNode {
	const t = useText();
	const clients = useBookPart("clients");
	const [query, setQuery] = useState("");
	const likelyClients = useMemo(
		() => new Set(listLikelyDuplicates(clients, client)),
		[clients, client],
	);
	const matches = searchClients(clients, query).filter(({ id }) => id !== client.id);
	const candidates = [
		...[...likelyClients].filter((other) => matches.includes(other)),
		...matches.filter((other) => !likelyClients.has(other)),
	];

	return (
		<>
			<Panel>
				<Text variant="heading" numberOfLines={3}>
					{t("clientMerge.question", { name: client.name })}
				</Text>
				<TextField
					kind="search"
					autoFocus={likelyClients.size === 0}
					label={t("clientMerge.search")}
					value={query}
					onChangeText={setQuery}
				/>
			</Panel>
			<CardList
				items={candidates}
				query={query}
				getSectionTitle={(other) =>
					t(likelyClients.has(other) ? "clientMerge.likely" : "clientMerge.others")
				}
				renderItem={(other) => (
					<MergeCandidateCard client={other} onPress={() => onSelect(other)} />
				)}
				empty={
					<EmptyState
						icon="search-outline"
						title={query ? t("clients.noMatch", { query }) : t("clientMerge.nobodyElse")}
					/>
				}
			/>
		</>
	);
}
