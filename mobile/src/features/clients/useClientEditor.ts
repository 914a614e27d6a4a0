import { resolveClientId } from "@halfmoon/domain/clientMerges/mergeGroups";
import { planClientEdit } from "@halfmoon/domain/clients/clientEdit";
import { joinBirthday, splitBirthday, type BirthdayParts } from "@halfmoon/domain/clients/clients";
import { buildClientFromQuery } from "@halfmoon/domain/clients/search";
import { useRecordEditor, type RecordEditor } from "../editing/useRecordEditor";

export interface ClientDraft {
	name: string;
	phone: string;
	alert: string;
	notes: string;
	birthday: BirthdayParts;
}

export type ClientEditor = RecordEditor<"clients", ClientDraft>;

export function useClientEditor(id: string | undefined, query: string = ""): ClientEditor {
	return useRecordEditor({
		kind: "clients",
		id,
		toDraft: (client) => ({
			...(client ? { name: client.name, phone: client.phone ?? "" } : buildClientFromQuery(query)),
			alert: client?.alert ?? "",
			notes: client?.notes ?? "",
			birthday: splitBirthday(client?.birthday ?? null),
		}),
		toFields: (draft) => ({ ...draft, birthday: joinBirthday(draft.birthday) }),
		plan: planClientEdit,
		isDeleted: (book, client) => !book.clients.get(resolveClientId(book, client.id)),
	});
}
