import cluster from "node:cluster";
import { availableParallelism } from "node:os";
import { runSimulation } from "./simulate";

const PROGRESS_INTERVAL = 1_000;

const [seedCount = 10_000, firstSeed = 1] = process.argv.slice(2).map(Number);
const workerCount = Math.min(seedCount, Math.ceil(availableParallelism() / 2));

async function runWorker() {
	const printTrace = seedCount === 1 ? console.log : undefined;
	for (let index = cluster.worker.id - 1; index < seedCount; index += workerCount) {
		const seed = firstSeed + index;
		const { problems } = await runSimulation(seed, printTrace);
		process.send({ seed, problems });
	}
	cluster.worker.disconnect();
}

/** Exits with 0 only if every seed passes, so a crashed worker fails the run. */
function runPrimary() {
	let [doneCount, failedCount] = [0, 0];
	process.exitCode = 1;
	cluster.on("message", (_worker, { seed, problems }) => {
		for (const problem of problems) console.log(`Seed ${seed}: ${problem}`);
		doneCount++;
		if (problems.length > 0) failedCount++;
		if (doneCount % PROGRESS_INTERVAL === 0 || doneCount === seedCount) {
			console.log(`${doneCount} seeds run, ${failedCount} failed`);
		}
		if (doneCount === seedCount && failedCount === 0) process.exitCode = 0;
	});
	for (let index = 0; index < workerCount; index++) cluster.fork();
}

if (![seedCount, firstSeed].every(Number.isSafeInteger) || seedCount < 1) {
	console.error("Usage: npm run simulate -- [seedCount] [firstSeed]");
	process.exitCode = 2;
} else if (cluster.isPrimary) {
	runPrimary();
} else {
	void runWorker();
}
