import { listWeekdaysFrom, type Weekday } from "@halfmoon/domain/calendar/days";
import { getMember, listActiveMembers } from "@halfmoon/domain/team/members";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import { HoursFields } from "../components/settings/HoursFields";
import { type WeekdayHours, WeekdayHoursPanel } from "../components/settings/WeekdayHoursPanel";
import { EditorScreen } from "../components/ui/EditorScreen";
import { layout } from "../components/ui/layout";
import { DayField } from "../components/ui/MomentField";
import { Panel } from "../components/ui/Panel";
import { SwitchRow } from "../components/ui/Rows";
import { Hint } from "../components/ui/Text";
import { useLocale } from "../context/LocaleContext";
import { useBook } from "../features/book/useBook";
import { useWorkingHoursEditor } from "../features/settings/useWorkingHoursEditor";
import { getMemberName } from "../features/team/memberName";
import { joinList } from "../localization/joinList";
import type { BookScreenProps } from "../navigation/routes";

export function WorkingHoursScreen({ route }: BookScreenProps<"WorkingHours">): ReactNode {
	const memberId = route.params?.memberId ?? null;
	const book = useBook();
	const { t, weekStartsOn } = useLocale();
	const { form, set, save } = useWorkingHoursEditor(memberId);
	const [usesSalonHours, firstDay, defaultHours, weekHours] = useWatch({
		control: form.control,
		name: ["usesSalonHours", "firstDay", "defaultHours", "weekHours"],
	});
	const setWeekdayHours = (weekday: Weekday, hours: WeekdayHours): void =>
		set(
			"weekHours",
			weekHours.map((existing, index) => (index === weekday ? hours : existing)),
		);
	const title = memberId
		? t("team.hoursOf", { name: getMemberName(t, getMember(book, memberId)) })
		: t("settings.workingHours");
	const namesWithOwnHours = listActiveMembers(book)
		.filter(({ hours }) => hours !== null)
		.map((member) => getMemberName(t, member));

	const hoursPanels = (
		<>
			<Panel title={t("settings.usualHours")}>
				<HoursFields
					labels={[t("settings.opens"), t("settings.closes")]}
					value={defaultHours}
					onChange={(hours) => set("defaultHours", hours)}
				/>
			</Panel>
			{listWeekdaysFrom(weekStartsOn).map((weekday) => (
				<WeekdayHoursPanel
					key={weekday}
					weekday={weekday}
					hours={weekHours[weekday] ?? null}
					defaultHours={defaultHours}
					onChange={(hours) => setWeekdayHours(weekday, hours)}
				/>
			))}
		</>
	);

	return (
		<EditorScreen title={title} onSave={save}>
			<Panel>
				{memberId !== null && (
					<SwitchRow
						icon="storefront-outline"
						label={t("team.salonHours")}
						value={usesSalonHours}
						onChange={(isEnabled) => set("usesSalonHours", isEnabled)}
					/>
				)}
				<View style={layout.wrap}>
					<DayField
						label={t("team.hoursFrom")}
						value={firstDay}
						onChange={(day) => set("firstDay", day)}
					/>
				</View>
				<Hint>{t("team.hoursFromHint")}</Hint>
				{memberId === null && namesWithOwnHours.length > 0 && (
					<Hint>{t("team.ownHoursHint", { names: joinList(t, namesWithOwnHours) })}</Hint>
				)}
			</Panel>
			{!usesSalonHours && hoursPanels}
		</EditorScreen>
	);
}
