import { strToU8, zipSync } from "fflate/browser";

const RELATIONSHIP_TYPES = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";

const escapeXml = (text) =>
	text.replaceAll("&", "&amp;").replaceAll("<", "&lt;").replaceAll('"', "&quot;");

const buildCellXml = (value) =>
	typeof value === "number"
		? `<c><v>${value}</v></c>`
		: `<c t="inlineStr"><is><t>${escapeXml(value)}</t></is></c>`;

export const buildRowsXml = (rows) =>
	rows.map((cells) => `<row>${cells.map(buildCellXml).join("")}</row>`).join("");

const buildRelationshipXml = (id, type, target) =>
	`<Relationship Id="${id}" Type="${RELATIONSHIP_TYPES}/${type}" Target="${target}"/>`;

/** Style 1 has `numberFormat`, which is a built-in format's id or a format code. */
function buildStylesXml(numberFormat) {
	const isCustom = typeof numberFormat === "string";
	return `<styleSheet>
		<numFmts>${isCustom ? `<numFmt numFmtId="164" formatCode="${escapeXml(numberFormat)}"/>` : ""}</numFmts>
		<cellStyleXfs><xf numFmtId="0"/></cellStyleXfs>
		<cellXfs><xf numFmtId="0"/><xf numFmtId="${isCustom ? 164 : numberFormat}"/></cellXfs>
	</styleSheet>`;
}

/** Each of `sheets` is `{ rowsXml, name?, state? }`. Returns XML text by path. */
export function buildWorkbookParts({
	sheets,
	sharedStringsXml = "",
	numberFormat = 0,
	date1904 = false,
}) {
	const tabs = sheets.map(
		({ name = "Clients", state = "visible" }, index) =>
			`<sheet name="${name}" state="${state}" r:id="sheet${index}"/>`,
	);
	const relationships = [
		...sheets.map((_, index) =>
			buildRelationshipXml(`sheet${index}`, "worksheet", `worksheets/sheet${index}.xml`),
		),
		buildRelationshipXml("styles", "styles", "styles.xml"),
		buildRelationshipXml("strings", "sharedStrings", "/xl/sharedStrings.xml"),
	];
	const worksheets = sheets.map(({ rowsXml }, index) => [
		`xl/worksheets/sheet${index}.xml`,
		`<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`,
	]);
	return {
		"xl/workbook.xml": `<workbook><workbookPr date1904="${date1904}"/><sheets>${tabs.join("")}</sheets></workbook>`,
		"xl/_rels/workbook.xml.rels": `<Relationships>${relationships.join("")}</Relationships>`,
		"xl/styles.xml": buildStylesXml(numberFormat),
		"xl/sharedStrings.xml": `<sst>${sharedStringsXml}</sst>`,
		...Object.fromEntries(worksheets),
	};
}

export const zipParts = (parts) =>
	zipSync(Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)])), {
		level: 1,
		mtime: "2027-01-01T12:00",
	});

export const buildWorkbook = (options) => zipParts(buildWorkbookParts(options));

export const buildXlsxFile = (rows) => buildWorkbook({ sheets: [{ rowsXml: buildRowsXml(rows) }] });
