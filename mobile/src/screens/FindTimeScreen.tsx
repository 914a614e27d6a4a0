import { findTimes } from "@halfmoon/domain/openings/findTimes";
import { toSearchLines, type TimePreferences } from "@halfmoon/domain/openings/timeSearch";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { FooterTotal } from "../components/appointments/FooterTotal";
import { FreeDayList } from "../components/openings/FreeDayList";
import { PeriodRow } from "../components/openings/PeriodRow";
import { PreferencesPanel } from "../components/openings/PreferencesPanel";
import { ServicesRow } from "../components/openings/ServicesRow";
import { Button } from "../components/ui/Button";
import { EditorScreen } from "../components/ui/EditorScreen";
import { layout } from "../components/ui/layout";
import { Panel } from "../components/ui/Panel";
import { RowGroup } from "../components/ui/Rows";
import { Hint } from "../components/ui/Text";
import { useLocale } from "../context/LocaleContext";
import { useBook, useBookIsWhole } from "../features/book/useBook";
import { useNow, useToday } from "../features/book/useNow";
import { buildFreeTimesText } from "../features/openings/freeTimesText";
import { createOpenPreferences, getPeriods } from "../features/openings/periods";
import { useShareText } from "../features/transfer/useShareText";
import type { BookScreenProps } from "../navigation/routes";

export function FindTimeScreen({ navigation }: BookScreenProps<"FindTime">): ReactNode {
	const locale = useLocale();
	const { t, weekStartsOn } = locale;
	const shareText = useShareText();
	const book = useBook();
	const isBookLoaded = useBookIsWhole();
	const now = useNow();
	const today = useToday();
	const [serviceIds, setServiceIds] = useState<string[]>([]);
	const [preferences, setPreferences] = useState(() =>
		createOpenPreferences(getPeriods(today, weekStartsOn).sevenDays),
	);

	const search = { ...preferences, lines: toSearchLines(book, serviceIds) };
	const canSearch = isBookLoaded && search.lines.length > 0;
	const freeDays = canSearch ? findTimes(book, search, now) : [];
	const times = freeDays.flatMap((freeDay) => freeDay.times);

	const updatePreferences = (changes: Partial<TimePreferences>): void =>
		setPreferences({ ...preferences, ...changes });
	const shareTimes = (): void => shareText(buildFreeTimesText(locale, book, search.lines, times));

	return (
		<EditorScreen
			title={t("openings.findTime")}
			onSave={shareTimes}
			button={{ label: t("openings.share"), icon: "share-outline", disabled: times.length === 0 }}
			summary={
				<FooterTotal
					amount={t("openings.timeCount", { count: times.length })}
					detail={t("openings.asMessage")}
				/>
			}
		>
			<Panel>
				<RowGroup>
					<ServicesRow lines={search.lines} onChange={setServiceIds} />
					<PeriodRow {...preferences} onChange={updatePreferences} />
				</RowGroup>
			</Panel>
			<PreferencesPanel search={search} onChange={updatePreferences} />
			{canSearch ? (
				<FreeDayList
					freeDays={freeDays}
					showsMembers={search.memberId === null}
					onSelect={({ start, memberId }) =>
						navigation.navigate("AppointmentEditor", { start, memberId, serviceIds })
					}
				/>
			) : (
				<Panel>
					<Hint>{t(isBookLoaded ? "openings.noServiceHint" : "booking.freeLater")}</Hint>
				</Panel>
			)}
			<View style={layout.textActions}>
				<Button
					kind="plain"
					icon="hourglass-outline"
					label={t(times.length > 0 ? "openings.noneSuits" : "openings.add")}
					onPress={() => navigation.navigate("WaitlistEditor", { serviceIds, preferences })}
				/>
			</View>
		</EditorScreen>
	);
}
