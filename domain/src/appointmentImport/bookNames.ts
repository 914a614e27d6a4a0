import type { Book } from "../book/book";
import { mapIncrementally, type IncrementalTask } from "../csv/incrementalTask";
import type { Client } from "../records/client";
import type { Service } from "../records/service";
import type { TeamMember } from "../records/teamMember";
import { listMembers } from "../team/members";
import { abbreviatesPerson, abbreviatesService, NameIndex } from "./nameIndex";

export interface BookNames {
	clients: NameIndex<Client>;
	services: NameIndex<Service>;
	members: NameIndex<TeamMember>;
}

export function* indexBookNames(book: Book): IncrementalTask<BookNames> {
	const clients = new NameIndex<Client>(abbreviatesPerson);
	const services = new NameIndex<Service>(abbreviatesService);
	const members = new NameIndex<TeamMember>(abbreviatesPerson);
	yield* mapIncrementally(book.clients.all(), (client) => clients.addItem(client.name, client));
	for (const service of book.services.all()) services.addItem(service.name, service);
	for (const member of listMembers(book)) {
		if (member.name) members.addItem(member.name, member);
	}
	return { clients, services, members };
}
