import { listImports } from "@halfmoon/domain/appointmentImport/undo";
import type { ReactNode } from "react";
import { useLocale } from "../../context/LocaleContext";
import type { AppointmentImportFlow } from "../../features/appointmentImport/useAppointmentImport";
import { useBook } from "../../features/book/useBook";
import { TaskFooter } from "../transfer/Footer";
import { Button } from "../ui/Button";
import { Panel } from "../ui/Panel";
import { ListRow, RowGroup } from "../ui/Rows";
import { Scroll } from "../ui/Screen";
import { Hint, Text } from "../ui/Text";

export function FileStep({ flow }: { flow: AppointmentImportFlow }): ReactNode {
	const { t, format } = useLocale();
	const imports = listImports(useBook());
	return (
		<>
			<Scroll>
				<Panel>
					<Text variant="heading">{t("appointmentImport.intro")}</Text>
					<Hint>{t("appointmentImport.introHint")}</Hint>
				</Panel>
				<Panel title={t("transfer.fromFile")}>
					<Hint>{t("appointmentImport.fileHint")}</Hint>
					<Button
						kind="primary"
						icon="document-text-outline"
						label={t("transfer.chooseFile")}
						onPress={flow.openFile}
					/>
				</Panel>
				{imports.length > 0 && (
					<Panel title={t("appointmentImport.earlierImports")}>
						<RowGroup>
							{imports.map(({ importId, fileName, createdAt }) => (
								<ListRow
									key={importId}
									label={fileName}
									detail={format.dayAndTime(createdAt)}
									trailing={
										<Button
											kind="plainDestructive"
											label={t("common.undo")}
											accessibilityLabel={`${t("common.undo")}: ${fileName}`}
											onPress={() => flow.undoImport({ importId, fileName })}
										/>
									}
								/>
							))}
						</RowGroup>
					</Panel>
				)}
			</Scroll>
			<TaskFooter progressStore={flow.progressStore} />
		</>
	);
}
