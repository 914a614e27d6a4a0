import { useState, type ReactNode } from "react";
import { ServiceList } from "../components/business/ServiceList";
import { SupplyList } from "../components/business/SupplyList";
import { HydrationGate } from "../components/shell/HydrationGate";
import { SummaryPanel } from "../components/ui/Panel";
import { TabScreen } from "../components/ui/Screen";
import { Segmented } from "../components/ui/Segmented";
import { useText } from "../context/LocaleContext";
import { useBook } from "../features/book/useBook";

const sections = ["services", "supplies"] as const;

export function BusinessScreen(): ReactNode {
	const t = useText();
	const { services, supplies } = useBook();
	const [section, setSection] = useState<(typeof sections)[number]>("services");
	const title =
		section === "services"
			? t("business.serviceCount", {
					count: services.all().filter(({ archived }) => !archived).length,
				})
			: t("business.supplyCount", { count: supplies.size });

	return (
		<TabScreen>
			<SummaryPanel eyebrow={t("common.tabs.Business")} title={title}>
				<Segmented
					options={sections.map((value) => ({ value, label: t(`business.${value}`) }))}
					value={section}
					onChange={setSection}
				/>
			</SummaryPanel>
			<HydrationGate>{section === "services" ? <ServiceList /> : <SupplyList />}</HydrationGate>
		</TabScreen>
	);
}
