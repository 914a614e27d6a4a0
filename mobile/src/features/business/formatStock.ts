import type { Supply } from "@halfmoon/domain/records/supply";
import type { Formats } from "../../localization/locale";

export function formatStock(
	format: Formats,
	{ supply, stock }: { supply: Supply; stock: number },
): string {
	return `${format.number(stock)} ${supply.unit}`.trim();
}
