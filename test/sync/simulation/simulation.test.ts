import { simulate } from "./simulate";

const SEEDS_PER_TEST = 25;
const firstSeeds = Array.from({ length: 12 }, (_, index) => 1 + index * SEEDS_PER_TEST);

test.each(firstSeeds)("three phones lose nothing under faults, from seed %i", async (first) => {
	for (let seed = first; seed < first + SEEDS_PER_TEST; seed++) {
		expect({ seed, problems: await simulate(seed) }).toEqual({ seed, problems: [] });
	}
});
