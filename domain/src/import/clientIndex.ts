import { getPhoneKey, isSamePhone } from "../clients/duplicates";
import { foldText } from "../text/clean";
import type { ClientDetails } from "./candidates";

/** A client is identified by name and phone or, without a phone, by all the other fields. */
function getIdentityKey({ name, phone, birthday, alert, notes }: ClientDetails): string {
	return [foldText(name), ...(phone ? [getPhoneKey(phone)] : [birthday, alert, notes])].join("\n");
}

/** Hash lookups for duplicate detection. */
export class ClientIndex {
	private readonly clientsByIdentity = new Map<string, ClientDetails[]>();
	private readonly clientsByName = new Map<string, ClientDetails>();
	private readonly namesWithoutPhone = new Set<string>();

	addClient(client: ClientDetails): void {
		const key = getIdentityKey(client);
		this.clientsByIdentity.set(key, [...(this.clientsByIdentity.get(key) ?? []), client]);
		const name = foldText(client.name);
		const namesake = this.clientsByName.get(name);
		if (!namesake || (client.phone && !namesake.phone)) this.clientsByName.set(name, client);
		if (!client.phone) this.namesWithoutPhone.add(name);
	}

	/** A matching phone alone is not a duplicate, because relatives share numbers. */
	findDuplicates(client: ClientDetails): ClientDetails[] {
		return (this.clientsByIdentity.get(getIdentityKey(client)) ?? []).filter(
			({ phone }) => !phone || isSamePhone(phone, client.phone ?? ""),
		);
	}

	hasDuplicate(client: ClientDetails): boolean {
		return this.findDuplicates(client).length > 0;
	}

	/** Returns the first client with this name and a phone or, if none has a phone, the first. */
	findByName(name: string): ClientDetails | undefined {
		return this.clientsByName.get(foldText(name));
	}

	/** True if an indexed client has the same name, and either of the two has no phone to compare. */
	hasNameMatch({ name, phone }: ClientDetails): boolean {
		return (phone ? this.namesWithoutPhone : this.clientsByName).has(foldText(name));
	}
}
