import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useText } from "../../context/LocaleContext";
import { useAppLock } from "../../features/account/useAppLock";
import { themedStyles } from "../../theme/theme";
import { space } from "../../theme/tokens";
import { Button } from "../ui/Button";
import { layout } from "../ui/layout";
import { Mark } from "../ui/Mark";
import { Text } from "../ui/Text";

/** Covers the app without unmounting it, so that an open draft is there after unlocking. */
export function AppLock({ children }: { children: ReactNode }): ReactNode {
	const t = useText();
	const styles = useStyles();
	const { covered, locked, unlock } = useAppLock();
	return (
		<>
			{/* `collapsable` stops Fabric from reparenting the native stack on each lock. */}
			<View
				collapsable={false}
				aria-hidden={covered}
				style={[layout.fill, covered && styles.hidden]}
			>
				{children}
			</View>
			{covered && (
				<View
					role="dialog"
					aria-modal
					aria-label={t("account.locked")}
					style={[StyleSheet.absoluteFill, layout.centered, styles.cover]}
				>
					<Mark height={72} />
					{locked && (
						<>
							<Text variant="title" role="heading" style={layout.centeredText}>
								{t("account.locked")}
							</Text>
							<Button
								kind="primary"
								icon="lock-open-outline"
								label={t("account.unlock")}
								onPress={unlock}
							/>
						</>
					)}
				</View>
			)}
		</>
	);
}

const useStyles = themedStyles((colors) => ({
	hidden: { opacity: 0 },
	cover: { gap: space.lg, padding: space.lg, backgroundColor: colors.page },
}));
