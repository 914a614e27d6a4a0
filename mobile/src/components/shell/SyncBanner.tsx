import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { useAppStore } from "../../context/AppStoreContext";
import { useText } from "../../context/LocaleContext";
import { themedStyles } from "../../theme/theme";
import { radius, space } from "../../theme/tokens";
import { Progress } from "../ui/Figures";
import { Icon } from "../ui/Icon";
import { layout } from "../ui/layout";
import { Text } from "../ui/Text";
import { useAnnouncement } from "../ui/useAnnouncement";

/** Stands above every screen while the book is offline, out of room or still arriving. */
export function SyncBanner(): ReactNode {
	const t = useText();
	const styles = useStyles();
	const appStore = useAppStore();
	const offline = useStore(appStore.sync, (sync) => sync.offline);
	const storageFull = useStore(appStore.sync, (sync) => sync.storageFull);
	const download = useStore(appStore.book, (state) => state.download);
	useAnnouncement((offline || storageFull) && t(storageFull ? "sync.storageFull" : "sync.offline"));
	if (!offline && !storageFull && !download) return null;

	return (
		<View style={[layout.readable, styles.area]}>
			{(offline || storageFull) && (
				<View role="status" style={[layout.row, styles.banner]}>
					<Icon
						name={storageFull ? "warning-outline" : "cloud-offline-outline"}
						tone="warning"
						size={16}
					/>
					<Text variant="label" tone="warning" style={layout.shrink}>
						{t(storageFull ? "sync.storageFull" : "sync.offline")}
					</Text>
				</View>
			)}
			{download && (
				<Progress
					label={t("sync.downloading")}
					fraction={download.total ? download.received / download.total : 0}
				/>
			)}
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	area: { gap: space.xs, paddingTop: space.sm, paddingHorizontal: space.gutter },
	banner: {
		justifyContent: "center",
		padding: 6,
		borderWidth: 1,
		borderRadius: radius.input,
		borderColor: colors.warning,
		backgroundColor: colors.card,
	},
}));
