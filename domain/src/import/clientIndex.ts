import { getPhoneKey, isSamePhone } from "../clients/duplicates";
import { foldText } from "../text/clean";
import type { ClientDetails } from "./candidates";

/** A client is identified by name and phone or, without a phone, by all the other fields. */
function getIdentityKey({ name, phone, birthday, notes }: ClientDetails): string {
	return [foldText(name), ...(phone ? [getPhoneKey(phone)] : [birthday, notes])].join("\n");
}

/** Hash lookups for duplicate detection. */
export class ClientIndex {
	private readonly clientsByIdentity = new Map<string, ClientDetails[]>();
	private readonly names = new Set<string>();
	private readonly namesWithoutPhone = new Set<string>();

	addClient(client: ClientDetails): void {
		const key = getIdentityKey(client);
		this.clientsByIdentity.set(key, [...(this.clientsByIdentity.get(key) ?? []), client]);
		const name = foldText(client.name);
		this.names.add(name);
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

	/** True if an indexed client has the same name, and either of the two has no phone to compare. */
	hasNameMatch({ name, phone }: ClientDetails): boolean {
		return (phone ? this.namesWithoutPhone : this.names).has(foldText(name));
	}
}
