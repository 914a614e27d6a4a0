import { type ReactNode, useDeferredValue } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { OpeningBanner } from "../components/openings/OpeningBanner";
import { SyncBanner } from "../components/shell/SyncBanner";
import { layout } from "../components/ui/layout";
import { useIsDownloading } from "../features/book/useBook";
import { useInitialTimeZone } from "../features/settings/useInitialTimeZone";
import { AccountEntryEditorScreen } from "../screens/AccountEntryEditorScreen";
import { AppointmentEditorScreen } from "../screens/AppointmentEditorScreen";
import { AppointmentImportScreen } from "../screens/AppointmentImportScreen";
import { BusinessDetailsScreen } from "../screens/BusinessDetailsScreen";
import { ChangePasswordScreen } from "../screens/ChangePasswordScreen";
import { ClientAccountScreen } from "../screens/ClientAccountScreen";
import { ClientDetailScreen } from "../screens/ClientDetailScreen";
import { ClientEditorScreen } from "../screens/ClientEditorScreen";
import { ClientImportScreen } from "../screens/ClientImportScreen";
import { ClientMergeScreen } from "../screens/ClientMergeScreen";
import { CloseOutScreen } from "../screens/CloseOutScreen";
import { CommissionScreen } from "../screens/CommissionScreen";
import { CurrencyScreen } from "../screens/CurrencyScreen";
import { DeleteAccountScreen } from "../screens/DeleteAccountScreen";
import { ExpenseEditorScreen } from "../screens/ExpenseEditorScreen";
import { ExpensesScreen } from "../screens/ExpensesScreen";
import { ExportScreen } from "../screens/ExportScreen";
import { FindTimeScreen } from "../screens/FindTimeScreen";
import { FollowUpListScreen } from "../screens/FollowUpListScreen";
import { FollowUpsScreen } from "../screens/FollowUpsScreen";
import { HandOverScreen } from "../screens/HandOverScreen";
import { MonthVisitsScreen } from "../screens/MonthVisitsScreen";
import { OpeningsScreen } from "../screens/OpeningsScreen";
import { PayoutScreen } from "../screens/PayoutScreen";
import { PayoutsScreen } from "../screens/PayoutsScreen";
import { PeriodSummaryScreen } from "../screens/PeriodSummaryScreen";
import { ProductSaleEditorScreen } from "../screens/ProductSaleEditorScreen";
import { RefundEditorScreen } from "../screens/RefundEditorScreen";
import { ReportsScreen } from "../screens/ReportsScreen";
import { RestockScreen } from "../screens/RestockScreen";
import { RunningLateScreen } from "../screens/RunningLateScreen";
import { SalesScreen } from "../screens/SalesScreen";
import { SalonShareScreen } from "../screens/SalonShareScreen";
import { ServiceEditorScreen } from "../screens/ServiceEditorScreen";
import { StarterMenuScreen } from "../screens/StarterMenuScreen";
import { SupplyEditorScreen } from "../screens/SupplyEditorScreen";
import { SyncStatusScreen } from "../screens/SyncStatusScreen";
import { TeamMemberEditorScreen } from "../screens/TeamMemberEditorScreen";
import { TemplateEditorScreen } from "../screens/TemplateEditorScreen";
import { TemplatesScreen } from "../screens/TemplatesScreen";
import { TimeOffEditorScreen } from "../screens/TimeOffEditorScreen";
import { TimeOffScreen } from "../screens/TimeOffScreen";
import { TimeZoneScreen } from "../screens/TimeZoneScreen";
import { WaitlistEditorScreen } from "../screens/WaitlistEditorScreen";
import { WaitlistScreen } from "../screens/WaitlistScreen";
import { WorkingHoursScreen } from "../screens/WorkingHoursScreen";
import { YearSummaryScreen } from "../screens/YearSummaryScreen";
import { createSplitStackNavigator } from "./createSplitStackNavigator";
import type { BookRoutes } from "./routes";
import { TabNavigator } from "./TabNavigator";
import { useStackOptions } from "./useStackOptions";

// With Metro's inline requires, `getComponent` defers loading a screen's module until it opens.
const Stack = createSplitStackNavigator<BookRoutes>();

