import type { BookingError, BookingRequest } from "@halfmoon/domain/appointments/bookingRequest";
import { editScopes } from "@halfmoon/domain/appointments/series";
import type { DateDecisions } from "@halfmoon/domain/appointments/seriesConflicts";
import { ClashingAppointmentCard } from "../../components/appointments/AppointmentCard";
import { SeriesConflictsDialog } from "../../components/appointments/SeriesConflictsDialog";
import { useLocale } from "../../context/LocaleContext";
import { usePrompts } from "../../context/PromptContext";
import type { Locale } from "../../localization/locale";
import { getMemberName } from "../team/memberName";
import { useClashAlert } from "./useClashAlert";
import { useMoneyPrompts } from "./useMoneyPrompts";

function describeHoursConflict(
	{ t, format }: Locale,
	{ conflict, member }: Extract<BookingError, { kind: "askHours" }>,
): string | undefined {
	if (conflict.kind === "outsideHours")
		return t(member ? "team.workHours" : "booking.workHours", {
			hours: format.hours(conflict.hours),
		});
	if (conflict.kind === "timeOff") return conflict.timeOff.label ?? undefined;
	return undefined;
}

/** Shows the dialog for `planError`. Resolves to the request fields to retry with, or null to stop. */
export function useBookingPrompts(): (
	planError: BookingError,
) => Promise<Partial<BookingRequest> | null> {
	const locale = useLocale();
	const { t, format } = locale;
	const prompts = usePrompts();
	const showClashAlert = useClashAlert();
	const { promptForMoney } = useMoneyPrompts();

	return async (planError) => {
		switch (planError.kind) {
			case "askRecreation": {
				const isConfirmed = await prompts.confirm({
					title: t("booking.wasDeleted"),
					message: t("booking.wasDeletedHint"),
					label: t("booking.bookAgain"),
					dismissLabel: t("booking.leaveDeleted"),
				});
				return isConfirmed ? { recreationAgreed: true } : null;
			}
			case "askEarlyCompletion": {
				const isConfirmed = await prompts.confirm({
					title: t("booking.earlyCompletion"),
					message: t("booking.earlyCompletionHint", {
						when: format.dayAndTime(planError.start),
						price: format.money(planError.priceCents),
					}),
					label: t("booking.completeAnyway"),
					dismissLabel: t("common.back"),
				});
				return isConfirmed ? { earlyCompletionAgreed: true } : null;
			}
			case "askScope": {
				const scope = await prompts.choose({
					title: t("booking.scopeTitle"),
					message: t("booking.scopeHint"),
					dismissLabel: t("common.back"),
					choices: editScopes.map((value) => ({ value, label: t(`booking.scope.${value}`) })),
				});
				return scope && { scope };
			}
			case "askHours": {
				const isConfirmed = await prompts.confirm({
					title: planError.member
						? t("team.notWorking", { name: getMemberName(t, planError.member) })
						: t(`booking.hours.${planError.conflict.kind}`),
					message: describeHoursConflict(locale, planError),
					label: t("booking.bookAnyway"),
				});
				return isConfirmed ? { hoursAgreed: true } : null;
			}
			case "askClientOverlap": {
				const isConfirmed = await prompts.confirm({
					title: t("team.clientOverlap"),
					message: t("team.clientOverlapHint"),
					detail: <ClashingAppointmentCard appointment={planError.clash.conflictingAppointment} />,
					label: t("team.bookBoth"),
					dismissLabel: t("common.back"),
				});
				return isConfirmed ? { clientOverlapAgreed: true } : null;
			}
			case "askDates": {
				const decisions = await prompts.open<DateDecisions>((onClose) => (
					<SeriesConflictsDialog
						placement={planError.placement}
						initialDecisions={planError.decisions}
						onClose={onClose}
					/>
				));
				return decisions && { decisions };
			}
			case "askDeposit":
			case "askPayment":
			case "askClientChange":
				return promptForMoney(planError);
			case "clash":
				await showClashAlert(planError.clash);
				return null;
			case "clientDeleted":
				await prompts.showDialog({
					title: t("booking.clientDeleted"),
					message: t("booking.clientDeletedHint"),
				});
				return null;
			case "memberArchived":
				await prompts.showDialog({
					title: t("team.archivedNotice", { name: getMemberName(t, planError.member) }),
					message: t("team.archivedHint"),
				});
				return null;
			case "statusChanged":
				await prompts.showDialog({
					title: t("booking.changedSince"),
					message: t("booking.changedSinceHint"),
				});
				return null;
			case "invalid": {
				const messages = Object.values(planError.errors).map((key) => t(`problems.${key}`));
				await prompts.showDialog({ title: t("common.notSaved"), message: messages.join("\n") });
				return null;
			}
		}
	};
}
