import { listChannels, planChannel } from "../../src/messages/channels";
import { buildBook, buildClient, createEditContext } from "../builders";
import { applyPlan } from "../helpers";

const ana = buildClient({ phone: "202 555 0100" });
const bea = buildClient({ phone: "202 555 0101" });
const book = buildBook({ clients: [ana, bea] });
const rememberChannel = (current, client, channel) =>
	applyPlan(current, planChannel(current, createEditContext(), client.id, channel));

test("SMS is the first channel in a new book", () => {
	expect(listChannels(book, ana)).toEqual(["sms", "shareSheet"]);
});

test("a client's remembered channel is first", () => {
	const remembered = rememberChannel(rememberChannel(book, bea, "sms"), ana, "shareSheet");
	expect(listChannels(remembered, ana)[0]).toBe("shareSheet");
});

test("a client who was never messaged gets the channel of most others", () => {
	expect(listChannels(rememberChannel(book, ana, "shareSheet"), bea)[0]).toBe("shareSheet");
});

test("a client whose phone was removed has only the share sheet", () => {
	expect(listChannels(rememberChannel(book, ana, "sms"), { ...ana, phone: null })).toEqual([
		"shareSheet",
	]);
});

test("remembering a channel does not edit the client", () => {
	expect(rememberChannel(book, ana, "sms").clients).toBe(book.clients);
});
