import type { ReactNode } from "react";
import { AgendaBody } from "../components/agenda/AgendaBody";
import { AgendaHeader } from "../components/agenda/AgendaHeader";
import { FirstServicePrompt } from "../components/agenda/FirstServicePrompt";
import { TimeZoneNotice } from "../components/agenda/TimeZoneNotice";
import { AddButton } from "../components/ui/IconButton";
import { TabScreen } from "../components/ui/Screen";
import { useText } from "../context/LocaleContext";
import { useAgendaPeriod } from "../features/agenda/useAgendaPeriod";
import { useAgendaSize } from "../features/agenda/useAgendaSize";
import { type TabScreenProps, useBookNavigation } from "../navigation/routes";

export function AgendaScreen({ route }: TabScreenProps<"Agenda">): ReactNode {
	const t = useText();
	const navigation = useBookNavigation();
	const period = useAgendaPeriod(route.params?.show);
	const bodySize = useAgendaSize();
	return (
		<TabScreen wide>
			<AgendaHeader period={period} width={bodySize.width} />
			<TimeZoneNotice />
			<FirstServicePrompt />
			<AgendaBody period={period} {...bodySize} />
			<AddButton
				label={t("agenda.add")}
				onPress={() =>
					navigation.navigate("AppointmentEditor", {
						day: period.selectedDay,
						memberId: period.memberId ?? undefined,
					})
				}
			/>
		</TabScreen>
	);
}
