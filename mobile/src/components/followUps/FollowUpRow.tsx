import {
	type FollowUpKind,
	type FollowUpOf,
	isPending,
} from "@halfmoon/domain/followUps/followUps";
import type { ReactNode } from "react";
import { useLocale } from "../../context/LocaleContext";
import { useBook } from "../../features/book/useBook";
import { useToday } from "../../features/book/useNow";
import { followUpSummaries } from "../../features/followUps/followUpSummaries";
import { useBookNavigation } from "../../navigation/routes";
import { SummaryRow } from "./SummaryRow";

interface FollowUpRowProps<Kind extends FollowUpKind> {
	kind: Kind;
	items: readonly FollowUpOf<Kind>[];
	/** What the row's button does. By default it opens the list, like the row itself. */
	onAction?(): void;
}

/** Summarizes the follow-ups of one kind, and opens their list. */
export function FollowUpRow<Kind extends FollowUpKind>({
	kind,
	items,
	onAction,
}: FollowUpRowProps<Kind>): ReactNode {
	const { t, format, language } = useLocale();
	const book = useBook();
	const today = useToday();
	const navigation = useBookNavigation();
	const { icon, actionLabel, describe } = followUpSummaries[kind];
	const context = { t, format, language, book, today };
	const pending = items.filter(isPending);
	const openList = (): void => navigation.navigate("FollowUpList", { kind });

	if (pending.length === 0) {
		return (
			<SummaryRow
				icon="checkmark-circle-outline"
				label={t("followUps.remindersSent")}
				detail={describe(items, context)}
				onPress={openList}
			/>
		);
	}
	return (
		<SummaryRow
			icon={icon}
			label={t(`followUps.counts.${kind}`, { count: pending.length })}
			detail={describe(pending, context)}
			actionLabel={actionLabel && t(actionLabel)}
			onAction={onAction}
			onPress={openList}
		/>
	);
}
