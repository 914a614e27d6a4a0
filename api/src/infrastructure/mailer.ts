import ipaddr from "ipaddr.js";
import { createTransport } from "nodemailer";

export interface Mail {
	to: string;
	subject: string;
	text: string;
}

export interface Mailer {
	send(mail: Mail): Promise<void>;
}

const TIMEOUT_MS = 15_000;

function isLoopbackHost(hostname: string): boolean {
	const host = hostname.replace(/^\[|\]$/g, "").toLowerCase();
	return ipaddr.isValid(host) ? ipaddr.process(host).range() === "loopback" : host === "localhost";
}

/** Requires TLS for any host but loopback, unless `url` has its own `requireTLS` parameter. */
export function createSmtpMailer(url: string, from: string): Mailer {
	const { hostname, searchParams } = new URL(url);
	const isTlsRequired = !isLoopbackHost(hostname) && !searchParams.has("requireTLS");
	const transport = createTransport({
		url,
		...(isTlsRequired && { requireTLS: true }),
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
