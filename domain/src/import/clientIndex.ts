import { getPhoneKey, isSamePhone } from "../clients/duplicates";
import { foldText } from "../text/clean";
import type { ClientDetails } from "./candidates";

/** Namesakes are told apart by phone or, without a phone, by all the other fields. */
function getDetailsKey({ phone, birthday, alert, notes }: ClientDetails): string {
	return phone ? getPhoneKey(phone) : [birthday, alert, notes].join("\n");
}

/** The clients who share a folded name. */
interface Namesakes {
	/** The first with a phone or, if none has a phone, the first. */
	preferred: ClientDetails;
	hasClientWithoutPhone: boolean;
	/** Most names are never looked up, so clients move from here to `clientsByDetails` on demand. */
	unindexedClients: ClientDetails[];
	clientsByDetails?: Map<string, ClientDetails[]>;
}

function indexByDetails(namesakes: Namesakes): ReadonlyMap<string, ClientDetails[]> {
	const index = (namesakes.clientsByDetails ??= new Map());
	for (const client of namesakes.unindexedClients.splice(0)) {
		const key = getDetailsKey(client);
		index.set(key, [...(index.get(key) ?? []), client]);
	}
	return index;
}

/** Hash lookups for duplicate detection. */
export class ClientIndex {
	private readonly namesakesByName = new Map<string, Namesakes>();

	addClient(client: ClientDetails): void {
		const name = foldText(client.name);
		let namesakes = this.namesakesByName.get(name);
		if (!namesakes) {
			namesakes = { preferred: client, hasClientWithoutPhone: false, unindexedClients: [] };
			this.namesakesByName.set(name, namesakes);
		}
		namesakes.unindexedClients.push(client);
		if (!client.phone) namesakes.hasClientWithoutPhone = true;
		else if (!namesakes.preferred.phone) namesakes.preferred = client;
	}

	/** A matching phone alone is not a duplicate, because relatives share numbers. */
	findDuplicates(client: ClientDetails): ClientDetails[] {
		const namesakes = this.namesakesByName.get(foldText(client.name));
		if (!namesakes) return [];
		return (indexByDetails(namesakes).get(getDetailsKey(client)) ?? []).filter(
			({ phone }) => !phone || isSamePhone(phone, client.phone ?? ""),
		);
	}

	hasDuplicate(client: ClientDetails): boolean {
		return this.findDuplicates(client).length > 0;
	}

	/** Returns the first client with this name and a phone or, if none has a phone, the first. */
	findByName(name: string): ClientDetails | undefined {
		return this.namesakesByName.get(foldText(name))?.preferred;
	}

	/** True if an indexed client has the same name, and either of the two has no phone to compare. */
	hasNameMatch({ name, phone }: ClientDetails): boolean {
		const namesakes = this.namesakesByName.get(foldText(name));
		return namesakes !== undefined && (!phone || namesakes.hasClientWithoutPhone);
	}
}
