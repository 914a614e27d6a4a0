import { getRecordKey } from "@halfmoon/domain/sync/version";
import { formatServerChange } from "./trace";

/**
 * What happened in one run, observed from outside the app. The invariants read it afterwards. A
 * `tick` is a position in the order of all events.
 */
export class History {
	/** Each commit: `{ phone, name, tick, outcome, book, edits: [{ kind, id, key, before, after }] }`. */
	actions = [];
	/** Each write and dependency that reached the server, applied or not. */
	sentWrites = [];
	/** Each row that the server has held: `{ key, version, startTick, endTick, destroyedBy }`. */
	serverRows = [];
	/** By tick: the server's clock at each of its transactions. */
	serverTimes = new Map();
	/** `{ phone, key, text, tick, fault }`, with no `text` for a removal. */
	diskWrites = [];
	/** What the owner was shown or confirmed: `{ type, phone, tick }`. */
	notices = [];
	/** The names of the faults that have occurred. */
	faultNames = new Set();

	private lastTick = 0;
	private currentRows = new Map();
	private currentFault = undefined;

	constructor(
		private readonly clock,
		private readonly log,
	) {}

	nextTick() {
		return ++this.lastTick;
	}

	recordNotice(type, phone, details = {}) {
		this.notices.push({ type, phone, tick: this.nextTick(), ...details });
	}

	/** Call it after each change to the server's `versions`. */
	recordServerRows(versions) {
		const tick = this.nextTick();
		this.serverTimes.set(tick, this.clock.now());
		const previousRows = this.currentRows;
		this.currentRows = new Map();
		for (const version of versions) {
			let row = previousRows.get(version);
			if (!row) {
				row = { key: getRecordKey(version), version, startTick: tick, endTick: Infinity };
				this.log?.(`server stored${formatServerChange(this.findLastVersion(row.key), version)}`);
				this.serverRows.push(row);
			}
			previousRows.delete(version);
			this.currentRows.set(version, row);
		}
		for (const row of previousRows.values()) {
			Object.assign(row, { endTick: tick, destroyedBy: this.currentFault });
		}
	}

	/** Records every later change to the disk of `phone`. */
	observeDisk(phone) {
		const { values } = phone.disk;
		for (const method of ["set", "delete"]) {
			values[method] = (key, text) => {
				this.diskWrites.push({ phone, key, text, tick: this.nextTick(), fault: this.currentFault });
				return Map.prototype[method].call(values, key, text);
			};
		}
	}

	/** Attributes to the fault `name` whatever `injectFault` destroys. */
	recordFault(name, injectFault) {
		this.faultNames.add(name);
		this.currentFault = name;
		injectFault();
		this.currentFault = undefined;
	}

	private findLastVersion(key) {
		return this.serverRows.findLast((row) => row.key === key)?.version;
	}
}
