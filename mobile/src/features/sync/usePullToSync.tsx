import { useState, type ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";
import { useAppStore } from "../../context/AppStoreContext";
import { useTheme } from "../../theme/theme";

export function useSyncNow(): { isSyncing: boolean; syncNow(): void } {
	const appStore = useAppStore();
	const [isSyncing, setIsSyncing] = useState(false);
	const syncNow = (): void => {
		setIsSyncing(true);
		void appStore.syncNow().finally(() => setIsSyncing(false));
	};
	return { isSyncing, syncNow };
}

export function usePullToSync(): ReactElement<RefreshControlProps> {
	const { colors } = useTheme();
	const { isSyncing, syncNow } = useSyncNow();
	return (
		<RefreshControl
			refreshing={isSyncing}
			onRefresh={syncNow}
			tintColor={colors.goldText}
			colors={[colors.goldText]}
			progressBackgroundColor={colors.raised}
		/>
	);
}
