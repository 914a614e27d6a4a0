import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { useText } from "../../context/LocaleContext";
import { usePreferences } from "../../features/account/usePreferences";
import { useBookPart } from "../../features/book/useBook";
import { useBookNavigation } from "../../navigation/routes";
import { Button } from "../ui/Button";
import { layout } from "../ui/layout";
import { Panel } from "../ui/Panel";
import { Hint, Text } from "../ui/Text";

/** Shown after sign-up until it is accepted or dismissed. */
export const FirstServicePrompt = memo(function FirstServicePrompt(): ReactNode {
	const t = useText();
	const navigation = useBookNavigation();
	const services = useBookPart("services");
	const [{ promptFirstService }, setPreferences] = usePreferences();
	if (!promptFirstService || services.size > 0) return null;

	const dismissPrompt = (): void => setPreferences({ promptFirstService: false });
	const openServiceEditor = (): void => {
		dismissPrompt();
		navigation.navigate("ServiceEditor", {});
	};
	const openStarterMenu = (): void => {
		dismissPrompt();
		navigation.navigate("StarterMenu");
	};
	return (
		<Panel>
			<Text variant="heading">{t("agenda.firstServiceTitle")}</Text>
			<Hint>{t("agenda.firstServiceHint")}</Hint>
			<View style={layout.wrap}>
				<Button kind="primary" label={t("menu.starter.open")} onPress={openStarterMenu} />
				<Button label={t("business.addService")} onPress={openServiceEditor} />
				<Button kind="plain" label={t("agenda.notNow")} onPress={dismissPrompt} />
			</View>
		</Panel>
	);
});
