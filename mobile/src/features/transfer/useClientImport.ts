import "./textDecoderPolyfill";
import { getCurrentYear } from "@halfmoon/domain/calendar/days";
import { ImportFileError } from "@halfmoon/domain/csv/fileError";
import { assertFileSize } from "@halfmoon/domain/csv/readSheet";
import { readClientFile } from "@halfmoon/domain/import/clientFile";
import { needsColumnReview, type ClientTable } from "@halfmoon/domain/import/clientTable";
import { planImport, type RowChoices } from "@halfmoon/domain/import/plan";
import {
	previewImport,
	type FileSource,
	type ImportSource,
	type Preview,
} from "@halfmoon/domain/import/preview";
import { usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";
import { usePlatform } from "../../context/AppStoreContext";
import { useText } from "../../context/LocaleContext";
import { usePrompts } from "../../context/PromptContext";
import { useBookNavigation } from "../../navigation/routes";
import type { PhoneContact, SharedContacts } from "../../services/platform";
import { systemClock, waitForDelay } from "../../services/clock";
import { useBook } from "../book/useBook";
import { useCommit } from "../editing/useCommit";
import { useSingleFlight } from "../editing/useSingleFlight";
import { useTaskRunner, type ProgressStore } from "./useTaskRunner";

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
	const navigation = useBookNavigation();
	const { clients } = useBook();
	const { addressBook, filePicker } = usePlatform();
	const { confirm, showDialog } = usePrompts();
	const commit = useCommit();
	const runSingleFlight = useSingleFlight();
	const { progressStore, runTask, cancelTask } = useTaskRunner();
	const [step, setStep] = useState<ImportStep>(SOURCE_STEP);
	const [rowChoices, setRowChoices] = useState<RowChoices>(new Map());
	const isSaving = useRef(false);

	function showStep(nextStep: ImportStep): void {
		cancelTask();
		setStep(nextStep);
	}

	usePreventRemove(step.previousStep !== undefined, ({ data: { action } }) => {
		// Done dispatches POP_TO_TOP. Any other removal comes from a Back button or gesture.
		if (action.type === "POP_TO_TOP") navigation.dispatch(action);
		else if (step.previousStep && !isSaving.current) showStep(step.previousStep);
	});

	async function showFailure(message: string): Promise<null> {
		await showDialog({ title: t("transfer.notImported"), message });
		return null;
	}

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

	/** Resolves to null if the user cancels or the file is rejected. */
	async function pickClientFile(): Promise<ClientTable | null> {
		try {
			const file = await filePicker.pick();
			if (!file) return null;
			assertFileSize(file.size);
			return await runTask(t("transfer.progress.reading"), readClientFile(await file.readBytes()));
		} catch (error) {
			return showFailure(
				error instanceof ImportFileError
					? t(`transfer.fileErrors.${error.code}`, { rowNumber: error.rowNumber ?? "" })
					: t("transfer.fileErrors.unreadable"),
			);
		}
	}

	async function openFile(): Promise<void> {
		const table = await pickClientFile();
		if (!table) return;
		setRowChoices(new Map());
		const source: FileSource = { table, dateOrder: null };
		if (needsColumnReview(table)) showStep({ name: "columns", source, previousStep: SOURCE_STEP });
		else await showPreview(source, SOURCE_STEP);
	}

	async function saveClients(preview: Preview): Promise<void> {
		const reportProgress = (fraction: number): void =>
			progressStore.setState({ label: t("transfer.progress.saving"), fraction });
		isSaving.current = true;
		reportProgress(0);
		// Lets the progress bar render before the synchronous planning starts.
		await waitForDelay(systemClock, 0);
		const outcome = await commit(
			(book, context) => planImport(book, context, preview, rowChoices),
			{ bulk: true, onProgress: reportProgress },
		).finally(() => {
			isSaving.current = false;
			progressStore.setState(null);
		});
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
