import type { Service } from "@halfmoon/domain/records/service";
import { sortedByName } from "@halfmoon/domain/text/order";
import type { ReactElement, ReactNode } from "react";
import { useLocale } from "../../context/LocaleContext";
import { useBook } from "../../features/book/useBook";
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
	const services = sortedByName(useBook().services.all()).sort(
		(a, b) => Number(a.archived) - Number(b.archived),
	);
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
			<Button label={t("business.newService")} onPress={openNewEditor} />
		</EmptyState>
	);

	return (
		<>
			<CardList
				items={services}
				getSectionTitle={({ archived }) => (archived ? t("business.archived") : "")}
				renderItem={renderItem}
				empty={empty}
				refreshControl={refreshControl}
			/>
			<AddButton label={t("business.addService")} onPress={openNewEditor} />
		</>
	);
}
