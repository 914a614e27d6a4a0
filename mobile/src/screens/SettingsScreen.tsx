import { getTimeZoneName } from "@halfmoon/domain/calendar/timeZone";
import { themeChoices } from "@halfmoon/domain/records/owner";
import { languageNames, languages } from "@halfmoon/domain/text/languages";
import type { ReactNode } from "react";
import { ChipChoice } from "../components/ui/Chip";
import { Panel, SummaryPanel } from "../components/ui/Panel";
import { PanelColumns } from "../components/ui/PanelColumns";
import { ListRow, RowGroup, SwitchRow } from "../components/ui/Rows";
import { Scroll, TabScreen } from "../components/ui/Screen";
import { Segmented } from "../components/ui/Segmented";
import { Hint } from "../components/ui/Text";
import { useLocale } from "../context/LocaleContext";
import { usePreferences } from "../features/account/usePreferences";
import { useBookPart } from "../features/book/useBook";
import { getTimeZoneCity } from "../features/settings/timeZoneCity";
import { useSettingsActions } from "../features/settings/useSettingsActions";
import { useSyncSummary } from "../features/sync/useSyncSummary";
import { useBookNavigation } from "../navigation/routes";

const languageChoices = ["system", ...languages] as const;

export function SettingsScreen(): ReactNode {
	const { t, format } = useLocale();
	const { navigate } = useBookNavigation();
	const owner = useBookPart("owner");
	const [{ language, appLock }, setPreferences] = usePreferences();
	const { setTheme, setAppLock, signOut } = useSettingsActions();
	const syncSummary = useSyncSummary();

	return (
		<TabScreen wide>
			<Scroll>
				<PanelColumns>
					<SummaryPanel
						eyebrow={t("common.tabs.Settings")}
						title={owner.businessName || t("settings.yourBusiness")}
					>
						<RowGroup>
							<ListRow
								icon="storefront-outline"
								label={t("settings.businessDetails")}
								onPress={() => navigate("BusinessDetails")}
							/>
							<ListRow
								icon="time-outline"
								label={t("settings.workingHours")}
								detail={format.hours({ start: owner.workStart, end: owner.workEnd })}
								onPress={() => navigate("WorkingHours")}
							/>
							<ListRow
								icon="cafe-outline"
								label={t("settings.timeOff")}
								onPress={() => navigate("TimeOff")}
							/>
							<ListRow
								icon="cash-outline"
								label={t("settings.currency")}
								figure={owner.currency}
								onPress={() => navigate("Currency")}
							/>
							<ListRow
								icon="globe-outline"
								label={t("settings.timeZone.title")}
								detail={getTimeZoneCity(owner.timeZone ?? getTimeZoneName())}
								onPress={() => navigate("TimeZone")}
							/>
							<ListRow
								icon="chatbubble-outline"
								label={t("messages.templates")}
								onPress={() => navigate("Templates")}
							/>
						</RowGroup>
					</SummaryPanel>
					<Panel title={t("settings.theme")}>
						<Segmented
							options={themeChoices.map((value) => ({
								value,
								label: t(`settings.themes.${value}`),
							}))}
							value={owner.theme}
							onChange={setTheme}
						/>
					</Panel>
					<Panel title={t("settings.language")}>
						<ChipChoice
							label={t("settings.language")}
							options={languageChoices.map((value) => ({
								value,
								label: value === "system" ? t("settings.systemLanguage") : languageNames[value],
							}))}
							value={language}
							onChange={(selected) => setPreferences({ language: selected })}
						/>
					</Panel>
					<Panel title={t("settings.data")}>
						<RowGroup>
							<ListRow
								icon="sync-outline"
								label={t("sync.title")}
								detail={syncSummary.join("\n")}
								onPress={() => navigate("SyncStatus")}
							/>
							<ListRow
								icon="download-outline"
								label={t("appointmentImport.title")}
								onPress={() => navigate("AppointmentImport")}
							/>
							<ListRow
								icon="share-outline"
								label={t("transfer.exportBook")}
								onPress={() => navigate("Export")}
							/>
							<SwitchRow
								icon="finger-print-outline"
								label={t("account.appLock")}
								detail={t("account.appLockHint")}
								value={appLock}
								onChange={setAppLock}
							/>
						</RowGroup>
					</Panel>
					<Panel title={t("settings.account")}>
						<Hint>{owner.email}</Hint>
						<RowGroup>
							<ListRow
								icon="key-outline"
								label={t("account.changePassword")}
								onPress={() => navigate("ChangePassword")}
							/>
							<ListRow icon="log-out-outline" label={t("account.signOut")} onPress={signOut} />
							<ListRow
								icon="trash-outline"
								tone="error"
								label={t("account.delete")}
								onPress={() => navigate("DeleteAccount")}
							/>
						</RowGroup>
					</Panel>
				</PanelColumns>
			</Scroll>
		</TabScreen>
	);
}
