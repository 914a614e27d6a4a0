import { groupBy } from "@halfmoon/domain/book/groupBy";

const isHeldAt = ({ startTick, endTick }, tick) => startTick <= tick && tick < endTick;

/** After no transaction did the server hold a scheduled future appointment without its client. */
export function* findOrphanedAppointments({ history: { serverRows, serverTimes } }) {
	const liveRows = serverRows.filter(({ version }) => version.record);
	const rowsByKey = groupBy(liveRows, ({ key }) => key);
	for (const row of liveRows) {
		const { kind, record } = row.version;
		if (kind !== "appointments" || record.status !== "scheduled") continue;
		const clientRows = rowsByKey.get(`clients/${record.clientId}`) ?? [];
		const isOrphaned = [row.startTick, ...clientRows.map(({ endTick }) => endTick)]
			.filter((tick) => isHeldAt(row, tick) && Date.parse(record.start) > serverTimes.get(tick))
			.some((tick) => !clientRows.some((clientRow) => isHeldAt(clientRow, tick)));
		if (isOrphaned) yield `${row.key} was scheduled without clients/${record.clientId}`;
	}
}
