import { toZonedDate, toLocalDate } from "@halfmoon/domain/calendar/days";
import type { MomentPickerProps } from "../../services/platform";

/** Converts a picker's value to and from the `Date` that the native picker takes. */
interface PickerCodec {
	/** The zone in which the native picker reads the `Date`. Defaults to the phone's. */
	timeZoneName?: string;
	toDate(value: MomentPickerProps["value"]): Date;
	fromDate(date: Date): MomentPickerProps["value"];
}

export const pickerCodecs: Record<MomentPickerProps["mode"], PickerCodec> = {
	// Local noon. In UTC, the iOS calendar would highlight the wrong day as today.
	date: { toDate: toZonedDate, fromDate: toLocalDate },
	// In UTC every time exists, and no offset is applied on either side. The date is arbitrary.
	time: {
		timeZoneName: "UTC",
		toDate: (time) => new Date(`2000-01-01T${time}:00Z`),
		fromDate: (date) => date.toISOString().slice(11, 16),
	},
};
