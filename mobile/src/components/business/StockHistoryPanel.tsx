import { listStockEvents, type StockEvent } from "@halfmoon/domain/supplies/history";
import { getCountTime } from "@halfmoon/domain/supplies/stock";
import { useState, type ReactNode } from "react";
import { useLocale } from "../../context/LocaleContext";
import { useBook } from "../../features/book/useBook";
import { formatStock } from "../../features/business/formatStock";
import { getClientName } from "../../features/clients/clientName";
import { Button } from "../ui/Button";
import { Panel } from "../ui/Panel";
import { ListRow, RowGroup } from "../ui/Rows";

const PAGE_SIZE = 20;

export function StockHistoryPanel({ supplyId }: { supplyId: string }): ReactNode {
	const { t, format } = useLocale();
	const book = useBook();
	const [limit, setLimit] = useState(PAGE_SIZE);
	const supply = book.supplies.get(supplyId);
	if (!supply) return null;
	const events = listStockEvents(book, supply, limit + 1);

	const getLabel = ({ type, clientId, quantity }: StockEvent): string => {
		if (type === "visit") return getClientName(t, book, clientId ?? "");
		if (type === "sale") return t("ledger.sold");
		if (type === "adjustment")
			return t(quantity < 0 ? "business.stockEvents.taken" : "business.stockEvents.added");
		return t(`business.stockEvents.${type}`);
	};
	const getDetail = ({ type, time }: StockEvent): string => {
		const when = format.dayAndTime(time);
		return type !== "count" && time <= getCountTime(supply)
			? t("business.beforeCount", { when })
			: when;
	};
	const formatQuantity = ({ type, quantity }: StockEvent): string => {
		if (type === "count") return formatStock(format, { supply, stock: quantity });
		return `${format.signedNumber(quantity)} ${supply.unit}`.trim();
	};

	return (
		<Panel title={t("business.stockHistory")}>
			<RowGroup>
				{events.slice(0, limit).map((event) => (
					<ListRow
						key={event.id}
						label={getLabel(event)}
						detail={getDetail(event)}
						figure={formatQuantity(event)}
					/>
				))}
			</RowGroup>
			{events.length > limit && (
				<Button
					kind="plain"
					label={t("business.showEarlier")}
					onPress={() => setLimit(limit + PAGE_SIZE)}
				/>
			)}
		</Panel>
	);
}
