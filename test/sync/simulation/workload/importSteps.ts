import { prepareAppointmentImport } from "@halfmoon/domain/appointmentImport/plan";
import { listImports, prepareImportUndo } from "@halfmoon/domain/appointmentImport/undo";
import { previewFile } from "../../../../domain/test/appointmentImport/helpers";
import { runTask } from "../../../../domain/test/import/helpers";
import { commitAction } from "./commit";

/** Every phone imports this file, so they derive the same ids. */
const FILE = [
	"Date,Client,Service,Minutes,Price,Deposit,Repeats every weeks,Status",
	"2026-12-30 10:00,Zoe,Lashes,60,50,,,Completed",
	"2027-01-12 10:00,Zoe,Lashes,60,50,10,,",
	"2027-09-15 10:00,Yara,Lashes,60,50,,2,",
	"2027-09-29 10:00,Yara,Lashes,60,50,,2,",
].join("\n");

export function importAppointments(world, phone) {
	function planImport({ random }, book, context) {
		const preview = previewFile(FILE, book, { otherNames: "new", includesPast: true });
		const details = { importId: random.id(), fileName: "bookings.csv" };
		return runTask(prepareAppointmentImport(book, preview, details))(book, context);
	}
	return commitAction(world, phone, "importAppointments", planImport, { bulk: true });
}

export function undoAppointmentImport(world, phone) {
	function planUndo({ random }, book, context) {
		const batch = random.pick(listImports(book));
		return batch ? runTask(prepareImportUndo(book, batch.importId))(book, context) : [];
	}
	return commitAction(world, phone, "undoAppointmentImport", planUndo, { bulk: true });
}
