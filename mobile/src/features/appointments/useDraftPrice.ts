import { priceOfLines } from "@halfmoon/domain/appointments/lines";
import { parseMoney } from "@halfmoon/domain/money/typedNumbers";
import { useWatch } from "react-hook-form";
import { useLocale } from "../../context/LocaleContext";
import type { AppointmentEditor } from "./useAppointmentEditor";

/** The draft's formatted price, or a dash while its custom price is invalid. */
export function useDraftPrice({ form }: AppointmentEditor): string {
	const { format } = useLocale();
	const [customPrice, services] = useWatch({
		control: form.control,
		name: ["priceCents", "services"],
	});
	const price = parseMoney(customPrice, format.numberStyle) ?? priceOfLines(services);
	return typeof price === "number" ? format.money(price) : "—";
}
