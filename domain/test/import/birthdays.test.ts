import { previewFile } from "./helpers";

function previewBirthdays(cells, dateOrder) {
	const rows = cells.map((cell, index) => `Ana ${index},"${cell}"`);
	return previewFile(["Name,Birthday", ...rows].join("\n"), { dateOrder });
}

const readBirthdays = (cells, dateOrder) =>
	previewBirthdays(cells, dateOrder).rows.map(({ details }) => details.birthday);

test.each([
	["1990-03-04", "1990-03-04"],
	["1990/3/4", "1990-03-04"],
	["19900304", "1990-03-04"],
	["1990-03-04T00:00:00Z", "1990-03-04"],
	["25.03.1990", "1990-03-25"],
	["3/25/90", "1990-03-25"],
	["3/25/1990 12:00:00 AM", "1990-03-25"],
	["4/4/05", "2005-04-04"],
	["March 4th, 1990", "1990-03-04"],
	["4 de marzo de 1990", "1990-03-04"],
	["25 de março de 1990", "1990-03-25"],
	["4 out", "--10-04"],
	["32957", "1990-03-25"],
	["04-dic", "--12-04"],
	["--02-29", "--02-29"],
	["1604-03-04", "--03-04"],
])("parses %s as %s", (cell, birthday) => {
	expect(previewBirthdays([cell]).rows[0].details).toMatchObject({ birthday, notes: null });
});

test.each(["1990-02-30", "29/02/1991", "March 1990", "spring", "1990", "25/03/2090", "99999"])(
	"moves the invalid date %s to the notes",
	(text) => {
		expect(previewBirthdays([text]).rows[0]).toMatchObject({
			details: { birthday: null, notes: `Birthday: ${text}` },
			warnings: [{ code: "birthdayInvalid", text }],
		});
	},
);

test.each([
	["1990,3,25", "1990-03-25"],
	["90,3,4", "1990-03-04"],
	["1990,March,4", "1990-03-04"],
	[",3,4", "--03-04"],
])("joins the year, month and day columns %s as %s", (cells, birthday) => {
	const { rows } = previewFile(`Name,Birth Year,Birth Month,Birth Day\nCora,${cells}`);
	expect(rows[0].details).toMatchObject({ birthday, notes: null });
});

test("moves the parts of an incomplete birthday to the notes", () => {
	const { rows } = previewFile("Name,Birth Year,Birth Month,Birth Day\nCora,1990,3,\nDina,,4,5");
	expect(rows[0].details).toMatchObject({
		birthday: null,
		notes: "Birth Year: 1990\nBirth Month: 3",
	});
});

test("omits a two-digit year that fits two centuries", () => {
	expect(previewBirthdays(["25/12/20"]).rows[0]).toMatchObject({
		details: { birthday: "--12-25", notes: "Birthday: 25/12/20" },
		warnings: [{ code: "yearAmbiguous" }],
	});
});

describe("the ambiguous date 03/04/1990", () => {
	const text = "03/04/1990";

	test("moves to the notes by default", () => {
		expect(previewBirthdays([text]).rows[0]).toMatchObject({
			details: { birthday: null, notes: `Birthday: ${text}` },
			warnings: [{ code: "birthdayAmbiguous", text }],
		});
	});

	test("is offered to the user in both orders", () => {
		expect(previewBirthdays([text]).ambiguousBirthday).toMatchObject({
			text,
			dayFirst: "1990-04-03",
			monthFirst: "1990-03-04",
		});
	});

	test("follows the order that the user chose", () => {
		expect(readBirthdays([text], "dayFirst")).toEqual(["1990-04-03"]);
	});

	test.each([
		["25/12/1985", "1990-04-03"],
		["12/25/1985", "1990-03-04"],
	])("follows the order of %s in the same file", (otherDate, expected) => {
		expect(readBirthdays([text, otherDate])[0]).toBe(expected);
	});

	test("stays unresolved in a file that uses both orders", () => {
		expect(readBirthdays([text, "25/12/1985", "12/26/1985"])).toEqual([
			null,
			"1985-12-25",
			"1985-12-26",
		]);
	});
});
