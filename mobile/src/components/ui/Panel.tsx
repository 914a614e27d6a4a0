import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { themedStyles } from "../../theme/theme";
import { radius, space } from "../../theme/tokens";
import { layout } from "./layout";
import { Hint, Text } from "./Text";

interface PanelProps extends ViewProps {
	title?: string;
	/** A short remark opposite the title. */
	aside?: string;
}

export function Panel({ title, aside, style, children, ...rest }: PanelProps): ReactNode {
	const styles = useStyles();
	const heading = title ? (
		<Text variant="eyebrow" role="heading">
			{title}
		</Text>
	) : null;
	return (
		<View
			role={title ? "group" : undefined}
			aria-label={title}
			{...rest}
			style={[styles.panel, style]}
		>
			{aside ? (
				<View style={layout.spread}>
					{heading}
					<Hint>{aside}</Hint>
				</View>
			) : (
				heading
			)}
			{children}
		</View>
	);
}

interface SummaryPanelProps {
	eyebrow: string;
	title: string;
	actions?: ReactNode;
	children?: ReactNode;
}

/** The panel atop a tab. */
export function SummaryPanel({ eyebrow, title, actions, children }: SummaryPanelProps): ReactNode {
	return (
		<Panel>
			<View style={layout.row}>
				<View style={layout.fill}>
					<Text variant="eyebrow">{eyebrow}</Text>
					<Text variant="title" role="heading">
						{title}
					</Text>
				</View>
				{actions}
			</View>
			{children}
		</Panel>
	);
}

/** The heading of a run of cards. */
export function SectionTitle({ children }: { children: string }): ReactNode {
	return (
		<Text variant="eyebrow" role="heading" style={useStyles().section}>
			{children}
		</Text>
	);
}

const useStyles = themedStyles((colors) => ({
	panel: {
		gap: space.sm,
		paddingVertical: space.gutter,
		paddingHorizontal: 14,
		borderWidth: 1,
		borderRadius: radius.panel,
		borderColor: colors.border,
		backgroundColor: colors.card,
	},
	section: { paddingTop: space.sm, paddingHorizontal: space.xs },
}));
