import { NavigationContainer } from "@react-navigation/native";
import { useMemo, type ReactNode } from "react";
import { Portal } from "react-native-paper";
import { useStore } from "zustand";
import { PromptHost } from "../components/shell/PromptHost";
import { useAppStore } from "../context/AppStoreContext";
import { navigationThemeFor } from "../theme/libraryThemes";
import { useTheme } from "../theme/theme";
import { BookNavigator } from "./BookNavigator";
import { WelcomeNavigator } from "./WelcomeNavigator";

export function SessionNavigator(): ReactNode {
	const appStore = useAppStore();
	const { scheme } = useTheme();
	const signedIn = useStore(appStore.session, ({ status }) => status === "signedIn");
	const ownerId = useStore(appStore.book, ({ book }) => (signedIn ? book?.owner.id : undefined));
	const theme = useMemo(() => navigationThemeFor(scheme), [scheme]);

	// The key drops one owner's screens, dialogs and Undo before the next can see them.
	return (
		<NavigationContainer key={ownerId} theme={theme} documentTitle={{ enabled: false }}>
			<Portal.Host>
				<PromptHost>{ownerId ? <BookNavigator /> : <WelcomeNavigator />}</PromptHost>
			</Portal.Host>
		</NavigationContainer>
	);
}
