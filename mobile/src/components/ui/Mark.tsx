import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";
import { mark } from "../../theme/mark";
import { useTheme } from "../../theme/theme";

export function Mark({ height }: { height: number }): ReactNode {
	const { colors } = useTheme();
	return (
		<Svg
			width={(height * mark.width) / mark.height}
			height={height}
			viewBox={`0 0 ${mark.width} ${mark.height}`}
			aria-hidden
		>
			<Path d={`${mark.nail} ${mark.halfMoon}`} fillRule="evenodd" fill={colors.gold} />
		</Svg>
	);
}
