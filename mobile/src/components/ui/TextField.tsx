import { type ReactNode, type Ref, useState } from "react";
import {
	type StyleProp,
	StyleSheet,
	type TextInput as NativeTextInput,
	type TextInputProps,
	View,
	type ViewStyle,
} from "react-native";
import { TextInput } from "react-native-paper";
import { useText } from "../../context/LocaleContext";
import { useTheme } from "../../theme/theme";
import { radius, space } from "../../theme/tokens";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { ErrorText, Hint } from "./Text";

const ADORNMENT_WIDTH = 42;
const secret = { autoCapitalize: "none", autoCorrect: false } as const;

const keyboards = {
	text: {},
	name: { autoCapitalize: "words", autoCorrect: false },
	search: { autoCapitalize: "words", autoCorrect: false, returnKeyType: "search" },
	note: { multiline: true },
	paragraphs: { multiline: true },
	message: { multiline: true },
	phone: { inputMode: "tel" },
	whole: { inputMode: "numeric" },
	decimal: { inputMode: "decimal" },
	code: { inputMode: "numeric", autoComplete: "one-time-code" },
	email: { ...secret, inputMode: "email", autoComplete: "email" },
	password: { ...secret, autoComplete: "current-password" },
	newPassword: { ...secret, autoComplete: "new-password" },
} satisfies Record<string, TextInputProps>;

export interface TextFieldProps extends Pick<
	TextInputProps,
	"autoFocus" | "onBlur" | "onSelectionChange" | "placeholder"
> {
	label: string;
	/** Where several fields share one label. */
	accessibilityLabel?: string;
	value: string;
	onChangeText(text: string): void;
	onSubmit?(): void;
	kind?: keyof typeof keyboards;
	hint?: string;
	error?: string;
	style?: StyleProp<ViewStyle>;
	ref?: Ref<NativeTextInput>;
}

export function TextField({
	label,
	accessibilityLabel,
	kind = "text",
	hint,
	error,
	style,
	onSubmit,
	...input
}: TextFieldProps): ReactNode {
	const t = useText();
	const { colors } = useTheme();
	const [revealed, setRevealed] = useState(false);
	const isPassword = kind === "password" || kind === "newPassword";
	const canClear = kind === "search" && input.value !== "";

	return (
		<View style={[styles.field, style]}>
			<View>
				<TextInput
					mode="outlined"
					{...keyboards[kind]}
					{...input}
					{...(kind === "search" ? { placeholder: label } : { label })}
					aria-label={accessibilityLabel ?? label}
					error={Boolean(error)}
					secureTextEntry={isPassword && !revealed}
					onSubmitEditing={onSubmit && (() => onSubmit())}
					outlineColor={colors.border}
					outlineStyle={styles.outline}
					contentStyle={[
						(isPassword || canClear) && { paddingRight: ADORNMENT_WIDTH },
						kind === "search" && { paddingLeft: ADORNMENT_WIDTH },
						kind === "paragraphs" && styles.tall,
						kind === "message" && styles.messageText,
					]}
				/>
				{kind === "search" && (
					<View style={styles.searchIcon}>
						<Icon name="search-outline" tone="muted" />
					</View>
				)}
				<View style={styles.button}>
					{isPassword && (
						<IconButton
							borderless
							tone="muted"
							icon={revealed ? "eye-off-outline" : "eye-outline"}
							label={t(revealed ? "common.conceal" : "common.reveal")}
							onPress={() => setRevealed(!revealed)}
						/>
					)}
					{canClear && (
						<IconButton
							borderless
							tone="muted"
							icon="close"
							label={t("common.clear")}
							onPress={() => input.onChangeText("")}
						/>
					)}
				</View>
			</View>
			{error ? (
				<ErrorText fieldLabel={label}>{error}</ErrorText>
			) : hint ? (
				<Hint>{hint}</Hint>
			) : null}
		</View>
	);
}

const styles = StyleSheet.create({
	field: { gap: space.xs },
	outline: { borderRadius: radius.input },
	searchIcon: {
		position: "absolute",
		top: 0,
		bottom: 0,
		left: 14,
		justifyContent: "center",
		pointerEvents: "none",
	},
	tall: { minHeight: 92 },
	messageText: { minHeight: 140 },
	button: { position: "absolute", right: 2, bottom: 3 },
});
