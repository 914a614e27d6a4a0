import { findDuplicateName } from "../../src/text/duplicateNames";

const gelNails = { id: "1", name: "Gel nails" };

test.each(["Gel nails", " gel  NAILS ", "Gél nails"])("%j duplicates Gel nails", (name) => {
	expect(findDuplicateName([gelNails], { id: "2", name })).toBe(gelNails);
});

test.each(["", "Gel", "Gel nails XL"])("%j does not duplicate Gel nails", (name) => {
	expect(findDuplicateName([gelNails], { id: "2", name })).toBeUndefined();
});

test("a record does not duplicate itself", () => {
	expect(findDuplicateName([gelNails], gelNails)).toBeUndefined();
});
