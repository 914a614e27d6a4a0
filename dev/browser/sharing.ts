import type {
	Dialer,
	SendResult,
	ShareSheet,
	SmsComposer,
} from "@halfmoon/mobile/src/services/platform";
import { showSystemDialog } from "./systemDialog";

async function offerToSend(title: string, body: string): Promise<SendResult> {
	const sent = await showSystemDialog({ title, body, accept: "Send", decline: "Cancel" });
	return sent ? "sent" : "cancelled";
}

export const shareSheet: ShareSheet = {
	async shareCsv(fileName, text) {
		const link = document.createElement("a");
		link.href = URL.createObjectURL(new Blob([text], { type: "text/csv" }));
		link.download = fileName;
		link.click();
		URL.revokeObjectURL(link.href);
	},
	shareText: (text) => offerToSend("Share sheet", text),
};

export const sms: SmsComposer = {
	compose: (phone, text) => offerToSend(`SMS to ${phone}`, text),
};

export const dialer: Dialer = {
	async open(url) {
		await showSystemDialog({ title: "Dialer", body: url, accept: "Hang up" });
	},
};
