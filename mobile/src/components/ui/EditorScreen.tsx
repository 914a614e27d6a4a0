import { type ReactNode, type Ref, useState } from "react";
import { StyleSheet, View } from "react-native";
import {
	KeyboardAwareScrollView,
	type KeyboardAwareScrollViewRef,
	KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useText } from "../../context/LocaleContext";
import { space } from "../../theme/tokens";
import { Button, type ButtonProps } from "./Button";
import { DeferredMount } from "./DeferredMount";
import { DeleteButton } from "./IconButton";
import { layout } from "./layout";
import { Panel } from "./Panel";
import { StackScreen, type StackScreenProps } from "./Screen";

const USUAL_FOOTER_HEIGHT = 66;

interface EditorScreenProps extends Omit<StackScreenProps, "actions"> {
	onSave(): void;
	onDelete?(): void;
	/** For a main action other than a plain Save. */
	button?: Partial<ButtonProps>;
	/** Stands beside Save. */
	summary?: ReactNode;
	/** Rendered in the first frame. `children` mount after it. */
	header?: ReactNode;
	scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** A form whose fields and Save both stay clear of the keyboard. */
export function EditorScreen({
	title,
	onSave,
	onDelete,
	badge,
	button,
	summary,
	header,
	scrollRef,
	children,
}: EditorScreenProps): ReactNode {
	const t = useText();
	const { bottom } = useSafeAreaInsets();
	const [footerHeight, setFooterHeight] = useState(USUAL_FOOTER_HEIGHT);
	return (
		<StackScreen
			title={title}
			badge={badge}
			actions={onDelete && <DeleteButton onPress={onDelete} />}
		>
			<KeyboardAwareScrollView
				ref={scrollRef}
				bottomOffset={footerHeight + space.xl}
				keyboardShouldPersistTaps="handled"
				style={layout.fill}
				contentContainerStyle={layout.stack}
			>
				{header}
				<DeferredMount>{children}</DeferredMount>
			</KeyboardAwareScrollView>
			<KeyboardStickyView offset={{ opened: bottom }}>
				<Panel
					style={styles.footer}
					onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
				>
					{summary ? <View style={styles.summary}>{summary}</View> : null}
					<Button
						kind="primary"
						label={t("common.save")}
						{...button}
						onPress={onSave}
						style={styles.save}
					/>
				</Panel>
			</KeyboardStickyView>
		</StackScreen>
	);
}

const styles = StyleSheet.create({
	footer: {
		flexDirection: "row",
		alignItems: "center",
		marginBottom: space.sm,
		paddingVertical: space.sm,
		paddingHorizontal: space.sm,
	},
	summary: { flexGrow: 1, flexShrink: 1, flexBasis: 140, paddingLeft: space.sm },
	save: { flexGrow: 1 },
});
