import { twoDigits } from "@halfmoon/domain/calendar/clock";
import type { Instant } from "@halfmoon/domain/calendar/interval";
import type { Client } from "@halfmoon/domain/records/client";
import type { Random } from "./random";
import { areaCodes, clientNotes, firstNames, lastNames } from "./words";

/** Makes one new client a call, each with a name of her own. */
export function createClientMaker(random: Random): (createdAt: Instant) => Client {
	const names = new Set<string>();

	function unusedName(): string {
		let name = `${random.oneOf(firstNames)} ${random.oneOf(lastNames)}`;
		while (names.has(name)) name += `-${random.oneOf(lastNames)}`;
		names.add(name);
		return name;
	}

	function phoneNumber(serial: number): string {
		const areaCode = areaCodes[Math.floor(serial / 100) % areaCodes.length];
		return `+1 ${areaCode} 555 01${twoDigits(serial % 100)}`;
	}

	function birthday(): string {
		const year = random.chance(50) ? random.between(1955, 1999) : "-";
		return `${year}-${twoDigits(random.between(1, 12))}-${twoDigits(random.between(1, 28))}`;
	}

	return (createdAt) => ({
		id: random.id(),
		name: unusedName(),
		phone: random.chance(94) ? phoneNumber(names.size) : null,
		alert: null,
		omittedDetails: null,
		notes: random.chance(35) ? random.oneOf(clientNotes) : null,
		birthday: random.chance(25) ? birthday() : null,
		createdAt,
		updatedAt: createdAt,
	});
}
