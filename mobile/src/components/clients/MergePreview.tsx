import type { Client } from "@halfmoon/domain/records/client";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useLocale } from "../../context/LocaleContext";
import { type ClientPair, useClientMerge } from "../../features/clients/useClientMerge";
import { useTheme } from "../../theme/theme";
import { space } from "../../theme/tokens";
import { Button } from "../ui/Button";
import { EditorScreen } from "../ui/EditorScreen";
import { Icon } from "../ui/Icon";
import { layout } from "../ui/layout";
import { Panel, SectionTitle } from "../ui/Panel";
import { Hint, Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { AlertBanner } from "./AlertBanner";
import { MergeCandidateCard } from "./MergeCandidateCard";

interface MergePreviewProps {
	pair: ClientPair;
	onChooseAnother(): void;
}

export function MergePreview({ pair, onChooseAnother }: MergePreviewProps): ReactNode {
	const { t, format } = useLocale();
	const { colors } = useTheme();
	const { mergedClient, setKeptId, mergeClients } = useClientMerge(pair);
	const { name, phone, birthday, alert, notes } = mergedClient;

	const renderOption = (client: Client): ReactNode => {
		const isKept = client.id === mergedClient.id;
		const icon = (
			<View style={styles.radio}>
				<Icon
					name={isKept ? "checkmark-circle" : "ellipse-outline"}
					tone={isKept ? "goldText" : "outline"}
					size={24}
				/>
			</View>
		);
		return (
			<Touchable
				key={client.id}
				role="radio"
				aria-label={`${client.name}, ${client.phone ?? t("clients.noPhone")}`}
				aria-checked={isKept}
				onPress={() => setKeptId(client.id)}
			>
				<MergeCandidateCard
					client={client}
					tint={isKept ? colors.gold : undefined}
					trailing={icon}
				/>
			</Touchable>
		);
	};

	return (
		<EditorScreen
			title={t("clientMerge.title")}
			button={{ label: t("clientMerge.merge") }}
			onSave={mergeClients}
		>
			<SectionTitle>{t("clientMerge.keep")}</SectionTitle>
			<View role="radiogroup" aria-label={t("clientMerge.keep")} style={layout.stack}>
				{pair.map(renderOption)}
			</View>
			<Panel title={t("clientMerge.result")}>
				<View>
					<Text variant="title">{name}</Text>
					<Hint>{phone ?? t("clients.noPhone")}</Hint>
					{birthday ? (
						<Hint>{t("clients.birthdayOn", { day: format.birthday(birthday) })}</Hint>
					) : null}
				</View>
				{alert ? <AlertBanner text={alert} /> : null}
				{notes ? <Text>{notes}</Text> : null}
			</Panel>
			<Hint style={layout.centeredText}>{t("clientMerge.resultHint")}</Hint>
			<Button kind="plain" label={t("clientMerge.chooseAnother")} onPress={onChooseAnother} />
		</EditorScreen>
	);
}

const styles = StyleSheet.create({ radio: { paddingRight: space.sm } });
