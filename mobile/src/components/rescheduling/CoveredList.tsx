import { type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";
import { useText } from "../../context/LocaleContext";
import { useBookPart } from "../../features/book/useBook";
import {
	type CoveredItem,
	useCoveredAppointments,
} from "../../features/rescheduling/useCoveredAppointments";
import { useKeepAppointments } from "../../features/rescheduling/useKeepAppointments";
import { Button } from "../ui/Button";
import { CardList } from "../ui/CardList";
import { EmptyState } from "../ui/EmptyState";
import { layout } from "../ui/layout";
import { Panel } from "../ui/Panel";
import { Hint, Text } from "../ui/Text";
import { CoveredCard } from "./CoveredCard";
import { ResolvedCard } from "./ResolvedCard";

/** The appointments that the time off `timeOffId` covers or, without it, that any time off does. */
export function CoveredList({ timeOffId }: { timeOffId?: string }): ReactNode {
	const t = useText();
	const appointments = useBookPart("appointments");
	const items = useCoveredAppointments(timeOffId);
	const keepAppointments = useKeepAppointments();
	const [composedKeys, setComposedKeys] = useState<readonly string[]>([]);
	const pendingIds = items.flatMap(({ pending }) => pending?.id ?? []);
	const count = pendingIds.length;

	/** Changes with whatever the client needs to be told again. */
	const getMessageKey = (id: string): string => {
		const { start, memberId, status } = appointments.get(id) ?? {};
		return [id, start, memberId, status].join();
	};

	const renderItem = ({ original, pending }: CoveredItem): ReactElement => {
		if (pending) return <CoveredCard appointment={pending} />;
		const messageKey = getMessageKey(original.id);
		return (
			<ResolvedCard
				original={original}
				wasComposed={composedKeys.includes(messageKey)}
				onComposed={() => setComposedKeys((keys) => [...keys, messageKey])}
			/>
		);
	};

	const header = items.length > 0 && (
		<Panel>
			<Text variant="heading">
				{count > 0
					? t("rescheduling.covered.remaining", { count })
					: t("rescheduling.covered.done")}
			</Text>
			<Hint>{t(count > 0 ? "rescheduling.covered.hint" : "rescheduling.covered.doneHint")}</Hint>
			{count > 1 && (
				<View style={layout.panelActions}>
					<Button
						kind="plain"
						label={t("rescheduling.covered.keepAll", { count })}
						onPress={() => void keepAppointments(pendingIds)}
					/>
				</View>
			)}
		</Panel>
	);

	return (
		<CardList
			items={items}
			header={header}
			renderItem={renderItem}
			empty={<EmptyState icon="checkmark-done-outline" title={t("rescheduling.covered.done")} />}
		/>
	);
}
