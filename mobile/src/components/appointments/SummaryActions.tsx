import type { Status } from "@halfmoon/domain/records/appointment";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useText } from "../../context/LocaleContext";
import { Button, type ButtonProps } from "../ui/Button";
import { layout } from "../ui/layout";

const STATUS_BUTTONS: ({ status: Status } & Pick<ButtonProps, "kind" | "icon">)[] = [
	{ status: "completed", kind: "plain", icon: "checkmark-circle-outline" },
	{ status: "scheduled", kind: "plain", icon: "arrow-undo-outline" },
	{ status: "no_show", kind: "plain", icon: "eye-off-outline" },
	{ status: "cancelled", kind: "plainDestructive" },
];

interface SummaryActionsProps {
	statuses: readonly Status[];
	onChangeStatus(status: Status): void;
	onChangeClient(): void;
	/** Omitted if the appointment cannot be delayed. */
	onRunLate?(): void;
	/** Further text buttons, shown first. */
	children?: ReactNode;
}

/** The text actions beneath an appointment's summary. */
export function SummaryActions({
	statuses,
	onChangeStatus,
	onChangeClient,
	onRunLate,
	children,
}: SummaryActionsProps): ReactNode {
	const t = useText();
	return (
		<View style={layout.textActions}>
			{children}
			{onRunLate && (
				<Button
					kind="plain"
					icon="hourglass-outline"
					label={t("rescheduling.late.title")}
					onPress={onRunLate}
				/>
			)}
			<Button kind="plain" label={t("booking.changeClient")} onPress={onChangeClient} />
			{STATUS_BUTTONS.filter(({ status }) => statuses.includes(status)).map(
				({ status, ...button }) => (
					<Button
						key={status}
						{...button}
						label={t(`booking.setStatus.${status}`)}
						onPress={() => onChangeStatus(status)}
					/>
				),
			)}
		</View>
	);
}
