import { test } from "../month/fixtures";
import { runSchedule } from "../month/runSchedule";
import { salonFirstWeek } from "../month/salonSchedule";

test("a salon's first week after the upgrade matches an independent ledger", async ({
	deployment,
}) => {
	test.slow();
	await runSchedule(deployment, salonFirstWeek);
});
