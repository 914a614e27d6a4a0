import { isScheduled } from "@halfmoon/domain/appointments/lookup";
import { type ReactNode, useRef } from "react";
import { Keyboard, View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { ClientPanel } from "../components/appointments/ClientPanel";
import { DraftSummary } from "../components/appointments/DraftSummary";
import { PaymentPanel } from "../components/appointments/PaymentPanel";
import { PriceAndNotesPanel } from "../components/appointments/PriceAndNotesPanel";
import { RepeatPanel } from "../components/appointments/RepeatPanel";
import { ServicesPanel } from "../components/appointments/ServicesPanel";
import { StatusPanel } from "../components/appointments/StatusPanel";
import { WhenPanel } from "../components/appointments/WhenPanel";
import { SyncErrorNotice } from "../components/sync/SyncErrorCard";
import { EditorScreen } from "../components/ui/EditorScreen";
import { layout } from "../components/ui/layout";
import { useText } from "../context/LocaleContext";
import { useAppointmentEditor } from "../features/appointments/useAppointmentEditor";
import { useClientSelection } from "../features/appointments/useClientSelection";
import type { BookScreenProps } from "../navigation/routes";

export function AppointmentEditorScreen({
	route,
}: BookScreenProps<"AppointmentEditor">): ReactNode {
	const t = useText();
	const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
	const headerHeight = useRef(0);
	const servicesHeight = useRef(0);
	const editor = useAppointmentEditor(route.params, (section) => {
		Keyboard.dismiss();
		scrollRef.current?.scrollTo({
			y: section === "when" ? headerHeight.current + servicesHeight.current : 0,
		});
	});
	const { selectClient, areServicesPrefilled } = useClientSelection(editor);
	const { form, stored } = editor;
	const canRepeat = !stored || (isScheduled(stored) && !stored.seriesId);

	const header = (
		<View
			style={layout.stack}
			onLayout={({ nativeEvent }) => (headerHeight.current = nativeEvent.layout.height)}
		>
			<SyncErrorNotice id={editor.id} />
			{stored && <StatusPanel editor={editor} appointment={stored} />}
			<ClientPanel editor={editor} onSelect={selectClient} />
		</View>
	);

	return (
		<EditorScreen
			title={t(stored ? "booking.title" : "booking.newTitle")}
			onDelete={stored && editor.confirmDelete}
			onSave={editor.saveAppointment}
			header={header}
			summary={<DraftSummary editor={editor} />}
			scrollRef={scrollRef}
		>
			<View
				style={layout.stack}
				onLayout={({ nativeEvent }) => (servicesHeight.current = nativeEvent.layout.height)}
			>
				{stored?.status === "completed" && <PaymentPanel editor={editor} />}
				<ServicesPanel editor={editor} areServicesPrefilled={areServicesPrefilled} />
			</View>
			<WhenPanel editor={editor} />
			<PriceAndNotesPanel form={form} />
			{canRepeat && <RepeatPanel editor={editor} />}
		</EditorScreen>
	);
}
