import { outcomeOf, signIn, signUp, times } from "../support/calls";
import { sharedApi } from "../support/sharedApi";

const api = sharedApi();
const DAY = 24 * 60;

let first;
beforeEach(async () => void (first = await signUp(api)));

test("an access token lasts 15 minutes, and a refresh brings another", async () => {
	await api.letTimePass(first.email, 14);
	expect(await first.isLive()).toBe(true);
	await api.letTimePass(first.email, 1.1);
	expect(await outcomeOf(first.send("GET /sync"))).toBe("401 unauthorized");

	const second = await first.refresh();
	expect(second.refreshToken).not.toBe(first.refreshToken);
	expect([await first.isLive(), await second.isLive()]).toEqual([false, true]);
});

test("a lost refresh reply signs nobody out", async () => {
	await first.refresh();
	const retried = await first.refresh();
	expect(await (await retried.refresh()).isLive()).toBe(true);
});

test("a late copy of a refresh request does not spoil the reply that the phone kept", async () => {
	const kept = await first.refresh();
	await Promise.all(times(5, () => first.refresh()));
	expect(await kept.isLive()).toBe(true);
	expect(await kept.tryRefresh()).toBe("200");
});

test("reusing a refresh token after its successor ends that session alone", async () => {
	const otherDevice = await signIn(api, first.email);
	const third = await (await first.refresh()).refresh();

	expect(await first.tryRefresh()).toBe("401 unauthorized");
	expect(await third.isLive()).toBe(false);
	expect(await third.tryRefresh()).toBe("401 unauthorized");
	expect(await otherDevice.isLive()).toBe(true);
});

test("a copied refresh token cannot start a second line beside the owner's", async () => {
	const [owners, copiers] = [await first.refresh(), await first.refresh()];
	const copiersNext = await copiers.refresh();
	expect(await owners.tryRefresh()).toBe("401 unauthorized");
	expect(await copiersNext.isLive()).toBe(false);
});

test("a session lasts while it is used, and lapses after 90 idle days, leaving no rows", async () => {
	const grants = () =>
		api.postgres.query("SELECT FROM grants WHERE owner_id = $1", [first.owner.id]);
	let latest = first;
	for (let quarter = 0; quarter < 4; quarter++) {
		await api.letTimePass(first.email, 89 * DAY);
		latest = await latest.refresh();
	}
	expect(await grants()).toHaveLength(2);

	await signIn(api, first.email);
	await api.letTimePass(first.email, 91 * DAY);
	expect(await latest.tryRefresh()).toBe("401 unauthorized");
	await signIn(api, first.email);
	expect(await grants()).toHaveLength(1);
});

test.each([0, 60])("logout after %d minutes ends its own session only", async (minutes) => {
	await api.letTimePass(first.email, minutes);
	const otherDevice = await signIn(api, first.email);
	expect(await outcomeOf(first.send("POST /auth/logout"))).toBe("204");

	expect(await first.isLive()).toBe(false);
	expect(await first.tryRefresh()).toBe("401 unauthorized");
	expect(await otherDevice.isLive()).toBe(true);
});
