import type { Slot } from "@halfmoon/domain/appointments/lookup";
import type { Day, Month } from "@halfmoon/domain/calendar/days";
import type { Instant } from "@halfmoon/domain/calendar/interval";
import type { PayPeriod } from "@halfmoon/domain/payouts/payPeriod";
import type { FollowUpKind } from "@halfmoon/domain/followUps/followUps";
import type { TimePreferences } from "@halfmoon/domain/openings/timeSearch";
import type { AccountEntryType } from "@halfmoon/domain/records/accountEntry";
import type { MessageKind } from "@halfmoon/domain/records/messageKinds";
import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { useNavigation, type NavigatorScreenParams } from "@react-navigation/native";
import type {
	NativeStackNavigationProp,
	NativeStackScreenProps,
} from "@react-navigation/native-stack";

/** No id means a new record. */
type EditorParams = { id?: string };

/** `appointmentId` is the appointment that a deposit is for, or the visit that bills a product. */
type MoneyEditorParams = EditorParams & { clientId?: string; appointmentId?: string; day?: Day };

export interface AppointmentEditorParams extends EditorParams {
	/** A new appointment opens at `start`, or at the first free time of `day`. */
	start?: Instant;
	day?: Day;
	clientId?: string;
	serviceIds?: string[];
	/** The person whose calendar was tapped. */
	memberId?: string;
	/** Starts from a copy of another appointment, some weeks on. */
	rebook?: { id: string; weeks: number };
	/** Extends the series of the appointment with this id. */
	extendFromId?: string;
}

export type WelcomeRoutes = {
	SignIn: { email: string; passwordWasReset: true } | undefined;
	SignUp: { email: string };
	ResetPassword: { email: string };
};

/** Opens `day` in the Day view, scrolled to `appointmentId`. */
export interface AgendaRequest {
	day: Day;
	appointmentId?: string;
}

export type TabRoutes = {
	Agenda: { show: AgendaRequest } | undefined;
	Clients: undefined;
	Finance: undefined;
	Business: undefined;
	Settings: undefined;
};

export type BookRoutes = {
	Tabs: NavigatorScreenParams<TabRoutes> | undefined;
	AppointmentEditor: AppointmentEditorParams;
	FollowUps: undefined;
	FollowUpList: { kind: FollowUpKind; timeOffId?: string };
	FindTime: undefined;
	Waitlist: undefined;
	/** `appointmentId` asks for a sooner time. `serviceIds` and `preferences` prefill a new entry. */
	WaitlistEditor: EditorParams & {
		appointmentId?: string;
		serviceIds?: string[];
		preferences?: TimePreferences;
	};
	/** Without `freedSlots`, lists every opening. */
	Openings: { freedSlots?: Slot[] };
	ClientDetail: { id: string };
	ClientMerge: { id: string };
	ClientEditor: EditorParams & { query?: string };
	ClientAccount: { id: string };
	AccountEntryEditor: MoneyEditorParams & { type?: AccountEntryType };
	ProductSaleEditor: MoneyEditorParams;
	RefundEditor: EditorParams & { appointmentId?: string; productSaleId?: string };
	Sales: { month: Month };
	ClientImport: undefined;
	AppointmentImport: undefined;
	StarterMenu: undefined;
	ServiceEditor: EditorParams;
	SupplyEditor: EditorParams;
	TeamMemberEditor: EditorParams;
	HandOver: { memberId: string };
	Restock: { id: string };
	MonthVisits: { month: Month };
	Reports: { month: Month };
	CloseOut: { day: Day };
	Expenses: { month: Month };
	ExpenseEditor: EditorParams & { month?: Month };
	SalonShare: { month?: Month } | undefined;
	YearSummary: { year: number };
	PeriodSummary: undefined;
	Payouts: undefined;
	Payout: { memberId: string; period: PayPeriod };
	Commission: { memberId: string };
	BusinessDetails: undefined;
	WorkingHours: { memberId: string } | undefined;
	TimeOff: { memberId: string } | undefined;
	/** With `day`, the editor opens as Block time. */
	TimeOffEditor: EditorParams & { memberId?: string; day?: Day };
	/** Without `appointmentId`, the delay starts with the current appointment of `memberId`. */
	RunningLate: { appointmentId?: string; memberId?: string };
	Currency: undefined;
	TimeZone: undefined;
	Templates: undefined;
	TemplateEditor: { kind: MessageKind };
	Export: undefined;
	SyncStatus: undefined;
	ChangePassword: undefined;
	DeleteAccount: undefined;
};

export type WelcomeScreenProps<Name extends keyof WelcomeRoutes> = NativeStackScreenProps<
	WelcomeRoutes,
	Name
>;
export type TabScreenProps<Name extends keyof TabRoutes> = BottomTabScreenProps<TabRoutes, Name>;
export type BookScreenProps<Name extends keyof BookRoutes> = NativeStackScreenProps<
	BookRoutes,
	Name
>;
export type BookNavigation = NativeStackNavigationProp<BookRoutes>;

export function useBookNavigation(): BookNavigation {
	return useNavigation<BookNavigation>();
}
