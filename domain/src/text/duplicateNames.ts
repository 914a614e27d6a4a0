import { cleanLine, foldText } from "./clean";

interface Named {
	id: string;
	name: string;
}

/** Another of `records` with the name of `draft`, ignoring case, accents and extra spaces. */
export function findDuplicateName<T extends Named>(
	records: readonly T[],
	draft: Named,
): T | undefined {
	const draftName = foldText(cleanLine(draft.name));
	return records.find(({ id, name }) => id !== draft.id && foldText(name) === draftName);
}
