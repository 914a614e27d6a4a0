import type { Client } from "@halfmoon/domain/records/client";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useLocale } from "../../context/LocaleContext";
import { useBookNavigation } from "../../navigation/routes";
import { space } from "../../theme/tokens";
import { MessageButton } from "../messages/MessageButton";
import { Button } from "../ui/Button";
import { Initials } from "../ui/Initials";
import { layout } from "../ui/layout";
import { Panel } from "../ui/Panel";
import { Hint, Text } from "../ui/Text";
import { AlertBanner } from "./AlertBanner";
import { CallButton } from "./CallButton";

export const ClientProfile = memo(function ClientProfile({
	client,
}: {
	client: Client;
}): ReactNode {
	const { t, format } = useLocale();
	const navigation = useBookNavigation();
	const { id, name, phone, alert, notes, birthday } = client;
	return (
		<Panel style={styles.panel}>
			<View style={[layout.row, styles.panel]}>
				<Initials large name={name} />
				<View style={layout.fill}>
					<Text variant="title" role="heading">
						{name}
					</Text>
					<Hint selectable>{phone ?? t("clients.noPhone")}</Hint>
					{birthday ? (
						<Hint>{t("clients.birthdayOn", { day: format.birthday(birthday) })}</Hint>
					) : null}
				</View>
			</View>
			{alert ? <AlertBanner text={alert} /> : null}
			{notes ? <Text selectable>{notes}</Text> : null}
			<View style={layout.row}>
				<Button
					kind="primary"
					label={t("clients.book")}
					onPress={() => navigation.navigate("AppointmentEditor", { clientId: id })}
					style={layout.fill}
				/>
				{phone ? <CallButton phone={phone} /> : null}
				<MessageButton client={client} />
			</View>
		</Panel>
	);
});

const styles = StyleSheet.create({ panel: { gap: space.gutter } });
