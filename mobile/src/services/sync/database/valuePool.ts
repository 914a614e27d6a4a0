import { memoizeByKey } from "@halfmoon/domain/book/memoize";
import type { Appointment } from "@halfmoon/domain/records/appointment";
import type { SupplyUse } from "@halfmoon/domain/records/supply";
import type { Version } from "@halfmoon/domain/sync/version";

/** Makes equal values share memory. Their copies would be over a third of a large book's heap. */
export class ValuePool {
	private readonly internString = memoizeByKey((text: string) => text);
	private readonly parseSupplyUse = memoizeByKey((json: string): SupplyUse[] => JSON.parse(json));

	/** Changes `version` in place. Its record need not be valid. */
	shareValues({ kind, updatedAt, record, fieldTimes }: Version): void {
		if (!record) return;
		if (record.createdAt === updatedAt) record.createdAt = updatedAt;
		const createdAt = record.createdAt as string;
		for (const name in fieldTimes) {
			const time = fieldTimes[name];
			if (time === updatedAt) fieldTimes[name] = updatedAt;
			else if (time === createdAt) fieldTimes[name] = createdAt;
		}
		if (kind === "appointments") this.shareAppointmentValues(record as Appointment);
	}

	private shareAppointmentValues(appointment: Appointment): void {
		const { internString } = this;
		const { updatedAt, services, supplyUse } = appointment;
		if (appointment.completedAt === updatedAt) appointment.completedAt = updatedAt;
		appointment.clientId &&= internString(appointment.clientId);
		appointment.memberId &&= internString(appointment.memberId);
		appointment.seriesId &&= internString(appointment.seriesId);
		for (const line of Array.isArray(services) ? services : []) {
			if (line?.serviceId) line.serviceId = internString(line.serviceId);
			if (line?.nameSnapshot) line.nameSnapshot = internString(line.nameSnapshot);
		}
		if (supplyUse) appointment.supplyUse = this.parseSupplyUse(JSON.stringify(supplyUse));
	}
}
