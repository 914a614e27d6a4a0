import { memo, type ReactNode } from "react";
import { type IconName, IconSet } from "../../theme/iconSet";
import { useTheme } from "../../theme/theme";
import type { Tone } from "../../theme/tokens";

export type { IconName };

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
	return <IconSet name={name} size={size} color={useTheme().colors[tone]} aria-hidden />;
});
