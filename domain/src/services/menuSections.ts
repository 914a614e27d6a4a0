import type { Appointments } from "../appointments/lookup";
import { groupBy } from "../book/groupBy";
import { memoizeByReference } from "../book/memoize";
import type { Shard } from "../book/table";
import { shiftDayByMonths, type Day } from "../calendar/days";
import { sumOf } from "../money/sum";
import type { Appointment } from "../records/appointment";
import { toMonthShardKey } from "../records/declaration";
import type { Service } from "../records/service";
import { foldText } from "../text/clean";
import { sortByName } from "../text/order";

export interface MenuSection {
	key: string;
	kind: "group" | "ungrouped" | "addOns";
	/** Empty unless it is a group. */
	name: string;
	services: Service[];
}

/** The active services: groups by name, ignoring case and accents, then the rest, then add-ons. */
export function listMenuSections(services: readonly Service[]): MenuSection[] {
	const active = sortByName(services.filter(({ archived }) => !archived));
	const servicesByGroup = groupBy(
		active.filter(({ addOn }) => !addOn),
		({ groupName }) => foldText(groupName ?? ""),
	);
	const groups = [...servicesByGroup].flatMap(([key, members]): MenuSection[] => {
		const name = members[0].groupName;
		return name ? [{ key: `group/${key}`, kind: "group", name, services: members }] : [];
	});
	const sections: MenuSection[] = [
		...sortByName(groups),
		{ key: "ungrouped", kind: "ungrouped", name: "", services: servicesByGroup.get("") ?? [] },
		{ key: "addOns", kind: "addOns", name: "", services: active.filter(({ addOn }) => addOn) },
	];
	return sections.filter((section) => section.services.length > 0);
}

/** By service id: one entry for each appointment that has the service. */
const indexBookedServices = memoizeByReference((shard: Shard<Appointment>) => {
	const serviceIds = [...shard.values()].flatMap(({ services }) => [
		...new Set(services.map(({ serviceId }) => serviceId)),
	]);
	return groupBy(serviceIds, (id) => id);
});

/** Most booked first, from last month to next month. Ties keep their order. */
export function sortByPopularity(
	services: readonly Service[],
	appointments: Appointments,
	today: Day,
): Service[] {
	const shards = appointments.listShards({
		first: toMonthShardKey(shiftDayByMonths(today, -1)),
		last: toMonthShardKey(shiftDayByMonths(today, 1)),
	});
	const countBookings = ({ id }: Service): number =>
		sumOf(shards, ([, shard]) => indexBookedServices(shard).get(id)?.length ?? 0);
	return [...services].sort((a, b) => countBookings(b) - countBookings(a));
}
