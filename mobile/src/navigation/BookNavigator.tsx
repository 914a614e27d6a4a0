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
const tabs: Record<keyof TabRoutes, () => ComponentType> = {
	Agenda: () => require("../screens/AgendaScreen").AgendaScreen,
	Clients: () => require("../screens/ClientsScreen").ClientsScreen,
	Finance: () => require("../screens/FinanceScreen").FinanceScreen,
	Business: () => require("../screens/BusinessScreen").BusinessScreen,
	Settings: () => require("../screens/SettingsScreen").SettingsScreen,
};

const screens: Record<keyof BookRoutes, () => ComponentType> = {
	Tabs: () => Tabs,
	AppointmentEditor: () => require("../screens/AppointmentEditorScreen").AppointmentEditorScreen,
	FollowUps: () => require("../screens/FollowUpsScreen").FollowUpsScreen,
	ClientDetail: () => require("../screens/ClientDetailScreen").ClientDetailScreen,
	ClientEditor: () => require("../screens/ClientEditorScreen").ClientEditorScreen,
	ClientImport: () => require("../screens/ClientImportScreen").ClientImportScreen,
	ServiceEditor: () => require("../screens/ServiceEditorScreen").ServiceEditorScreen,
	SupplyEditor: () => require("../screens/SupplyEditorScreen").SupplyEditorScreen,
	Restock: () => require("../screens/RestockScreen").RestockScreen,
	MonthVisits: () => require("../screens/MonthVisitsScreen").MonthVisitsScreen,
	Reports: () => require("../screens/ReportsScreen").ReportsScreen,
	CloseOut: () => require("../screens/CloseOutScreen").CloseOutScreen,
	Expenses: () => require("../screens/ExpensesScreen").ExpensesScreen,
	ExpenseEditor: () => require("../screens/ExpenseEditorScreen").ExpenseEditorScreen,
	SalonShare: () => require("../screens/SalonShareScreen").SalonShareScreen,
	YearSummary: () => require("../screens/YearSummaryScreen").YearSummaryScreen,
	BusinessName: () => require("../screens/BusinessNameScreen").BusinessNameScreen,
	WorkingHours: () => require("../screens/WorkingHoursScreen").WorkingHoursScreen,
	TimeOff: () => require("../screens/TimeOffScreen").TimeOffScreen,
	TimeOffEditor: () => require("../screens/TimeOffEditorScreen").TimeOffEditorScreen,
	Currency: () => require("../screens/CurrencyScreen").CurrencyScreen,
	Templates: () => require("../screens/TemplatesScreen").TemplatesScreen,
	Export: () => require("../screens/ExportScreen").ExportScreen,
	SyncStatus: () => require("../screens/SyncStatusScreen").SyncStatusScreen,
	ChangePassword: () => require("../screens/ChangePasswordScreen").ChangePasswordScreen,
	DeleteAccount: () => require("../screens/DeleteAccountScreen").DeleteAccountScreen,
};

const Tab = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<BookRoutes>();

function Tabs(): ReactNode {
	return (
		<Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
			{Object.entries(tabs).map(([name, getComponent]) => (
				<Tab.Screen key={name} name={name as keyof TabRoutes} getComponent={getComponent} />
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
				{Object.entries(screens).map(([name, getComponent]) => (
					<Stack.Screen key={name} name={name as keyof BookRoutes} getComponent={getComponent} />
				))}
			</Stack.Navigator>
		</View>
	);
}
