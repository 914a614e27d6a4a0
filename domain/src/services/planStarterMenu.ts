import type { Book } from "../book/book";
import { createPutChange, type EditContext, type Plan } from "../book/changes";
import { deriveId } from "../book/derivedIds";
import type { ParsedNumber } from "../money/typedNumbers";
import type { FieldErrors } from "../records/problems";
import type { Service } from "../records/service";
import { validateRecord } from "../records/validate";
import { findDuplicateName } from "../text/duplicateNames";
import { pickLeastUsedColor } from "./services";
import type { StarterKey } from "./starterMenus";

export interface StarterChoice extends Pick<Service, "name" | "groupName" | "addOn"> {
	key: StarterKey;
	durationMin: ParsedNumber;
	priceCents: ParsedNumber;
}

/** The service, active or archived, that makes a starter service called `name` redundant. */
export function findServiceByName({ services }: Book, name: string): Service | undefined {
	return findDuplicateName(services.all(), { id: "", name });
}

/** The services of a group share a color. */
function pickGroupColor(
	services: readonly Service[],
	{ groupName }: StarterChoice,
	palette: readonly string[],
): string | null {
	if (groupName === null) return null;
	const sibling = services.find((service) => service.groupName === groupName);
	return sibling?.color ?? pickLeastUsedColor(services, palette);
}

/** Adds the `choices` whose names are new, all or none. Errors are keyed `<key>.<field>`. */
export function planStarterMenu(
	book: Book,
	{ now, newId }: EditContext,
	choices: readonly StarterChoice[],
	palette: readonly string[],
): Plan<FieldErrors> {
	const added: Service[] = [];
	const errors: FieldErrors = {};
	for (const choice of choices.filter(({ name }) => !findServiceByName(book, name))) {
		// Two devices that add one service derive the same id, unless a renamed service has it.
		const derivedId = deriveId("starterService", choice.key);
		const result = validateRecord("services", {
			...choice,
			id: book.services.get(derivedId) ? newId() : derivedId,
			color: pickGroupColor([...book.services.all(), ...added], choice, palette),
			createdAt: now,
			updatedAt: now,
		});
		if (result.ok) {
			added.push(result.value);
			continue;
		}
		for (const [name, problem] of Object.entries(result.errors))
			errors[`${choice.key}.${name}`] = problem;
	}
	return Object.keys(errors).length > 0
		? { error: errors }
		: added.map((service) => createPutChange("services", service));
}
