import type { ServiceFigures } from "@halfmoon/domain/finance/report";
import type { Translator } from "../../localization/translator";

export function getServiceLabel(t: Translator, { name, isAddOn }: ServiceFigures): string {
	return isAddOn ? t("menu.addOnName", { name }) : name;
}
