import type { AccountEntryType } from "../records/accountEntry";
import type { Status, Tender } from "../records/appointment";
import type { Channel } from "../records/clientChannel";
import type { ExpenseCategory } from "../records/expense";
import type { FollowUpMark } from "../records/followUpMark";
import type { MessageKind } from "../records/messageKinds";
import type { ThemeChoice } from "../records/owner";
import type { TeamMember } from "../records/teamMember";

type HeaderKey =
	| "name"
	| "phone"
	| "birthday"
	| "notes"
	| "added"
	| "date"
	| "start"
	| "end"
	| "client"
	| "services"
	| "minutes"
	| "status"
	| "servicePrices"
	| "price"
	| "tip"
	| "currency"
	| "paidBy"
	| "everyWeeks"
	| "suppliesUsed"
	| "cleanupMinutes"
	| "color"
	| "archived"
	| "group"
	| "addOn"
	| "stock"
	| "unit"
	| "lowStock"
	| "firstDay"
	| "lastDay"
	| "weekdays"
	| "followUp"
	| "until"
	| "amount"
	| "category"
	| "monthly"
	| "firstMonth"
	| "lastMonth"
	| "percent"
	| "business"
	| "email"
	| "slotMinutes"
	| "theme"
	| "alert"
	| "address"
	| "taxNumber"
	| "timeZone"
	| "channel"
	| "balance"
	| "paymentParts"
	| "tipMethod"
	| "fee"
	| "visitNote"
	| "type"
	| "recipient"
	| "appointment"
	| "member"
	| "commission"
	| "product"
	| "quantity";

/** The localized text of an export. */
export interface ExportLabels {
	yes: string;
	no: string;
	closed: string;
	everyDay: string;
	deletedClient: string;
	deletedSupply: string;
	formatHeader(key: HeaderKey): string;
	formatTemplateHeader(kind: MessageKind): string;
	formatMember(member: TeamMember): string;
	formatStatus(status: Status): string;
	formatPaymentMethod(method: Tender | null): string;
	formatEntryType(type: AccountEntryType): string;
	formatCategory(category: ExpenseCategory): string;
	formatFollowUp(mark: FollowUpMark): string;
	formatChannel(channel: Channel): string;
	formatTheme(theme: ThemeChoice): string;
	formatWeekday(weekday: number): string;
	formatBirthday(birthday: string): string;
	/** For a number inside a text cell. The CSV writer formats numeric cells. */
	formatNumber(value: number): string;
}
