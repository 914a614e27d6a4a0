import { getGreetingName } from "../../src/messages/greetingName";

test.each([
	["Ana Test", "Ana"],
	["Mrs. Cora Lind", "Cora"],
	["DRA Elena Soto", "Elena"],
	["Mrs. Lind", "Mrs. Lind"],
	["Doña Carmen Ruiz", "Carmen"],
	["Dona Smith", "Dona"],
	["Ruiz, Ana", "Ana"],
	["ruiz,ana", "ana"],
	["de la Cruz Pérez, Sra. Ana", "Ana"],
	["Ana Ruiz, Jr.", "Ana"],
	["Ana Ruiz, Ph.D.", "Ana"],
	["Ana Ruiz, mother of Mia", "Ana"],
	["Mª José Pérez", "Mª José"],
	["M.ª del Carmen Ruiz", "M.ª del Carmen"],
	["Pérez, Ma. José", "Ma. José"],
	["Mª das Graças Silva", "Mª das Graças"],
	["Senhora Lúcia Alves", "Lúcia"],
	["Ana R.", "Ana"],
	["Anne-Marie O’Hara", "Anne-Marie"],
	["💅 Ana (gym)", "Ana"],
	["李娜", "李娜"],
	["555 0100", "555 0100"],
])("%j is greeted as %j", (name, expected) => {
	expect(getGreetingName(name)).toBe(expected);
});

test.each([
	["Dona Maria Silva", "Dona Maria"],
	["Seu José", "Seu José"],
	["Maria Silva", "Maria"],
])("in Portuguese, %j is greeted as %j", (name, expected) => {
	expect(getGreetingName(name, "pt")).toBe(expected);
});
