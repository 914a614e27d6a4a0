import type { ReactNode } from "react";
import { useText } from "../../context/LocaleContext";
import { Button } from "../ui/Button";
import { Dialog } from "../ui/Dialog";

interface PickerDialogProps {
	title: string;
	onConfirm(): void;
	onCancel(): void;
	children: ReactNode;
}

/** OK and Cancel around a picker that has no buttons of its own. */
export function PickerDialog({
	title,
	onConfirm,
	onCancel,
	children,
}: PickerDialogProps): ReactNode {
	const t = useText();
	return (
		<Dialog
			title={title}
			onDismiss={onCancel}
			actions={
				<>
					<Button kind="primary" label={t("common.ok")} onPress={onConfirm} />
					<Button label={t("common.cancel")} onPress={onCancel} />
				</>
			}
		>
			{children}
		</Dialog>
	);
}
