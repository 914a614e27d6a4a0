import { renderHookAsync } from "@testing-library/react-native";
import { useSearchRows } from "../../src/features/clients/useSearchRows";

/** Renders the rows "abcdef" for an empty query, then `nextProps`. Returns each later render's rows. */
async function listRenderedRows(nextProps) {
	const renderedRows = [];
	const { rerenderAsync } = await renderHookAsync(
		({ items, query }) => renderedRows.push(useSearchRows(items, query).join("")),
		{ initialProps: { items: [..."abcdef"], query: "" } },
	);
	await rerenderAsync(nextProps);
	return renderedRows.slice(1);
}

test("a new query changes the first four rows at once, and the rest in the next render", async () => {
	expect(await listRenderedRows({ items: [..."UVWXYZ"], query: "u" })).toEqual([
		"UVWXef",
		"UVWXYZ",
	]);
});

test("a query with fewer results never shows more rows than it found", async () => {
	expect(await listRenderedRows({ items: [..."UV"], query: "u" })).toEqual(["UV", "UV"]);
});

test("an edit under the same query changes every row at once", async () => {
	const [firstRows] = await listRenderedRows({ items: [..."abcdeZ"], query: "" });
	expect(firstRows).toBe("abcdeZ");
});
