import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ComponentType, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SyncBanner } from "../components/shell/SyncBanner";
import { layout } from "../components/ui/layout";
import type { BookRoutes, TabRoutes } from "./routes";
import { TabBar } from "./TabBar";

// A screen's code first runs when it is opened, which keeps it out of start-up.
const tabs: Record<string, () => ComponentType> = {};

const screens: Record<string, () => ComponentType> = {
	Tabs: () => Tabs,
};

const Tab = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<BookRoutes>();

function Tabs(): ReactNode {
	return (
		<Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
			{Object.entries(tabs).map(([name, load]) => (
				<Tab.Screen key={name} name={name as keyof TabRoutes} getComponent={load} />
			))}
		</Tab.Navigator>
	);
}

export function BookNavigator(): ReactNode {
	const { top, left, right } = useSafeAreaInsets();
	return (
		<View style={[layout.fill, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
			<SyncBanner />
			<Stack.Navigator screenOptions={{ headerShown: false }}>
				{Object.entries(screens).map(([name, load]) => (
					<Stack.Screen key={name} name={name as keyof BookRoutes} getComponent={load} />
				))}
			</Stack.Navigator>
		</View>
	);
}
