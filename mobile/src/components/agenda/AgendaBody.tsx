import { compareStrings } from "@halfmoon/domain/text/order";
import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { type LayoutChangeEvent, StyleSheet, View } from "react-native";
import type { Size } from "../../features/agenda/gridGeometry";
import {
	type AgendaPage,
	type AgendaPeriod,
	getPageKey,
	getPeriodSpan,
} from "../../features/agenda/useAgendaPeriod";
import { usePreloadedPages } from "../../features/agenda/usePreloadedPages";
import { useBook, useSpanIsRead } from "../../features/book/useBook";
import { space } from "../../theme/tokens";
import { Loading } from "../ui/EmptyState";
import { MonthPage } from "./MonthPage";
import type { PageProps } from "./pageProps";
import { TimeGridPage } from "./TimeGridPage";

interface AgendaBodyProps extends Size {
	period: AgendaPeriod;
	onLayout(event: LayoutChangeEvent): void;
}

/**
 * Stacks the current page and the preloaded ones, which stay mounted and laid out at opacity 0.
 *
 * Do not hide them with `Activity` or `display: "none"`. In React Native 0.86, Yoga marks such a
 * node as newly laid out even in a measure-only pass, which can fail an ownership assertion in
 * debug builds (facebook/react-native#57197). iOS also creates no native views for it.
 */
export function AgendaBody({ period, width, height, onLayout }: AgendaBodyProps): ReactNode {
	const book = useBook();
	const isFocused = useIsFocused();
	const isLoaded = useSpanIsRead(getPeriodSpan(period));
	const preloaded = usePreloadedPages(period.nearbyPages, book, isFocused);

	const otherPages = preloaded.pages.filter((page) => getPageKey(page) !== getPageKey(period));
	// A stable order prevents React from moving views when the visible page changes.
	const pages = [period, ...otherPages].sort((a, b) =>
		compareStrings(getPageKey(a), getPageKey(b)),
	);

	const renderPage = (page: AgendaPage): ReactNode => {
		const isVisible = page === period && isLoaded;
		const pageProps: PageProps = {
			view: page.view,
			firstDay: page.firstDay,
			memberId: page.memberId,
			book: isVisible ? book : preloaded.book,
			today: period.today,
			width,
			height,
			onOpenDay: period.openDayView,
			onSelectMember: period.selectMember,
			onShiftPeriod: period.shiftPeriod,
		};
		return (
			<View
				key={getPageKey(page)}
				testID="agendaPage"
				collapsable={false}
				aria-hidden={!isVisible}
				style={[StyleSheet.absoluteFill, !isVisible && styles.hiddenPage]}
			>
				{page.view === "month" ? (
					<MonthPage {...pageProps} />
				) : (
					<TimeGridPage
						{...pageProps}
						isVisible={isVisible}
						isCovered={isVisible && !isFocused}
						request={isVisible ? period.request : undefined}
					/>
				)}
			</View>
		);
	};

	return (
		<View style={styles.body} onLayout={onLayout}>
			{pages.map(renderPage)}
			{!isLoaded && <Loading />}
		</View>
	);
}

const styles = StyleSheet.create({
	// Extends over the screen's gutter, which the Week view needs for names.
	body: { flex: 1, marginHorizontal: -space.gutter },
	hiddenPage: { opacity: 0, pointerEvents: "none" },
});
