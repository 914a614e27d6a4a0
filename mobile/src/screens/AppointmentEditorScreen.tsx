import { type ReactNode, useState } from "react";
import { AppointmentView } from "../components/appointments/AppointmentView";
import { NewAppointmentForm } from "../components/appointments/NewAppointmentForm";
import { useBookReader } from "../features/book/useBook";
import type { BookScreenProps } from "../navigation/routes";

export function AppointmentEditorScreen({
	navigation,
	route: { params },
}: BookScreenProps<"AppointmentEditor">): ReactNode {
	const readBook = useBookReader();
	const [initialAppointment] = useState(() =>
		params.id ? readBook().appointments.get(params.id) : undefined,
	);
	if (!initialAppointment) return <NewAppointmentForm params={params} />;
	return (
		<AppointmentView
			initialAppointment={initialAppointment}
			onClose={navigation.goBack}
			onReplace={(nextParams) => navigation.replace("AppointmentEditor", nextParams)}
		/>
	);
}
