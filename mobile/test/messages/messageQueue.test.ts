import { runMessageQueue } from "../../src/features/messages/messageQueue";

/** Runs a queue to `names` with scripted composer results and prompt answers. */
async function runQueue(
	names,
	{ results, answers = [], isConfirmed = true, isKnown = true, obsoleteName },
) {
	const [composed, sent, prompted, remembered] = [[], [], [], []];
	const onComposed = jest.fn();
	await runMessageQueue(
		names.map((name) => ({
			client: { name },
			onSent: async () => sent.push(name),
			rebuildMessage: name === obsoleteName ? () => undefined : undefined,
			onComposed,
		})),
		{
			getChannel: () => ({ channel: "sms", isKnown }),
			compose: async ({ client }) => results[composed.push(client.name) - 1],
			promptForStep: async ({ message }) => answers[prompted.push(message.client.name) - 1] ?? null,
			confirmSent: async () => isConfirmed,
			rememberChannel: async ({ client }, channel) => remembered.push([client.name, channel]),
		},
	);
	return { composed, sent, prompted, remembered, onComposed };
}

test("only messages after the first are prompted for", async () => {
	expect(
		await runQueue(["Ana", "Bea"], { results: ["sent", "sent"], answers: ["sms"] }),
	).toMatchObject({ prompted: ["Bea"], sent: ["Ana", "Bea"] });
});

test("a cancelled message is prompted for again", async () => {
	expect(await runQueue(["Ana", "Bea"], { results: ["cancelled"] })).toMatchObject({
		prompted: ["Ana"],
		sent: [],
	});
});

test.each([
	[true, []],
	[false, ["Ana"]],
])("cancelling a single message with isKnown %s prompts for %j", async (isKnown, prompted) => {
	expect(await runQueue(["Ana"], { results: ["cancelled"], isKnown })).toMatchObject({
		prompted,
	});
});

test.each([
	["sent", 1],
	["unknown", 1],
	["cancelled", 0],
	["unavailable", 0],
])("the result %s calls onComposed %i times", async (result, expected) => {
	const { onComposed } = await runQueue(["Ana"], { results: [result] });
	expect(onComposed).toHaveBeenCalledTimes(expected);
});

test("a message that no longer applies is neither prompted for nor composed", async () => {
	const script = { results: ["sent", "sent"], answers: ["sms"], obsoleteName: "Bea" };
	expect(await runQueue(["Ana", "Bea", "Cora"], script)).toMatchObject({
		prompted: ["Cora"],
		composed: ["Ana", "Cora"],
	});
});

test("a skipped message is not recorded as sent", async () => {
	const { sent } = await runQueue(["Ana", "Bea", "Cora"], {
		results: ["sent", "sent"],
		answers: ["skip", "sms"],
	});
	expect(sent).toEqual(["Ana", "Cora"]);
});

describe("after an unknown result", () => {
	const script = { results: ["unknown", "unknown"], isConfirmed: false };

	test("continuing records only the previous message", async () => {
		expect((await runQueue(["Ana", "Bea"], { ...script, answers: ["sms"] })).sent).toEqual(["Ana"]);
	});

	test("going back composes it again without recording it", async () => {
		expect(await runQueue(["Ana", "Bea"], { ...script, answers: ["back", "sms"] })).toMatchObject({
			composed: ["Ana", "Ana"],
			sent: [],
		});
	});

	test("a change of channel is remembered without confirmation", async () => {
		const { remembered } = await runQueue(["Ana", "Bea"], { ...script, answers: ["shareSheet"] });
		expect(remembered).toContainEqual(["Bea", "shareSheet"]);
	});

	test("going back passes over a message that no longer applies", async () => {
		const { composed } = await runQueue(["Ana", "Bea", "Cora"], {
			...script,
			answers: ["back", "sms"],
			obsoleteName: "Bea",
		});
		expect(composed).toEqual(["Ana", "Ana"]);
	});

	test("stopping records it once the owner confirms", async () => {
		expect((await runQueue(["Ana", "Bea"], { ...script, isConfirmed: true })).sent).toEqual([
			"Ana",
		]);
	});
});
