import { listDayColumnMembers } from "@halfmoon/domain/agenda/agendaMembers";
import type { AgendaColumn } from "@halfmoon/domain/agenda/columnLayout";
import type { Book } from "@halfmoon/domain/book/book";
import { listActiveMembers } from "@halfmoon/domain/team/members";
import { useMemo } from "react";
import { type AgendaPage, listPageDays } from "./useAgendaPeriod";

/** A column for each day, one for each person, or one that needs no name. */
export type ColumnKind = "day" | "member" | "single";

/** `columns` keeps its identity while the page has the same people. */
export function usePageColumns(
	book: Book,
	{ view, firstDay, memberId }: AgendaPage,
): { columns: readonly AgendaColumn[]; columnKind: ColumnKind } {
	const joinedIds =
		memberId ??
		listDayColumnMembers(book, firstDay)
			.map(({ id }) => id)
			.join();
	const columns = useMemo(
		() =>
			listPageDays({ view, firstDay }).flatMap((day) =>
				joinedIds.split(",").map((id) => ({ day, memberId: id })),
			),
		[view, firstDay, joinedIds],
	);
	if (view === "week") return { columns, columnKind: "day" };

	const activeMembers = listActiveMembers(book);
	const isSolo = activeMembers.length === 1 && joinedIds === activeMembers[0].id;
	return { columns, columnKind: memberId || isSolo ? "single" : "member" };
}
