import { toLocalDate } from "@halfmoon/domain/calendar/days";
import { buildClientFromQuery } from "@halfmoon/domain/clients/search";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import { useText } from "../../context/LocaleContext";
import type { AppointmentEditor } from "../../features/appointments/useAppointmentEditor";
import { useBook } from "../../features/book/useBook";
import { getClientName } from "../../features/clients/clientName";
import { useBookNavigation } from "../../navigation/routes";
import { CallButton } from "../clients/CallButton";
import { DuplicateWarning } from "../clients/DuplicateWarning";
import { FormProblem, FormText } from "../ui/FormText";
import { IconButton } from "../ui/IconButton";
import { layout } from "../ui/layout";
import { Panel } from "../ui/Panel";
import { RecordCard } from "../ui/RecordCard";
import { ClientSearch } from "./ClientSearch";

function SelectedClient({ id, onClear }: { id: string; onClear(): void }): ReactNode {
	const t = useText();
	const book = useBook();
	const navigation = useBookNavigation();
	const client = book.clients.get(id);
	return (
		<RecordCard
			title={getClientName(t, book, id)}
			lines={[client?.notes ?? client?.phone]}
			lineRows={6}
			onPress={client && (() => navigation.navigate("ClientDetail", { id }))}
			trailing={
				<>
					{client?.phone ? <CallButton borderless phone={client.phone} /> : null}
					<IconButton
						borderless
						icon="close"
						tone="text"
						label={t("booking.changeClient")}
						onPress={onClear}
					/>
				</>
			}
		/>
	);
}

export function ClientPanel({
	editor: { form, set },
	onSelect,
}: {
	editor: AppointmentEditor;
	onSelect(clientId: string | null): void;
}): ReactNode {
	const t = useText();
	const [clientId, newClient, start] = useWatch({
		control: form.control,
		name: ["clientId", "newClient", "start"],
	});
	const startNewClient = (query: string): void => {
		set("newClient", buildClientFromQuery(query));
		form.clearErrors("clientId");
	};
	const selectExistingClient = (id: string): void => {
		set("newClient", null);
		onSelect(id);
	};

	if (newClient) {
		return (
			<Panel title={t("booking.newClient")}>
				<View style={layout.row}>
					<FormText
						form={form}
						name="newClient.name"
						kind="name"
						label={t("common.name")}
						style={layout.fill}
					/>
					<IconButton
						borderless
						icon="close"
						tone="text"
						label={t("booking.changeClient")}
						onPress={() => set("newClient", null)}
					/>
				</View>
				<FormText form={form} name="newClient.phone" kind="phone" label={t("clients.phone")} />
				<DuplicateWarning draft={newClient} onSelect={selectExistingClient} />
			</Panel>
		);
	}
	return (
		<Panel title={t("booking.client")}>
			<FormProblem form={form} name="clientId" />
			{clientId ? (
				<SelectedClient id={clientId} onClear={() => onSelect(null)} />
			) : (
				<ClientSearch
					day={toLocalDate(start)}
					onSelect={({ id }) => onSelect(id)}
					onCreate={startNewClient}
				/>
			)}
		</Panel>
	);
}
