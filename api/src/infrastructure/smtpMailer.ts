import { createTransport } from "nodemailer";
import type { Mailer } from "../application/mail";

const TIMEOUT_MS = 15_000;

export function smtpMailer(url: string, from: string): Mailer {
	const transport = createTransport({
		url,
		connectionTimeout: TIMEOUT_MS,
		greetingTimeout: TIMEOUT_MS,
		socketTimeout: TIMEOUT_MS,
	});
	return {
		async send({ to, subject, text }) {
			await transport.sendMail({ from, to: { name: "", address: to }, subject, text });
		},
	};
}
