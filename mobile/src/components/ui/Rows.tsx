import type { ReactNode } from "react";
import { View } from "react-native";
import { themedStyles } from "../../theme/theme";
import { radius, size, space, type Tone } from "../../theme/tokens";
import { Icon, type IconName } from "./Icon";
import { layout } from "./layout";
import { Hint, Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

interface RowProps {
	label: string;
	detail?: string;
	icon?: IconName;
	tone?: Tone;
}

function Row({
	label,
	detail,
	icon,
	tone,
	children,
	...touch
}: RowProps & TouchableProps & { children: ReactNode }): ReactNode {
	const styles = useStyles();
	return (
		<Touchable {...touch} style={styles.row}>
			{icon && <Icon name={icon} tone={tone} />}
			<View style={layout.fill}>
				<Text tone={tone}>{label}</Text>
				{detail ? <Hint>{detail}</Hint> : null}
			</View>
			{children}
		</Touchable>
	);
}

export function LinkRow({ onPress, ...row }: RowProps & { onPress(): void }): ReactNode {
	return (
		<Row {...row} onPress={() => onPress()}>
			<Icon name="chevron-forward" tone="muted" size={16} />
		</Row>
	);
}

/** The whole row is the switch, so that a thumb cannot miss it. */
export function SwitchRow({
	value,
	onChange,
	...row
}: RowProps & { value: boolean; onChange(value: boolean): void }): ReactNode {
	const styles = useStyles();
	return (
		<Row {...row} role="switch" aria-checked={value} onPress={() => onChange(!value)}>
			<View style={[styles.track, value && styles.trackOn]}>
				<View style={[styles.thumb, value && styles.thumbOn]} />
			</View>
		</Row>
	);
}

const useStyles = themedStyles((colors) => ({
	row: { flexDirection: "row", alignItems: "center", gap: space.gutter, minHeight: size.touch },
	track: {
		width: 48,
		padding: 3,
		borderWidth: 1,
		borderRadius: radius.round,
		borderColor: colors.outline,
	},
	trackOn: { alignItems: "flex-end", borderColor: colors.gold, backgroundColor: colors.gold },
	thumb: { width: 20, height: 20, borderRadius: radius.round, backgroundColor: colors.outline },
	thumbOn: { backgroundColor: colors.onGold },
}));
