import { applyChanges } from "../../src/book/changes";
import { readClientFile } from "../../src/import/clientFile";
import { planImport } from "../../src/import/plan";
import { previewImport } from "../../src/import/preview";
import { buildBook, createEditContext } from "../builders";

const previewOptions = { labels: { phone: "Phone", birthday: "Birthday" }, currentYear: 2027 };

export function runTask(task) {
	let step = task.next();
	while (!step.done) step = task.next();
	return step.value;
}

/** `file` is a string or a Buffer, here and below. */
export const readTable = (file) => runTask(readClientFile(Buffer.from(file)));

export const previewSource = (source, book = buildBook()) =>
	runTask(previewImport(source, book.clients, previewOptions));

export const previewFile = (file, { book = buildBook(), dateOrder = null } = {}) =>
	previewSource({ table: readTable(file), dateOrder }, book);

export const readNewClients = (file) => previewFile(file).groups.new.map(({ details }) => details);

export const importFile = (file, book = buildBook()) =>
	applyChanges(book, planImport(book, createEditContext(), previewFile(file, { book }), new Map()));

export const generateRows = (rowCount) =>
	Array.from({ length: rowCount }, (_, index) => `Client ${index},${4150000000 + index}\n`).join(
		"",
	);
