import type { AddressBook, PhoneContact } from "@halfmoon/mobile/src/services/platform";
import { showSystemDialog } from "./systemDialog";

const contacts: PhoneContact[] = [
	{ id: "1", name: "Bea Lindqvist", phones: ["+1 415 555 0117"], birthday: "1991-04-23" },
	{ id: "2", name: "Céline Aubert", phones: ["(415) 555-0102", "415-555-0188"], birthday: null },
	{ id: "3", name: "Dolores Ibáñez", phones: ["+14155550143"], birthday: "--11-05" },
	{ id: "4", name: "Hye-jin Seo", phones: [], birthday: null },
	{ id: "5", name: "Voicemail", phones: ["*86"], birthday: null },
];

export const addressBook: AddressBook = {
	async read() {
		const allowed = await showSystemDialog({
			title: "Contacts permission",
			body: "Allow Halfmoon to read your contacts?",
			accept: "Allow",
			decline: "Don't allow",
		});
		return allowed ? { contacts, isLimited: false } : "refused";
	},

	// Never called, because the preview grants full access.
	requestMoreContacts: async () => {},

	async openPermissionSettings() {
		await showSystemDialog({
			title: "Phone settings",
			body: "The preview asks for the permission again each time.",
			accept: "Close",
		});
	},
};
