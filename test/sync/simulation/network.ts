import { createHttpApi } from "../../../mobile/src/services/api/httpApi";
import { waitForDelay } from "../../../mobile/src/services/clock";
import { createResponse, parseCall, toResponse } from "../../standIns/memoryHttp";
import { formatSentAction } from "./trace";

/** The simulated server rejects any client with these notes. */
export const REJECTED_NOTES = "Reject me";
const SLOWEST_CALL_MS = 15_000;
const MAX_DUPLICATE_DELAY_MS = 120_000;

const PROXY_REPLIES = [
	[200, "<html>Sign in to Salon Wi-Fi</html>"],
	[200, '{"status":"ok"}'],
	[401, '{"code":"Unauthorized","message":"Proxy sign-in needed"}'],
	[403, "<html>Forbidden</html>"],
	[404, "<html>Not found</html>"],
	[422, '{"error":"Blocked"}'],
	[502, "<html>Bad gateway</html>"],
	[503, '{"code":"unavailable","message":"Try again"}'],
];

const DATA_CALLS = ["sync", "put", "delete", "writeBatch"];

const validateRecord = ({ notes }) => (notes === REJECTED_NOTES ? { notes: "invalid" } : undefined);

function listSentActions({ name, args }) {
	if (name === "writeBatch") return args[1];
	if (name !== "put" && name !== "delete") return [];
	const [, kind, { edit, ...body }] = args;
	const record = name === "put" ? body : null;
	const write = { ...edit, kind, id: body.id, updatedAt: body.updatedAt, record };
	return [{ id: edit.actionId, writes: [write] }];
}

async function deliverCall({ server, serverBook, history, log }, phone, call) {
	const actions = listSentActions(call);
	const response = await toResponse(server.handleCall(call, validateRecord));
	if (actions.length === 0) return response;

	for (const action of actions) {
		history.sentWrites.push(...action.writes, ...(action.dependencies ?? []));
		log?.(`${phone.name} sent ${formatSentAction(action)}`);
	}
	history.recordServerRows(serverBook.listRows());
	if (log) {
		const { appliedCount, error, code = error?.code } = await response.json();
		if (code) log(`${phone.name} is answered ${code} after ${appliedCount ?? 0} actions`);
	}
	return response;
}

async function transmitCall(world, phone, call) {
	const { clock, random } = world;
	const hasFault = () => random.chance(phone.faultRate);
	const waitForLatency = () =>
		waitForDelay(clock, random.between(5, hasFault() ? SLOWEST_CALL_MS / 2 : 200));
	async function failCall() {
		if (random.chance(0.5)) return createResponse(...random.pick(PROXY_REPLIES));
		await waitForDelay(clock, random.pick([10, SLOWEST_CALL_MS]));
		throw new Error("Network request failed");
	}

	if (phone.offline) throw new Error("Network request failed");
	// A duplicate that arrives late, whether or not the request itself does.
	if (hasFault()) {
		const delay = waitForDelay(clock, random.between(0, MAX_DUPLICATE_DELAY_MS));
		world.transmissions.push(delay.then(() => deliverCall(world, phone, call)));
	}
	await waitForLatency();
	if (hasFault()) return failCall();
	const response = await deliverCall(world, phone, call);
	await waitForLatency();
	return hasFault() || phone.offline ? failCall() : response;
}

/** The real HTTP client, over a network that drops, duplicates, delays and forges. */
export function createFaultyApi(world, phone, isAlive) {
	let dataCallCount = 0;
	return createHttpApi("http://127.0.0.1", async (url, request) => {
		const { signal } = request;
		if (!isAlive() || signal.aborted) throw new Error("Request aborted");
		const call = parseCall(url, request);
		if (call.name === "waitForChanges") phone.polledStamp = call.args[1];

		const isDataCall = DATA_CALLS.includes(call.name);
		if (isDataCall && ++dataCallCount > 1) {
			world.problems.add(`${phone.name} had ${dataCallCount} pulls or pushes in flight`);
		}
		try {
			// An aborted request may still reach the server.
			return await new Promise((resolve, reject) => {
				signal.addEventListener("abort", reject);
				world.transmissions.push(transmitCall(world, phone, call).then(resolve, reject));
			});
		} finally {
			if (isDataCall) dataCallCount--;
		}
	});
}
