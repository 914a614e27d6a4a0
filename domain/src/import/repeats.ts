import { limits } from "../records/limits";
import type { ClientDetails } from "./candidates";
import type { ClientIndex } from "./clientIndex";

function mergeText(first: string | null, second: string | null, separator: string): string | null {
	if (!first) return second;
	return !second || first.includes(second) ? first : first + separator + second;
}

/** Returns null if merging would lose a birthday, or exceed the limit of the notes or the alert. */
function mergeDetails(first: ClientDetails, second: ClientDetails): ClientDetails | null {
	if (first.birthday && second.birthday && first.birthday !== second.birthday) return null;
	const notes = mergeText(first.notes, second.notes, "\n");
	if (notes && notes.length > limits.notesLength) return null;
	const alert = mergeText(first.alert, second.alert, "; ");
	if (alert && alert.length > limits.shortTextLength) return null;
	return { ...first, notes, alert, birthday: first.birthday ?? second.birthday };
}

/** Merges `details` into its duplicate in `newClients`, in place, or else adds it to that index. */
export function mergeOrAddClient(
	newClients: ClientIndex,
	details: ClientDetails,
): "new" | "repeated" {
	for (const duplicate of newClients.findDuplicates(details)) {
		const merged = mergeDetails(duplicate, details);
		if (merged) {
			Object.assign(duplicate, merged);
			return "repeated";
		}
	}
	newClients.addClient(details);
	return "new";
}

/** True if `details` has no phone, and a row with a phone, or an earlier row, has its name. */
export function isLikelyRepeat(newClients: ClientIndex, details: ClientDetails): boolean {
	return !details.phone && newClients.findByName(details.name) !== details;
}
