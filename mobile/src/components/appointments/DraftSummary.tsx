import { priceOfLines } from "@halfmoon/domain/appointments/lines";
import { toLocalDate } from "@halfmoon/domain/calendar/days";
import { minutesIn } from "@halfmoon/domain/calendar/interval";
import { parseMoney } from "@halfmoon/domain/money/typedNumbers";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import { useLocale } from "../../context/LocaleContext";
import type { AppointmentEditor } from "../../features/appointments/useAppointmentEditor";
import { useDraftTime } from "../../features/appointments/useDraftTime";
import { Hint, Text, TIGHT_TEXT_SCALE } from "../ui/Text";

const TITLE_MAX_LENGTH = 11;

/** The draft's total price and time range, shown in the editor's footer. */
export function DraftSummary({ editor }: { editor: AppointmentEditor }): ReactNode {
	const { t, format } = useLocale();
	const { span, services, clashingAppointment } = useDraftTime(editor);
	const customPrice = parseMoney(
		useWatch({ control: editor.form.control, name: "priceCents" }),
		format.numberStyle,
	);
	const price = customPrice ?? priceOfLines(services);
	const priceText = typeof price === "number" ? format.money(price) : "—";
	const times = minutesIn(span) > 0 ? format.times(span) : format.time(span.start);

	return (
		<View role="group" aria-label={t("booking.total")}>
			<Text
				variant={priceText.length > TITLE_MAX_LENGTH ? "heading" : "title"}
				maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
			>
				{priceText}
			</Text>
			<Hint tone={clashingAppointment ? "error" : "muted"} maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
				{`${clashingAppointment ? t("booking.clash") : format.date(toLocalDate(span.start))} · ${times}`}
			</Hint>
		</View>
	);
}
