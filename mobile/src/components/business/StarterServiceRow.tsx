import { findServiceByName } from "@halfmoon/domain/services/planStarterMenu";
import type { StarterService } from "@halfmoon/domain/services/starterMenus";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useText } from "../../context/LocaleContext";
import { useBook } from "../../features/book/useBook";
import type { StarterMenuEditor } from "../../features/business/useStarterMenu";
import { space } from "../../theme/tokens";
import { FormText } from "../ui/FormText";
import { Icon } from "../ui/Icon";
import { layout } from "../ui/layout";
import { Hint, Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

const ICON_SIZE = 24;

interface StarterServiceRowProps {
	editor: StarterMenuEditor;
	service: StarterService;
}

export function StarterServiceRow({ editor, service }: StarterServiceRowProps): ReactNode {
	const t = useText();
	const book = useBook();
	const { form } = editor;
	const { key, durationMin } = service;
	const name = t(`menu.starter.services.${key}`);
	const isSelected = editor.selectedServices.includes(service);
	const existingService = findServiceByName(book, name);

	if (existingService) {
		return (
			<View style={[layout.row, styles.row]}>
				<Icon name="checkmark" tone="muted" size={ICON_SIZE} />
				<View style={layout.fill}>
					<Text variant="subheading" tone="muted">
						{name}
					</Text>
					<Hint>
						{t(existingService.archived ? "business.archived" : "menu.starter.alreadyAdded")}
					</Hint>
				</View>
			</View>
		);
	}
	return (
		<View>
			<Touchable
				role="checkbox"
				aria-label={name}
				aria-checked={isSelected}
				onPress={() => editor.toggleService(key)}
				style={[layout.row, styles.row]}
			>
				<Icon
					name={isSelected ? "checkmark-circle" : "ellipse-outline"}
					tone={isSelected ? "goldText" : "outline"}
					size={ICON_SIZE}
				/>
				<Text variant="subheading" style={layout.fill}>
					{name}
				</Text>
				{!isSelected && <Hint>{t("common.minutes", { count: durationMin })}</Hint>}
			</Touchable>
			{isSelected && (
				<View style={[layout.columns, styles.fields]}>
					<FormText
						form={form}
						name={`${key}.durationMin`}
						kind="whole"
						label={t("menu.starter.minutes")}
						accessibilityLabel={t("booking.minutesOf", { name })}
						style={layout.fill}
					/>
					<FormText
						form={form}
						name={`${key}.priceCents`}
						kind="decimal"
						autoFocus={editor.focusedKey === key}
						label={t("business.price")}
						accessibilityLabel={t("menu.starter.priceOf", { name })}
						style={layout.fill}
					/>
				</View>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { gap: space.gutter, minHeight: 48, paddingVertical: 6 },
	fields: { paddingLeft: ICON_SIZE + space.gutter, paddingBottom: space.gutter },
});
