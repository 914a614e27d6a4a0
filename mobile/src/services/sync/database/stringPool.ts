import { memoizeByKey } from "@halfmoon/domain/book/memoize";
import type { Appointment } from "@halfmoon/domain/records/appointment";
import type { Version } from "@halfmoon/domain/sync/version";

/** Makes equal strings share memory. Their copies would be a third of a large book's heap. */
export class StringPool {
	private readonly internString = memoizeByKey((text: string) => text);

	/** Changes `version` in place. Its record need not be valid. */
	shareStrings({ kind, updatedAt, record, fieldTimes }: Version): void {
		if (!record) return;
		if (record.createdAt === updatedAt) record.createdAt = updatedAt;
		const createdAt = record.createdAt as string;
		for (const name in fieldTimes) {
			const time = fieldTimes[name];
			if (time === updatedAt) fieldTimes[name] = updatedAt;
			else if (time === createdAt) fieldTimes[name] = createdAt;
		}
		if (kind === "appointments") this.shareAppointmentStrings(record as Appointment);
	}

	private shareAppointmentStrings(appointment: Appointment): void {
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
		for (const use of Array.isArray(supplyUse) ? supplyUse : []) {
			if (use?.supplyId) use.supplyId = internString(use.supplyId);
		}
	}
}
