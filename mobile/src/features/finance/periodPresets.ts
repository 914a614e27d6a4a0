import {
	firstDayOf,
	lastDayOf,
	shiftMonth,
	toYearMonth,
	type Day,
} from "@halfmoon/domain/calendar/days";
import type { DayRange } from "@halfmoon/domain/payouts/payPeriod";

const presets = {
	thisQuarter: { monthCount: 3, offset: 0 },
	lastQuarter: { monthCount: 3, offset: -1 },
	thisYear: { monthCount: 12, offset: 0 },
	lastYear: { monthCount: 12, offset: -1 },
};

export type PeriodPreset = keyof typeof presets;
export const periodPresets = Object.keys(presets) as PeriodPreset[];

/** A period under way ends `today`, so that it holds no monthly expense that is not yet due. */
export function getPresetRange(preset: PeriodPreset, today: Day): DayRange {
	const { monthCount, offset } = presets[preset];
	const elapsedMonths = (Number(today.slice(5, 7)) - 1) % monthCount;
	const firstMonth = shiftMonth(toYearMonth(today), offset * monthCount - elapsedMonths);
	return {
		firstDay: firstDayOf(firstMonth),
		lastDay: offset === 0 ? today : lastDayOf(shiftMonth(firstMonth, monthCount - 1)),
	};
}
