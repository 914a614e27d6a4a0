import { namesOfLines } from "@halfmoon/domain/appointments/lines";
import { toSearchLines, type TimePreferences } from "@halfmoon/domain/openings/timeSearch";
import { listActiveEntries } from "@halfmoon/domain/openings/waitlist";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import { PeriodRow } from "../components/openings/PeriodRow";
import { PreferencesPanel } from "../components/openings/PreferencesPanel";
import { ServicesRow } from "../components/openings/ServicesRow";
import { ClientField } from "../components/payments/ClientField";
import { SyncErrorNotice } from "../components/sync/SyncErrorCard";
import { Button } from "../components/ui/Button";
import { EditorScreen } from "../components/ui/EditorScreen";
import { FormProblem } from "../components/ui/FormText";
import { layout } from "../components/ui/layout";
import { Panel } from "../components/ui/Panel";
import { ListRow, RowGroup } from "../components/ui/Rows";
import { WarningText } from "../components/ui/Text";
import { useLocale } from "../context/LocaleContext";
import { useBook } from "../features/book/useBook";
import { useNow } from "../features/book/useNow";
import { getClientName } from "../features/clients/clientName";
import { useWaitlistEditor } from "../features/openings/useWaitlistEditor";
import type { BookScreenProps } from "../navigation/routes";

export function WaitlistEditorScreen({ route }: BookScreenProps<"WaitlistEditor">): ReactNode {
	const { t, format } = useLocale();
	const book = useBook();
	const now = useNow();
	const { id, form, originalRecord, appointment, set, selectClient, save, removeEntry } =
		useWaitlistEditor(route.params);
	const [clientId, newClient, serviceIds, preferences] = useWatch({
		control: form.control,
		name: ["clientId", "newClient", "serviceIds", "preferences"],
	});

	const lines = appointment?.services ?? toSearchLines(book, serviceIds);
	const otherEntry = listActiveEntries(book, now).find(
		({ entry }) => entry.clientId === clientId && entry.id !== id,
	);
	const updatePreferences = (changes: Partial<TimePreferences>): void =>
		set("preferences", { ...preferences, ...changes });

	return (
		<EditorScreen
			title={t(appointment ? "openings.sooner" : "openings.waitlist")}
			onSave={save}
			button={originalRecord ? undefined : { label: t("openings.add") }}
		>
			<SyncErrorNotice id={id} />
			{appointment ? (
				<Panel>
					<RowGroup>
						<ListRow
							icon="person-outline"
							label={getClientName(t, book, appointment.clientId)}
							detail={namesOfLines(lines)}
						/>
						<ListRow
							icon="calendar-outline"
							label={t("openings.nowBooked", { time: format.dayAndTime(appointment.start) })}
							detail={t("openings.soonerHint")}
						/>
					</RowGroup>
				</Panel>
			) : (
				<>
					<Panel title={t("booking.client")}>
						<ClientField
							isRequired
							clientId={clientId}
							newClient={newClient}
							onChange={selectClient}
						/>
						<FormProblem form={form} name="clientId" />
						<FormProblem form={form} name="newClient" />
						{otherEntry && !originalRecord && (
							<WarningText>
								{t("openings.alreadyWaiting", { name: otherEntry.client.name })}
							</WarningText>
						)}
					</Panel>
					<Panel>
						<FormProblem form={form} name="serviceIds" />
						<RowGroup>
							<ServicesRow lines={lines} onChange={(ids) => set("serviceIds", ids)} />
							<PeriodRow {...preferences} onChange={updatePreferences} />
						</RowGroup>
					</Panel>
				</>
			)}
			<PreferencesPanel search={{ ...preferences, lines }} onChange={updatePreferences} />
			{originalRecord && (
				<View style={layout.textActions}>
					<Button
						kind="plainDestructive"
						label={t("openings.remove")}
						onPress={() => void removeEntry()}
					/>
				</View>
			)}
		</EditorScreen>
	);
}
