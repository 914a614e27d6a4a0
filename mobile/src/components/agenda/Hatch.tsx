import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";
import type { Size } from "../../features/agenda/gridGeometry";
import { useTheme } from "../../theme/theme";

const LINE_SPACING = 9;

interface HatchProps extends Size {
	/** The sum of the area's left and top offsets, which aligns the lines of adjacent areas. */
	phase?: number;
}

/** Fills its parent with diagonal lines, drawn as a single path. */
export const Hatch = memo(function Hatch({ width, height, phase = 0 }: HatchProps): ReactNode {
	const { colors } = useTheme();
	let path = "";
	for (let x = -(phase % LINE_SPACING); x < width + height; x += LINE_SPACING) {
		path += `M${x} 0l${-height} ${height}`;
	}
	return (
		<Svg aria-hidden width={width} height={height} style={StyleSheet.absoluteFill}>
			<Path d={path} fill="none" stroke={colors.hatch} />
		</Svg>
	);
});
