import type { MenuSection } from "@halfmoon/domain/services/menuSections";
import type { Translator } from "../../localization/translator";

export function getSectionTitle(t: Translator, { kind, name }: MenuSection): string {
	return kind === "group" ? name : t(`menu.${kind}`);
}
