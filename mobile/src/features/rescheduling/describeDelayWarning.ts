import type { Book } from "@halfmoon/domain/book/book";
import { minutesOf } from "@halfmoon/domain/calendar/clock";
import type { DelayWarning } from "@halfmoon/domain/rescheduling/delay";
import type { Locale } from "../../localization/locale";
import { getAssigneeName } from "../team/memberName";

export function describeDelayWarning(
	{ t, format }: Locale,
	book: Book,
	warning: DelayWarning,
): string {
	switch (warning.kind) {
		case "closed":
			return t("rescheduling.late.warnings.closed");
		case "outsideHours":
			return t("rescheduling.late.warnings.outsideHours", {
				time: format.clock(minutesOf(warning.hours.end)),
			});
		case "timeOff": {
			const { label } = warning.timeOff;
			return label
				? t("rescheduling.late.warnings.namedTimeOff", { label })
				: t("rescheduling.late.warnings.timeOff");
		}
		case "clientOverlap":
			return t("rescheduling.late.warnings.clientOverlap", {
				name: getAssigneeName(t, book, warning.otherAppointment),
				time: format.time(warning.otherAppointment.start),
			});
	}
}
