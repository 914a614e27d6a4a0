import type { Mailer } from "@halfmoon/api/application/mail";

export const terminalMailbox: Mailer = {
	async send({ to, subject, text }) {
		console.log(`\nMail to ${to}: ${subject}\n\n${text}`);
	},
};
