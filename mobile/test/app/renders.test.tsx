import {
	buildAppointment,
	buildClient,
	buildService,
	buildSupply,
} from "../../../domain/test/builders";
import * as recordCard from "../../src/components/ui/RecordCard";
import * as textField from "../../src/components/ui/TextField";
import { launchSignedIn, putServerRecords, setUpPhoneTests } from "../setup/phoneApp";
import { advanceTime, openTab, pressButton, pressControl } from "../setup/userActions";

setUpPhoneTests();

const ana = buildClient({ name: "Ana Test" });
const bea = buildClient({ name: "Bea Test" });
const cardRenders = jest.spyOn(recordCard, "RecordCard");
const fieldRenders = jest.spyOn(textField, "TextField");
const getRenderedTitles = () => new Set(cardRenders.mock.calls.map(([{ title }]) => title));

beforeEach(() =>
	launchSignedIn({
		clients: [ana, bea],
		services: [buildService({ name: "Gel nails" })],
		supplies: [buildSupply({ name: "Base coat" }), buildSupply({ name: "Top coat" })],
		appointments: [
			buildAppointment({ clientId: ana.id, start: "2027-01-07T06:00", status: "completed" }),
			buildAppointment({ clientId: bea.id, start: "2027-01-07T11:00" }),
		],
	}),
);

test("adjusting a stock renders only that supply's card", async () => {
	await openTab("Business");
	await pressButton("Supplies");
	cardRenders.mockClear();
	await pressButton(/^One more.*Top coat/);

	expect(getRenderedTitles()).toEqual(new Set(["Top coat"]));
});

test("choosing a payment method in Close-out renders only that visit's card", async () => {
	await pressButton("Close-out");
	cardRenders.mockClear();
	await pressControl("radio", "Transfer");

	expect(getRenderedTitles()).toEqual(new Set(["Ana Test"]));
});

test("a synced visit renders only its own card in a client's history", async () => {
	await openTab("Clients");
	await pressButton(/Last visit/);
	cardRenders.mockClear();
	putServerRecords({
		appointments: [
			buildAppointment({ clientId: ana.id, start: "2027-01-04T10:00", status: "completed" }),
		],
	});
	await advanceTime();
	await advanceTime();

	expect([...getRenderedTitles()]).toEqual([expect.stringMatching(/^Mon, Jan 4/)]);
});

test("choosing a service renders none of the editor's text fields", async () => {
	await pressButton("Add appointment");
	expect(fieldRenders).toHaveBeenCalled();
	fieldRenders.mockClear();
	await pressControl("checkbox", /^Gel nails/);

	expect(fieldRenders).not.toHaveBeenCalled();
});
