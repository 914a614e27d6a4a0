import {
	hasRequiredColumns,
	setHasHeader,
} from "@halfmoon/domain/appointmentImport/appointmentTable";
import { appointmentRoles } from "@halfmoon/domain/appointmentImport/columnRoles";
import type { ReactNode } from "react";
import { View } from "react-native";
import { EventsPreviewStep } from "../components/appointmentImport/EventsPreviewStep";
import { FileStep } from "../components/appointmentImport/FileStep";
import { ImportedStep } from "../components/appointmentImport/ImportedStep";
import { NamePicker } from "../components/appointmentImport/NamePicker";
import { ZonePicker } from "../components/appointmentImport/ZonePicker";
import { HydrationGate } from "../components/shell/HydrationGate";
import { ColumnsStep } from "../components/transfer/ColumnsStep";
import { TaskFooter } from "../components/transfer/Footer";
import { EmptyState } from "../components/ui/EmptyState";
import { layout } from "../components/ui/layout";
import { StackScreen } from "../components/ui/Screen";
import { useText } from "../context/LocaleContext";
import {
	useAppointmentImport,
	type AppointmentImportFlow,
} from "../features/appointmentImport/useAppointmentImport";

function CurrentStep({ flow }: { flow: AppointmentImportFlow }): ReactNode {
	const t = useText();
	const { step, progressStore } = flow;
	switch (step.name) {
		case "source":
			return <FileStep flow={flow} />;
		case "columns":
			return (
				<ColumnsStep
					initialTable={step.source.table}
					roles={appointmentRoles}
					formatRole={(role) => t(`appointmentImport.roles.${role}`)}
					progressStore={progressStore}
					setHasHeader={setHasHeader}
					validateTable={(table) =>
						hasRequiredColumns(table) ? null : t("appointmentImport.columnsRequired")
					}
					onConfirm={(table) => flow.previewSource({ ...step.source, table })}
				/>
			);
		case "preview":
			return <EventsPreviewStep flow={flow} state={step} />;
		case "name":
			return (
				<>
					<NamePicker
						key={step.match.key}
						match={step.match}
						onAnswer={(answer) => flow.answerNames([step.match], answer)}
					/>
					<TaskFooter progressStore={progressStore} />
				</>
			);
		case "zone": {
			const { source, zoneId } = step;
			const answerZone = (zoneName: string): Promise<void> =>
				flow.previewSource({
					...source,
					zoneAnswers: new Map(source.zoneAnswers).set(zoneId, zoneName),
				});
			return (
				<>
					<ZonePicker zoneId={zoneId} onAnswer={answerZone} />
					<TaskFooter progressStore={progressStore} />
				</>
			);
		}
		case "saving":
			return (
				<>
					<View style={layout.fill}>
						<EmptyState icon="calendar-outline" title={t("appointmentImport.keepOpen")} />
					</View>
					<TaskFooter progressStore={progressStore} />
				</>
			);
		case "done":
			return (
				<ImportedStep
					addedCount={step.addedCount}
					progressStore={progressStore}
					onUndo={() => flow.undoImport(step.details)}
				/>
			);
	}
}

export function AppointmentImportScreen(): ReactNode {
	const t = useText();
	const flow = useAppointmentImport();
	return (
		<StackScreen title={t("appointmentImport.title")}>
			<HydrationGate>
				<CurrentStep flow={flow} />
			</HydrationGate>
		</StackScreen>
	);
}
