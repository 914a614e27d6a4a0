import type { Book } from "@halfmoon/domain/book/book";
import { findVisits, type Visits } from "@halfmoon/domain/payments/checkout";
import { getRefundableCents } from "@halfmoon/domain/payments/refunds";
import type { Appointment } from "@halfmoon/domain/records/appointment";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { useAppStore } from "../../context/AppStoreContext";
import { useLocale } from "../../context/LocaleContext";
import { useCommitBooking } from "../../features/appointments/useCommitBooking";
import { useDeleteAppointment } from "../../features/appointments/useDeleteAppointment";
import { useBook } from "../../features/book/useBook";
import { describePayment } from "../../features/checkout/describeBill";
import { buildReceiptText } from "../../features/checkout/receiptText";
import { useCheckout } from "../../features/checkout/useCheckout";
import { getClientName } from "../../features/clients/clientName";
import { useSingleFlight } from "../../features/editing/useSingleFlight";
import { useShareText } from "../../features/transfer/useShareText";
import { useBookNavigation } from "../../navigation/routes";
import { StatusBadge } from "../appointments/AppointmentBadges";
import type { AppointmentHostProps } from "../appointments/appointmentHostProps";
import { ClashNotice } from "../appointments/ClashNotice";
import { FooterTotal } from "../appointments/FooterTotal";
import { RebookChips } from "../appointments/RebookChips";
import { AlertBanner } from "../clients/AlertBanner";
import { SyncErrorNotice } from "../sync/SyncErrorCard";
import { Button } from "../ui/Button";
import { EditorScreen } from "../ui/EditorScreen";
import { layout } from "../ui/layout";
import { Panel } from "../ui/Panel";
import { TextField } from "../ui/TextField";
import { useAnnouncement } from "../ui/useAnnouncement";
import { BillPanel } from "./BillPanel";
import { JointCheckoutSwitch } from "./JointCheckoutSwitch";
import { PaidByFields } from "./PaidByFields";
import { TipFields } from "./TipFields";

interface CheckoutProps extends AppointmentHostProps {
	visit: Appointment;
	onEditVisit(): void;
}

/** The bill and payment of a completed visit. Everything is saved as it is entered. */
export function Checkout({ visit, onEditVisit, onClose, onReplace }: CheckoutProps): ReactNode {
	const locale = useLocale();
	const { t } = locale;
	const book = useBook();
	const appStore = useAppStore();
	const navigation = useBookNavigation();
	const shareText = useShareText();
	const commitBooking = useCommitBooking();
	const deleteAppointment = useDeleteAppointment();
	const runSingleFlight = useSingleFlight();
	const [joinedIds, setJoinedIds] = useState<readonly string[]>([]);
	const listVisits = (source: Book): Visits =>
		findVisits(source, [visit.id, ...joinedIds]) ?? [source.appointments.get(visit.id) ?? visit];
	const checkout = useCheckout(listVisits(book));
	const isJoint = checkout.visits.length > 1;

	const { id, clientId, visitNote } = visit;
	const name = getClientName(t, book, clientId);
	const alert = book.clients.get(clientId)?.alert;
	useAnnouncement(`${name}, ${t("booking.status.completed")}`);

	const runAfterAutosave = (action: () => unknown): void =>
		void runSingleFlight(async () => {
			if (await checkout.flushOrDiscard()) await action();
		});
	const reopenVisit = async (): Promise<void> => {
		if (await commitBooking({ originalRecord: visit, status: "scheduled" })) onClose();
	};
	const deleteVisit = async (): Promise<void> => {
		if (await deleteAppointment(visit)) onClose();
	};
	const shareReceipt = (): void => {
		// Read from the store: this render's `book` lacks the text that was just saved.
		const savedBook = appStore.book.getState().book ?? book;
		const text = buildReceiptText(locale, savedBook, ...listVisits(savedBook));
		shareText(text);
	};

	const header = (
		<>
			<SyncErrorNotice id={id} onFix={onEditVisit} />
			<ClashNotice
				appointment={visit}
				onOpen={(otherId) => runAfterAutosave(() => onReplace({ id: otherId }))}
			/>
			{alert ? <AlertBanner text={alert} /> : null}
			<JointCheckoutSwitch checkout={checkout} visit={visit} onChange={setJoinedIds} />
			<BillPanel checkout={checkout} onEditVisit={() => runAfterAutosave(onEditVisit)} />
		</>
	);

	return (
		<EditorScreen
			title={name}
			badge={<StatusBadge status="completed" />}
			onDelete={isJoint ? undefined : () => runAfterAutosave(deleteVisit)}
			button={{ label: t("common.done") }}
			onSave={() => runAfterAutosave(onClose)}
			summary={<FooterTotal {...describePayment(locale, checkout.bill, checkout.settlement)} />}
			header={header}
		>
			<Panel>
				{checkout.bill.dueCents > 0 && <PaidByFields checkout={checkout} />}
				{checkout.visits.map((each) => (
					<TipFields key={each.id} checkout={checkout} visit={each} />
				))}
			</Panel>
			<Panel>
				<TextField
					kind="note"
					label={t("ledger.fields.visitNote")}
					{...checkout
						.getVisitControls(id)
						.bindText("visitNote", visitNote ?? "", (text) => ({ visitNote: text }))}
				/>
				{book.clients.get(clientId) && (
					<RebookChips
						onRebook={(weeks) => runAfterAutosave(() => onReplace({ rebook: { id, weeks } }))}
					/>
				)}
			</Panel>
			<View style={layout.textActions}>
				<Button
					kind="plain"
					icon="receipt-outline"
					label={t("checkout.receipt.share")}
					onPress={() => runAfterAutosave(shareReceipt)}
				/>
				{!isJoint && getRefundableCents(book, { appointmentId: id }) > 0 && (
					<Button
						kind="plain"
						icon="cash-outline"
						label={t("ledger.types.refund")}
						onPress={() =>
							runAfterAutosave(() => navigation.navigate("RefundEditor", { appointmentId: id }))
						}
					/>
				)}
				{!isJoint && (
					<Button
						kind="plain"
						icon="arrow-undo-outline"
						label={t("booking.setStatus.scheduled")}
						onPress={() => runAfterAutosave(reopenVisit)}
					/>
				)}
			</View>
		</EditorScreen>
	);
}
