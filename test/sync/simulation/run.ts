import { simulate } from "./simulate";

async function run([count = 10_000, firstSeed = 1]) {
	if (![count, firstSeed].every(Number.isSafeInteger) || count < 1) {
		console.error("Usage: npm run simulate -- [count] [firstSeed]");
		return 2;
	}
	let failed = 0;
	for (let done = 1; done <= count; done++) {
		const seed = firstSeed + done - 1;
		const { problems } = await simulate(seed, count === 1 ? console.log : undefined);
		for (const problem of problems) console.log(`Seed ${seed}: ${problem}`);
		if (problems.length > 0) failed++;
		if (done % 1_000 === 0 || done === count) console.log(`${done} seeds run, ${failed} failed`);
	}
	return failed > 0 ? 1 : 0;
}

run(process.argv.slice(2).map(Number)).then((code) => (process.exitCode = code));
