import { listSelectableMembers } from "@halfmoon/domain/agenda/agendaMembers";
import type { Book } from "@halfmoon/domain/book/book";
import type { TeamMember } from "@halfmoon/domain/records/teamMember";
import { type ReactNode, useCallback, useLayoutEffect, useRef } from "react";
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from "react-native";
import { useText } from "../../context/LocaleContext";
import { MEMBER_PICKER_HEIGHT } from "../../features/agenda/gridGeometry";
import { type AgendaPage, getPeriodSpan } from "../../features/agenda/useAgendaPeriod";
import { getMemberName } from "../../features/team/memberName";
import { space } from "../../theme/tokens";
import { Chip } from "../ui/Chip";
import type { PageProps } from "./pageProps";

/** Empty if the page needs no picker: there is one person, or each has a named column. */
export function listPickerMembers(book: Book, page: AgendaPage): TeamMember[] {
	if (page.view === "day" && page.memberId === null) return [];
	const members = listSelectableMembers(book, getPeriodSpan(page), page.memberId);
	return members.length > 1 ? members : [];
}

interface MemberPickerProps extends Pick<
	PageProps,
	"view" | "memberId" | "width" | "onSelectMember"
> {
	members: readonly TeamMember[];
}

/** One row of chips that selects whose calendar a page shows. */
export function MemberPicker({
	view,
	memberId,
	members,
	width,
	onSelectMember,
}: MemberPickerProps): ReactNode {
	const t = useText();
	const scrollRef = useRef<ScrollView>(null);
	const chipCenters = useRef(new Map<string | null, number>());

	const centerSelectedChip = useCallback(() => {
		const center = chipCenters.current.get(memberId) ?? 0;
		scrollRef.current?.scrollTo({ x: Math.max(0, center - width / 2), animated: false });
	}, [memberId, width]);
	useLayoutEffect(centerSelectedChip, [centerSelectedChip]);

	const handleChipLayout = (id: string, { nativeEvent: { layout } }: LayoutChangeEvent): void => {
		chipCenters.current.set(id, layout.x + layout.width / 2);
		if (id === memberId) centerSelectedChip();
	};

	const renderChip = (id: string | null, label: string): ReactNode => (
		<Chip
			role="radio"
			label={label}
			checked={id === memberId}
			onPress={() => onSelectMember(view, id)}
		/>
	);

	return (
		<View role="radiogroup" aria-label={t("agenda.whoseAgenda")} style={styles.picker}>
			{view !== "week" && renderChip(null, t("sync.everyone"))}
			<ScrollView
				ref={scrollRef}
				testID="memberPickerScroll"
				horizontal
				showsHorizontalScrollIndicator={false}
				contentContainerStyle={styles.row}
			>
				{members.map((member) => (
					<View key={member.id} onLayout={(event) => handleChipLayout(member.id, event)}>
						{renderChip(member.id, getMemberName(t, member))}
					</View>
				))}
			</ScrollView>
		</View>
	);
}

const styles = StyleSheet.create({
	picker: {
		flexDirection: "row",
		gap: 6,
		minHeight: MEMBER_PICKER_HEIGHT,
		paddingTop: space.sm,
		paddingLeft: space.gutter,
	},
	row: { gap: 6, paddingRight: space.gutter },
});
