import { hash } from "node:crypto";
import { v4 } from "uuid";

/** The same seed always gives the same choices. */
export function createRandom(seed) {
	let [blockCount, offset, block] = [0, 0, Buffer.alloc(0)];

	function takeBytes(count) {
		if (offset + count > block.length) {
			[block, offset] = [hash("sha512", `${seed}/${blockCount++}`, "buffer"), 0];
		}
		return block.subarray(offset, (offset += count));
	}

	const takeFraction = () => takeBytes(4).readUInt32BE() / 2 ** 32;
	const between = (min, max) => min + Math.floor(takeFraction() * (max - min + 1));

	return {
		between,
		chance: (probability) => probability > 0 && takeFraction() < probability,
		pick: (items) => items[between(0, items.length - 1)],
		shuffle: (items) =>
			items
				.map((item) => [takeFraction(), item])
				.sort(([a], [b]) => a - b)
				.map(([, item]) => item),
		id: () => v4({ random: takeBytes(16) }),
	};
}
