import { previewFile, readNewClients } from "./helpers";

const previewPhone = (cell) => previewFile(`Name,Phone,Notes\nAna,"${cell}",Red`).rows[0];

test.each([
	["415.555.0111", "415-555-0111"],
	["4155550111.0", "4155550111"],
	["tel:+14155550111", "+14155550111"],
	['=""07700900123""', "07700900123"],
	["030/5550111", "030-5550111"],
	["\u202d+1 415–555–0111\u202c", "+1 415-555-0111"],
	["415 555 0111 / +14155550111", "415 555 0111"],
	["415 555 0111 ::: +14155550111", "415 555 0111"],
])("parses %s as %s", (cell, phone) => {
	expect(previewPhone(cell)).toMatchObject({ details: { phone, notes: "Red" }, warnings: [] });
});

test.each(["ask her sister", "4.15556E+11", "12345", "415-555-0111 ext. 4"])(
	"moves the invalid number %s to the notes and keeps the client",
	(text) => {
		expect(previewPhone(text)).toMatchObject({
			status: "new",
			details: { phone: null, notes: `Red\nPhone: ${text}` },
			warnings: [{ code: "phoneInvalid", text }],
		});
	},
);

test("prefers the mobile number and moves the other to the notes", () => {
	expect(readNewClients("Name,Home Phone,Mobile\nAna,4155550111,4155550112")).toMatchObject([
		{ phone: "4155550112", notes: "Phone: 4155550111" },
	]);
});

test("warns of the number omitted from a Google multi-value cell", () => {
	expect(previewPhone("4155550111 ::: 4155550199").warnings).toEqual([
		{ code: "phoneOmitted", text: "4155550199" },
	]);
});

test("moves a cell of over 200 characters to the notes without splitting it", () => {
	const cell = Array.from({ length: 20 }, (_, index) => 4155550100 + index).join(" / ");
	expect(previewPhone(cell).details).toMatchObject({ phone: null, notes: `Red\nPhone: ${cell}` });
});
