import { collections, recordTypes } from "@halfmoon/domain/records/collections";
import { faults } from "./faults";
import { simulate } from "./simulate";
import { planners } from "./workload/planners";

const SEEDS_PER_TEST = 25;
const firstSeeds = Array.from({ length: 12 }, (_, index) => 1 + index * SEEDS_PER_TEST);

test.each(firstSeeds)("three phones lose nothing under faults, from seed %i", async (first) => {
	for (let seed = first; seed < first + SEEDS_PER_TEST; seed++) {
		const { problems } = await simulate(seed);
		expect({ seed, problems }).toEqual({ seed, problems: [] });
	}
});

describe("the simulated workload", () => {
	const histories = [];
	const listSentWrites = () => histories.flatMap(({ sentWrites }) => sentWrites);
	const listKinds = (writes) => new Set(writes.map(({ kind }) => kind));

	beforeAll(async () => {
		for (let seed = 1; seed <= 2 * SEEDS_PER_TEST; seed++)
			histories.push((await simulate(seed)).history);
	});

	test("puts every kind of record", () => {
		expect(listKinds(listSentWrites().filter(({ record }) => record))).toEqual(
			new Set(recordTypes),
		);
	});

	test("deletes from every collection", () => {
		expect(listKinds(listSentWrites().filter(({ record }) => !record))).toEqual(
			new Set(collections),
		);
	});

	test("saves changes with every planner", () => {
		const savedNames = histories
			.flatMap(({ actions }) => actions)
			.filter(({ outcome, edits }) => outcome === "saved" && edits.length > 0)
			.map(({ name }) => name);
		expect(Object.keys(planners).filter((name) => !savedNames.includes(name))).toEqual([]);
	});

	test("injects every fault", () => {
		const faultNames = histories.flatMap((history) => [...history.faultNames]);
		expect(new Set(faultNames)).toEqual(new Set(Object.keys(faults)));
	});
});
