import { pino, type DestinationStream, type LevelWithSilent, type Logger } from "pino";

type CodedError = Error & { code?: string; original?: { code?: string } };

// Database and mail errors quote the values that they choked on, so messages stay out of the log.
function withoutMessage({ name, message, code, original, stack }: CodedError): object {
	const frames = stack?.replace(message, "").match(/(?<=^ {4}at ).+/gm);
	return { name, code: code ?? original?.code, frames };
}

export function createLog(level: LevelWithSilent = "info", output?: DestinationStream): Logger {
	return pino({ level, serializers: { error: withoutMessage } }, output);
}
