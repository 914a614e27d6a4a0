import { hash } from "node:crypto";

/** The same seed always gives the same choices. */
export function createRandom(seed) {
	let [blocks, offset, block] = [0, 0, Buffer.alloc(0)];

	function bytes(count) {
		if (offset + count > block.length) {
			[block, offset] = [hash("sha512", `${seed}/${blocks++}`, "buffer"), 0];
		}
		return block.subarray(offset, (offset += count));
	}

	const fraction = () => bytes(4).readUInt32BE() / 2 ** 32;
	const between = (least, most) => least + Math.floor(fraction() * (most - least + 1));

	return {
		between,
		chance: (probability) => fraction() < probability,
		pick: (items) => items[between(0, items.length - 1)],
		shuffle: (items) =>
			items
				.map((item) => [fraction(), item])
				.sort(([a], [b]) => a - b)
				.map(([, item]) => item),
		id: () =>
			bytes(16)
				.toString("hex")
				.replace(/(.{8})(.{4})(.{4})(.{4})/, "$1-$2-$3-$4-"),
	};
}
