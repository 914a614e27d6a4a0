import SSF from "ssf";
import { ImportFileError } from "../csv/fileError";
import { scaleProgress, type IncrementalTask } from "../csv/incrementalTask";
import type { XmlParts } from "./archive";
import { unescapeCellText } from "./cellText";
import { listElements, parseXml, type XmlAttributes } from "./xml";

export interface Workbook {
	/** The visible sheets, in tab order. */
	sheets: readonly { name: string; xml: string }[];
	sharedStrings: readonly string[];
	/** By a cell's style index. */
	numberFormats: readonly string[];
	uses1904Dates: boolean;
}

export const DEFAULT_NUMBER_FORMAT = "General";
/** Excel's own limit. It bounds the work for each numeric cell. */
const MAX_NUMBER_FORMAT_LENGTH = 255;

function getTargetXml(parts: XmlParts, relationship: XmlAttributes | undefined): string {
	const target = relationship?.Target ?? "";
	const xml = parts.get(target.startsWith("/") ? target.slice(1) : `xl/${target}`);
	if (xml === undefined) throw new Error(`Workbook part is missing: target=${target}`);
	return xml;
}

function* readSharedStrings(xml: string | undefined): IncrementalTask<string[]> {
	if (!xml) return [];
	const strings: string[] = [];
	let runs: string[] = [];
	yield* parseXml(xml, {
		onOpen(name) {
			if (name === "si") runs = [];
		},
		onClose(name, text) {
			if (name === "t") runs.push(text);
			// A phonetic run annotates the text and is not part of it.
			else if (name === "rPh") runs.pop();
			else if (name === "si") strings.push(unescapeCellText(runs.join("")));
		},
	});
	return strings;
}

function* readNumberFormats(xml: string | undefined): IncrementalTask<string[]> {
	if (!xml) return [];
	const customFormats = yield* scaleProgress(0, 0.5, listElements(xml, "numFmts", "numFmt"));
	const styles = yield* scaleProgress(0.5, 1, listElements(xml, "cellXfs", "xf"));
	const codesById = new Map(
		customFormats.map((format) => [
			format.numFmtId,
			format.formatCode?.slice(0, MAX_NUMBER_FORMAT_LENGTH),
		]),
	);
	const builtInCodes = SSF.get_table();
	return styles.map(
		({ numFmtId }) =>
			codesById.get(numFmtId) ?? builtInCodes[Number(numFmtId)] ?? DEFAULT_NUMBER_FORMAT,
	);
}

/** Reads the parts that every sheet depends on. */
export function* readWorkbook(parts: XmlParts): IncrementalTask<Workbook> {
	const workbookXml = parts.get("xl/workbook.xml");
	const relationshipsXml = parts.get("xl/_rels/workbook.xml.rels");
	if (!workbookXml || !relationshipsXml) throw new ImportFileError("unsupportedWorkbook");

	const relationshipsTask = listElements(relationshipsXml, "Relationships", "Relationship");
	const relationships = yield* scaleProgress(0, 0.02, relationshipsTask);
	const tabs = yield* scaleProgress(0.02, 0.04, listElements(workbookXml, "sheets", "sheet"));
	const propertiesTask = listElements(workbookXml, "workbook", "workbookPr");
	const [properties] = yield* scaleProgress(0.04, 0.06, propertiesTask);

	function findPart(type: string): string | undefined {
		const relationship = relationships.find(({ Type }) => Type?.endsWith(`/${type}`));
		return relationship && getTargetXml(parts, relationship);
	}

	const relationshipsById = new Map(relationships.map((entry) => [entry.Id, entry]));
	return {
		sheets: tabs
			.filter(({ state = "visible" }) => state === "visible")
			.map(({ name = "", "r:id": id }) => ({
				name,
				xml: getTargetXml(parts, relationshipsById.get(id)),
			})),
		numberFormats: yield* scaleProgress(0.06, 0.2, readNumberFormats(findPart("styles"))),
		sharedStrings: yield* scaleProgress(0.2, 1, readSharedStrings(findPart("sharedStrings"))),
		uses1904Dates: properties?.date1904 === "1" || properties?.date1904 === "true",
	};
}
