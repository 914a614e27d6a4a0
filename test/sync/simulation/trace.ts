// Formats the trace that a run of one seed prints.

import { listChangedValues } from "./invariants/fieldValues";

const MAX_VALUE_LENGTH = 40;

const formatRef = ({ kind, id }) => `${kind}/${id.slice(0, 8)}`;
const formatLines = (lines) => lines.map((line) => `\n    ${line}`).join("");

export const formatValue = ({ path, value }) => `${path}=${value.slice(0, MAX_VALUE_LENGTH)}`;

export function formatEdits(edits) {
	return formatLines(
		edits.map((edit) => `${formatRef(edit)} ${listChangedValues(edit).map(formatValue).join(" ")}`),
	);
}

function formatWrite(write) {
	const { record, changedFields, base, updatedAt } = write;
	const operation = record ? `put [${changedFields}]` : "delete";
	return `${formatRef(write)} ${operation} at ${updatedAt} base ${JSON.stringify(base).slice(0, 99)}`;
}

export function formatSentAction({ id, writes, dependencies = [] }) {
	const dependencyLines = dependencies.map((dependency) => `${formatRef(dependency)} dependency`);
	return id.slice(0, 8) + formatLines([...writes.map(formatWrite), ...dependencyLines]);
}

/** A conflict is shown with the values that it holds. */
export function formatServerChange(before, { kind, id, record }) {
	const conflict = kind === "conflicts" && (record ?? before?.record);
	if (!conflict) return formatEdits([{ kind, id, before: before?.record, after: record }]);
	const subject = formatRef({ kind: conflict.recordType, id: conflict.recordId });
	const held = conflict.record
		? JSON.stringify(conflict.record, conflict.fields).slice(0, 200)
		: "no record";
	return formatLines([`${formatRef({ kind, id })} on ${subject} ${record ? held : "deleted"}`]);
}
