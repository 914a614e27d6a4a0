import type { ReactNode } from "react";
import { AgendaBody } from "../components/agenda/AgendaBody";
import { AgendaHeader } from "../components/agenda/AgendaHeader";
import { FirstServicePrompt } from "../components/agenda/FirstServicePrompt";
import { AddButton } from "../components/ui/IconButton";
import { TabScreen } from "../components/ui/Screen";
import { useText } from "../context/LocaleContext";
import { useAgendaPeriod } from "../features/agenda/useAgendaPeriod";
import { type TabScreenProps, useBookNavigation } from "../navigation/routes";

export function AgendaScreen({ route }: TabScreenProps<"Agenda">): ReactNode {
	const t = useText();
	const navigation = useBookNavigation();
	const period = useAgendaPeriod(route.params?.show);
	return (
		<TabScreen wide={period.view === "week"}>
			<AgendaHeader period={period} />
			<FirstServicePrompt />
			<AgendaBody period={period} />
			<AddButton
				label={t("agenda.add")}
				onPress={() => navigation.navigate("AppointmentEditor", { day: period.selectedDay })}
			/>
		</TabScreen>
	);
}
