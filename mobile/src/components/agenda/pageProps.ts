import type { Book } from "@halfmoon/domain/book/book";
import type { Day } from "@halfmoon/domain/calendar/days";
import type { Size } from "../../features/agenda/gridGeometry";
import type { AgendaPage, AgendaView } from "../../features/agenda/useAgendaPeriod";

/** `width` and `height` are the measured size of the agenda's body. */
export interface PageProps extends AgendaPage, Size {
	book: Book;
	today: Day;
	onOpenDay(day: Day): void;
	onSelectMember(view: AgendaView, memberId: string | null): void;
	onShiftPeriod(delta: 1 | -1): void;
}
