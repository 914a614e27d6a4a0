import { createPutChange } from "@halfmoon/domain/book/changes";
import { getTimeZoneName, isKnownTimeZone } from "@halfmoon/domain/calendar/timeZone";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { CardList } from "../components/ui/CardList";
import { EmptyState } from "../components/ui/EmptyState";
import { Panel } from "../components/ui/Panel";
import { ListRow } from "../components/ui/Rows";
import { StackScreen } from "../components/ui/Screen";
import { Hint } from "../components/ui/Text";
import { TextField } from "../components/ui/TextField";
import { useLocale } from "../context/LocaleContext";
import { usePrompts } from "../context/PromptContext";
import { useBookPart } from "../features/book/useBook";
import { useCommit } from "../features/editing/useCommit";
import { useSingleFlight } from "../features/editing/useSingleFlight";
import { describeTimeZone, searchTimeZones } from "../features/settings/searchTimeZones";
import { getTimeZoneCity } from "../features/settings/timeZoneCity";
import type { BookScreenProps } from "../navigation/routes";
import { space } from "../theme/tokens";

export function TimeZoneScreen({ navigation }: BookScreenProps<"TimeZone">): ReactNode {
	const { t, language } = useLocale();
	const { showDialog } = usePrompts();
	const commit = useCommit();
	const runSingleFlight = useSingleFlight();
	const [query, setQuery] = useState("");
	const phoneZone = getTimeZoneName();
	const salonZone = useBookPart("owner").timeZone ?? phoneZone;
	const pinnedZones = query.trim() ? [] : [salonZone, phoneZone];

	const selectTimeZone = async (timeZone: string): Promise<void> => {
		if (!isKnownTimeZone(timeZone)) return showDialog({ title: t("settings.timeZone.unknown") });
		if (await commit(({ owner }) => [createPutChange("owner", { ...owner, timeZone })]))
			navigation.goBack();
	};

	return (
		<StackScreen title={t("settings.timeZone.title")}>
			<Hint>{t("settings.timeZone.hint")}</Hint>
			<TextField
				kind="search"
				label={t("settings.timeZone.search")}
				value={query}
				onChangeText={setQuery}
			/>
			<Panel style={styles.list}>
				<CardList
					items={[...new Set([...pinnedZones, ...searchTimeZones(query)])]}
					query={query}
					renderItem={(timeZone) => (
						<ListRow
							label={getTimeZoneCity(timeZone)}
							detail={
								timeZone === phoneZone
									? t("settings.timeZone.thisPhone")
									: describeTimeZone(timeZone, language)
							}
							icon={timeZone === salonZone ? "checkmark-circle" : undefined}
							onPress={() => runSingleFlight(() => selectTimeZone(timeZone))}
						/>
					)}
					empty={<EmptyState icon="search-outline" title={t("settings.timeZone.noMatch")} />}
				/>
			</Panel>
		</StackScreen>
	);
}

const styles = StyleSheet.create({
	list: { flex: 1, marginBottom: space.sm, paddingVertical: space.xs },
});
