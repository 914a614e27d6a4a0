import type { ReactNode } from "react";
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { themedStyles } from "../../theme/theme";
import { fontFamily, type Tone } from "../../theme/tokens";
import { useAnnouncement } from "./useAnnouncement";

const variants = StyleSheet.create({
	display: { fontFamily: fontFamily.bold, fontSize: 30, lineHeight: 36 },
	title: { fontFamily: fontFamily.bold, fontSize: 20, lineHeight: 26 },
	heading: { fontFamily: fontFamily.bold, fontSize: 15, lineHeight: 20 },
	subheading: { fontFamily: fontFamily.semiBold, fontSize: 15, lineHeight: 20 },
	body: { fontFamily: fontFamily.regular, fontSize: 15, lineHeight: 21 },
	label: { fontFamily: fontFamily.semiBold, fontSize: 13, lineHeight: 18 },
	small: { fontFamily: fontFamily.regular, fontSize: 13, lineHeight: 18 },
	tag: { fontFamily: fontFamily.semiBold, fontSize: 11, lineHeight: 14 },
	caption: { fontFamily: fontFamily.regular, fontSize: 11, lineHeight: 14 },
	eyebrow: {
		fontFamily: fontFamily.bold,
		fontSize: 11,
		lineHeight: 15,
		letterSpacing: 1,
		textTransform: "uppercase",
	},
});

const useTones = themedStyles(
	(colors) =>
		Object.fromEntries(Object.entries(colors).map(([tone, color]) => [tone, { color }])) as Record<
			Tone,
			{ color: string }
		>,
);

export interface TextProps extends NativeTextProps {
	variant?: keyof typeof variants;
	tone?: Tone;
}

/** Caps the growth of large text where the room is fixed: the grid, the tab bar, a count. */
export const TIGHT_TEXT_SCALE = 1.2;

export function Text({ variant = "body", tone, style, ...rest }: TextProps): ReactNode {
	const tones = useTones();
	const color = tones[tone ?? (variant === "eyebrow" ? "goldText" : "text")];
	return <NativeText {...rest} style={[variants[variant], color, style]} />;
}

export function Hint(props: TextProps): ReactNode {
	return <Text variant="small" tone="muted" {...props} />;
}

interface ErrorTextProps {
	/** Announced before the message, since a listener cannot see which field it stands beside. */
	fieldLabel?: string;
	children: string | null | undefined;
}

export function ErrorText({ fieldLabel, children }: ErrorTextProps): ReactNode {
	useAnnouncement(children && fieldLabel ? `${fieldLabel}: ${children}` : children);
	if (!children) return null;
	return (
		<Text variant="label" tone="error" role="alert">
			{children}
		</Text>
	);
}

/** A caution that does not block saving. */
export function WarningText({ children }: { children: string }): ReactNode {
	useAnnouncement(children);
	return (
		<Text variant="label" tone="warning" role="status">
			{children}
		</Text>
	);
}
