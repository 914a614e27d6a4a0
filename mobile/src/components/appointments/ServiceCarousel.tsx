import { groupBy } from "@halfmoon/domain/book/groupBy";
import { toLocalDate } from "@halfmoon/domain/calendar/days";
import type { Service } from "@halfmoon/domain/records/service";
import { type MenuSection, sortByPopularity } from "@halfmoon/domain/services/menuSections";
import { type ReactNode, useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View, type ViewStyle } from "react-native";
import { useText } from "../../context/LocaleContext";
import { useBookPart } from "../../features/book/useBook";
import { getSectionTitle } from "../../features/business/sectionTitle";
import { space } from "../../theme/tokens";
import { Chip } from "../ui/Chip";
import { layout } from "../ui/layout";

const PANEL_PADDING = 14;
const MIN_THREE_ROW_WINDOW_HEIGHT = 800;

function HorizontalScroll({ children }: { children: ReactNode }): ReactNode {
	return (
		<ScrollView
			horizontal
			showsHorizontalScrollIndicator={false}
			keyboardShouldPersistTaps="handled"
			style={styles.scroll}
			contentContainerStyle={styles.content}
		>
			{children}
		</ScrollView>
	);
}

interface ServiceCarouselProps {
	sections: readonly MenuSection[];
	/** Listed before the most booked services. */
	leadingIds: readonly string[];
	renderService(service: Service, style: ViewStyle): ReactNode;
}

/** A long menu in a few rows that scroll sideways, so that its height does not depend on its length. */
export function ServiceCarousel({
	sections,
	leadingIds,
	renderService,
}: ServiceCarouselProps): ReactNode {
	const t = useText();
	const { height, fontScale } = useWindowDimensions();
	// Fixed at mount, so that a sync does not reorder the services under the owner's finger.
	const [appointments] = useState(useBookPart("appointments"));
	const [sectionKey, setSectionKey] = useState<string | null>(null);

	const selectedSection = sections.find(({ key }) => key === sectionKey);
	const allServices = sections.flatMap(({ services }) => services);
	const isLeading = ({ id }: Service): boolean => leadingIds.includes(id);
	const services =
		selectedSection?.services ??
		sortByPopularity(allServices, appointments, toLocalDate(new Date())).sort(
			(a, b) => Number(isLeading(b)) - Number(isLeading(a)),
		);
	const rowCount = height / fontScale >= MIN_THREE_ROW_WINDOW_HEIGHT ? 3 : 2;
	const rows = groupBy(services, (service) => services.indexOf(service) % rowCount);

	return (
		<>
			{sections.length > 1 && (
				<HorizontalScroll>
					<View role="radiogroup" aria-label={t("menu.groups")} style={layout.row}>
						<Chip
							role="radio"
							label={t("menu.all")}
							accessibilityLabel={t("booking.allServices")}
							checked={!selectedSection}
							onPress={() => setSectionKey(null)}
						/>
						{sections.map((section) => (
							<Chip
								key={section.key}
								role="radio"
								label={getSectionTitle(t, section)}
								checked={section === selectedSection}
								onPress={() => setSectionKey(section.key)}
							/>
						))}
					</View>
				</HorizontalScroll>
			)}
			<HorizontalScroll key={[sectionKey, ...leadingIds].join()}>
				<View style={layout.stack}>
					{Array.from(rows, ([index, row]) => (
						<View key={index} style={styles.row}>
							{row.map((service) => renderService(service, styles.option))}
						</View>
					))}
				</View>
			</HorizontalScroll>
		</>
	);
}

const styles = StyleSheet.create({
	scroll: { flexGrow: 0, marginHorizontal: -PANEL_PADDING },
	content: { paddingHorizontal: PANEL_PADDING },
	row: { flexDirection: "row", gap: space.sm },
	// At common phone widths, the edge cuts through an option, which shows that the rows scroll.
	option: { minWidth: 146, maxWidth: 240 },
});
