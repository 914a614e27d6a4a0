import { Contact, requestPermissionsAsync } from "expo-contacts";
import { Linking, Platform } from "react-native";
import { addressBook } from "../../src/services/phone/addressBook";

/** Answers with only the fields asked for, each kept where this platform keeps it. */
function phoneHolds(contacts, { oddDate = false } = {}) {
	requestPermissionsAsync.mockResolvedValue({ granted: true });
	Contact.getAllDetails.mockImplementation(async (fields) => {
		const android = Platform.OS === "android";
		if (android && fields.includes("birthday")) throw new Error("Not a ContactField");
		if (android && oddDate && fields.includes("dates")) throw new Error("Invalid date format");

		return contacts.map((contact, index) => {
			const dates = [{ label: "anniversary", date: { year: 2015, month: 6, day: 20 } }];
			if (android && contact.birthday) dates.push({ label: "birthday", date: contact.birthday });
			const held = { ...contact, dates };
			const asked = fields.map((field) => [field, held[field] ?? null]);
			return { id: String(index), ...Object.fromEntries(asked) };
		});
	});
}

test("a refused permission reads nothing", async () => {
	requestPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
	expect(await addressBook.read()).toBe("refused");
	expect(Contact.getAllDetails).not.toHaveBeenCalled();
});

test("lists mobile numbers first, and leaves out contacts with no name", async () => {
	const phones = [
		{ label: "home", number: "202-555-0101" },
		{ label: "work", number: null },
		{ label: Platform.select({ ios: "iPhone", android: "mobile" }), number: "202-555-0102" },
	];
	phoneHolds([{ fullName: "Ana Test", phones }, { phones }, { fullName: "Bea Test" }]);

	expect((await addressBook.read()).contacts).toEqual([
		{ id: "0", name: "Ana Test", phones: ["202-555-0102", "202-555-0101"], birthday: null },
		{ id: "2", name: "Bea Test", phones: [], birthday: null },
	]);
});

test.each([
	[{ year: 1990, month: 1, day: 5 }, "1990-01-05"],
	[{ year: null, month: 12, day: 31 }, "--12-31"],
	[{ year: 1604, month: 2, day: 29 }, "--02-29"],
])("reads the birthday %j as %s", async (birthday, expected) => {
	phoneHolds([{ fullName: "Ana Test", birthday }]);
	expect((await addressBook.read()).contacts).toMatchObject([{ birthday: expected }]);
});

test("one oddly written date does not keep the contacts out", async () => {
	phoneHolds([{ fullName: "Ana Test" }], { oddDate: true });
	expect((await addressBook.read()).contacts).toMatchObject([{ name: "Ana Test" }]);
});

test("opens the app's page in the phone's settings", async () => {
	await addressBook.openPermissionSettings();
	expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
