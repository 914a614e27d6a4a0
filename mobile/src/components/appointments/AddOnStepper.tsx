import type { ReactNode } from "react";
import { View } from "react-native";
import { useText } from "../../context/LocaleContext";
import { IconButton } from "../ui/IconButton";
import { layout } from "../ui/layout";
import { Text } from "../ui/Text";

interface AddOnStepperProps {
	name: string;
	count: number;
	canAdd: boolean;
	onChange(count: number): void;
}

export function AddOnStepper({ name, count, canAdd, onChange }: AddOnStepperProps): ReactNode {
	const t = useText();
	return (
		<View style={layout.row}>
			<Text variant="subheading" aria-live="polite" style={layout.fill}>
				{`${name} × ${count}`}
			</Text>
			<IconButton
				repeatable
				icon="remove"
				label={t("business.oneLess", { name })}
				onPress={() => onChange(count - 1)}
			/>
			<IconButton
				repeatable
				icon="add"
				disabled={!canAdd}
				label={t("business.oneMore", { name })}
				onPress={() => onChange(count + 1)}
			/>
		</View>
	);
}
