import { namesOfLines } from "@halfmoon/domain/appointments/lines";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { ClientField } from "../components/payments/ClientField";
import { PaymentFields } from "../components/payments/PaymentFields";
import { SyncErrorNotice } from "../components/sync/SyncErrorCard";
import { EditorScreen } from "../components/ui/EditorScreen";
import { FormProblem } from "../components/ui/FormText";
import { Panel } from "../components/ui/Panel";
import { RecordCard } from "../components/ui/RecordCard";
import { Hint } from "../components/ui/Text";
import { useLocale, useText } from "../context/LocaleContext";
import { useBook, useBookIsWhole } from "../features/book/useBook";
import { getClientName } from "../features/clients/clientName";
import { describeAccount } from "../features/payments/describeBalance";
import { joinDetails } from "../features/payments/describeMoneyRecord";
import {
	type AccountEntryEditor,
	useAccountEntryEditor,
} from "../features/payments/useAccountEntryEditor";
import type { BookScreenProps } from "../navigation/routes";

interface EditorProps {
	editor: AccountEntryEditor;
}

/** The client, with the appointment of a deposit or else with the balance. */
function AccountCard({ editor: { form, appointmentId } }: EditorProps): ReactNode {
	const locale = useLocale();
	const { t, format } = locale;
	const book = useBook();
	const isFullyLoaded = useBookIsWhole();
	const clientId = form.getValues("clientId");
	if (!clientId) return null;

	const appointment = appointmentId ? book.appointments.get(appointmentId) : undefined;
	const lines = appointment
		? [
				format.dayAndTime(appointment.start),
				joinDetails(namesOfLines(appointment.services), format.money(appointment.priceCents)),
			]
		: [isFullyLoaded && describeAccount(book, clientId, locale)];
	return (
		<>
			<RecordCard title={getClientName(t, book, clientId)} lines={lines} />
			<FormProblem form={form} name="clientId" />
		</>
	);
}

function RecipientPanel({
	editor: { form, set },
	name,
	title,
	hint,
}: EditorProps & { name: "clientId" | "toClientId"; title: string; hint: string }): ReactNode {
	const [clientId, newClient] = useWatch({ control: form.control, name: [name, "newClient"] });
	return (
		<Panel title={title}>
			<ClientField
				isRequired
				clientId={clientId}
				newClient={newClient}
				excludedId={name === "toClientId" ? form.getValues("clientId") : null}
				onChange={(id, client) => {
					set(name, id);
					set("newClient", client);
					if (id) form.setFocus("amountCents");
				}}
			/>
			<FormProblem form={form} name={name} />
			<FormProblem form={form} name="newClient" />
			<Hint>{hint}</Hint>
		</Panel>
	);
}

export function AccountEntryEditorScreen({
	route: { params },
}: BookScreenProps<"AccountEntryEditor">): ReactNode {
	const t = useText();
	const editor = useAccountEntryEditor(params);
	const { type, originalEntry } = editor;
	const movesMoney = type !== "writeOff" && type !== "transfer";
	const hasRecipient = type === "voucher" || type === "transfer";
	const hint = t(`payments.hints.${type}`);
	const methodLabel = t(type === "payback" ? "payments.paidBackBy" : "payments.paidBy");

	return (
		<EditorScreen
			title={t(originalEntry ? `ledger.types.${type}` : `payments.actions.${type}`)}
			onSave={editor.save}
			onDelete={originalEntry && editor.confirmEntryDelete}
		>
			<SyncErrorNotice id={editor.id} />
			{type === "voucher" ? (
				<RecipientPanel
					editor={editor}
					name="clientId"
					title={t("payments.voucherHolder")}
					hint={hint}
				/>
			) : (
				<AccountCard editor={editor} />
			)}
			{type === "transfer" && (
				<RecipientPanel
					editor={editor}
					name="toClientId"
					title={t("payments.recipient")}
					hint={hint}
				/>
			)}
			<PaymentFields
				editor={editor}
				hint={hasRecipient ? undefined : hint}
				methodLabel={movesMoney ? methodLabel : null}
				autoFocus={
					params.clientId !== undefined && !editor.form.formState.defaultValues?.amountCents
				}
			/>
		</EditorScreen>
	);
}
