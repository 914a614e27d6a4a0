import { isCompleted } from "@halfmoon/domain/appointments/lookup";
import { nextStatuses } from "@halfmoon/domain/appointments/status";
import type { Appointment, Status } from "@halfmoon/domain/records/appointment";
import { canDelay } from "@halfmoon/domain/rescheduling/delay";
import { type ReactNode, useRef } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { useText } from "../../context/LocaleContext";
import { useAppointmentEditor } from "../../features/appointments/useAppointmentEditor";
import { useClientSelection } from "../../features/appointments/useClientSelection";
import { useDeleteAppointment } from "../../features/appointments/useDeleteAppointment";
import { useBookPart } from "../../features/book/useBook";
import { useNow } from "../../features/book/useNow";
import { useRejectedEdit } from "../../features/sync/useRejectedEdits";
import { useBookNavigation } from "../../navigation/routes";
import { space } from "../../theme/tokens";
import { SoonerButton } from "../openings/SoonerButton";
import { SyncErrorNotice } from "../sync/SyncErrorCard";
import { EditorScreen } from "../ui/EditorScreen";
import { layout } from "../ui/layout";
import { Panel } from "../ui/Panel";
import { StatusBadge } from "./AppointmentBadges";
import type { AppointmentHostProps } from "./appointmentHostProps";
import { ClashNotice } from "./ClashNotice";
import { ClientPanel } from "./ClientPanel";
import { DraftSummary } from "./DraftSummary";
import { RebookChips } from "./RebookChips";
import { SummaryActions } from "./SummaryActions";
import { SummaryRows } from "./SummaryRows";
import { SummaryTotal } from "./SummaryTotal";

/** The status that the main button sets while nothing is edited. */
const MAIN_BUTTON_STATUS: Record<Status, Status | null> = {
	scheduled: "completed",
	completed: null,
	cancelled: "scheduled",
	no_show: "scheduled",
};

interface AppointmentSummaryProps extends AppointmentHostProps {
	appointment: Appointment;
	onOpenCheckout(): void;
}

/** The editor of an existing appointment. Each row expands to its fields. */
export function AppointmentSummary({
	appointment,
	onOpenCheckout,
	onClose,
	onReplace,
}: AppointmentSummaryProps): ReactNode {
	const t = useText();
	const clients = useBookPart("clients");
	const now = useNow();
	const navigation = useBookNavigation();
	const deleteAppointment = useDeleteAppointment();
	const rejectedEdit = useRejectedEdit(appointment.id);
	const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
	const headerHeight = useRef(0);
	const { editor, finish, commitDraft, commitStatus } = useAppointmentEditor({
		stored: appointment,
		scrollToSection: (section) => {
			Keyboard.dismiss();
			scrollRef.current?.scrollTo({ y: section === "when" ? headerHeight.current : 0 });
		},
	});
	const { selectClient } = useClientSelection(editor);

	const { id, status, clientId } = appointment;
	const { isDirty } = editor.form.formState;
	// Save also resends an appointment that the server rejected.
	const needsSave = isDirty || Boolean(rejectedEdit);
	const mainStatus = needsSave ? null : MAIN_BUTTON_STATUS[status];
	const saveLabel = t(needsSave ? "common.save" : "checkout.open");

	const saveDraft = (): void =>
		void finish(commitDraft, isCompleted(appointment) ? onOpenCheckout : onClose);
	const changeStatus = (nextStatus: Status): void =>
		void finish(
			() => commitStatus(nextStatus),
			nextStatus === "completed" ? onOpenCheckout : onClose,
		);
	const rebookAppointment = (weeks: number): void =>
		void finish(commitDraft, () => onReplace({ rebook: { id, weeks } }));
	const openRunningLate = (): void =>
		void finish(commitDraft, () => navigation.replace("RunningLate", { appointmentId: id }));
	const changeClient = (): void => {
		selectClient(null);
		scrollRef.current?.scrollTo({ y: 0 });
	};

	const header = (
		<View
			style={layout.stack}
			onLayout={({ nativeEvent }) => (headerHeight.current = nativeEvent.layout.height)}
		>
			<SyncErrorNotice id={id} />
			<ClashNotice appointment={appointment} onOpen={(otherId) => onReplace({ id: otherId })} />
			<ClientPanel editor={editor} onSelect={selectClient} />
		</View>
	);

	return (
		<EditorScreen
			title={t("booking.title")}
			badge={<StatusBadge status={status} />}
			onDelete={() => void finish(() => deleteAppointment(appointment), onClose)}
			button={{ label: mainStatus ? t(`booking.setStatus.${mainStatus}`) : saveLabel }}
			onSave={mainStatus ? () => changeStatus(mainStatus) : saveDraft}
			summary={
				isDirty ? <DraftSummary editor={editor} /> : <SummaryTotal appointment={appointment} />
			}
			header={header}
			scrollRef={scrollRef}
		>
			<SummaryRows editor={editor} appointment={appointment} />
			{clients.get(clientId) && (
				<Panel style={styles.rebook}>
					<RebookChips onRebook={rebookAppointment} />
				</Panel>
			)}
			<SummaryActions
				statuses={nextStatuses(status).filter((nextStatus) => nextStatus !== mainStatus)}
				onChangeStatus={changeStatus}
				onChangeClient={changeClient}
				onRunLate={canDelay(appointment, now) ? openRunningLate : undefined}
			>
				<SoonerButton appointment={appointment} />
			</SummaryActions>
		</EditorScreen>
	);
}

const styles = StyleSheet.create({ rebook: { paddingVertical: space.sm } });
