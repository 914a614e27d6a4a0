import { isSameValue } from "@halfmoon/domain/book/equality";
import type { FollowUp } from "@halfmoon/domain/followUps/followUps";
import { memo, type ReactNode } from "react";
import { useLocale } from "../../context/LocaleContext";
import { formatStock } from "../../features/business/formatStock";
import { useBookNavigation } from "../../navigation/routes";
import { useTheme } from "../../theme/theme";
import { AppointmentCard } from "../appointments/AppointmentCard";
import { AttendanceButtons } from "../appointments/AttendanceButtons";
import { CoveredCard } from "../rescheduling/CoveredCard";
import { Button } from "../ui/Button";
import { RecordCard } from "../ui/RecordCard";
import {
	ClashCard,
	ReminderCard,
	SeriesEndingCard,
	UnassignedCard,
} from "./AppointmentFollowUpCards";
import { BirthdayCard, DebtCard, OverdueCard } from "./ClientFollowUpCards";
import type { FollowUpCardProps } from "./FollowUpCardProps";

function LowStockCard({ item }: FollowUpCardProps<"lowStock">): ReactNode {
	const { t, format } = useLocale();
	const { colors } = useTheme();
	const navigation = useBookNavigation();
	const { id, name } = item.supply;

	return (
		<RecordCard
			title={name}
			figure={formatStock(format, item)}
			stripe={colors.warning}
			footer={
				<Button
					label={t("business.restock")}
					onPress={() => navigation.navigate("Restock", { id })}
				/>
			}
			onPress={() => navigation.navigate("SupplyEditor", { id })}
		/>
	);
}

/** Props are compared by value, because the list is derived again after each edit. */
export const FollowUpCard = memo(function FollowUpCard({ item }: { item: FollowUp }): ReactNode {
	switch (item.kind) {
		case "clash":
			return <ClashCard item={item} />;
		case "covered":
			return <CoveredCard appointment={item.appointment} />;
		case "unassigned":
			return <UnassignedCard item={item} />;
		case "reminder":
			return <ReminderCard item={item} />;
		case "unfinished":
			return (
				<AppointmentCard
					appointment={item.appointment}
					footer={<AttendanceButtons appointment={item.appointment} />}
				/>
			);
		case "debt":
			return <DebtCard item={item} />;
		case "seriesEnding":
			return <SeriesEndingCard item={item} />;
		case "birthday":
			return <BirthdayCard item={item} />;
		case "overdue":
		case "lapsed":
			return <OverdueCard item={item} />;
		case "lowStock":
			return <LowStockCard item={item} />;
	}
}, isSameValue);
