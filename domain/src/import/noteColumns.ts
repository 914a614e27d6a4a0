import { limits } from "../records/limits";
import { cleanLine, foldText } from "../text/clean";
import { isPlaceholder } from "./cellTypes";
import { prefixWithHeader, type Column } from "./columnMatching";
import { isAlertHeader, isNotesHeader } from "./headers";

interface RowNotes {
	alert: string | null;
	notes: string[];
}

const NO_BREAK_SPACE = "\u00a0";
const NEGATIVE_ANSWER =
	/^(n|no|nil|false|nkd?a|none( known)?|no (known )?allergies|nada|ningun[ao]|no tiene|nao( tem| possui)?|nenhuma?|(sin|sem) alergias?)\.?$/;

function isNegativeAnswer(cell: string): boolean {
	return isPlaceholder(cell) || NEGATIVE_ANSWER.test(foldText(cell));
}

/** Reads a row's notes and alert. `isVerbatim` keeps both exactly as they are written. */
export function createNoteReader(
	columns: readonly Column[],
	isVerbatim: boolean,
): (cells: readonly string[]) => RowNotes {
	const textColumns = columns
		.filter(({ role }) => role === "notes" || role === "alert")
		.map((column) => {
			const isGenericHeader = column.role === "alert" ? isAlertHeader : isNotesHeader;
			// A value such as "Latex" needs its header, "Allergies", to make sense.
			return { column, needsHeader: !isGenericHeader(column.header) };
		});

	return (cells) => {
		const notes: string[] = [];
		const alerts: string[] = [];
		for (const { column, needsHeader } of textColumns) {
			const cell = cells[column.index];
			if (!cell) continue;
			const text = needsHeader ? prefixWithHeader(column, cell) : cell;
			if (column.role === "alert" && (isVerbatim || !isNegativeAnswer(cell))) alerts.push(text);
			else notes.push(isVerbatim ? text : text.replaceAll(NO_BREAK_SPACE, " "));
		}

		const alert = cleanLine(alerts.join("; "));
		if (alert.length <= limits.shortTextLength) return { alert: alert || null, notes };
		return {
			alert: `${alert.slice(0, limits.shortTextLength - 1)}…`,
			notes: [...alerts, ...notes],
		};
	};
}
