/** Receives the errors that the app cannot handle. `message` must hold no personal data. */
export interface Logger {
	error(message: string, error: unknown): void;
}
