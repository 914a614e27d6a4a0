import { digestOf } from "../../src/application/accounts/secrets";
import { signUp } from "../support/calls";
import { sharedApi } from "../support/sharedApi";

const api = sharedApi();
const loadCallers = (tokens) => Promise.all(tokens.map(digestOf).map(api.database.loadCaller));

test("each token of a batch resolves to its own owner", async () => {
	const [ana, bea] = [await signUp(api), await signUp(api)];
	const callers = await loadCallers([bea.token, "unknown", ana.token, bea.token]);
	const expected = [bea.owner.id, undefined, ana.owner.id, bea.owner.id];
	expect(callers.map((caller) => caller?.ownerId)).toEqual(expected);
});

test("concurrent lookups share one query", async () => {
	const findAll = jest.spyOn(api.database.callers, "findAll");
	await loadCallers(["first", "second", "third"]);
	expect(findAll).toHaveBeenCalledTimes(1);
});
