import { listActiveMembers } from "@halfmoon/domain/team/members";
import { useState, type ReactNode } from "react";
import { ServiceList } from "../components/business/ServiceList";
import { SupplyList } from "../components/business/SupplyList";
import { HydrationGate } from "../components/shell/HydrationGate";
import { TeamList } from "../components/team/TeamList";
import { SummaryPanel } from "../components/ui/Panel";
import { TabScreen } from "../components/ui/Screen";
import { Segmented } from "../components/ui/Segmented";
import { useText } from "../context/LocaleContext";
import { useBookFields } from "../features/book/useBook";

const sections = ["services", "supplies", "team"] as const;

export function BusinessScreen(): ReactNode {
	const t = useText();
	const { serviceCount, supplyCount, memberCount } = useBookFields((book) => ({
		serviceCount: book.services.all().filter(({ archived }) => !archived).length,
		supplyCount: book.supplies.size,
		memberCount: listActiveMembers(book).length,
	}));
	const [section, setSection] = useState<(typeof sections)[number]>("services");
	const views = {
		services: {
			label: t("business.services"),
			title: t("business.serviceCount", { count: serviceCount }),
			list: <ServiceList />,
		},
		supplies: {
			label: t("business.supplies"),
			title: t("business.supplyCount", { count: supplyCount }),
			list: <SupplyList />,
		},
		team: {
			label: t("team.title"),
			title: t("team.count", { count: memberCount }),
			list: <TeamList />,
		},
	};

	return (
		<TabScreen>
			<SummaryPanel eyebrow={t("common.tabs.Business")} title={views[section].title}>
				<Segmented
					options={sections.map((value) => ({ value, label: views[value].label }))}
					value={section}
					onChange={setSection}
				/>
			</SummaryPanel>
			<HydrationGate>{views[section].list}</HydrationGate>
		</TabScreen>
	);
}
