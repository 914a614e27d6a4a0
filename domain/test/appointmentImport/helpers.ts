import { randomUUID } from "node:crypto";
import { listEvents, readAppointmentFile } from "../../src/appointmentImport/appointmentFile";
import { INITIAL_ANSWERS } from "../../src/appointmentImport/eventOutcomes";
import { prepareAppointmentImport } from "../../src/appointmentImport/plan";
import { previewAppointments } from "../../src/appointmentImport/preview";
import { listImports, prepareImportUndo } from "../../src/appointmentImport/undo";
import { buildBook, buildClient, buildService, createEditContext } from "../builders";
import { applyPlan } from "../helpers";
import { runTask } from "../import/helpers";

const DOLLAR_STYLE = { group: ",", decimal: ".", currency: "USD", currencyMark: "$" };

export const ana = buildClient({ name: "Ana Ruiz", phone: "202-555-0101" });
export const cora = buildClient({ name: "Cora Diaz" });
export const gel = buildService({ name: "Gel nails", durationMin: 60, priceCents: 4000 });
export const brows = buildService({ name: "Brows", durationMin: 30, priceCents: 2000 });

export const buildSalon = (records = {}) =>
	buildBook({ clients: [ana, cora], services: [gel, brows], ...records });

/** `sourceFields` replaces the file's `dateOrder` or `zoneAnswers`. Today is 7 January 2027. */
export function readEvents(file, { style = DOLLAR_STYLE, ...sourceFields } = {}) {
	const source = runTask(readAppointmentFile(Buffer.from(file)));
	return runTask(listEvents({ ...source, ...sourceFields }, "2027-01-07", style));
}

export const listErrorCodes = (file) =>
	readEvents(file).rejectedEvents.map(({ error }) => error.code);

/** `answersByName` holds a record, or "new", "timeOff" or "leftOut". `otherNames` answers the unmatched rest. */
export function previewFile(
	file,
	book = buildSalon(),
	{ answersByName = {}, otherNames = undefined, style = undefined, ...answers } = {},
) {
	const context = {
		...createEditContext(),
		formatDepositNote: (cents) => `Deposit: ${cents / 100}`,
	};
	const eventList = readEvents(file, { style });
	const buildPreview = (names) =>
		runTask(
			previewAppointments(book, context, eventList, { ...INITIAL_ANSWERS, ...answers, names }),
		);
	const names = new Map();
	for (const { match } of buildPreview(names).questions) {
		const answer = answersByName[match.name] ?? (match.matchedId ? undefined : otherNames);
		if (answer)
			names.set(match.key, answer.id ? { type: "existing", id: answer.id } : { type: answer });
	}
	return buildPreview(names);
}

export const listOutcomes = (...args) =>
	previewFile(...args).rows.map(({ outcome }) => outcome.type);

export const prepareImport = (file, book, options?) =>
	runTask(
		prepareAppointmentImport(book, previewFile(file, book, options), {
			importId: randomUUID(),
			fileName: "bookings",
		}),
	);

export const importFile = (file, book = buildSalon(), options?) =>
	applyPlan(book, prepareImport(file, book, options)(book, createEditContext()));

export function undoImport(book) {
	const planner = runTask(prepareImportUndo(book, listImports(book)[0].importId));
	return applyPlan(book, planner(book, createEditContext()));
}
