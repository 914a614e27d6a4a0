import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "../ui/Icon";
import { layout } from "../ui/layout";
import { Panel } from "../ui/Panel";
import { Text } from "../ui/Text";

interface ReviewPanelProps {
	icon: IconName;
	title: string;
	children: ReactNode;
}

/** The frame of a conflict or a notice on the Sync screen. It truncates no text. */
export function ReviewPanel({ icon, title, children }: ReviewPanelProps): ReactNode {
	return (
		<Panel role="group" aria-label={title}>
			<View style={layout.row}>
				<Icon name={icon} tone="warning" size={18} />
				<Text variant="heading" style={layout.fill}>
					{title}
				</Text>
			</View>
			{children}
		</Panel>
	);
}
