import path from "node:path";
import { test } from "./fixtures";
import { runSchedule } from "./runSchedule";
import { salonMonth } from "./salonSchedule";
import { soloMonth } from "./soloSchedule";

const { CHECKPOINT_DIR } = process.env;

for (const [name, schedule] of Object.entries({ solo: soloMonth, salon: salonMonth })) {
	test(`a ${name} month matches an independent ledger`, ({ deployment }) =>
		runSchedule(deployment, schedule, {
			checkpointFile: CHECKPOINT_DIR && path.join(CHECKPOINT_DIR, `${name}.json`),
		}));
}
