import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../theme/tokens";
import { Icon } from "../ui/Icon";
import { RecordCard, type RecordCardProps } from "../ui/RecordCard";
import { Touchable } from "../ui/Touchable";

interface CheckboxCardProps extends Omit<RecordCardProps, "onPress" | "trailing"> {
	checked: boolean;
	/** The text of `footer`, for the accessibility label. */
	footerLabel?: string;
	onToggle(): void;
}

export function CheckboxCard({
	checked,
	onToggle,
	footerLabel,
	...cardProps
}: CheckboxCardProps): ReactNode {
	const { title, lines = [] } = cardProps;
	return (
		<Touchable
			role="checkbox"
			aria-label={[title, ...lines, footerLabel].filter(Boolean).join(", ")}
			aria-checked={checked}
			onPress={onToggle}
		>
			<RecordCard
				{...cardProps}
				trailing={
					<View style={styles.checkbox}>
						<Icon
							name={checked ? "checkmark-circle" : "ellipse-outline"}
							tone={checked ? "goldText" : "outline"}
							size={26}
						/>
					</View>
				}
			/>
		</Touchable>
	);
}

const styles = StyleSheet.create({ checkbox: { paddingRight: space.sm } });
