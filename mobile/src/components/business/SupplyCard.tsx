import { isSameValue } from "@halfmoon/domain/book/equality";
import { planMovement } from "@halfmoon/domain/supplies/counting";
import type { SupplyOutlook } from "@halfmoon/domain/supplies/outlook";
import { memo, type ReactNode } from "react";
import { useLocale } from "../../context/LocaleContext";
import { formatStock } from "../../features/business/formatStock";
import { useCommit } from "../../features/editing/useCommit";
import { useBookNavigation } from "../../navigation/routes";
import { useTheme } from "../../theme/theme";
import { SyncErrorBadge } from "../sync/SyncErrorBadge";
import { Badge } from "../ui/Badge";
import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";
import { RecordCard } from "../ui/RecordCard";

/** Props are compared by value, so adjusting a stock renders only its card. */
export const SupplyCard = memo(function SupplyCard({
	outlook,
}: {
	outlook: SupplyOutlook;
}): ReactNode {
	const { t, format } = useLocale();
	const { colors } = useTheme();
	const navigation = useBookNavigation();
	const commit = useCommit();
	const {
		supply: { id, name },
		stock,
		low,
		usedByServices,
		runsOutOn,
	} = outlook;
	const adjustStock = (delta: number): void =>
		void commit((book, context) =>
			planMovement(book, context, { supplyId: id, reason: "adjustment", delta }),
		);

	return (
		<RecordCard
			recordId={id}
			title={name}
			figure={formatStock(format, outlook)}
			lines={[
				usedByServices &&
					stock > 0 &&
					(runsOutOn ? t("business.runsOut", { day: format.day(runsOutOn) }) : t("business.lasts")),
			]}
			stripe={outlook.toBuy ? colors.warning : null}
			badges={
				<>
					{low && <Badge icon="warning" tone="warning" label={t("business.low")} />}
					<SyncErrorBadge id={id} />
				</>
			}
			onPress={() => navigation.navigate("SupplyEditor", { id })}
			footer={
				<>
					<Button
						label={t("business.restock")}
						onPress={() => navigation.navigate("Restock", { id })}
					/>
					<IconButton
						repeatable
						icon="remove"
						label={t("business.oneLess", { name })}
						disabled={stock === 0}
						onPress={() => adjustStock(-1)}
					/>
					<IconButton
						repeatable
						icon="add"
						label={t("business.oneMore", { name })}
						onPress={() => adjustStock(1)}
					/>
				</>
			}
		/>
	);
}, isSameValue);
