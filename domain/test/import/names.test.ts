import { readNewClients } from "./helpers";

test.each([
	["Nombre;Apellidos\nMartín;Martín", "Martín Martín"],
	["Name,Last Name\nAna Ruiz,Ruiz", "Ana Ruiz"],
	["Name,Given Name,Family Name\nAna,Ana,", "Ana"],
	["First Name,Last Name\nDina,N/A", "Dina"],
	["First Name,Last Name\nNan,Null", "Nan Null"],
	["First Name,Last Name,Company\n,,Rose Hotel", "Rose Hotel"],
])("%j gives the name %s", (file, name) => {
	expect(readNewClients(file)).toMatchObject([{ name, notes: null }]);
});

test("a suffix separates two clients on one number", () => {
	const file = `First Name,Last Name,Suffix,Phone
Robert,King,Sr.,2025550101
Robert,King,Jr.,2025550101`;
	expect(readNewClients(file)).toMatchObject([
		{ name: "Robert King Sr." },
		{ name: "Robert King Jr." },
	]);
});

test("the company of a client who has a name goes to the notes", () => {
	expect(readNewClients("Name,Company\nAna,Rose Hotel")).toMatchObject([
		{ name: "Ana", notes: "Company: Rose Hotel" },
	]);
});
