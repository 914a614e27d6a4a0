import type { AppointmentEditorParams } from "../../navigation/routes";

/** Supplied by the screen or pane that shows an appointment. */
export interface AppointmentHostProps {
	onClose(): void;
	/** Shows another appointment, or a new one, in place of this one. */
	onReplace(params: AppointmentEditorParams): void;
}
