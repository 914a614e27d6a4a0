import { listRepeatStarts } from "@halfmoon/domain/appointments/series";
import { toLocalDate } from "@halfmoon/domain/calendar/days";
import { memo, type ReactNode, useState } from "react";
import { useWatch } from "react-hook-form";
import { useLocale } from "../../context/LocaleContext";
import { DEFAULT_REPEAT } from "../../features/appointments/appointmentDraft";
import type { AppointmentEditor } from "../../features/appointments/useAppointmentEditor";
import { ChipChoice } from "../ui/Chip";
import { SwitchRow } from "../ui/Rows";
import { Hint } from "../ui/Text";

const INTERVAL_WEEK_OPTIONS = [1, 2, 3, 4, 5, 6, 7, 8];
const DURATION_MONTH_OPTIONS = [3, 6, 12];

export const RepeatFields = memo(function RepeatFields({
	editor: { form, set },
}: {
	editor: AppointmentEditor;
}): ReactNode {
	const { t, format } = useLocale();
	const [repeat, start] = useWatch({ control: form.control, name: ["repeat", "start"] });
	// Switching an extension off and on again must keep its series and interval.
	const [initialRepeat] = useState(repeat ?? DEFAULT_REPEAT);
	const starts = repeat ? listRepeatStarts(start, repeat) : [];
	const summary = t("booking.seriesSummary", {
		count: starts.length + 1,
		day: format.day(toLocalDate(starts.at(-1) ?? start)),
	});

	return (
		<>
			<SwitchRow
				icon="repeat"
				label={t("booking.standing")}
				detail={repeat ? summary : undefined}
				value={repeat !== null}
				onChange={(isEnabled) => set("repeat", isEnabled ? initialRepeat : null)}
			/>
			{repeat && (
				<>
					<Hint>{t("booking.repeats", { count: repeat.everyWeeks })}</Hint>
					<ChipChoice
						label={t("booking.every")}
						options={INTERVAL_WEEK_OPTIONS.map((count) => ({
							value: count,
							label: String(count),
							accessibilityLabel: t("booking.weeks", { count }),
						}))}
						value={repeat.everyWeeks}
						onChange={(everyWeeks) => set("repeat", { ...repeat, everyWeeks })}
					/>
					<Hint>{t("booking.lasting")}</Hint>
					<ChipChoice
						label={t("booking.lasting")}
						options={DURATION_MONTH_OPTIONS.map((count) => ({
							value: count,
							label: t("booking.months", { count }),
						}))}
						value={repeat.months}
						onChange={(months) => set("repeat", { ...repeat, months })}
					/>
				</>
			)}
		</>
	);
});
