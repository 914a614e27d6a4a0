import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useNavigationState } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { ReviewBanner } from "../components/sync/ReviewBanner";
import { layout } from "../components/ui/layout";
import { IsAlwaysVisibleContext } from "../context/PaneContext";
import { AgendaScreen } from "../screens/AgendaScreen";
import { BusinessScreen } from "../screens/BusinessScreen";
import { ClientsScreen } from "../screens/ClientsScreen";
import { FinanceScreen } from "../screens/FinanceScreen";
import { SettingsScreen } from "../screens/SettingsScreen";
import { useIsSplitLayout } from "../theme/breakpoints";
import type { TabRoutes } from "./routes";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator<TabRoutes>();

function TabScene({ routeKey, children }: { routeKey: string; children: ReactNode }): ReactNode {
	const isSplit = useIsSplitLayout();
	const isSelected = useNavigationState(({ routes, index }) => routes[index]?.key === routeKey);
	return (
		<View testID="tabScene" style={layout.fill}>
			<IsAlwaysVisibleContext value={isSplit && isSelected}>{children}</IsAlwaysVisibleContext>
		</View>
	);
}

export function TabNavigator(): ReactNode {
	return (
		<>
			<ReviewBanner />
			<Tab.Navigator
				screenOptions={{ headerShown: false }}
				screenLayout={({ route, children }) => <TabScene routeKey={route.key}>{children}</TabScene>}
				tabBar={(props) => <TabBar {...props} />}
			>
				<Tab.Screen name="Agenda" getComponent={() => AgendaScreen} />
				<Tab.Screen name="Clients" getComponent={() => ClientsScreen} />
				<Tab.Screen name="Finance" getComponent={() => FinanceScreen} />
				<Tab.Screen name="Business" getComponent={() => BusinessScreen} />
				<Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
			</Tab.Navigator>
		</>
	);
}
