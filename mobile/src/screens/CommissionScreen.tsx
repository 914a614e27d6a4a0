import {
	getCommissionBasisPoints,
	listCommissionRates,
	planCommissionRate,
	planCommissionRateDeletion,
} from "@halfmoon/domain/finance/commission";
import { parsePercent } from "@halfmoon/domain/money/typedNumbers";
import type { CommissionRate } from "@halfmoon/domain/records/commissionRate";
import { getMember } from "@halfmoon/domain/team/members";
import { type ReactNode, useState } from "react";
import { useWatch } from "react-hook-form";
import { SyncErrorBadge } from "../components/sync/SyncErrorBadge";
import { EditorScreen } from "../components/ui/EditorScreen";
import { FormText } from "../components/ui/FormText";
import { IconButton } from "../components/ui/IconButton";
import { DayField } from "../components/ui/MomentField";
import { Panel } from "../components/ui/Panel";
import { RecordCard } from "../components/ui/RecordCard";
import { Hint, Text } from "../components/ui/Text";
import { useLocale } from "../context/LocaleContext";
import { usePrompts } from "../context/PromptContext";
import { useBook } from "../features/book/useBook";
import { useToday } from "../features/book/useNow";
import { useDraft } from "../features/editing/useDraft";
import { formatBasisPoints } from "../features/payouts/describePayoutItem";
import { getMemberName } from "../features/team/memberName";
import type { BookScreenProps } from "../navigation/routes";

export function CommissionScreen({ route }: BookScreenProps<"Commission">): ReactNode {
	const { t, format } = useLocale();
	const { confirm } = usePrompts();
	const book = useBook();
	const today = useToday();
	const { memberId } = route.params;
	const [initialBasisPoints] = useState(() => getCommissionBasisPoints(book, memberId, today));
	const { form, set, finish, commitPlan } = useDraft({
		basisPoints: format.numberInput(initialBasisPoints ? initialBasisPoints / 100 : null),
		firstDay: today,
	});
	const firstDay = useWatch({ control: form.control, name: "firstDay" });

	const name = getMemberName(t, getMember(book, memberId));
	const rates = listCommissionRates(book, memberId);
	const nextRate = rates.filter((rate) => rate.firstDay > firstDay).at(-1);

	const saveRate = (): Promise<boolean> => {
		const basisPoints = parsePercent(form.getValues("basisPoints"), format.numberStyle);
		return commitPlan((currentBook, context) =>
			planCommissionRate(currentBook, context, { memberId, firstDay, basisPoints }),
		);
	};

	const deleteRate = async (rate: CommissionRate): Promise<boolean> => {
		const isConfirmed = await confirm({
			title: t("payouts.commission.deleteTitle"),
			message: t("payouts.commission.deleteHint"),
			label: t("common.delete"),
			destructive: true,
		});
		return (
			isConfirmed && commitPlan((currentBook) => planCommissionRateDeletion(currentBook, rate))
		);
	};

	return (
		<EditorScreen
			title={t("payouts.commission.title", { name })}
			onSave={() => void finish(saveRate)}
		>
			<Panel>
				<Text tone="muted">{t("payouts.commission.hint")}</Text>
				<FormText
					form={form}
					name="basisPoints"
					kind="decimal"
					label={t("payouts.commission.percent")}
				/>
				<DayField
					label={t("payouts.commission.firstDay")}
					value={firstDay}
					onChange={(day) => set("firstDay", day)}
				/>
				<Hint>{t("payouts.commission.firstDayHint")}</Hint>
				{nextRate && (
					<Hint>
						{t("payouts.commission.until", { date: format.dateWithYear(nextRate.firstDay) })}
					</Hint>
				)}
			</Panel>
			{rates.map((rate) => {
				const date = format.dateWithYear(rate.firstDay);
				return (
					<RecordCard
						key={rate.id}
						title={t("payouts.commission.from", { date })}
						figure={formatBasisPoints(format, rate.basisPoints)}
						badges={<SyncErrorBadge id={rate.id} />}
						trailing={
							<IconButton
								borderless
								icon="trash-outline"
								tone="error"
								label={t("payouts.commission.deleteRate", { date })}
								onPress={() => void finish(() => deleteRate(rate))}
							/>
						}
					/>
				);
			})}
		</EditorScreen>
	);
}
