import type { SheetType } from "@halfmoon/domain/export/sheetTypes";
import type { ReactNode } from "react";
import { useLocale } from "../../context/LocaleContext";
import { useBook } from "../../features/book/useBook";
import { useExport } from "../../features/transfer/useExport";
import type { IconName } from "../ui/Icon";
import { Panel } from "../ui/Panel";
import { ListRow, RowGroup } from "../ui/Rows";
import { Scroll } from "../ui/Screen";
import { Hint, Text } from "../ui/Text";
import { TaskFooter } from "./Footer";

/** In display order. */
const SHEET_ICONS: Record<SheetType, IconName> = {
	clients: "people-outline",
	appointments: "calendar-outline",
	services: "sparkles-outline",
	supplies: "cube-outline",
	accountEntries: "wallet-outline",
	productSales: "pricetag-outline",
	refunds: "arrow-undo-outline",
	expenses: "receipt-outline",
	salonShares: "pie-chart-outline",
	teamMembers: "id-card-outline",
	commissionRates: "trending-up-outline",
	payouts: "cash-outline",
	pastHours: "time-outline",
	waitlistEntries: "hourglass-outline",
	timeOff: "cafe-outline",
	followUpMarks: "notifications-outline",
	clientChannels: "chatbubble-outline",
	owner: "settings-outline",
};

const HIDDEN_WHEN_EMPTY = [
	"clientChannels",
	"teamMembers",
	"commissionRates",
	"payouts",
	"pastHours",
	"waitlistEntries",
] as const;

export function ExportList(): ReactNode {
	const { t, format } = useLocale();
	const book = useBook();
	const { progressStore, exportSheet } = useExport();
	const hiddenKinds: SheetType[] = HIDDEN_WHEN_EMPTY.filter((kind) => book[kind].size === 0);
	const kinds = (Object.keys(SHEET_ICONS) as SheetType[]).filter(
		(kind) => !hiddenKinds.includes(kind),
	);
	const describeSheet = (kind: SheetType): string =>
		kind === "owner"
			? t("transfer.settingsHint")
			: t("transfer.rowCount", {
					count: book[kind].size,
					formattedCount: format.number(book[kind].size),
				});

	return (
		<>
			<Scroll>
				<Panel>
					<Text variant="heading">{t("transfer.exportTitle")}</Text>
					<Hint>{t("transfer.exportHint")}</Hint>
				</Panel>
				<Panel title={t("transfer.files")}>
					<RowGroup>
						{kinds.map((kind) => (
							<ListRow
								key={kind}
								icon={SHEET_ICONS[kind]}
								label={t(`transfer.sheets.${kind}`)}
								detail={describeSheet(kind)}
								onPress={() => exportSheet(kind)}
							/>
						))}
					</RowGroup>
				</Panel>
			</Scroll>
			<TaskFooter progressStore={progressStore} />
		</>
	);
}
