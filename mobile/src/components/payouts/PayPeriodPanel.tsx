import {
	getPayPeriod,
	includesDay,
	type PayPeriod,
	type PayPeriodUnit,
	payPeriodUnits,
	shiftPayPeriod,
} from "@halfmoon/domain/payouts/payPeriod";
import type { ReactNode } from "react";
import { useLocale } from "../../context/LocaleContext";
import { useToday } from "../../features/book/useNow";
import { DayRangeFields } from "../finance/DayRangeFields";
import { ChipChoice } from "../ui/Chip";
import { IconButton } from "../ui/IconButton";
import { SummaryPanel } from "../ui/Panel";

interface PayPeriodPanelProps {
	period: PayPeriod;
	onChange(period: PayPeriod): void;
}

export function PayPeriodPanel({ period, onChange }: PayPeriodPanelProps): ReactNode {
	const { t, format, weekStartsOn } = useLocale();
	const today = useToday();

	const selectUnit = (unit: PayPeriodUnit): void => {
		if (unit === period.unit) return;
		const day = includesDay(period, today) ? today : period.lastDay;
		onChange(unit === "custom" ? { ...period, unit } : getPayPeriod(unit, day, weekStartsOn));
	};

	const stepper = (
		<>
			<IconButton
				repeatable
				icon="chevron-back"
				label={t("payouts.previousPeriod")}
				onPress={() => onChange(shiftPayPeriod(period, -1))}
			/>
			<IconButton
				repeatable
				icon="chevron-forward"
				label={t("payouts.nextPeriod")}
				onPress={() => onChange(shiftPayPeriod(period, 1))}
			/>
		</>
	);
	return (
		<SummaryPanel
			eyebrow={t("ledger.period")}
			title={format.dateRange(period.firstDay, period.lastDay)}
			actions={stepper}
		>
			<ChipChoice
				label={t("ledger.period")}
				columnCount={3}
				options={payPeriodUnits.map((value) => ({ value, label: t(`payouts.units.${value}`) }))}
				value={period.unit}
				onChange={selectUnit}
			/>
			{period.unit === "custom" && (
				<DayRangeFields range={period} onChange={(range) => onChange({ ...period, ...range })} />
			)}
		</SummaryPanel>
	);
}
