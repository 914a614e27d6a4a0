import { ensureString } from "ensure-string";
import type { Day } from "../calendar/days";
import { ImportFileError } from "../csv/fileError";
import type { IncrementalTask } from "../csv/incrementalTask";
import { assertFileSize } from "../csv/readSheet";
import { parseComponents } from "../ical/components";
import { readTable } from "../import/readTable";
import type { MoneyStyle } from "../money/typedNumbers";
import { buildAppointmentTable } from "./appointmentTable";
import { listCalendarEvents, type CalendarSource } from "./calendarEvents";
import type { EventList } from "./events";
import { listSheetEvents, type SheetSource } from "./sheetEvents";

export type AppointmentSource = CalendarSource | SheetSource;

const SIGNATURE_BYTES = 256;

function* readCalendarSource(bytes: Uint8Array): IncrementalTask<CalendarSource> {
	const components = yield* parseComponents(ensureString(bytes).trimStart());
	if (!components.some(({ name }) => name === "vevent")) throw new ImportFileError("noEvents");
	return { components, zoneAnswers: new Map() };
}

/** Parses an .ics, CSV or .xlsx file. Throws `ImportFileError`. */
export function* readAppointmentFile(bytes: Uint8Array): IncrementalTask<AppointmentSource> {
	assertFileSize(bytes.length);
	const signature = ensureString(bytes.slice(0, SIGNATURE_BYTES));
	if (/^\s*BEGIN:VCALENDAR/i.test(signature)) return yield* readCalendarSource(bytes);
	// A ZIP archive starts with the name of its first entry.
	if (/^PK[^]*\.ics/.test(signature)) throw new ImportFileError("zippedCalendar");
	try {
		return { table: yield* readTable(bytes, buildAppointmentTable, "noEvents"), dateOrder: null };
	} catch (cause) {
		const isOtherFormat =
			cause instanceof ImportFileError && ["vCard", "unsupportedFormat"].includes(cause.code);
		throw isOtherFormat
			? new ImportFileError("unsupportedAppointmentFormat", undefined, { cause })
			: cause;
	}
}

/** Throws `ImportFileError`. */
export function listEvents(
	source: AppointmentSource,
	today: Day,
	style: MoneyStyle,
): IncrementalTask<EventList> {
	return "table" in source ? listSheetEvents(source, style) : listCalendarEvents(source, today);
}
