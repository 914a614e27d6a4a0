import { toYearMonth } from "@halfmoon/domain/calendar/days";
import {
	planShare,
	shareHistory,
	shareIn,
	WHOLE_IN_BASIS_POINTS,
} from "@halfmoon/domain/finance/salonShare";
import { parsePercent } from "@halfmoon/domain/money/typedNumbers";
import { type ReactNode, useState } from "react";
import { SyncErrorBadge } from "../components/sync/SyncErrorBadge";
import { EditorScreen } from "../components/ui/EditorScreen";
import { FormText } from "../components/ui/FormText";
import { Panel } from "../components/ui/Panel";
import { RecordCard } from "../components/ui/RecordCard";
import { Text } from "../components/ui/Text";
import { useLocale } from "../context/LocaleContext";
import { useBook } from "../features/book/useBook";
import { useToday } from "../features/book/useNow";
import { useDraft } from "../features/editing/useDraft";
import type { BookScreenProps } from "../navigation/routes";

export function SalonShareScreen({ route }: BookScreenProps<"SalonShare">): ReactNode {
	const { t, format } = useLocale();
	const book = useBook();
	const today = useToday();
	const month = route.params?.month ?? toYearMonth(today);
	const [initialBasisPoints] = useState(() => shareIn(book, month)?.basisPoints);
	const { form, finish, commitPlan } = useDraft({
		basisPoints: format.numberInput(initialBasisPoints ? initialBasisPoints / 100 : null),
	});

	const history = shareHistory(book);
	const nextShare = history.filter(({ firstMonth }) => firstMonth > month).at(-1);
	const periodHint = nextShare
		? t("finance.shareAppliesUntil", {
				month: format.inlineMonth(month),
				nextMonth: format.inlineMonth(nextShare.firstMonth),
			})
		: t("finance.shareAppliesFrom", { month: format.inlineMonth(month) });

	const saveShare = (): void => {
		const basisPoints = parsePercent(form.getValues("basisPoints"), format.numberStyle);
		void finish(() =>
			commitPlan((currentBook, context) => planShare(currentBook, context, month, basisPoints)),
		);
	};

	return (
		<EditorScreen title={t("finance.figures.salonShareCents")} onSave={saveShare}>
			<Panel>
				<Text tone="muted">{t("finance.shareHint")}</Text>
				<FormText
					form={form}
					name="basisPoints"
					kind="decimal"
					label={t("finance.sharePercent")}
					hint={periodHint}
				/>
			</Panel>
			{history.map(({ id, firstMonth, basisPoints }) => (
				<RecordCard
					key={id}
					title={t("finance.shareFrom", { month: format.inlineMonth(firstMonth) })}
					figure={format.percent(basisPoints / WHOLE_IN_BASIS_POINTS, 2)}
					badges={<SyncErrorBadge id={id} />}
				/>
			))}
		</EditorScreen>
	);
}
