import { parseMinutes, parseMoney } from "@halfmoon/domain/money/typedNumbers";
import { planStarterMenu, type StarterChoice } from "@halfmoon/domain/services/planStarterMenu";
import {
	type StarterKey,
	type StarterService,
	starterServices,
	type Trade,
} from "@halfmoon/domain/services/starterMenus";
import { useState } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";
import { useLocale } from "../../context/LocaleContext";
import { usePrompts } from "../../context/PromptContext";
import { serviceColors } from "../../theme/tokens";
import { useDraft } from "../editing/useDraft";

type StarterDraft = Record<
	StarterKey,
	{ isSelected: boolean; durationMin: string; priceCents: string }
>;

export interface StarterMenuEditor {
	form: UseFormReturn<StarterDraft>;
	trade: Trade;
	selectTrade(trade: Trade): void;
	/** Of every trade. */
	selectedServices: StarterService[];
	/** The service whose price field takes the focus when it mounts. */
	focusedKey: StarterKey | null;
	toggleService(key: StarterKey): void;
	saveMenu(): void;
}

const INITIAL_DRAFT = Object.fromEntries(
	starterServices.map(({ key, durationMin }) => [
		key,
		{ isSelected: false, durationMin: String(durationMin), priceCents: "" },
	]),
) as StarterDraft;

const SELECTION_FIELDS = starterServices.map(({ key }) => `${key}.isSelected` as const);

export function useStarterMenu(): StarterMenuEditor {
	const { t, format } = useLocale();
	const { notify } = usePrompts();
	const { form, set, commitPlan, finish } = useDraft(INITIAL_DRAFT);
	const [trade, setTrade] = useState<Trade>("nails");
	const [focusedKey, setFocusedKey] = useState<StarterKey | null>(null);
	const selection = useWatch({ control: form.control, name: SELECTION_FIELDS });
	const selectedServices = starterServices.filter((_service, index) => selection[index]);

	const toChoice = ({ key, group }: StarterService): StarterChoice => ({
		key,
		name: t(`menu.starter.services.${key}`),
		groupName: group === "addOns" ? null : t(`menu.starter.groups.${group}`),
		addOn: group === "addOns",
		durationMin: parseMinutes(form.getValues(key).durationMin),
		priceCents: parseMoney(form.getValues(key).priceCents, format.numberStyle),
	});

	const commitMenu = async (): Promise<boolean> => {
		if (selectedServices.length === 0) {
			notify(t("menu.starter.noneSelected"));
			return false;
		}
		const choices = selectedServices.map(toChoice);
		const isSaved = await commitPlan(
			(book, context) => planStarterMenu(book, context, choices, Object.values(serviceColors)),
			(undoChanges) => notify(t("menu.starter.added", { count: undoChanges.length })),
		);
		const invalidService = selectedServices.find(({ key }) => form.getFieldState(key).invalid);
		if (!isSaved && invalidService) {
			setTrade(invalidService.trade);
			setFocusedKey(invalidService.key);
		}
		return isSaved;
	};

	return {
		form,
		trade,
		selectedServices,
		focusedKey,
		selectTrade(selectedTrade) {
			setTrade(selectedTrade);
			setFocusedKey(null);
		},
		toggleService(key) {
			set(`${key}.isSelected`, !form.getValues(key).isSelected);
			setFocusedKey(key);
		},
		saveMenu: () => void finish(commitMenu),
	};
}
