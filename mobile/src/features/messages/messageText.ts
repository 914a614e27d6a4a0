import { namesOfLines } from "@halfmoon/domain/appointments/lines";
import { toLocalDate } from "@halfmoon/domain/calendar/days";
import type { Instant } from "@halfmoon/domain/calendar/interval";
import { fillTemplate } from "@halfmoon/domain/followUps/templates";
import type { MessageKind, Owner } from "@halfmoon/domain/records/owner";
import type { Locale } from "../../localization/locale";
import type { Translator } from "../../localization/translator";
import { getFirstName } from "../clients/clientName";

export function getTemplate(
	t: Translator,
	{ templates }: Pick<Owner, "templates">,
	kind: MessageKind,
): string {
	return templates?.[kind] ?? t(`messages.defaults.${kind}`);
}

export interface MessageData {
	name: string;
	start?: Instant;
	services: readonly { nameSnapshot: string }[];
}

export function renderMessage(
	{ t, format }: Locale,
	owner: Owner,
	template: string,
	{ name, start, services }: MessageData,
): string {
	return fillTemplate(template, {
		name: getFirstName(name),
		date: start ? format.fullDay(toLocalDate(start)) : "",
		time: start ? format.time(start) : "",
		services: namesOfLines(services),
		business: owner.businessName || t("messages.ourSalon"),
	});
}
