import { buildConflict } from "../builders";

/** A conflict that holds `record`, whose `fields` lost. */
export const buildLostValues = (recordType, record, fields = []) =>
	buildConflict({ recordType, recordId: record.id, record, fields });

export const buildLostDeletion = (recordType, { id }) =>
	buildConflict({ recordType, recordId: id });
