import { shiftMonth } from "@halfmoon/domain/calendar/days";
import { splitBirthday, type BirthdayParts } from "@halfmoon/domain/clients/clients";
import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { useLocale } from "../../context/LocaleContext";
import type { ClientEditor } from "../../features/clients/useClientEditor";
import { ChipChoice } from "../ui/Chip";
import { FormProblem } from "../ui/FormText";
import { layout } from "../ui/layout";
import { Panel } from "../ui/Panel";
import { SwitchRow } from "../ui/Rows";
import { TextField } from "../ui/TextField";

export function BirthdayPanel({
	editor: { form, set, originalRecord },
}: {
	editor: ClientEditor;
}): ReactNode {
	const { t, format } = useLocale();
	const birthday = useWatch({ control: form.control, name: "birthday" });
	const [hasBirthday, setHasBirthday] = useState(Boolean(originalRecord?.birthday));
	const updateBirthday = (part: Partial<BirthdayParts>): void =>
		set("birthday", { ...birthday, ...part });
	const toggleBirthday = (isEnabled: boolean): void => {
		setHasBirthday(isEnabled);
		if (!isEnabled) updateBirthday(splitBirthday(null));
	};
	const monthOptions = Array.from({ length: 12 }, (_, index) => {
		const month = shiftMonth("2000-01", index);
		return {
			value: index + 1,
			label: format.monthName(month, "short"),
			accessibilityLabel: format.monthName(month, "long"),
		};
	});

	return (
		<Panel>
			<SwitchRow
				icon="gift-outline"
				label={t("clients.birthday")}
				value={hasBirthday}
				onChange={toggleBirthday}
			/>
			<FormProblem form={form} name="birthday" />
			{hasBirthday && (
				<>
					<View style={layout.columns}>
						<TextField
							kind="whole"
							label={t("clients.birthDay")}
							value={birthday.day}
							onChangeText={(day) => updateBirthday({ day })}
							style={layout.fill}
						/>
						<TextField
							kind="whole"
							label={t("clients.birthYear")}
							value={birthday.year}
							onChangeText={(year) => updateBirthday({ year })}
							style={styles.year}
						/>
					</View>
					<ChipChoice
						label={t("clients.birthMonth")}
						options={monthOptions}
						columnCount={4}
						value={birthday.month}
						onChange={(month) => updateBirthday({ month })}
					/>
				</>
			)}
		</Panel>
	);
}

const styles = StyleSheet.create({ year: { flex: 2 } });
