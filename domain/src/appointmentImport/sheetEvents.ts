import { getPhase } from "../appointments/patternDays";
import { findCommonest } from "../appointments/seriesPattern";
import { groupBy } from "../book/groupBy";
import { getNameKey, getPhoneKey } from "../clients/duplicates";
import { mapIncrementally, scaleProgress, type IncrementalTask } from "../csv/incrementalTask";
import type { SheetRow } from "../csv/sheet";
import { isPlaceholder } from "../import/cellTypes";
import { prefixWithHeader } from "../import/columnMatching";
import { inferDateOrder, isAmbiguous, type DateOrder } from "../import/dateOrder";
import { isMobileHeader } from "../import/headers";
import { createNameReader } from "../import/nameColumns";
import { parsePhones } from "../import/phones";
import type { MoneyStyle } from "../money/typedNumbers";
import { repeatWeeksSchema } from "../records/appointment";
import { isClientColumn, type AppointmentTable } from "./appointmentTable";
import { createRepeatFilter, groupBookingRows, joinBookings } from "./bookingRows";
import { findTitleStatus, parseStatus } from "./cellValues";
import { matchAppointmentHeader } from "./columnRoles";
import {
	EventError,
	makeKeysUnique,
	type EventList,
	type ImportEvent,
	type RejectedEvent,
} from "./events";
import { createRowReader } from "./rowCells";
import { readRowMoney } from "./rowMoney";
import { listRowDates, readRowTimes } from "./rowTimes";

export interface SheetSource {
	table: AppointmentTable;
	/** The user's answer, for a file whose dates do not settle it. */
	dateOrder: DateOrder | null;
}

/** A shorter reference may be a row counter, which every file starts again. */
const MIN_REFERENCE_LENGTH = 5;

const getClientKey = ({ clientName, title }: Pick<ImportEvent, "clientName" | "title">): string =>
	getNameKey(clientName || title);

function createEventReader(
	{ columns }: AppointmentTable,
	dateOrder: DateOrder | null,
	style: MoneyStyle,
): (row: SheetRow) => ImportEvent | RejectedEvent {
	const readRow = createRowReader(columns);
	const readName = createNameReader(columns.filter(isClientColumn), false);
	const phoneColumns = columns
		.filter(({ role }) => role === "phone")
		.sort((a, b) => Number(isMobileHeader(b.header)) - Number(isMobileHeader(a.header)));
	const noteColumns = columns
		.filter(({ role }) => role === "notes")
		.map((column) =>
			matchAppointmentHeader(column.header).role === "notes" ? { ...column, header: "" } : column,
		);
	const rejectRepeat = createRepeatFilter();

	return ({ rowNumber, cells }) => {
		const row = readRow(cells);
		const { name: clientName, notes: otherNames } = readName(cells);
		const title = row.getCell("title");
		const phones = parsePhones(
			phoneColumns.map(({ index }) => cells[index] ?? "").filter((cell) => !isPlaceholder(cell)),
		);
		const [phone, ...otherPhones] = phones.valid;
		const notes = noteColumns.flatMap((column) => {
			const cell = cells[column.index];
			return cell && !isPlaceholder(cell) ? prefixWithHeader(column, cell) : [];
		});
		const statusCell = row.getCell("status");
		const status = statusCell ? parseStatus(statusCell) : findTitleStatus(title);
		const reference = row.getCell("reference");
		try {
			const times = readRowTimes(row, dateOrder);
			const money = readRowMoney(row, status ?? null, style);
			const everyWeeks = repeatWeeksSchema.safeParse(Number(row.getCell("everyWeeks"))).data;
			return rejectRepeat({
				...times,
				...money,
				key: `${getClientKey({ clientName, title })}/${reference.length >= MIN_REFERENCE_LENGTH ? reference : times.start}`,
				rowNumber,
				title,
				clientName,
				phone,
				serviceText: row.getCell("services"),
				memberName: row.getCell("member"),
				status: status ?? null,
				unknownStatus: status === undefined ? statusCell : undefined,
				series: everyWeeks ? { key: "", everyWeeks } : undefined,
				notes: [...notes, ...otherNames, ...otherPhones, ...phones.invalid, ...money.notes],
				visitNote: row.getCell("visitNote"),
			});
		} catch (error) {
			if (error instanceof EventError) return { label: clientName || title, rowNumber, error };
			throw error;
		}
	};
}

function groupEventsByClient(results: readonly (ImportEvent | RejectedEvent)[]): ImportEvent[][] {
	const events = results.filter((result) => "key" in result);
	return [...groupBy(events, getClientKey).values()];
}

/** Gives one client's rows without a phone the number that all her other rows have. */
function fillPhones(events: readonly ImportEvent[]): readonly ImportEvent[] {
	const phones = events.flatMap(({ phone }) => phone ?? []);
	if (new Set(phones.map(getPhoneKey)).size !== 1) return events;
	return events.map((event) => (event.phone ? event : { ...event, phone: phones[0] }));
}

/** Groups one client's repeating rows into series by their cycle. A lone date was moved, and joins the largest. */
function assignSeriesKeys(events: readonly ImportEvent[]): ImportEvent[] {
	return [...groupBy(events, ({ series }) => series?.everyWeeks)].flatMap(([everyWeeks, dates]) => {
		if (!everyWeeks) return dates;
		const getCycle = ({ start }: ImportEvent): string =>
			`${everyWeeks}/${getPhase(start, everyWeeks)}`;
		const commonestCycle = getCycle(findCommonest(dates, getCycle));
		return [...groupBy(dates, getCycle)].flatMap(([cycle, cycleDates]) => {
			const key = cycleDates.length > 1 ? cycle : commonestCycle;
			return cycleDates.map((date) => ({ ...date, series: { key, everyWeeks } }));
		});
	});
}

/** Reads one event for each booking in a sheet. */
export function* listSheetEvents(
	{ table, dateOrder }: SheetSource,
	style: MoneyStyle,
): IncrementalTask<EventList> {
	const readRow = createRowReader(table.columns);
	const datesByRow = yield* scaleProgress(
		0,
		0.3,
		mapIncrementally(table.dataRows, ({ cells }) => listRowDates(readRow(cells))),
	);
	const dates = datesByRow.flat();
	const inferredOrder = inferDateOrder(dates);
	const readEvent = createEventReader(table, inferredOrder ?? dateOrder, style);
	const results = yield* scaleProgress(0.3, 1, mapIncrementally(table.dataRows, readEvent));

	const bookings = joinBookings(
		groupEventsByClient(results).map(fillPhones).flatMap(groupBookingRows),
	);
	const events = groupEventsByClient(bookings).flatMap(assignSeriesKeys);
	// A cancelled booking keeps its key when a later export also lists its replacement.
	events.sort((a, b) => Number(b.status === "cancelled") - Number(a.status === "cancelled"));
	return {
		events: makeKeysUnique(events),
		rejectedEvents: [...results, ...bookings].filter((result) => "error" in result),
		ambiguousDate: inferredOrder ? undefined : dates.find(isAmbiguous),
		unknownZoneIds: [],
	};
}
