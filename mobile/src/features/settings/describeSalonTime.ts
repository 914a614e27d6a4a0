import { toLocalDate } from "@halfmoon/domain/calendar/days";
import type { Instant } from "@halfmoon/domain/calendar/interval";
import { hasSalonOffset, toSalonTime } from "@halfmoon/domain/calendar/salonTime";
import type { Owner } from "@halfmoon/domain/records/owner";
import type { Locale } from "../../localization/locale";

/** The salon's time at `instant`, with its date if that differs from the phone's. */
export function formatSalonTime({ format }: Locale, owner: Owner, instant: Instant): string {
	const { day, minutes } = toSalonTime(owner, instant);
	const time = format.clock(minutes);
	return day === toLocalDate(instant) ? time : `${format.day(day)}, ${time}`;
}

/** Such as "10:00 AM at the salon". Null while the phone has the salon's offset. */
export function describeSalonTime(locale: Locale, owner: Owner, instant: Instant): string | null {
	if (hasSalonOffset(owner, instant)) return null;
	return locale.t("settings.timeZone.atSalon", { time: formatSalonTime(locale, owner, instant) });
}
