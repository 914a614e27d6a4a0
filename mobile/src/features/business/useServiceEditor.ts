import type { Fields } from "@halfmoon/domain/book/edit";
import { parseMinutes, parseMoney, parseQuantity } from "@halfmoon/domain/money/typedNumbers";
import {
	isServiceInUse,
	pickLeastUsedColor,
	planRepricing,
	planServiceDeletion,
} from "@halfmoon/domain/services/services";
import { useAppStore } from "../../context/AppStoreContext";
import { useLocale } from "../../context/LocaleContext";
import { usePrompts } from "../../context/PromptContext";
import { serviceColors } from "../../theme/tokens";
import { useBookPart, useBookIsWhole } from "../book/useBook";
import { useCommit } from "../editing/useCommit";
import { useRecordEditor, type RecordEditor } from "../editing/useRecordEditor";

export interface ServiceDraft {
	name: string;
	durationMin: string;
	priceCents: string;
	cleanupMin: string;
	color: string | null;
	groupName: string;
	addOn: boolean;
	supplyUse: { supplyId: string; quantity: string }[];
}

export interface ServiceEditor extends RecordEditor<"services", ServiceDraft> {
	toggleArchived(): void;
	/** Undefined for a service that is new or in use. */
	deleteUnusedService?(): void;
}

export function useServiceEditor(id: string | undefined): ServiceEditor {
	const { t, format } = useLocale();
	const { confirm } = usePrompts();
	const appStore = useAppStore();
	const commit = useCommit();
	const services = useBookPart("services");
	const supplies = useBookPart("supplies");
	const appointments = useBookPart("appointments");
	const isFullyLoaded = useBookIsWhole();

	const editor = useRecordEditor<"services", ServiceDraft>({
		kind: "services",
		id,
		toDraft: (service) => ({
			name: service?.name ?? "",
			durationMin: String(service?.durationMin ?? ""),
			priceCents: format.moneyInput(service?.priceCents ?? null),
			cleanupMin: String(service?.cleanupMin ?? ""),
			groupName: service?.groupName ?? "",
			addOn: service?.addOn ?? false,
			color: service
				? service.color
				: pickLeastUsedColor(services.all(), Object.values(serviceColors)),
			supplyUse: (service?.supplyUse ?? [])
				.filter(({ supplyId }) => supplies.get(supplyId))
				.map((usage) => ({ ...usage, quantity: format.numberInput(usage.quantity) })),
		}),
		toFields: (draft) => ({
			...draft,
			groupName: draft.addOn ? null : draft.groupName,
			durationMin: parseMinutes(draft.durationMin),
			priceCents: parseMoney(draft.priceCents, format.numberStyle),
			cleanupMin: parseMinutes(draft.cleanupMin),
			supplyUse: draft.supplyUse.map((usage) => ({
				...usage,
				quantity: parseQuantity(usage.quantity, format.numberStyle),
			})),
		}),
	});
	const { originalRecord } = editor;

	const promptRepricing = async (): Promise<void> => {
		const { book } = appStore.book.getState();
		if (!book || book.services.get(editor.id)?.priceCents === originalRecord?.priceCents) return;
		const count = planRepricing(book, editor.id, new Date().toISOString()).length;
		const question = {
			title: t("business.repriceTitle", { count }),
			message: t("business.repriceHint"),
			label: t("business.reprice"),
			dismissLabel: t("business.keepPrices"),
		};
		if (count > 0 && (await confirm(question)))
			await commit((currentBook, { now }) => planRepricing(currentBook, editor.id, now));
	};

	const saveWithFields = (extraFields: Fields<"services">): Promise<void> =>
		editor.finish(async () => {
			const saved = await editor.commitDraft(extraFields);
			if (saved) await promptRepricing();
			return saved;
		});

	const isUnused =
		originalRecord && isFullyLoaded && !isServiceInUse(appointments, originalRecord.id);
	return {
		...editor,
		save: () => saveWithFields({}),
		toggleArchived: () => void saveWithFields({ archived: !originalRecord?.archived }),
		deleteUnusedService: isUnused
			? () => void editor.confirmDelete(originalRecord.name, { planDelete: planServiceDeletion })
			: undefined,
	};
}
