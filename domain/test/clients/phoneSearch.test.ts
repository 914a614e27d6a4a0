import { searchClients } from "../../src/clients/search";
import { buildBook, buildClient } from "../builders";

const { clients } = buildBook({
	clients: [
		buildClient({ name: "Ana Ruiz", phone: "(415) 555-0101" }),
		buildClient({ name: "Ana Soto", phone: "+1 202-555-0199" }),
		buildClient({ name: "Bea Hart", phone: "+44 7700 900123" }),
		buildClient({ name: "Cora King", phone: "020 7946 0199" }),
		buildClient({ name: "Dina Reis", phone: "912 345 678" }),
		buildClient({ name: "Studio 88" }),
	],
});

test.each([
	["07700", ["Bea Hart"]],
	["0044 7700", ["Bea Hart"]],
	["+1 415 555", ["Ana Ruiz"]],
	["1 415 555 0101", ["Ana Ruiz"]],
	["+44 (0)20 79", ["Cora King"]],
	["+351912", ["Dina Reis"]],
	["+33 7700 900123", []],
	["0199", ["Ana Soto", "Cora King"]],
	["ana 0199", ["Ana Soto"]],
	["(415) 555 ana", ["Ana Ruiz"]],
	["bea 0199", []],
	["studio 88", ["Studio 88"]],
])("the query %s finds %j", (query, expectedNames) => {
	expect(searchClients(clients, query).map(({ name }) => name)).toEqual(expectedNames);
});
