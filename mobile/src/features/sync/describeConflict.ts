import type { Instant } from "@halfmoon/domain/calendar/interval";
import { listClientUpcoming } from "@halfmoon/domain/clients/clients";
import {
	isHandOverOfCompletedVisit,
	isMoveOfCompletedVisit,
	listConflictChoices,
	type ConflictChoice,
} from "@halfmoon/domain/conflicts/choices";
import type { ConflictEntry, ConflictGroup } from "@halfmoon/domain/conflicts/conflictGroups";
import type { Dictionary } from "../../localization/en";
import {
	getEntryTitle,
	listAppointmentRows,
	listComparisonRows,
	listDeletedRows,
	listEntryAppointments,
	type ComparisonRow,
	type DetailRow,
} from "./conflictRows";
import { formatClientName, type DisplayContext } from "./fieldFormatters";

const MAX_TITLE_NAMES = 3;

type ChoiceLabel = keyof Dictionary["conflicts"]["choices"];

/** The records of a conflict that are in one state. Most conflicts have one section. */
export interface ConflictSection {
	explanation: string;
	comparisons?: ComparisonRow[];
	details?: DetailRow[];
}

export interface ConflictDescription {
	title: string;
	sections: ConflictSection[];
	choices: { choice: ConflictChoice; label: string }[];
}

function findClientEntry(entries: readonly ConflictEntry[]): ConflictEntry | undefined {
	return entries.find(({ kind }) => kind === "clients");
}

function filterByState(
	entries: readonly ConflictEntry[],
	state: ConflictEntry["state"],
): ConflictEntry[] {
	return entries.filter((entry) => entry.state === state);
}

/** Leaves out what no longer differs, and a series' pattern where its dates say the same. */
function listVisibleEntries({ entries }: ConflictGroup): ConflictEntry[] {
	const isShownByDates = ({ kind, state }: ConflictEntry): boolean =>
		kind === "seriesPatterns" && listEntryAppointments(filterByState(entries, state)).length > 0;
	return entries.filter((entry) => entry.state !== "settled" && !isShownByDates(entry));
}

export function getEntriesTitle(
	context: DisplayContext,
	entries: readonly ConflictEntry[],
): string {
	const getName = (entry: ConflictEntry): string => {
		const clientId = (entry.current ?? entry.other)?.clientId;
		return entries.length > 1 && typeof clientId === "string"
			? formatClientName(clientId, context)
			: getEntryTitle(context, entry);
	};
	const allNames = [...new Set(entries.map(getName))];
	const names = allNames.slice(0, MAX_TITLE_NAMES).join(", ");
	const count = allNames.length - MAX_TITLE_NAMES;
	return count > 0 ? context.t("conflicts.moreNames", { names, count }) : names;
}

function listSections(
	context: DisplayContext,
	entries: readonly ConflictEntry[],
	now: Instant,
): ConflictSection[] {
	const { t, book } = context;
	const [deleted, kept] = [filterByState(entries, "deleted"), filterByState(entries, "kept")];
	const comparisons = listComparisonRows(context, entries);
	const sections: ConflictSection[] = [];
	if (comparisons.length > 0) {
		const isMove = entries.every(isMoveOfCompletedVisit);
		const moveText = entries.every(isHandOverOfCompletedVisit)
			? "conflicts.completedHandOver"
			: "conflicts.completedMove";
		sections.push({
			explanation: t(isMove ? moveText : "conflicts.edited"),
			comparisons,
		});
	}
	if (deleted.length > 0) {
		sections.push({
			explanation: t(findClientEntry(deleted) ? "conflicts.clientDeleted" : "conflicts.deleted"),
			details: listDeletedRows(context, deleted),
		});
	}
	if (kept.length > 0) {
		const client = findClientEntry(kept);
		const appointments = client
			? listClientUpcoming(book, client.id, now)
			: listEntryAppointments(kept);
		sections.push({
			explanation: t(client ? "conflicts.clientKept" : "conflicts.kept"),
			details: listAppointmentRows(context, appointments),
		});
	}
	return sections.length > 0 ? sections : [{ explanation: t("conflicts.settled") }];
}

function getChoiceLabel(choice: ConflictChoice, entries: readonly ConflictEntry[]): ChoiceLabel {
	const deleted = filterByState(entries, "deleted");
	if (choice === "useOther" && entries.every(isHandOverOfCompletedVisit)) return "handOverVisit";
	if (choice === "useOther" && entries.every(isMoveOfCompletedVisit)) return "moveVisit";
	if (choice === "restore" && findClientEntry(deleted))
		return listEntryAppointments(deleted).length > 0 ? "restoreWithAppointments" : "restoreClient";
	if (choice !== "keepCurrent" || filterByState(entries, "edited").length > 0) return choice;
	if (entries.length === 0) return "dismiss";
	if (deleted.length === 0) return "keepRecord";
	return deleted.length === entries.length ? "leaveDeleted" : "keepCurrent";
}

/** Everything that the card of `group` shows. */
export function describeConflict(
	context: DisplayContext,
	group: ConflictGroup,
	now: Instant,
): ConflictDescription {
	const { t, format } = context;
	const entries = listVisibleEntries(group);
	const choices = listConflictChoices(group, now).map((choice) => ({
		choice,
		label: t(`conflicts.choices.${getChoiceLabel(choice, entries)}`),
	}));

	if (group.reason === "serverRestore") {
		const restoredAt = group.entries[0]?.conflict.updatedAt ?? now;
		const explanation = t("conflicts.serverRestore", {
			from: format.dayAndTime(group.occurredAt),
			until: format.dayAndTime(restoredAt),
		});
		return { title: t("conflicts.serverRestoreTitle"), sections: [{ explanation }], choices };
	}
	return {
		title: getEntriesTitle(context, entries.length > 0 ? entries : group.entries),
		sections: listSections(context, entries, now),
		choices,
	};
}

/** Such as "Both versions kept: Ana Test". */
export function describeResolution(
	context: DisplayContext,
	group: ConflictGroup,
	choice: ConflictChoice,
): string {
	const result = context.t(`conflicts.done.${choice}`);
	const entries = listVisibleEntries(group);
	return entries.length > 0 ? `${result}: ${getEntriesTitle(context, entries)}` : result;
}
