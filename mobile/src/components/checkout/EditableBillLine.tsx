import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useText } from "../../context/LocaleContext";
import type { FieldBinding } from "../../features/editing/useAutosave";
import { space } from "../../theme/tokens";
import { Button } from "../ui/Button";
import type { Figure } from "../ui/Figures";
import { layout } from "../ui/layout";
import { TextField } from "../ui/TextField";
import { BillLine } from "./BillLine";

interface EditableBillLineProps extends Figure {
	fieldLabel: string;
	field: FieldBinding;
	/** Hides the line, unless its field is open. */
	isEmpty?: boolean;
}

/** A line of the bill that opens a field for its amount. */
export function EditableBillLine({
	fieldLabel,
	field,
	isEmpty,
	...figure
}: EditableBillLineProps): ReactNode {
	const t = useText();
	const [isOpen, setIsOpen] = useState(false);
	if (field.error && !isOpen) setIsOpen(true);
	if (isEmpty && !isOpen) return null;

	const clearAmount = (): void => {
		field.onChangeText("");
		field.onBlur();
		setIsOpen(false);
	};

	return (
		<>
			<BillLine {...figure} onPress={() => setIsOpen(!isOpen)} />
			{isOpen && (
				<View style={[layout.row, styles.field]}>
					<TextField autoFocus kind="decimal" label={fieldLabel} {...field} style={layout.fill} />
					<Button kind="plain" label={t("common.clear")} onPress={clearAmount} />
				</View>
			)}
		</>
	);
}

const styles = StyleSheet.create({ field: { paddingBottom: space.sm } });
