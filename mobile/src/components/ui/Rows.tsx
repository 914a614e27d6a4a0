import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { Switch } from "react-native-paper";
import { themedStyles } from "../../theme/theme";
import { space, type Tone } from "../../theme/tokens";
import { Icon, type IconName } from "./Icon";
import { layout } from "./layout";
import { Hint, Text } from "./Text";
import { Touchable } from "./Touchable";

/** At font scale 1. A figure that would leave the label less wraps beneath it. */
const MIN_LABEL_WIDTH = 110;

interface RowContentProps {
	label: string;
	detail?: string;
	maxDetailLines?: number;
	icon?: IconName;
	tone?: Tone;
	/** An amount or a short setting, opposite the label. */
	figure?: string;
}

function LabelAndFigure({ figure, children }: { figure: string; children: ReactNode }): ReactNode {
	const styles = useStyles();
	const { fontScale } = useWindowDimensions();
	return (
		<View style={[layout.fill, layout.spread]}>
			<View style={[styles.text, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}>{children}</View>
			<Text variant="subheading">{figure}</Text>
		</View>
	);
}

function RowContent({
	label,
	detail,
	maxDetailLines,
	icon,
	tone,
	figure,
}: RowContentProps): ReactNode {
	const texts = (
		<>
			<Text variant="subheading" tone={tone}>
				{label}
			</Text>
			{detail ? <Hint numberOfLines={maxDetailLines}>{detail}</Hint> : null}
		</>
	);
	return (
		<>
			{icon && <Icon name={icon} tone={tone} />}
			{figure ? (
				<LabelAndFigure figure={figure}>{texts}</LabelAndFigure>
			) : (
				<View style={layout.fill}>{texts}</View>
			)}
		</>
	);
}

interface ListRowProps extends RowContentProps {
	/** A button or an icon in place of the chevron. `onPress` does not cover it. */
	trailing?: ReactNode;
	/** Set on a row that shows and hides content beneath it. */
	isExpanded?: boolean;
	/** Doubles the vertical padding. */
	isSpacious?: boolean;
	onPress?(): void;
}

/** A plain row of a panel. Put several in a `RowGroup`. */
export function ListRow({
	trailing,
	isExpanded,
	isSpacious,
	onPress,
	...content
}: ListRowProps): ReactNode {
	const styles = useStyles();
	const style = [styles.row, isSpacious && styles.spacious, trailing ? layout.fill : null];
	const row = onPress ? (
		<Touchable aria-expanded={isExpanded} onPress={() => onPress()} style={style}>
			<RowContent {...content} />
			{!trailing && (
				<Icon name={isExpanded ? "chevron-down" : "chevron-forward"} tone="muted" size={16} />
			)}
		</Touchable>
	) : (
		<View style={style}>
			<RowContent {...content} />
		</View>
	);
	if (!trailing) return row;
	return (
		<View style={layout.row}>
			{row}
			{trailing}
		</View>
	);
}

interface SwitchRowProps extends RowContentProps {
	value: boolean;
	onChange(value: boolean): void;
}

/** The whole row is the control, so `Switch` only displays `value`. */
export function SwitchRow({ value, onChange, ...content }: SwitchRowProps): ReactNode {
	const styles = useStyles();
	return (
		<Touchable
			role="switch"
			aria-checked={value}
			onPress={() => onChange(!value)}
			style={styles.row}
		>
			<RowContent {...content} />
			<View aria-hidden style={styles.switch}>
				<Switch value={value} />
			</View>
		</Touchable>
	);
}

/** Stacks rows with a divider between each two. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
	const styles = useStyles();
	const rows = Children.toArray(children).filter(isValidElement);
	return (
		<View style={styles.group}>
			{rows.map((row, index) => (
				<Fragment key={row.key}>
					{index > 0 && <View style={styles.divider} />}
					{row}
				</Fragment>
			))}
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: space.gutter,
		minHeight: 48,
		paddingVertical: 6,
	},
	spacious: { minHeight: 60, paddingVertical: space.gutter },
	text: { flexGrow: 1, flexShrink: 1 },
	switch: { pointerEvents: "none" },
	// The rows' own padding replaces part of the panel's.
	group: { marginVertical: -6 },
	divider: { height: 1, backgroundColor: colors.divider },
}));
