import { validate, version } from "uuid";
import { newId } from "../../src/services/ids";

test("ids are distinct version 4 UUIDs, across several draws of random bytes", () => {
	const ids = Array.from({ length: 1_000 }, newId);
	expect(new Set(ids).size).toBe(ids.length);
	expect(ids.filter((id) => !validate(id) || version(id) !== 4)).toEqual([]);
});
