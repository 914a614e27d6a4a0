import { createHttpApi } from "../../../mobile/src/services/api/httpApi";
import { pause } from "../../../mobile/src/services/sync/timing";
import { refusal } from "../../standIns/memoryBook";
import { callOf, respond, responseOf } from "../../standIns/memoryHttp";

/** The simulated server refuses any record with these notes. */
export const REFUSED_NOTES = "Refuse me";
export const SLOWEST_CALL_MS = 15_000;

export const STRANGERS_REPLIES = [
	[200, "<html>Sign in to Salon Wi-Fi</html>"],
	[200, '{"status":"ok"}'],
	[401, '{"code":"Unauthorized","message":"Proxy sign-in needed"}'],
	[403, "<html>Forbidden</html>"],
	[404, "<html>Not found</html>"],
	[422, '{"error":"Blocked"}'],
	[502, "<html>Bad gateway</html>"],
	[503, '{"code":"unavailable","message":"Try again"}'],
];

const isWrite = ({ name }) => name === "put" || name === "delete";

function deliver({ server, arrivals }, { name, args }) {
	return respond(() => {
		const [, kind, body] = args;
		if (name === "put" && body.notes === REFUSED_NOTES) {
			throw refusal(422, "invalid", { fields: { notes: "invalid" } });
		}
		const reply = server.calls[name](...args);
		if (isWrite({ name })) {
			arrivals.push({ kind, id: reply.id, record: name === "put" ? body : null, reply });
		}
		return reply;
	});
}

async function travel(world, phone, call) {
	const { clock, random } = world;
	const goesWrong = () => random.chance(phone.faultRate);
	const leg = () => pause(clock, random.between(5, goesWrong() ? SLOWEST_CALL_MS / 2 : 200));
	async function fail() {
		if (random.chance(0.5)) return responseOf(...random.pick(STRANGERS_REPLIES));
		await pause(clock, random.pick([10, SLOWEST_CALL_MS]));
		throw new Error("Network request failed");
	}

	if (phone.offline) throw new Error("Network request failed");
	// A copy that turns up late, whether or not the request itself gets through.
	if (goesWrong()) clock.after(random.between(0, 120_000), () => deliver(world, call));
	await leg();
	if (goesWrong()) return fail();
	const response = deliver(world, call);
	await leg();
	return goesWrong() || phone.offline ? fail() : response;
}

/** The real HTTP client, over a network that loses, repeats, delays and forges. */
export function connectOverBadNetwork(world, phone, isAlive) {
	const inFlight = new Set();
	return createHttpApi("http://127.0.0.1", async (url, request) => {
		if (!isAlive()) throw new Error("The app is dead");
		const call = callOf(url, request);
		inFlight.add(call);
		// By token, since an ended session's calls may still be out when the next one starts.
		const together = [...inFlight].filter(({ args }) => args[0] === call.args[0]);
		const writes = together.filter(isWrite).length;
		const pulls = together.filter(({ name }) => name === "sync").length;
		if (writes > 6 || pulls > (writes > 0 ? 0 : 1)) {
			world.problems.push(`${phone.name} had ${writes} writes and ${pulls} pulls in flight`);
		}
		return travel(world, phone, call).finally(() => inFlight.delete(call));
	});
}
