import type { Language } from "@halfmoon/domain/text/languages";
import { RESET_CODE_MINUTES } from "@halfmoon/domain/wire/credentials";
import type { Mail } from "../../infrastructure/mailer";

const wording: Record<Language, { subject: string; opening: string; closing: string }> = {
	en: {
		subject: "Your Halfmoon code",
		opening: "Enter this code in Halfmoon to choose a new password:",
		closing: `It works once, for ${RESET_CODE_MINUTES} minutes. If you didn't ask for it, ignore this message: your password has not changed.`,
	},
	es: {
		subject: "Tu código de Halfmoon",
		opening: "Escribe este código en Halfmoon para elegir una contraseña nueva:",
		closing: `Sirve una sola vez, durante ${RESET_CODE_MINUTES} minutos. Si no lo pediste, ignora este mensaje: tu contraseña no ha cambiado.`,
	},
	pt: {
		subject: "Seu código do Halfmoon",
		opening: "Digite este código no Halfmoon para escolher uma nova senha:",
		closing: `Ele vale uma única vez, por ${RESET_CODE_MINUTES} minutos. Se você não pediu o código, ignore esta mensagem: sua senha não mudou.`,
	},
};

export function resetMail(to: string, code: string, language: Language = "en"): Mail {
	const { subject, opening, closing } = wording[language];
	const inFours = code.replace(/\d{4}(?=\d)/g, "$& ");
	return { to, subject, text: `${opening}\n\n${inFours}\n\n${closing}\n` };
}
