import type { BookFiles } from "../storage/bookFiles";
import type { BoxLabel } from "../storage/boxFiles";
import { monthOfGroup, TOMBSTONES } from "../storage/layouts";
import type { Replica } from "./replica";
import { inSlices, pause } from "./timing";

const FIRST_SCREEN_MS = 500;
const BOXES_PER_SLICE = 16;
const SLICES_PER_UPDATE = 10;

/** How many months from now a box's appointments are. Tombstones come after every month. */
function distanceOf({ group }: BoxLabel, now: Date): number {
	const month = monthOfGroup(group);
	if (!month) return group === TOMBSTONES ? Number.MAX_SAFE_INTEGER : 0;
	const years = Number(month.slice(0, 4)) - now.getUTCFullYear();
	return Math.abs(years * 12 + Number(month.slice(5)) - 1 - now.getUTCMonth());
}

export function unreadMonthsOf(files: BookFiles): Set<string> {
	return new Set(files.records.unread.flatMap(({ group }) => monthOfGroup(group) ?? []));
}

/** Reads what the first screen needs: every record but the appointments of distant months. */
export async function readRecent(replica: Replica): Promise<void> {
	const { files, clock } = replica;
	const now = new Date(clock.now());
	const recent = files.records.unread.filter((box) => distanceOf(box, now) <= 1);
	const refs = [...(await files.readRecords(recent)), ...files.queue.all().map(({ edit }) => edit)];
	// In one slice, since nothing is on screen yet.
	await replica.show(refs, refs.length);
}

/** Reads the other months once the first screen has drawn, nearest first. */
export async function readHistory(replica: Replica): Promise<void> {
	const { files, clock } = replica;
	if (unreadMonthsOf(files).size > 0) await pause(clock, FIRST_SCREEN_MS);

	const now = new Date(clock.now());
	const boxes = [...files.records.unread].sort((a, b) => distanceOf(a, now) - distanceOf(b, now));
	let slices = 0;
	await inSlices(clock, boxes, BOXES_PER_SLICE, (slice, fractionDone) =>
		replica.inTurn(async () => {
			await replica.show(await files.readRecords(slice));
			if (slices++ % SLICES_PER_UPDATE === 0 || fractionDone === 1) replica.publish();
		}),
	);
}
