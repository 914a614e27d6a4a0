import { inSlices, type Clock } from "../sync/timing";
import { parseValue, type Folder } from "./folder";
import { ignoreStorageError } from "./storageError";

const BOXES_PER_WRITE = 12;
const SPARE = "+";
const UNFINISHED = "unfinished";

/** A box is one stored value: a short list of rows, under the name `<area>/<group>/<number>`. */
export interface BoxLabel {
	group: string;
	number: number;
}

/** One area's boxes on disk. */
export class BoxFiles<Box extends BoxLabel> {
	constructor(
		private readonly folder: Folder,
		private readonly clock: Clock,
		private readonly layout: { area: string; withSpare: boolean },
		private readonly contentsOf: (box: Box) => unknown[],
	) {}

	/** Picks this area's boxes from the folder's names, clearing away any half-written set. */
	async find(names: readonly string[]): Promise<{ boxes: BoxLabel[]; lastNumber: number }> {
		const boxes = new Map<number, BoxLabel>();
		const unfinished: [first: number, last: number][] = [];
		let lastNumber = 0;
		for (const name of names) {
			const [area, group = "", first = "", last = first] = name.split("/");
			const [number, end] = [parseInt(first, 10), parseInt(last, 10)];
			if (area !== this.layout.area || Number.isNaN(end)) continue;
			if (group === UNFINISHED) unfinished.push([number, end]);
			else boxes.set(number, { group, number });
			lastNumber = Math.max(lastNumber, end);
		}
		for (const [first, last] of unfinished) {
			const written = [...boxes.values()].filter(({ number }) => first <= number && number <= last);
			for (const { number } of written) boxes.delete(number);
			await this.takeBack(written, [this.markerOf(first, last)]);
		}
		return { boxes: [...boxes.values()], lastNumber };
	}

	/** Each box as stored, followed by its spare if that differs. */
	async read(boxes: readonly BoxLabel[]): Promise<unknown[][]> {
		const names = boxes.map((box) => this.namesOf(box));
		const texts = await this.folder.readTexts(names.flat());
		return names.map(({ length }) => {
			const copies = texts.splice(0, length);
			return copies.filter((text, index) => index === 0 || text !== copies[0]).map(parseValue);
		});
	}

	/** An empty box is removed. */
	write(boxes: readonly Box[], onProgress?: (fraction: number) => void): Promise<void> {
		return inSlices(this.clock, boxes, BOXES_PER_WRITE, async (slice, fractionDone) => {
			const values = slice.flatMap((box) => {
				const contents = this.contentsOf(box);
				return this.namesOf(box).map((name) => [name, contents] as const);
			});
			await this.folder.write(values.filter(([, contents]) => contents.length > 0));
			await this.folder.remove(values.flatMap(([name, { length }]) => (length > 0 ? [] : [name])));
			onProgress?.(fractionDone);
		});
	}

	/** Writes new boxes, numbered in a row, so that all of them count or none. */
	async writeTogether(
		boxes: readonly Box[],
		onProgress?: (fraction: number) => void,
	): Promise<void> {
		const first = boxes[0]?.number ?? 0;
		const markers = boxes.length > 1 ? [this.markerOf(first, first + boxes.length - 1)] : [];
		try {
			await this.folder.write(markers.map((name) => [name, true]));
			await this.write(boxes, onProgress);
			await this.folder.remove(markers);
		} catch (error) {
			await this.takeBack(boxes, markers);
			throw error;
		}
	}

	remove(boxes: readonly BoxLabel[]): Promise<void> {
		return this.folder.remove(boxes.flatMap((box) => this.namesOf(box)));
	}

	/** The marker goes last, so the next start finishes what this cannot. */
	private takeBack(boxes: readonly BoxLabel[], markers: string[]): Promise<void> {
		return this.remove(boxes)
			.then(() => this.folder.remove(markers))
			.catch(ignoreStorageError);
	}

	private markerOf(first: number, last: number): string {
		return `${this.layout.area}/${UNFINISHED}/${first}/${last}`;
	}

	private namesOf({ group, number }: BoxLabel): string[] {
		const name = `${this.layout.area}/${group}/${number}`;
		return this.layout.withSpare ? [name, name + SPARE] : [name];
	}
}
