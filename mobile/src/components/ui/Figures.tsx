import type { ReactNode } from "react";
import { View, type ViewStyle } from "react-native";
import { themedStyles } from "../../theme/theme";
import { radius, space, type Tone } from "../../theme/tokens";
import { layout } from "./layout";
import { Panel } from "./Panel";
import { Hint, Text } from "./Text";

/** A longer amount would wrap mid-number in the display size on a narrow screen. */
const DISPLAY_MAX_LENGTH = 13;
const BAR_HEIGHT = 8;

export interface Figure {
	label: string;
	value: string;
}

/** A screen reader says a figure and its label as one. */
function getAccessibilityProps({ label, value }: Figure): {
	accessible: true;
	role: "group";
	"aria-label": string;
} {
	return { accessible: true, role: "group", "aria-label": `${label}: ${value}` };
}

export function Headline(figure: Figure): ReactNode {
	return (
		<View {...getAccessibilityProps(figure)} style={layout.shrink}>
			<Hint>{figure.label}</Hint>
			<Text
				variant={figure.value.length > DISPLAY_MAX_LENGTH ? "title" : "display"}
				maxFontSizeMultiplier={1.4}
			>
				{figure.value}
			</Text>
		</View>
	);
}

export function Tiles({ figures }: { figures: readonly Figure[] }): ReactNode {
	const styles = useStyles();
	return (
		<View style={layout.wrap}>
			{figures.map((figure) => (
				<Panel key={figure.label} {...getAccessibilityProps(figure)} style={styles.tile}>
					<Hint>{figure.label}</Hint>
					<Text variant="title">{figure.value}</Text>
				</Panel>
			))}
		</View>
	);
}

interface FigureRowProps extends Figure {
	/** The last row of a sum. */
	total?: boolean;
	tone?: Tone;
	/** Draws a bar of this length, 0 to 1, beneath. */
	fraction?: number;
	/** Draws the whole length behind the bar, for a share of a whole. */
	hasTrack?: boolean;
}

export function FigureRow({
	total,
	tone,
	fraction,
	hasTrack,
	...figure
}: FigureRowProps): ReactNode {
	const styles = useStyles();
	const hasBar = fraction !== undefined;
	return (
		<View
			{...getAccessibilityProps(figure)}
			style={[layout.spread, hasBar && styles.aboveBar, total && styles.total]}
		>
			<Text variant={total ? "heading" : "body"} numberOfLines={2} style={styles.label}>
				{figure.label}
			</Text>
			<Text variant={total ? "heading" : "subheading"} tone={tone} style={layout.shrink}>
				{figure.value}
			</Text>
			{hasTrack && <View style={[styles.bar, styles.track]} />}
			{hasBar && <View style={[styles.bar, getBarWidth(fraction)]} />}
		</View>
	);
}

function getBarWidth(fraction: number): ViewStyle {
	return { width: `${Math.min(1, fraction || 0) * 100}%` };
}

export function Progress({ label, fraction }: { label: string; fraction: number }): ReactNode {
	const styles = useStyles();
	return (
		<View
			accessible
			role="progressbar"
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={Math.round(Math.min(1, fraction) * 100)}
			style={styles.aboveBar}
		>
			<Text variant="label">{label}</Text>
			<View style={[styles.bar, styles.track]} />
			<View style={[styles.bar, getBarWidth(fraction)]} />
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	tile: { flexGrow: 1, gap: 0, paddingHorizontal: space.gutter },
	aboveBar: { paddingBottom: space.xs + BAR_HEIGHT },
	label: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
	total: { paddingTop: space.sm, borderTopWidth: 1, borderColor: colors.divider },
	bar: {
		position: "absolute",
		left: 0,
		bottom: 0,
		height: BAR_HEIGHT,
		borderRadius: radius.round,
		backgroundColor: colors.gold,
	},
	track: { width: "100%", backgroundColor: colors.goldWash },
}));
