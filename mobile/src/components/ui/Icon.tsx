import Ionicons from "@expo/vector-icons/Ionicons";
import { memo, type ReactNode } from "react";
import { useTheme } from "../../theme/theme";
import type { Tone } from "../../theme/tokens";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
	name: IconName;
	tone?: Tone;
	size?: number;
}

export const Icon = memo(function Icon({
	name,
	tone = "goldText",
	size = 20,
}: IconProps): ReactNode {
	return <Ionicons name={name} size={size} color={useTheme().colors[tone]} aria-hidden />;
});
