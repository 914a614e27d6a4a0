import { namesOfLines } from "@halfmoon/domain/appointments/lines";
import { toLocalDate } from "@halfmoon/domain/calendar/days";
import { listJoinableAppointments } from "@halfmoon/domain/payments/jointBill";
import { planJointCheckout } from "@halfmoon/domain/payments/jointCheckout";
import type { Appointment } from "@halfmoon/domain/records/appointment";
import { hasTeam } from "@halfmoon/domain/team/members";
import type { ReactNode } from "react";
import { useLocale } from "../../context/LocaleContext";
import { useBookingPrompts } from "../../features/appointments/useBookingPrompts";
import { useUndoSnackbar } from "../../features/appointments/useUndoSnackbar";
import { useBook } from "../../features/book/useBook";
import { useToday } from "../../features/book/useNow";
import type { CheckoutControls } from "../../features/checkout/useCheckout";
import { useCommit } from "../../features/editing/useCommit";
import { appendAssigneeName } from "../../features/team/memberName";
import { Panel } from "../ui/Panel";
import { RowGroup, SwitchRow } from "../ui/Rows";

interface JointCheckoutSwitchProps {
	checkout: CheckoutControls;
	/** The visit whose checkout is open. */
	visit: Appointment;
	onChange(joinedIds: readonly string[]): void;
}

/** With a team, offers to complete the client's other bookings of the day and put them on this bill. */
export function JointCheckoutSwitch({
	checkout,
	visit,
	onChange,
}: JointCheckoutSwitchProps): ReactNode {
	const { t, format } = useLocale();
	const book = useBook();
	const today = useToday();
	const commit = useCommit();
	const promptForPlanError = useBookingPrompts();
	const showUndoSnackbar = useUndoSnackbar();
	if (!hasTeam(book) || toLocalDate(visit.start) > today) return null;

	const joinedVisits = checkout.visits.filter(({ id }) => id !== visit.id);
	const isJoint = joinedVisits.length > 0;
	const others = isJoint ? joinedVisits : listJoinableAppointments(book, visit);
	if (others.length === 0) return null;

	const toggleJointCheckout = async (): Promise<void> => {
		if (!(await checkout.flushOrDiscard())) return;
		if (isJoint) return onChange([]);
		const otherIds = others.map(({ id }) => id);
		const outcome = await commit((currentBook, context) =>
			planJointCheckout(currentBook, context, visit.id, otherIds),
		);
		if (outcome?.ok === false) await promptForPlanError(outcome.error);
		if (!outcome?.ok) return;
		onChange(otherIds);
		if (outcome.undo.length > 0)
			showUndoSnackbar(t("checkout.joined", { count: others.length }), outcome.undo);
	};

	const describeBooking = (other: Appointment): string =>
		`${format.time(other.start)} · ${appendAssigneeName(t, book, other, namesOfLines(other.services))}`;

	return (
		<Panel>
			<RowGroup>
				<SwitchRow
					icon="people-outline"
					label={t("checkout.together")}
					detail={others.map(describeBooking).join("\n")}
					value={isJoint}
					onChange={() => void toggleJointCheckout()}
				/>
			</RowGroup>
		</Panel>
	);
}
