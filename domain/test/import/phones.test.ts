import { previewFile, readNewClients } from "./helpers";

const previewPhone = (cell) => previewFile(`Name,Phone,Notes\nAna,"${cell}",Red`).rows[0];

test.each([
	["415.555.0111", "415 555 0111"],
	["4155550111.0", "4155550111"],
	["tel:+14155550111", "+14155550111"],
	['=""07700900123""', "07700900123"],
	["033203/123456", "033203-123456"],
	["+49 33203 / 1234567", "+49 33203-1234567"],
	["0049 33203 1234567", "0049 33203 1234567"],
	["030/5550111", "030-5550111"],
	["\u202d+1 415–555–0111\u202c", "+1 415-555-0111"],
	["415 555 0111 / +14155550111", "415 555 0111"],
	["415 555 0111 ::: +14155550111", "415 555 0111"],
])("parses %s as %s", (cell, phone) => {
	expect(previewPhone(cell)).toMatchObject({ details: { phone, notes: "Red" }, warnings: [] });
});

test.each([
	"ask her sister",
	"4.15556E+11",
	"12345",
	"415-555-0111 ext. 4",
	"655111222666111222",
	"655111222/23",
])("moves the invalid number %s to the notes and keeps the client", (text) => {
	expect(previewPhone(text)).toMatchObject({
		status: "new",
		details: { phone: null, notes: `Red\nPhone: ${text}` },
		warnings: [{ code: "phoneInvalid", text }],
	});
});

test("prefers the mobile number and moves the other to the notes", () => {
	expect(readNewClients("Name,Home Phone,Mobile\nAna,4155550111,4155550112")).toMatchObject([
		{ phone: "4155550112", notes: "Phone: 4155550111" },
	]);
});

test.each([
	["4155550111 ::: 4155550199", "4155550111", "4155550199"],
	["655111222 666111222", "655111222", "666111222"],
	["655111222-666111222", "655111222", "666111222"],
	["655 11 12 22 666 11 12 22", "655 11 12 22", "666 11 12 22"],
	["+34 655111222 666111222", "+34 655111222", "666111222"],
	["+1 202 555 0101 +44 7700 900123", "+1 202 555 0101", "+44 7700 900123"],
	["555-0101 555-0102", "555-0101", "555-0102"],
	["(11) 98765-4321 ou 3333-4444", "(11) 98765-4321", "3333-4444"],
])("splits %s into the phone %s and the note %s", (cell, phone, otherPhone) => {
	expect(previewPhone(cell)).toMatchObject({
		details: { phone, notes: `Red\nPhone: ${otherPhone}` },
		warnings: [],
	});
});

describe("numbers with label columns", () => {
	const header = "First Name,Phone 1 - Label,Phone 1 - Value,Phone 2 - Label,Phone 2 - Value";

	test.each(["Home", "Work Fax", ""])(
		"prefer the mobile to a first number labelled %j",
		(label) => {
			const [client] = readNewClients(`${header}\nCora,${label},2025550101,Mobile,2025550102`);
			expect(client.phone).toBe("2025550102");
		},
	);

	test("never make a fax the phone", () => {
		expect(readNewClients(`${header}\nCora,Home Fax,2025550101`)).toMatchObject([
			{ phone: null, notes: "Home Fax: 2025550101" },
		]);
	});
});

test("prefers the client's own number to that of an address", () => {
	const file = "First Name,Default Address Phone,Phone\nCora,2025550199,2025550101";
	expect(readNewClients(file)).toMatchObject([{ phone: "2025550101", notes: "Phone: 2025550199" }]);
});

test("moves another person's number to the notes, with its header", () => {
	expect(
		readNewClients("Name,Assistant's Phone,Home Phone\nDina,2025550103,2025550104"),
	).toMatchObject([{ phone: "2025550104", notes: "Assistant's Phone: 2025550103" }]);
});

test("reads a phone under the header Day, beside placeholders", () => {
	expect(readNewClients("First Name,Last Name,Mobile,Day\nDina,---,---,2025550102")).toMatchObject([
		{ name: "Dina", phone: "2025550102", notes: null },
	]);
});

test("moves a cell of over 200 characters to the notes without splitting it", () => {
	const cell = Array.from({ length: 20 }, (_, index) => 4155550100 + index).join(" / ");
	expect(previewPhone(cell).details).toMatchObject({ phone: null, notes: `Red\nPhone: ${cell}` });
});
