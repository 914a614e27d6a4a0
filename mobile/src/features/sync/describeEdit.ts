import { findRecord } from "@halfmoon/domain/book/book";
import type { Change } from "@halfmoon/domain/book/changes";
import type { RecordType } from "@halfmoon/domain/records/collections";
import { problemKeys, type FieldErrors } from "@halfmoon/domain/records/problems";
import { CLOCK_FIELDS } from "@halfmoon/domain/sync/fieldGroups";
import type { ErrorCode } from "@halfmoon/domain/wire/messages";
import type { TextKey } from "../../localization/translator";
import type { RejectedEdit } from "../../store/appStore.types";
import { formatFieldValue, getFieldLabel } from "./fieldDisplays";
import { formatClientName, formatMemberName, type DisplayContext } from "./fieldFormatters";

const rejectionTexts: Partial<Record<ErrorCode, TextKey>> = {
	too_large: "sync.rejections.tooLarge",
	quota_exceeded: "sync.rejections.quotaExceeded",
	client_missing: "sync.rejections.clientMissing",
};

/** The display name of the record that a change applies to. */
export function getRecordTitle(context: DisplayContext, { kind, id, record }: Change): string {
	const { t, format, book } = context;
	const shown = record ?? findRecord(book, kind, id);
	const kindName = t(`sync.kinds.${kind}`);
	if (!shown) return kindName;
	if ("clientId" in shown && shown.clientId) {
		const detail = "status" in shown ? format.dayAndTime(shown.start) : kindName;
		return `${formatClientName(shown.clientId, context)} · ${detail}`;
	}
	if ("name" in shown) return shown.name ?? kindName;
	if ("category" in shown)
		return `${t(`finance.categories.${shown.category}`)} · ${format.date(shown.date)}`;
	if ("label" in shown) return `${shown.label ?? kindName} · ${format.date(shown.firstDay)}`;
	if ("memberId" in shown && shown.memberId)
		return `${formatMemberName(shown.memberId, context)} · ${kindName}`;
	if ("firstMonth" in shown) return `${kindName} · ${format.month(shown.firstMonth)}`;
	return kindName;
}

function describeFieldErrors(
	context: DisplayContext,
	kind: RecordType,
	errors: FieldErrors,
): string[] {
	return Object.entries(errors).map(([path, problem]) => {
		// A newer server can return a problem key that this version cannot translate.
		const key = problemKeys.includes(problem) ? problem : "invalid";
		return `${getFieldLabel(context, kind, path)}: ${context.t(`problems.${key}`)}`;
	});
}

export function listRejectionReasons(
	context: DisplayContext,
	{ kind, code, fieldErrors }: RejectedEdit,
): string[] {
	// The server reports a booking for a client whom no device holds as a missing field.
	const text = rejectionTexts[fieldErrors.clientId === "required" ? "client_missing" : code];
	return text ? [context.t(text)] : describeFieldErrors(context, kind, fieldErrors);
}

/** Says what discarding `edit` drops. */
export function describeDiscard(context: DisplayContext, edit: RejectedEdit): string {
	const { t } = context;
	const { kind, record, recordIds, discardedFields } = edit;
	const name = getRecordTitle(context, edit);
	if (recordIds.length > 1) return t("sync.discard.action", { name, count: recordIds.length - 1 });
	if (!record) return t("sync.discard.deletion");
	if (discardedFields.length === 0) return t("sync.discard.creation", { name });
	const values = discardedFields
		.filter((path) => !CLOCK_FIELDS.includes(path))
		.map(
			(path) =>
				`${getFieldLabel(context, kind, path)}: ${formatFieldValue(context, kind, { ...record }, path)}`,
		);
	return [t("sync.discard.fields", { name }), ...values].join("\n");
}
