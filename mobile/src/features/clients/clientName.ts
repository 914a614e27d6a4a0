import { type ClientTables, resolveClientId } from "@halfmoon/domain/clientMerges/mergeGroups";
import type { Translator } from "../../localization/translator";

export function getClientName(t: Translator, book: ClientTables, id: string): string {
	return book.clients.get(resolveClientId(book, id))?.name ?? t("clients.deleted");
}

export function getFirstName(name: string): string {
	return name.split(" ")[0] ?? name;
}
