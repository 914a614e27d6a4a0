import type { ExportLabels } from "@halfmoon/domain/export/labels";
import type { Locale } from "../../localization/locale";
import type { TextKey } from "../../localization/translator";
import { getMemberName } from "../team/memberName";

export function createExportLabels({ t, format }: Locale): ExportLabels {
	// Every row repeats the same few keys, and an i18n-js lookup costs more than the rest of the row.
	const cache = new Map<TextKey, string>();
	function translateKey(key: TextKey): string {
		const text = cache.get(key) ?? t(key);
		cache.set(key, text);
		return text;
	}

	return {
		yes: t("transfer.yes"),
		no: t("transfer.no"),
		closed: t("settings.dayModes.closed"),
		everyDay: t("settings.everyDay"),
		deletedClient: t("clients.deleted"),
		deletedSupply: t("transfer.deletedSupply"),
		formatHeader: (key) => t(`transfer.headers.${key}`),
		formatTemplateHeader: (kind) => `${t("messages.message")}: ${t(`messages.kinds.${kind}`)}`,
		formatMember: (member) => getMemberName(translateKey, member),
		formatStatus: (status) => translateKey(`booking.status.${status}`),
		formatPaymentMethod: (method) => translateKey(`finance.methods.${method ?? "none"}`),
		formatEntryType: (type) => translateKey(`ledger.types.${type}`),
		formatCategory: (category) => translateKey(`finance.categories.${category}`),
		formatFollowUp: ({ kind, outcome }) =>
			kind === "overdue" || kind === "birthday"
				? translateKey(`transfer.followUps.${kind}.${outcome ?? "unknown"}`)
				: translateKey(`transfer.followUps.${kind}`),
		formatChannel: (channel) => translateKey(`messages.channels.${channel}`),
		formatTheme: (theme) => t(`settings.themes.${theme}`),
		formatWeekday: (weekday) => format.weekday(weekday, "long"),
		formatBirthday: format.birthday,
		formatNumber: format.numberInput,
	};
}
