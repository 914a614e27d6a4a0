import ICAL from "ical.js";
import { ImportFileError } from "../csv/fileError";
import { mapIncrementally, type IncrementalTask } from "../csv/incrementalTask";

/** A property in jCal form (RFC 7265). */
export type Property = [
	name: string,
	parameters: Record<string, string | undefined>,
	type: string,
	...values: unknown[],
];

export interface Component {
	/** In lowercase, as are the names of its properties. */
	name: string;
	properties: Property[];
	children: Component[];
	/** The total length of the lines in `properties`. */
	textLength: number;
	/** The first line that could not be parsed. */
	invalidLine?: string;
}

const MAX_LINE_LENGTH = 50_000;
/** Bounds the dates that one event lists in RDATE and EXDATE, which are read in one step. */
const MAX_COMPONENT_LENGTH = 200_000;
const BOUNDARY_LINE = /^(BEGIN|END):([\w-]+)\s*$/i;
const USED_PROPERTY =
	/^(UID|SUMMARY|DESCRIPTION|LOCATION|STATUS|DTSTART|DTEND|DURATION|RRULE|RDATE|EXDATE|RECURRENCE-ID|TZID|TZOFFSETFROM|TZOFFSETTO)[;:]/i;

function addProperty(component: Component, line: string): void {
	component.textLength += line.length;
	const isTooLong = line.length > MAX_LINE_LENGTH || component.textLength > MAX_COMPONENT_LENGTH;
	try {
		if (isTooLong) component.invalidLine ??= line;
		else component.properties.push(ICAL.parse.property(line) as Property);
	} catch {
		// ical.js reports a malformed value as a ParserError, an Error or a TypeError.
		component.invalidLine ??= line;
	}
}

/**
 * Returns the events and time zones in `text`. It parses line by line, because `ICAL.parse` cannot
 * be time-sliced and rejects a whole file for one malformed line. Throws `ImportFileError`.
 */
export function* parseComponents(text: string): IncrementalTask<Component[]> {
	const root: Component = { name: "", properties: [], children: [], textLength: 0 };
	const openComponents: Component[] = [];
	const lines = text.replace(/\r?\n[ \t]/g, "").split(/[\r\n]+/);

	yield* mapIncrementally(lines, (line) => {
		const current = openComponents.at(-1) ?? root;
		if (USED_PROPERTY.test(line)) return addProperty(current, line);
		const [, boundary, name = ""] = BOUNDARY_LINE.exec(line.toLowerCase()) ?? [];
		if (boundary === "begin") {
			const child: Component = { name, properties: [], children: [], textLength: 0 };
			current.children.push(child);
			openComponents.push(child);
		} else if (boundary === "end" && openComponents.pop()?.name !== name) {
			throw new ImportFileError("corruptCalendar");
		}
	});

	if (openComponents.length > 0) throw new ImportFileError("corruptCalendar");
	return root.children.flatMap(({ children }) => children);
}

export function listProperties({ properties }: Component, name: string): Property[] {
	return properties.filter((property) => property[0] === name);
}

export function getPropertyText(component: Component, name: string): string {
	const value = listProperties(component, name)[0]?.[3];
	return typeof value === "string" ? value.trim() : "";
}
