import { memoizeByKey } from "@halfmoon/domain/book/memoize";
import type { ExportLabels } from "@halfmoon/domain/export/labels";
import type { Locale } from "../../localization/locale";
import { getMemberName } from "../team/memberName";

export function createExportLabels({ t, format }: Locale): ExportLabels {
	return {
		yes: t("transfer.yes"),
		no: t("transfer.no"),
		closed: t("settings.dayModes.closed"),
		everyDay: t("settings.everyDay"),
		deletedClient: t("clients.deleted"),
		deletedSupply: t("transfer.deletedSupply"),
		formatHeader: (key) => t(`transfer.headers.${key}`),
		formatTemplateHeader: (kind) => `${t("messages.message")}: ${t(`messages.kinds.${kind}`)}`,
		formatMember: (member) => getMemberName(t, member),
		formatStatus: memoizeByKey((status) => t(`booking.status.${status}`)),
		formatPaymentMethod: memoizeByKey((method) => t(`finance.methods.${method ?? "none"}`)),
		formatEntryType: (type) => t(`ledger.types.${type}`),
		formatCategory: (category) => t(`finance.categories.${category}`),
		formatFollowUp: ({ kind, outcome }) =>
			kind === "overdue" || kind === "birthday"
				? t(`transfer.followUps.${kind}.${outcome ?? "unknown"}`)
				: t(`transfer.followUps.${kind}`),
		formatChannel: (channel) => t(`messages.channels.${channel}`),
		formatTheme: (theme) => t(`settings.themes.${theme}`),
		formatWeekday: (weekday) => format.weekday(weekday, "long"),
		formatBirthday: format.birthday,
		formatNumber: memoizeByKey(format.numberInput),
	};
}
