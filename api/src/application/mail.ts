import type { Logger } from "pino";
import type { Mail, Mailer } from "../infrastructure/mailer";

/** Sends behind the reply, whose timing and status would otherwise tell who has an account. */
export interface Outbox {
	post(mail: Mail): void;
	drain(): Promise<void>;
}

export function createOutbox(mailer: Mailer, log: Logger): Outbox {
	const underWay = new Set<Promise<void>>();
	return {
		post(mail) {
			const sending = new Promise((resolve) => setImmediate(resolve))
				.then(() => mailer.send(mail))
				.catch((error: unknown) => log.error({ error }, "Mail was not sent. Check SMTP_URL."))
				.finally(() => underWay.delete(sending));
			underWay.add(sending);
		},
		async drain() {
			await Promise.all(underWay);
		},
	};
}
