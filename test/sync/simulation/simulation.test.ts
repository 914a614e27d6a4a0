import { collections, recordTypes } from "@halfmoon/domain/records/collections";
import { faults } from "./faults";
import { runSimulation } from "./simulate";
import { planners } from "./workload/planners";

const SEEDS_PER_TEST = 25;
const firstSeeds = Array.from({ length: 12 }, (_, index) => 1 + index * SEEDS_PER_TEST);
const MAX_SEED = 200;
/** By seed, up to `MAX_SEED`, so that the workload tests need not run those seeds again. */
const histories = [];

test.each(firstSeeds)("three phones lose nothing under faults, from seed %i", async (first) => {
	for (let seed = first; seed < first + SEEDS_PER_TEST; seed++) {
		const { problems, history } = await runSimulation(seed);
		if (seed <= MAX_SEED) histories[seed] = history;
		expect({ seed, problems }).toEqual({ seed, problems: [] });
	}
});

describe("the simulated workload", () => {
	/** The `names` that `listExercised` finds in no run's history. Runs only the seeds that it needs. */
	async function listUnexercised(names, listExercised) {
		const remaining = new Set(names);
		for (let seed = 1; seed <= MAX_SEED && remaining.size > 0; seed++) {
			histories[seed] ??= (await runSimulation(seed)).history;
			for (const name of listExercised(histories[seed])) remaining.delete(name);
		}
		return [...remaining];
	}

	test("puts every kind of record", async () => {
		const listKinds = ({ sentWrites }) =>
			sentWrites.filter(({ record }) => record).map(({ kind }) => kind);
		expect(await listUnexercised(recordTypes, listKinds)).toEqual([]);
	});

	test("deletes from every collection", async () => {
		const listKinds = ({ sentWrites }) =>
			sentWrites.filter(({ record }) => !record).map(({ kind }) => kind);
		expect(await listUnexercised(collections, listKinds)).toEqual([]);
	});

	test("saves changes with every planner", async () => {
		const listNames = ({ actions }) =>
			actions
				.filter(({ outcome, edits }) => outcome === "saved" && edits.length > 0)
				.map(({ name }) => name);
		const names = [...Object.keys(planners), "importAppointments", "undoAppointmentImport"];
		expect(await listUnexercised(names, listNames)).toEqual([]);
	});

	test("injects every fault", async () => {
		expect(await listUnexercised(Object.keys(faults), ({ faultNames }) => faultNames)).toEqual([]);
	});
});
