import { readNewClients } from "./helpers";

test("an Alert column is imported as it is", () => {
	expect(readNewClients("Name,Alert\nAna,No acetone")[0].alert).toBe("No acetone");
});

test("an allergy becomes the alert, prefixed with its header", () => {
	expect(readNewClients("Name,Allergies,Notes\nAna,Latex,Short")).toMatchObject([
		{ alert: "Allergies: Latex", notes: "Short" },
	]);
});

test.each(["None", "No", "N/A", "Ninguna", "Não"])("the allergy %s is only a note", (answer) => {
	expect(readNewClients(`Name,Allergies\nAna,${answer}`)).toMatchObject([
		{ alert: null, notes: `Allergies: ${answer}` },
	]);
});

test("an alert over 200 characters is truncated, and kept whole in the notes", () => {
	const text = "a".repeat(201);
	expect(readNewClients(`Name,Alert\nAna,${text}`)).toMatchObject([
		{ alert: `${"a".repeat(199)}…`, notes: text },
	]);
});

test("a client who is listed twice keeps both alerts", () => {
	const file = "Name,Phone,Alert\nAna,2025550101,Latex\nAna,2025550101,HEMA";
	expect(readNewClients(file)).toMatchObject([{ alert: "Latex; HEMA" }]);
});
