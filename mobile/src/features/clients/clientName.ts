import type { Book } from "@halfmoon/domain/book/book";
import type { Translator } from "../../localization/translator";

export function getClientName(
	t: Translator,
	{ clients }: Pick<Book, "clients">,
	id: string,
): string {
	return clients.get(id)?.name ?? t("clients.deleted");
}

export function getFirstName(name: string): string {
	return name.split(" ")[0] ?? name;
}
