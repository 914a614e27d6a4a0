type FileErrorCode =
	| "tooLarge"
	| "unzippedTooLarge"
	| "tooManyRows"
	| "tooManyColumns"
	| "unsupportedWorkbook"
	| "corruptWorkbook"
	| "vCard"
	| "unsupportedFormat"
	| "unsupportedEncoding"
	| "unclosedQuote"
	| "empty"
	| "unsupportedAppointmentFormat"
	| "zippedCalendar"
	| "corruptCalendar"
	| "tooManyRepeats"
	| "tooManyEvents"
	| "noEvents";

/** Rejects a whole file. `code` selects the message that the user sees. */
export class ImportFileError extends Error {
	constructor(
		readonly code: FileErrorCode,
		readonly rowNumber?: number,
		options?: ErrorOptions,
	) {
		super(`File rejected: code=${code}${rowNumber ? `, rowNumber=${rowNumber}` : ""}`, options);
	}
}
