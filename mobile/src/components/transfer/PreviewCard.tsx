import { isRowSelectable } from "@halfmoon/domain/import/plan";
import type { PreviewRow } from "@halfmoon/domain/import/preview";
import type { ReactNode } from "react";
import { useLocale } from "../../context/LocaleContext";
import type { Translator } from "../../localization/translator";
import { useTheme } from "../../theme/theme";
import type { Tone } from "../../theme/tokens";
import { layout } from "../ui/layout";
import { RecordCard } from "../ui/RecordCard";
import { Text } from "../ui/Text";
import { CheckboxCard } from "./CheckboxCard";

function getRowTone({ status, warnings }: PreviewRow): Tone {
	if (status === "new") return warnings.length > 0 ? "warning" : "gold";
	if (status === "nameMatch" || status === "likelyRepeat") return "warning";
	return status === "invalid" ? "error" : "muted";
}

function formatReason(t: Translator, { status, error, warnings }: PreviewRow): string {
	if (error) return t(`transfer.reasons.${error}`);
	if (status !== "new" && status !== "invalid") return t(`transfer.reasons.${status}`);
	return warnings.map(({ code, text }) => t(`transfer.reasons.${code}`, { text })).join(" ");
}

interface PreviewCardProps {
	row: PreviewRow;
	checked: boolean;
	onToggle(): void;
}

export function PreviewCard({ row, ...checkboxProps }: PreviewCardProps): ReactNode {
	const { t, format } = useLocale();
	const { colors } = useTheme();
	const { rowNumber, details } = row;
	const tone = getRowTone(row);
	const reason = formatReason(t, row);
	const message = reason && rowNumber ? t("transfer.rowReason", { rowNumber, reason }) : reason;
	const cardProps = {
		title: row.error === "nameMissing" ? t("transfer.noName") : details.name,
		lines: [
			details.phone ?? t("clients.noPhone"),
			details.alert && t("transfer.alertLine", { alert: details.alert }),
			details.birthday && t("clients.birthdayOn", { day: format.birthday(details.birthday) }),
			details.notes && t("transfer.notesLine", { notes: details.notes.replaceAll("\n", " · ") }),
		],
		stripe: colors[tone],
		footer: message ? (
			<Text variant="label" tone={tone} style={layout.fill}>
				{message}
			</Text>
		) : null,
	};
	return isRowSelectable(row) ? (
		<CheckboxCard {...cardProps} {...checkboxProps} footerLabel={message} />
	) : (
		<RecordCard {...cardProps} />
	);
}
