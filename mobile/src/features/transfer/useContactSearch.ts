import { Table } from "@halfmoon/domain/book/table";
import { searchClients } from "@halfmoon/domain/clients/search";
import type { Client } from "@halfmoon/domain/records/client";
import { declarations } from "@halfmoon/domain/records/collections";
import { useMemo } from "react";
import type { PhoneContact } from "../../services/platform";

function toTableEntry({ id, name, phones, birthday }: PhoneContact): [string, Client] {
	const phone = phones[0] ?? null;
	return [
		id,
		{
			id,
			name,
			phone,
			birthday,
			alert: null,
			omittedDetails: null,
			notes: null,
			createdAt: "",
			updatedAt: "",
		},
	];
}

/** Filters and sorts `contacts` with the client search. */
export function useContactSearch(contacts: readonly PhoneContact[], query: string): Client[] {
	const table = useMemo(
		() => new Table(declarations.clients).with(contacts.map(toTableEntry)),
		[contacts],
	);
	return useMemo(() => searchClients(table, query), [table, query]);
}
