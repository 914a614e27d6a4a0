type FileErrorCode =
	"tooLarge" | "tooManyRows" | "workbook" | "vCard" | "notCsv" | "unclosedQuote" | "empty";

/** Rejects a whole file. `code` selects the message that the user sees. */
export class CsvFileError extends Error {
	constructor(
		readonly code: FileErrorCode,
		readonly rowNumber?: number,
	) {
		super(`CSV file rejected: code=${code}${rowNumber ? `, rowNumber=${rowNumber}` : ""}`);
	}
}
