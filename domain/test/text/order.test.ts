import { searchClients } from "../../src/clients/search";
import { sortByName } from "../../src/text/order";
import { buildBook, buildClient } from "../builders";

test.each([
	[["Gel", "Gel 2", "Gel 10", "Gel nails"]],
	[["9 tips", "10 tips"]],
	[["Gel 2 coat 9", "Gel 2 coat 10"]],
	[["Lashes 0.07", "Lashes 0.15", "Lashes 0.2"]],
	[["acrylic", "Épilation", "Facial"]],
])("names sort as %j", (expected) => {
	const records = [...expected].reverse().map((name) => ({ name }));
	expect(sortByName(records).map(({ name }) => name)).toEqual(expected);
});

test("clients are listed in natural order", () => {
	const { clients } = buildBook({
		clients: ["Ana 10", "Ana 2"].map((name) => buildClient({ name })),
	});
	expect(searchClients(clients, "").map(({ name }) => name)).toEqual(["Ana 2", "Ana 10"]);
});
