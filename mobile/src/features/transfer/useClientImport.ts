import { getCurrentYear } from "@halfmoon/domain/calendar/days";
import { readClientFile } from "@halfmoon/domain/import/clientFile";
import { needsColumnReview } from "@halfmoon/domain/import/clientTable";
import { planImport, type RowChoices } from "@halfmoon/domain/import/plan";
import {
	previewImport,
	type FileSource,
	type ImportSource,
	type Preview,
} from "@halfmoon/domain/import/preview";
import { useState } from "react";
import { usePlatform } from "../../context/AppStoreContext";
import { useText } from "../../context/LocaleContext";
import { usePrompts } from "../../context/PromptContext";
import type { PhoneContact, SharedContacts } from "../../services/platform";
import { useBookPart } from "../book/useBook";
import { useSingleFlight } from "../editing/useSingleFlight";
import { useImportSteps } from "./useImportSteps";
import type { ProgressStore } from "./useTaskRunner";

type ImportStep = (
	| { name: "source" }
	| ({ name: "contacts"; selectedIds: readonly string[] } & SharedContacts)
	| { name: "columns"; source: FileSource }
	| { name: "preview"; source: ImportSource; preview: Preview }
	| { name: "done"; addedCount: number }
) & {
	/** The target of Back. Without one, Back closes the screen. */
	previousStep?: ImportStep;
};

const SOURCE_STEP: ImportStep = { name: "source" };

export interface ImportFlow {
	step: ImportStep;
	progressStore: ProgressStore;
	/** Kept while the user changes the columns or the date order of one file. */
	rowChoices: RowChoices;
	setRowSelected(rowKey: number, isSelected: boolean): void;
	openContacts(): Promise<void>;
	shareMoreContacts(): Promise<void>;
	openFile(): Promise<void>;
	previewContacts(selectedContacts: readonly PhoneContact[]): Promise<void>;
	previewFile(source: FileSource): Promise<void>;
	editColumns(source: FileSource): void;
	saveClients(preview: Preview): Promise<void>;
}

/** The state machine of the import screen. Only `saveClients` changes the book, in one commit. */
export function useClientImport(): ImportFlow {
	const t = useText();
	const clients = useBookPart("clients");
	const { addressBook } = usePlatform();
	const { confirm } = usePrompts();
	const runSingleFlight = useSingleFlight();
	const { step, showStep, progressStore, runTask, showFailure, pickFile, commitInBulk } =
		useImportSteps(SOURCE_STEP);
	const [rowChoices, setRowChoices] = useState<RowChoices>(new Map());

	async function showPreview(source: ImportSource, previousStep: ImportStep): Promise<void> {
		const labels = { phone: t("transfer.headers.phone"), birthday: t("transfer.headers.birthday") };
		const task = previewImport(source, clients, { labels, currentYear: getCurrentYear() });
		const preview = await runTask(t("transfer.progress.comparing"), task);
		if (preview) showStep({ name: "preview", source, preview, previousStep });
	}

	async function offerPermissionSettings(): Promise<void> {
		const isConfirmed = await confirm({
			title: t("transfer.permissionDenied"),
			message: t("transfer.permissionDeniedHint"),
			label: t("transfer.openSettings"),
		});
		if (isConfirmed) await addressBook.openPermissionSettings();
	}

	async function openContacts(): Promise<void> {
		const result = await addressBook
			.read()
			.catch(() => showFailure(t("transfer.contactsUnreadable")));
		if (result === "refused") await offerPermissionSettings();
		else if (result)
			showStep({ name: "contacts", ...result, selectedIds: [], previousStep: SOURCE_STEP });
	}

	/** `ContactsStep` stays mounted, so it keeps its selection and search. */
	async function shareMoreContacts(): Promise<void> {
		await addressBook.requestMoreContacts().then(openContacts, offerPermissionSettings);
	}

	async function previewContacts(contacts: readonly PhoneContact[]): Promise<void> {
		if (step.name !== "contacts") return;
		setRowChoices(new Map());
		await showPreview({ contacts }, { ...step, selectedIds: contacts.map(({ id }) => id) });
	}

	async function openFile(): Promise<void> {
		const table = (await pickFile(readClientFile))?.contents;
		if (!table) return;
		setRowChoices(new Map());
		const source: FileSource = { table, dateOrder: null };
		if (needsColumnReview(table)) showStep({ name: "columns", source, previousStep: SOURCE_STEP });
		else await showPreview(source, SOURCE_STEP);
	}

	async function saveClients(preview: Preview): Promise<void> {
		const outcome = await commitInBulk(t("transfer.progress.saving"), (book, context) =>
			planImport(book, context, preview, rowChoices),
		);
		if (outcome?.ok) showStep({ name: "done", addedCount: outcome.undo.length });
	}

	return {
		step,
		progressStore,
		rowChoices,
		setRowSelected: (rowKey, isSelected) =>
			setRowChoices((choices) => new Map(choices).set(rowKey, isSelected)),
		openContacts: () => runSingleFlight(openContacts),
		shareMoreContacts: () => runSingleFlight(shareMoreContacts),
		openFile: () => runSingleFlight(openFile),
		previewContacts,
		previewFile: (source) => showPreview(source, SOURCE_STEP),
		editColumns: (source) => showStep({ name: "columns", source, previousStep: step }),
		saveClients: (preview) => runSingleFlight(() => saveClients(preview)),
	};
}
