import type { Book } from "../book/book";
import type { TimeOff } from "../records/timeOff";
import { hasTeam } from "../team/members";
import type { ExportLabels } from "./labels";
import type { SheetColumn } from "./sheets";
import { createMemberColumn } from "./teamSheets";

type Schedule = Pick<
	TimeOff,
	"memberId" | "firstDay" | "lastDay" | "startTime" | "endTime" | "weekdays"
>;

/** The person, days and times of time off or a waitlist entry. */
export function listScheduleColumns(book: Book, labels: ExportLabels): SheetColumn<Schedule>[] {
	const { formatHeader } = labels;
	return [
		...(hasTeam(book) ? [createMemberColumn(book, labels)] : []),
		[formatHeader("firstDay"), ({ firstDay }) => firstDay],
		[formatHeader("lastDay"), ({ lastDay }) => lastDay],
		[formatHeader("start"), ({ startTime }) => startTime],
		[formatHeader("end"), ({ endTime }) => (endTime === "00:00" ? "24:00" : endTime)],
		[
			formatHeader("weekdays"),
			({ weekdays }) =>
				weekdays?.map((day) => labels.formatWeekday(day)).join(", ") ?? labels.everyDay,
		],
	];
}
