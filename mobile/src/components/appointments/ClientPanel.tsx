import { toLocalDate } from "@halfmoon/domain/calendar/days";
import { buildClientFromQuery } from "@halfmoon/domain/clients/search";
import type { Client } from "@halfmoon/domain/records/client";
import { memo, type ReactNode, useCallback } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import { useText } from "../../context/LocaleContext";
import type { AppointmentEditor } from "../../features/appointments/useAppointmentEditor";
import { DuplicateWarning } from "../clients/DuplicateWarning";
import { FormProblem, FormText } from "../ui/FormText";
import { IconButton } from "../ui/IconButton";
import { layout } from "../ui/layout";
import { Panel } from "../ui/Panel";
import { ClientOverview } from "./ClientOverview";
import { ClientSearch } from "./ClientSearch";

export const ClientPanel = memo(function ClientPanel({
	editor: { form, set, stored },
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
	const startNewClient = useCallback(
		(query: string): void => {
			set("newClient", buildClientFromQuery(query));
			form.clearErrors("clientId");
		},
		[form, set],
	);
	const selectFoundClient = useCallback(({ id }: Client) => onSelect(id), [onSelect]);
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
	if (clientId) {
		return (
			<Panel role="group" aria-label={t("booking.client")}>
				<ClientOverview
					clientId={clientId}
					visitStart={stored?.start ?? start}
					appointment={stored}
					onClear={stored ? undefined : () => onSelect(null)}
				/>
			</Panel>
		);
	}
	return (
		<Panel title={t("booking.client")}>
			<FormProblem form={form} name="clientId" />
			<ClientSearch
				day={toLocalDate(start)}
				onSelect={selectFoundClient}
				onCreate={startNewClient}
			/>
		</Panel>
	);
});
