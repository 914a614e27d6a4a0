import { buildClient } from "../../../domain/test/builders";
import { PASSWORD, post, signIn, signUp } from "../support/calls";
import { sharedApi } from "../support/sharedApi";

const api = sharedApi();

let ana, lastStamp;
beforeEach(async () => {
	ana = await signUp(api);
	lastStamp = (await ana.put("clients", buildClient())).stamp;
});

async function restoreAndPull() {
	await api.beginNewEpoch();
	return (await signIn(api, ana.email)).pull();
}

test("a page lists the gap from the backup's last stamp to the restore", async () => {
	const { stampGaps, head } = await restoreAndPull();
	expect(stampGaps).toEqual([{ start: lastStamp, end: head }]);
});

test("a second restore adds its gap to the first", async () => {
	const first = await restoreAndPull();
	const second = await restoreAndPull();
	expect(second.stampGaps).toEqual([...first.stampGaps, { start: first.head, end: second.head }]);
});

test("a notice tells the owner since when edits may be missing", async () => {
	const { conflicts } = await restoreAndPull();
	expect(conflicts).toMatchObject([{ reason: "serverRestore", occurredAt: lastStamp }]);
});

test("sign-in lists the period in which new accounts were dropped", async () => {
	await api.beginNewEpoch();
	const { body } = await post(api, "login", { email: ana.email, password: PASSWORD });
	expect(body.restoreGaps.at(-1).start).toBe(ana.owner.createdAt);
});
