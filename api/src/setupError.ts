/** A fault in how the server was set up. Its message is one line that says what to do. */
export class SetupError extends Error {}

export function exitWith(error: unknown): never {
	console.error(error instanceof SetupError ? error.message : error);
	process.exit(1);
}
