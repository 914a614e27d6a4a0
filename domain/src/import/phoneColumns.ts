import { isPlaceholder } from "./cellTypes";
import type { Column } from "./columnMatching";
import { isMobileHeader, isOtherPersonHeader, normalizeHeader } from "./headers";

/** In order of preference. An "unreachable" number, such as a fax, is never the client's phone. */
const PHONE_KINDS = ["mobile", "personal", "business", "unreachable"] as const;

type PhoneKind = (typeof PHONE_KINDS)[number];

interface RowPhones {
	/** In order of preference. */
	phones: string[];
	notes: string[];
}

const MACHINE_LABEL = /\b(fax|pager|busca)\b/;
const BUSINESS_LABEL =
	/\b(work|business|company|office|address|billing|shipping|other|trabajo|trabalho|empresa|oficina|comercial|direccion|endereco|otro|outro)\b/;

function classifyLabel(label: string): PhoneKind {
	const words = normalizeHeader(label);
	if (MACHINE_LABEL.test(words) || isOtherPersonHeader(label)) return "unreachable";
	if (BUSINESS_LABEL.test(words)) return "business";
	return isMobileHeader(label) ? "mobile" : "personal";
}

/** Pairs "Phone 2 - Value" with the adjacent "Phone 2 - Label", and "Phone" with "Phone type". */
function findLabelColumn(columns: readonly Column[], phoneColumn: Column): Column | undefined {
	if (isMobileHeader(phoneColumn.header)) return undefined;
	const getOrdinal = ({ header }: Column): string => header.replace(/\D/g, "");
	return columns.find(
		(column) =>
			column.role === "phoneLabel" &&
			Math.abs(column.index - phoneColumn.index) === 1 &&
			getOrdinal(column) === getOrdinal(phoneColumn),
	);
}

/** Ranks each number of a row by its label cell or, without one, by its column's header. */
export function createPhoneReader(
	columns: readonly Column[],
): (cells: readonly string[]) => RowPhones {
	const phoneColumns = columns
		.filter(({ role }) => role === "phone")
		.map((column) => {
			const kind = classifyLabel(column.header);
			// Such a column has the phone role only if the user chose it.
			const headerKind: PhoneKind = kind === "unreachable" ? "business" : kind;
			return { index: column.index, headerKind, labelColumn: findLabelColumn(columns, column) };
		});

	return (cells) => {
		const entries = phoneColumns
			.flatMap(({ index, headerKind, labelColumn }) => {
				const text = cells[index];
				if (!text || isPlaceholder(text)) return [];
				const label = labelColumn && cells[labelColumn.index];
				return { text, label, kind: label ? classifyLabel(label) : headerKind };
			})
			.sort((a, b) => PHONE_KINDS.indexOf(a.kind) - PHONE_KINDS.indexOf(b.kind));
		return {
			phones: entries.filter(({ kind }) => kind !== "unreachable").map(({ text }) => text),
			notes: entries
				.filter(({ kind }) => kind === "unreachable")
				.map(({ label, text }) => `${label}: ${text}`),
		};
	};
}
