import { getTimeZoneName, isKnownTimeZone } from "@halfmoon/domain/calendar/timeZone";
import { useState, type ReactNode } from "react";
import { useLocale } from "../../context/LocaleContext";
import { getTimeZoneCity } from "../../features/settings/timeZoneCity";
import { describeTimeZone, searchTimeZones } from "../../features/settings/searchTimeZones";
import { Panel } from "../ui/Panel";
import { ListRow, RowGroup } from "../ui/Rows";
import { Scroll } from "../ui/Screen";
import { Text } from "../ui/Text";
import { TextField } from "../ui/TextField";

const MAX_RESULTS = 6;

interface ZonePickerProps {
	zoneId: string;
	onAnswer(zoneName: string): void;
}

/** The zones of the places in a name such as "(GMT+10:00) Melbourne, Sydney" that fit only one. */
function suggestZones(zoneId: string): string[] {
	const places = zoneId.replace(/\([^()]*\)/g, "").split(",", MAX_RESULTS);
	return places.map(searchTimeZones).flatMap((names) => (names.length === 1 ? names : []));
}

export function ZonePicker({ zoneId, onAnswer }: ZonePickerProps): ReactNode {
	const { t, language } = useLocale();
	const [query, setQuery] = useState("");
	const deviceZone = getTimeZoneName();
	const matches = query.trim()
		? searchTimeZones(query).slice(0, MAX_RESULTS)
		: suggestZones(zoneId);
	const zoneNames = new Set([...matches.filter(isKnownTimeZone), deviceZone]);

	return (
		<Scroll>
			<Panel>
				<Text variant="heading">{t("appointmentImport.zoneQuestion", { name: zoneId })}</Text>
				<TextField
					kind="search"
					label={t("appointmentImport.searchCities")}
					value={query}
					onChangeText={setQuery}
				/>
				<RowGroup>
					{[...zoneNames].map((name) => (
						<ListRow
							key={name}
							label={getTimeZoneCity(name)}
							detail={
								name === deviceZone
									? t("appointmentImport.deviceZone")
									: describeTimeZone(name, language)
							}
							onPress={() => onAnswer(name)}
						/>
					))}
				</RowGroup>
			</Panel>
		</Scroll>
	);
}
