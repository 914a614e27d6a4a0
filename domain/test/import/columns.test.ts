import { needsColumnReview, setHasHeader } from "../../src/import/clientTable";
import { setColumnRole } from "../../src/import/importTable";
import { previewSource, readNewClients, readTable } from "./helpers";

const readRoles = (file) => readTable(file).columns.map(({ role }) => role);

describe("header detection", () => {
	test.each([
		["a list of names only", "Ana\nBea"],
		["a title that resembles the header", "Clients\nName\nAna\nBea"],
		["a header in another language", "Kundin;Handy\nAna;\nBea;0151 5550111"],
		["a first row whose note resembles a header", "Ana,,allergy to latex\nBea,4155550111,"],
		["a later row whose note resembles a header", "Ana,4155550111,\nBea,,client"],
	])("imports exactly the clients from %s", (_, file) => {
		expect(readNewClients(file).map(({ name }) => name)).toEqual(["Ana", "Bea"]);
	});

	test.each(["Name\nName 1\nName 2", "Client\nClient 1\nClient 2", "Client 1\nClient 2"])(
		"keeps the numbered names in %j as data",
		(file) => {
			expect(readTable(file).dataRows).toHaveLength(2);
		},
	);

	test("can be overridden", () => {
		expect(setHasHeader(readTable("Name\nAna"), false).dataRows).toHaveLength(2);
	});
});

describe("column roles", () => {
	test("are inferred from the values when there is no header", () => {
		expect(readRoles("Ana,Ruiz,4155550111")).toEqual(["firstName", "lastName", "phone"]);
	});

	test("never infer a birthday from a date without a header", () => {
		expect(readRoles("Ana,2026-03-25")).toEqual(["name", "notes"]);
	});

	test.each(["Client #", "Reference ID", "Emergency phone", "Fax", "Zip", "Total spent"])(
		"ignore the numbers under %s",
		(header) => {
			expect(readRoles(`${header},Name\n1000001,Ana`)).toEqual(["ignored", "name"]);
		},
	);

	test("prefer a Name column to a Contact column", () => {
		expect(readRoles("Contact,Name\nInstagram,Ana")).toEqual(["ignored", "name"]);
	});

	test.each([
		["Teléf.", "phone"],
		["Fijo", "phone"],
		["Anotaciones", "notes"],
		["Nome do cliente", "name"],
		["Primeiro nome", "firstName"],
		["Sobrenome", "lastName"],
		["Telefone residencial", "phone"],
		["Telemóvel", "phone"],
		["Data de nascimento", "birthday"],
		["Aniversário", "birthday"],
		["Observações", "notes"],
		["Alergias", "alert"],
		["SMS alerts", "ignored"],
	])("match the header %s as %s", (header, role) => {
		expect(readRoles(`Name,${header}\nAna,x`)[1]).toBe(role);
	});

	test("ignore Aniversario beside another birthday column", () => {
		expect(readRoles("Nombre,Aniversario,Cumpleaños\nAna,1/1/2015,")).toEqual(["name", "ignored"]);
	});

	test("match abbreviated Spanish headers", () => {
		const file = `Nombre;1er Apellido;2º Apellido;Tlfno.;F. Nacimiento;Observ.
Marta;Gil;Paz;655111222;25/03/1990;Rojo
Marta;Gil;Gil;655111223;;
Marta;Sanz;Rey;;;`;
		expect(readNewClients(file)).toMatchObject([
			{ name: "Marta Gil Paz", phone: "655111222", birthday: "1990-03-25", notes: "Rojo" },
			{ name: "Marta Gil Gil", phone: "655111223" },
			{ name: "Marta Sanz Rey", phone: null },
		]);
	});

	test("can be overridden", () => {
		const table = setColumnRole(readTable("Name,Email\nAna,ana@halfmoon.test"), 1, "notes");
		expect(previewSource({ table }).rows[0].details.notes).toBe("Email: ana@halfmoon.test");
	});
});

test.each([
	["Name,Phone,Email\nAna,4155550111,ana@halfmoon.test", false],
	["Client,Mobile\nAna,4155550111", false],
	["Name,Phone,Town\nAna Ruiz,4155550111,Leeds", false],
	["Name,Added to Halfmoon\nAna,2027-01-07", false],
	["Name,Handy\nAna Ruiz,4155550111", true],
	["Nombre,Cognoms,Móvil\nAna,Ruiz,655111222", true],
	["Ana,4155550111", true],
	["Name,Number\nAna,4155550111", true],
	["Phone\n4155550111", true],
])("needsColumnReview for %j is %s", (file, expected) => {
	expect(needsColumnReview(readTable(file))).toBe(expected);
});
