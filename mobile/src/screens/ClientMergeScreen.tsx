import { resolveClientId } from "@halfmoon/domain/clientMerges/mergeGroups";
import { type ReactNode, useState } from "react";
import { DuplicatePicker } from "../components/clients/DuplicatePicker";
import { MergePreview } from "../components/clients/MergePreview";
import { HydrationGate } from "../components/shell/HydrationGate";
import { EmptyState } from "../components/ui/EmptyState";
import { StackScreen } from "../components/ui/Screen";
import { useText } from "../context/LocaleContext";
import { useBook } from "../features/book/useBook";
import type { ClientPair } from "../features/clients/useClientMerge";
import type { BookScreenProps } from "../navigation/routes";

export function ClientMergeScreen({ route }: BookScreenProps<"ClientMerge">): ReactNode {
	const t = useText();
	const book = useBook();
	const [pair, setPair] = useState<ClientPair | null>(null);
	const client = book.clients.get(resolveClientId(book, route.params.id));
	if (pair) return <MergePreview pair={pair} onChooseAnother={() => setPair(null)} />;

	return (
		<StackScreen title={t("clientMerge.title")}>
			<HydrationGate>
				{client ? (
					<DuplicatePicker client={client} onSelect={(other) => setPair([client, other])} />
				) : (
					<EmptyState icon="person-remove-outline" title={t("clients.deleted")} />
				)}
			</HydrationGate>
		</StackScreen>
	);
}
