import type { ReactNode } from "react";
import { useText } from "../../context/LocaleContext";
import type { ImportFlow } from "../../features/transfer/useClientImport";
import { Button } from "../ui/Button";
import { Panel } from "../ui/Panel";
import { Scroll } from "../ui/Screen";
import { Hint, Text } from "../ui/Text";
import { TaskFooter } from "./Footer";

export function SourceStep({ flow }: { flow: ImportFlow }): ReactNode {
	const t = useText();
	return (
		<>
			<Scroll>
				<Panel>
					<Text variant="heading">{t("transfer.intro")}</Text>
					<Hint>{t("transfer.introHint")}</Hint>
				</Panel>
				<Panel title={t("transfer.fromContacts")}>
					<Hint>{t("transfer.fromContactsHint")}</Hint>
					<Button
						kind="primary"
						icon="person-add-outline"
						label={t("transfer.chooseContacts")}
						onPress={flow.openContacts}
					/>
				</Panel>
				<Panel title={t("transfer.fromFile")}>
					<Hint>{t("transfer.fromFileHint")}</Hint>
					<Button
						icon="document-text-outline"
						label={t("transfer.chooseFile")}
						onPress={flow.openFile}
					/>
				</Panel>
			</Scroll>
			<TaskFooter progressStore={flow.progressStore} />
		</>
	);
}
