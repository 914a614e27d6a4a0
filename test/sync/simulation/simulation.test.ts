import { collections, recordTypes } from "@halfmoon/domain/records/collections";
import { simulate } from "./simulate";

const SEEDS_PER_TEST = 25;
const firstSeeds = Array.from({ length: 12 }, (_, index) => 1 + index * SEEDS_PER_TEST);

test.each(firstSeeds)("three phones lose nothing under faults, from seed %i", async (first) => {
	for (let seed = first; seed < first + SEEDS_PER_TEST; seed++) {
		const { problems } = await simulate(seed);
		expect({ seed, problems }).toEqual({ seed, problems: [] });
	}
});

describe("the simulated workload", () => {
	const [puts, deletes] = [[], []];
	const listKinds = (writes) => new Set(writes.map(({ kind }) => kind));

	beforeAll(async () => {
		for (let seed = 1; seed <= SEEDS_PER_TEST; seed++) {
			const { arrivals } = await simulate(seed);
			puts.push(...arrivals.filter(({ record }) => record));
			deletes.push(...arrivals.filter(({ record }) => !record));
		}
	});

	test("puts every kind of record", () => {
		expect(listKinds(puts)).toEqual(new Set(recordTypes));
	});

	test("deletes from every collection", () => {
		expect(listKinds(deletes)).toEqual(new Set(collections));
	});

	test.each(["seriesId", "paymentMethod", "tipCents", "completedAt", "supplyUse"])(
		"sets an appointment's %s",
		(field) => {
			expect(puts.some(({ kind, record }) => kind === "appointments" && record[field])).toBe(true);
		},
	);
});
