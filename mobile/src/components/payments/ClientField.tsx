import type { NewClient } from "@halfmoon/domain/clients/newClient";
import { type ReactNode, useState } from "react";
import { useText } from "../../context/LocaleContext";
import { useBook } from "../../features/book/useBook";
import { useToday } from "../../features/book/useNow";
import { getClientName } from "../../features/clients/clientName";
import { newId } from "../../services/ids";
import { ClientSearch } from "../appointments/ClientSearch";
import { IconButton } from "../ui/IconButton";
import { ListRow, RowGroup } from "../ui/Rows";

interface ClientFieldProps {
	clientId: string | null;
	/** Set if `clientId` is not in the book yet. */
	newClient: NewClient | null;
	/** A required field shows the search while it is empty. An optional one shows it on request. */
	isRequired?: boolean;
	/** A client who is never offered. */
	excludedId?: string | null;
	onChange(clientId: string | null, newClient: NewClient | null): void;
}

export function ClientField({
	clientId,
	newClient,
	isRequired = false,
	excludedId,
	onChange,
}: ClientFieldProps): ReactNode {
	const t = useText();
	const book = useBook();
	const today = useToday();
	const [isSearchOpen, setSearchOpen] = useState(isRequired);

	const addClient = (name: string): void => {
		const id = newId();
		onChange(id, { id, name });
	};
	const clearClient = (): void => {
		setSearchOpen(isRequired);
		onChange(null, null);
	};

	if (clientId) {
		const name = newClient?.name ?? getClientName(t, book, clientId);
		return (
			<RowGroup>
				<ListRow
					icon="person-outline"
					label={name}
					detail={newClient ? t("clients.newTitle") : undefined}
					trailing={
						<IconButton
							borderless
							icon="close"
							label={t("payments.removeClient", { name })}
							onPress={clearClient}
						/>
					}
				/>
			</RowGroup>
		);
	}
	return isSearchOpen ? (
		<ClientSearch
			day={today}
			excludedId={excludedId}
			onSelect={({ id }) => onChange(id, null)}
			onCreate={addClient}
		/>
	) : (
		<RowGroup>
			<ListRow
				icon="person-add-outline"
				label={t("payments.chooseClient")}
				onPress={() => setSearchOpen(true)}
			/>
		</RowGroup>
	);
}
