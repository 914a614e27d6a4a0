import { mapIncrementally, type IncrementalTask } from "../csv/incrementalTask";
import { createBirthdayReader } from "./birthdayColumns";
import { isHalfmoonExport, type ClientTable } from "./clientTable";
import { createNameReader } from "./nameColumns";
import { createNoteReader } from "./noteColumns";
import { createPhoneReader } from "./phoneColumns";

/** The unvalidated fields of one file row or phone contact. */
export interface RawClient {
	/** Undefined for a phone contact. */
	rowNumber?: number;
	name: string;
	/** Mobile numbers first. */
	phones: readonly string[];
	birthday: string | null;
	alert?: string | null;
	notes?: readonly string[];
	/** The row comes from this app's export, so its values are imported as they are. */
	isVerbatim?: boolean;
}

export function extractRawClients(table: ClientTable): IncrementalTask<RawClient[]> {
	const isVerbatim = isHalfmoonExport(table);
	const readName = createNameReader(table.columns, isVerbatim);
	const readPhones = createPhoneReader(table.columns);
	const readBirthday = createBirthdayReader(table.columns);
	const readNotes = createNoteReader(table.columns, isVerbatim);

	return mapIncrementally(table.dataRows, ({ rowNumber, cells }) => {
		const { name, notes: nameNotes } = readName(cells);
		const { phones, notes: phoneNotes } = readPhones(cells);
		const { birthday, notes: birthdayNotes } = readBirthday(cells);
		const { alert, notes: columnNotes } = readNotes(cells);
		const notes = [...columnNotes, ...nameNotes, ...phoneNotes, ...birthdayNotes];
		return { rowNumber, name, phones, birthday, alert, notes, isVerbatim };
	});
}
