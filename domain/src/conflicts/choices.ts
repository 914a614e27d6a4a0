import type { Instant } from "../calendar/interval";
import { getFieldValue, getTopLevelField, type FieldGroup } from "../sync/fieldGroups";
import type { ConflictEntry, ConflictGroup } from "./conflictGroups";
import { textSeparators } from "./joinTexts";

const conflictChoices = [
	"keepBoth",
	"bookOtherTime",
	"restore",
	"keepCurrent",
	"useOther",
	"delete",
] as const;

export type ConflictChoice = (typeof conflictChoices)[number];

export function isTextGroup([path]: FieldGroup): boolean {
	return getTopLevelField(path) in textSeparators;
}

function hasTwoTexts({ current, other, differingGroups }: ConflictEntry): boolean {
	return differingGroups
		.filter(isTextGroup)
		.some(([path]) => [current, other].every((record) => record && getFieldValue(record, path)));
}

/** True if one device completed the visit and the other moved it or handed it over. */
export function isMoveOfCompletedVisit(entry: ConflictEntry): boolean {
	return (
		entry.kind === "appointments" &&
		entry.current?.status === "completed" &&
		entry.differingGroups.flat().includes("start")
	);
}

/** True if one device completed the visit and the other changed its person but not its time. */
export function isHandOverOfCompletedVisit(entry: ConflictEntry): boolean {
	return isMoveOfCompletedVisit(entry) && entry.other?.start === entry.current?.start;
}

/** True if `choice` resolves `entry`. The other entries of its group stay for review. */
export function appliesToEntry(
	choice: ConflictChoice,
	entry: ConflictEntry,
	now: Instant,
): boolean {
	switch (choice) {
		case "keepCurrent":
			return true;
		case "useOther":
			return entry.state === "edited";
		case "keepBoth":
			return entry.differingGroups.some(isTextGroup);
		case "bookOtherTime":
			return (
				isMoveOfCompletedVisit(entry) &&
				!isHandOverOfCompletedVisit(entry) &&
				String(entry.other?.start) > now
			);
		case "restore":
			return entry.state === "deleted";
		case "delete":
			return entry.state === "kept";
	}
}

/** The choices to offer for `group`, starting with those that lose nothing. */
export function listConflictChoices({ entries }: ConflictGroup, now: Instant): ConflictChoice[] {
	return conflictChoices.filter((choice) =>
		entries.some((entry) =>
			choice === "keepBoth" ? hasTwoTexts(entry) : appliesToEntry(choice, entry, now),
		),
	);
}
