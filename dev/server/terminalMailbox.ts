import type { Mailer } from "@halfmoon/api/infrastructure/mailer";

export const terminalMailbox: Mailer = {
	async send({ to, subject, text }) {
		console.log(`\nMail to ${to}: ${subject}\n\n${text}`);
	},
};
