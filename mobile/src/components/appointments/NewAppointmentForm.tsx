import { type ReactNode, useRef } from "react";
import { Keyboard, View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { useText } from "../../context/LocaleContext";
import { useAppointmentEditor } from "../../features/appointments/useAppointmentEditor";
import { useClientSelection } from "../../features/appointments/useClientSelection";
import type { AppointmentEditorParams } from "../../navigation/routes";
import { EditorScreen } from "../ui/EditorScreen";
import { Panel } from "../ui/Panel";
import { ClientPanel } from "./ClientPanel";
import { DraftSummary } from "./DraftSummary";
import { PriceAndNotesPanel } from "./PriceAndNotesPanel";
import { RepeatFields } from "./RepeatFields";
import { ServiceFields } from "./ServiceFields";
import { WhenPanel } from "./WhenPanel";

export function NewAppointmentForm({ params }: { params: AppointmentEditorParams }): ReactNode {
	const t = useText();
	const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
	const headerHeight = useRef(0);
	const servicesHeight = useRef(0);
	const { editor, finish, commitDraft } = useAppointmentEditor({
		params,
		scrollToSection: (section) => {
			Keyboard.dismiss();
			scrollRef.current?.scrollTo({
				y: section === "when" ? headerHeight.current + servicesHeight.current : 0,
			});
		},
	});
	const { selectClient, areServicesPrefilled } = useClientSelection(editor);

	const header = (
		<View onLayout={({ nativeEvent }) => (headerHeight.current = nativeEvent.layout.height)}>
			<ClientPanel editor={editor} onSelect={selectClient} />
		</View>
	);

	return (
		<EditorScreen
			title={t("booking.newTitle")}
			onSave={() => void finish(commitDraft)}
			header={header}
			summary={<DraftSummary editor={editor} />}
			scrollRef={scrollRef}
		>
			<Panel
				title={t("booking.services")}
				aside={areServicesPrefilled ? t("booking.asLastVisit") : undefined}
				onLayout={({ nativeEvent }) => (servicesHeight.current = nativeEvent.layout.height)}
			>
				<ServiceFields editor={editor} />
			</Panel>
			<WhenPanel editor={editor} />
			<PriceAndNotesPanel form={editor.form} />
			<Panel>
				<RepeatFields editor={editor} />
			</Panel>
		</EditorScreen>
	);
}
