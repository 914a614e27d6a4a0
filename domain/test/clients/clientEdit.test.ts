import { planClientEdit } from "../../src/clients/clientEdit";
import { joinBirthday } from "../../src/clients/clients";
import { buildBook, buildClient, createEditContext } from "../builders";

function editClient(fields, originalRecord = buildClient()) {
	const book = buildBook({ clients: [originalRecord] });
	const edit = { kind: "clients", originalRecord, fields };
	return planClientEdit(book, createEditContext("2027-01-07T08:00"), edit);
}

const editBirthYear = (year) =>
	editClient({ birthday: joinBirthday({ day: "25", month: 3, year }) });

test("a phone with dots is saved with spaces", () => {
	expect(editClient({ phone: "415.555.0166" })[0].record.phone).toBe("415 555 0166");
});

test.each([
	["90", "1990-03-25"],
	["05", "2005-03-25"],
	["27", "1927-03-25"],
	["1990", "1990-03-25"],
	["", "--03-25"],
])("the birth year %j gives %s", (year, birthday) => {
	expect(editBirthYear(year)[0].record.birthday).toBe(birthday);
});

test.each(["2090", "2027"])("a future birthday in %s is rejected", (year) => {
	expect(editBirthYear(year)).toEqual({ error: { birthday: "birthdayInFuture" } });
});

test("a stored future birthday does not block another change", () => {
	const client = buildClient({ birthday: "2090-03-25" });
	expect(editClient({ notes: "Red" }, client)[0].record.notes).toBe("Red");
});
