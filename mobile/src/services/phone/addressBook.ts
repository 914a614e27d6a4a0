import { twoDigits } from "@halfmoon/domain/calendar/clock";
import { Contact, ContactField, requestPermissionsAsync } from "expo-contacts";
import type { ContactDate, ExistingPhone } from "expo-contacts";
import { openSettings } from "expo-linking";
import { Platform } from "react-native";
import type { AddressBook, PhoneContact } from "../platform";
import { startHandOff } from "./handOff";

/** Apple's contacts carry a birthday without a year as one in 1604. */
const EARLIEST_REAL_YEAR = 1900;

function birthdayText({ year, month, day }: ContactDate): string {
	const knownYear = year && year >= EARLIEST_REAL_YEAR ? year : "-";
	return `${knownYear}-${twoDigits(month)}-${twoDigits(day)}`;
}

function mobileFirst(phones: ExistingPhone[]): string[] {
	const isMobile = ({ label }: ExistingPhone): boolean => /mobile|iphone/i.test(label ?? "");
	return [...phones.filter(isMobile), ...phones.filter((phone) => !isMobile(phone))].flatMap(
		({ number }) => number || [],
	);
}

async function readBirthdays(): Promise<Map<string, ContactDate | null | undefined>> {
	if (Platform.OS === "ios") {
		const contacts = await Contact.getAllDetails([ContactField.BIRTHDAY]);
		return new Map(contacts.map(({ id, birthday }) => [id, birthday]));
	}
	// Android has no birthday field, and one oddly written date fails its whole query. That must not
	// keep the names and numbers out.
	const contacts = await Contact.getAllDetails([ContactField.DATES]).catch(() => []);
	return new Map(
		contacts.map(({ id, dates }) => [id, dates?.find(({ label }) => label === "birthday")?.date]),
	);
}

async function readContacts(): Promise<PhoneContact[]> {
	const [contacts, birthdays] = await Promise.all([
		Contact.getAllDetails([ContactField.FULL_NAME, ContactField.PHONES]),
		readBirthdays(),
	]);
	return contacts.flatMap(({ id, fullName, phones }) => {
		if (!fullName) return [];
		const birthday = birthdays.get(id);
		return {
			id,
			name: fullName,
			phones: mobileFirst(phones ?? []),
			birthday: birthday ? birthdayText(birthday) : null,
		};
	});
}

export const addressBook: AddressBook = {
	async read() {
		// Android's permission dialog moves the app to the background.
		startHandOff();
		const { granted, accessPrivileges } = await requestPermissionsAsync();
		if (!granted) return "refused";
		return { contacts: await readContacts(), isLimited: accessPrivileges === "limited" };
	},

	async requestMoreContacts() {
		await Contact.presentAccessPicker();
	},

	async openPermissionSettings() {
		startHandOff();
		await openSettings();
	},
};
