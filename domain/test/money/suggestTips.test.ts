import { suggestTips } from "../../src/money/suggestTips";

test.each([
	[0, [1, 2]],
	[20, [2, 5]],
	[40, [5, 10]],
	[60, [5, 10]],
	[95, [10, 20]],
	[100, [10, 20]],
	[5000, [500, 1000]],
])("a price of %d suggests tips of %j", (price, expectedTips) => {
	expect(suggestTips(price * 100)).toEqual(expectedTips.map((tip) => tip * 100));
});
