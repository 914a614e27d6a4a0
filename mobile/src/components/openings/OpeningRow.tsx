import type { Opening } from "@halfmoon/domain/openings/openings";
import type { ReactNode } from "react";
import { useLocale } from "../../context/LocaleContext";
import { useToday } from "../../features/book/useNow";
import { describeOpening } from "../../features/openings/describeOpenings";
import { useBookNavigation } from "../../navigation/routes";
import { SummaryRow } from "../followUps/SummaryRow";

/** The Follow-ups row that names the first of `openings` and opens them all. */
export function OpeningRow({ openings }: { openings: readonly Opening[] }): ReactNode {
	const locale = useLocale();
	const today = useToday();
	const navigation = useBookNavigation();
	const [first, ...others] = openings;
	if (!first) return null;

	return (
		<SummaryRow
			icon="sparkles-outline"
			{...describeOpening(locale, first, others.length, today)}
			actionLabel={locale.t("openings.offer")}
			onPress={() => navigation.navigate("Openings", {})}
		/>
	);
}
