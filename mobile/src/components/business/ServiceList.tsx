import type { Service } from "@halfmoon/domain/records/service";
import { listMenuSections } from "@halfmoon/domain/services/menuSections";
import { sortByName } from "@halfmoon/domain/text/order";
import type { ReactElement, ReactNode } from "react";
import { useLocale } from "../../context/LocaleContext";
import { useBookPart } from "../../features/book/useBook";
import { getSectionTitle } from "../../features/business/sectionTitle";
import { usePullToSync } from "../../features/sync/usePullToSync";
import { useBookNavigation } from "../../navigation/routes";
import { useTheme } from "../../theme/theme";
import { SyncErrorBadge } from "../sync/SyncErrorBadge";
import { Button } from "../ui/Button";
import { CardList } from "../ui/CardList";
import { EmptyState } from "../ui/EmptyState";
import { AddButton } from "../ui/IconButton";
import { RecordCard } from "../ui/RecordCard";

export function ServiceList(): ReactNode {
	const { t, format } = useLocale();
	const { colors } = useTheme();
	const navigation = useBookNavigation();
	const refreshControl = usePullToSync();
	const allServices = useBookPart("services").all();
	const sections = listMenuSections(allServices);
	const services = [
		...sections.flatMap((section) => section.services),
		...sortByName(allServices.filter(({ archived }) => archived)),
	];
	const findSectionTitle = (service: Service): string => {
		const section = sections.find((each) => each.services.includes(service));
		if (!section) return t("business.archived");
		return section === sections[0] && section.kind === "ungrouped"
			? ""
			: getSectionTitle(t, section);
	};
	const openStarterMenu = (): void => navigation.navigate("StarterMenu");
	const openNewEditor = (): void => navigation.navigate("ServiceEditor", {});

	const renderItem = ({
		id,
		name,
		durationMin,
		cleanupMin,
		priceCents,
		color,
		archived,
	}: Service): ReactElement => (
		<RecordCard
			recordId={id}
			title={name}
			figure={format.money(priceCents)}
			lines={[
				`${t("common.minutes", { count: durationMin })} ${cleanupMin ? t("business.plusCleanup", { count: cleanupMin }) : ""}`.trim(),
			]}
			stripe={archived ? colors.cancelled : color}
			tint={archived ? undefined : (color ?? colors.gold)}
			badges={<SyncErrorBadge id={id} />}
			onPress={() => navigation.navigate("ServiceEditor", { id })}
		/>
	);
	const empty = (
		<EmptyState
			icon="sparkles-outline"
			title={t("business.noServices")}
			hint={t("business.noServicesHint")}
		>
			<Button label={t("menu.starter.open")} onPress={openStarterMenu} />
			<Button kind="plain" label={t("business.newService")} onPress={openNewEditor} />
		</EmptyState>
	);

	return (
		<>
			<CardList
				items={services}
				getSectionTitle={findSectionTitle}
				header={
					services.length > 0 && (
						<Button
							kind="plain"
							icon="sparkles-outline"
							label={t("menu.starter.open")}
							onPress={openStarterMenu}
						/>
					)
				}
				renderItem={renderItem}
				empty={empty}
				refreshControl={refreshControl}
			/>
			<AddButton label={t("business.addService")} onPress={openNewEditor} />
		</>
	);
}
