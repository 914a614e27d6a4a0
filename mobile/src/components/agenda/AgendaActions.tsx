import type { Day } from "@halfmoon/domain/calendar/days";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useLocale, useText } from "../../context/LocaleContext";
import { usePrompts } from "../../context/PromptContext";
import { useFollowUpCount } from "../../features/followUps/useFollowUpCount";
import { useBookNavigation } from "../../navigation/routes";
import { IconButton } from "../ui/IconButton";

const FollowUpsButton = memo(function FollowUpsButton(): ReactNode {
	const t = useText();
	const navigation = useBookNavigation();
	const count = useFollowUpCount();
	return (
		<IconButton
			icon="notifications-outline"
			count={count}
			label={count > 0 ? t("followUps.withCount", { count }) : t("followUps.title")}
			onPress={() => navigation.navigate("FollowUps")}
		/>
	);
});

function MoreButton({ day, memberId }: { day: Day; memberId?: string }): ReactNode {
	const { t, format } = useLocale();
	const { choose } = usePrompts();
	const navigation = useBookNavigation();

	const showMenu = async (): Promise<void> => {
		const screen = await choose<"RunningLate" | "TimeOffEditor" | "FindTime">({
			title: format.dayTitle(day),
			dismissLabel: t("agenda.dismiss"),
			choices: [
				{ value: "FindTime", label: t("openings.findTime") },
				{ value: "RunningLate", label: t("rescheduling.late.title") },
				{ value: "TimeOffEditor", label: t("rescheduling.block.title") },
			],
		});
		if (screen === "RunningLate") navigation.navigate(screen, { memberId });
		else if (screen === "TimeOffEditor") navigation.navigate(screen, { day, memberId });
		else if (screen) navigation.navigate(screen);
	};

	return (
		<IconButton
			icon="ellipsis-horizontal"
			label={t("agenda.more")}
			onPress={() => void showMenu()}
		/>
	);
}

interface AgendaActionsProps {
	today: Day;
	selectedDay: Day;
	/** The person whose calendar is shown alone. */
	memberId?: string;
	onSelectDay(day: Day): void;
}

export const AgendaActions = memo(function AgendaActions({
	today,
	selectedDay,
	memberId,
	onSelectDay,
}: AgendaActionsProps): ReactNode {
	const t = useText();
	return (
		<View style={styles.row}>
			<IconButton
				icon="today-outline"
				label={t("agenda.goToToday")}
				onPress={() => onSelectDay(today)}
			/>
			<FollowUpsButton />
			<MoreButton day={selectedDay} memberId={memberId} />
		</View>
	);
});

const styles = StyleSheet.create({ row: { flexDirection: "row", gap: 6 } });