export function BookNavigator(): ReactNode {
	const { top, left, right } = useSafeAreaInsets();
	const screenOptions = useStackOptions();
	useInitialTimeZone();
	// Interruptible after sign-in. At launch it is synchronous, so loading old months cannot delay it.
	const isReady = useDeferredValue(true, !useIsDownloading());
	return (
		<View style={[layout.fill, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
			<SyncBanner />
			<OpeningBanner />
			{isReady && (
				<Stack.Navigator screenOptions={screenOptions}>
					<Stack.Screen name="Tabs" component={TabNavigator} />
					<Stack.Screen name="AppointmentEditor" getComponent={() => AppointmentEditorScreen} />
					<Stack.Screen name="FollowUps" getComponent={() => FollowUpsScreen} />
					<Stack.Screen name="FollowUpList" getComponent={() => FollowUpListScreen} />
					<Stack.Screen name="FindTime" getComponent={() => FindTimeScreen} />
					<Stack.Screen name="Waitlist" getComponent={() => WaitlistScreen} />
					<Stack.Screen name="WaitlistEditor" getComponent={() => WaitlistEditorScreen} />
					<Stack.Screen name="Openings" getComponent={() => OpeningsScreen} />
					<Stack.Screen name="ClientDetail" getComponent={() => ClientDetailScreen} />
					<Stack.Screen name="ClientMerge" getComponent={() => ClientMergeScreen} />
					<Stack.Screen name="ClientEditor" getComponent={() => ClientEditorScreen} />
					<Stack.Screen name="AccountEntryEditor" getComponent={() => AccountEntryEditorScreen} />
					<Stack.Screen name="ClientAccount" getComponent={() => ClientAccountScreen} />
					<Stack.Screen name="ProductSaleEditor" getComponent={() => ProductSaleEditorScreen} />
					<Stack.Screen name="RefundEditor" getComponent={() => RefundEditorScreen} />
					<Stack.Screen name="Sales" getComponent={() => SalesScreen} />
					<Stack.Screen name="ClientImport" getComponent={() => ClientImportScreen} />
					<Stack.Screen name="AppointmentImport" getComponent={() => AppointmentImportScreen} />
					<Stack.Screen name="StarterMenu" getComponent={() => StarterMenuScreen} />
					<Stack.Screen name="ServiceEditor" getComponent={() => ServiceEditorScreen} />
					<Stack.Screen name="SupplyEditor" getComponent={() => SupplyEditorScreen} />
					<Stack.Screen name="TeamMemberEditor" getComponent={() => TeamMemberEditorScreen} />
					<Stack.Screen name="HandOver" getComponent={() => HandOverScreen} />
					<Stack.Screen name="Restock" getComponent={() => RestockScreen} />
					<Stack.Screen name="MonthVisits" getComponent={() => MonthVisitsScreen} />
					<Stack.Screen name="Reports" getComponent={() => ReportsScreen} />
					<Stack.Screen name="CloseOut" getComponent={() => CloseOutScreen} />
					<Stack.Screen name="Expenses" getComponent={() => ExpensesScreen} />
					<Stack.Screen name="ExpenseEditor" getComponent={() => ExpenseEditorScreen} />
					<Stack.Screen name="SalonShare" getComponent={() => SalonShareScreen} />
					<Stack.Screen name="YearSummary" getComponent={() => YearSummaryScreen} />
					<Stack.Screen name="PeriodSummary" getComponent={() => PeriodSummaryScreen} />
					<Stack.Screen name="Payouts" getComponent={() => PayoutsScreen} />
					<Stack.Screen name="Payout" getComponent={() => PayoutScreen} />
					<Stack.Screen name="Commission" getComponent={() => CommissionScreen} />
					<Stack.Screen name="BusinessDetails" getComponent={() => BusinessDetailsScreen} />
					<Stack.Screen name="WorkingHours" getComponent={() => WorkingHoursScreen} />
					<Stack.Screen name="TimeOff" getComponent={() => TimeOffScreen} />
					<Stack.Screen name="TimeOffEditor" getComponent={() => TimeOffEditorScreen} />
					<Stack.Screen name="RunningLate" getComponent={() => RunningLateScreen} />
					<Stack.Screen name="Currency" getComponent={() => CurrencyScreen} />
					<Stack.Screen name="TimeZone" getComponent={() => TimeZoneScreen} />
					<Stack.Screen name="Templates" getComponent={() => TemplatesScreen} />
					<Stack.Screen name="TemplateEditor" getComponent={() => TemplateEditorScreen} />
					<Stack.Screen name="Export" getComponent={() => ExportScreen} />
					<Stack.Screen name="SyncStatus" getComponent={() => SyncStatusScreen} />
					<Stack.Screen name="ChangePassword" getComponent={() => ChangePasswordScreen} />
					<Stack.Screen name="DeleteAccount" getComponent={() => DeleteAccountScreen} />
				</Stack.Navigator>
			)}
		</View>
	);
}
