import {
	listEvents,
	readAppointmentFile,
	type AppointmentSource,
} from "@halfmoon/domain/appointmentImport/appointmentFile";
import { needsColumnReview } from "@halfmoon/domain/appointmentImport/appointmentTable";
import type { CalendarSource } from "@halfmoon/domain/appointmentImport/calendarEvents";
import {
	getNameAnswer,
	INITIAL_ANSWERS,
	type ImportAnswers,
} from "@halfmoon/domain/appointmentImport/eventOutcomes";
import type { EventList } from "@halfmoon/domain/appointmentImport/events";
import type { NameAnswer, NameMatch } from "@halfmoon/domain/appointmentImport/nameMatches";
import {
	prepareAppointmentImport,
	type ImportDetails,
} from "@halfmoon/domain/appointmentImport/plan";
import {
	previewAppointments,
	type AppointmentPreview,
} from "@halfmoon/domain/appointmentImport/preview";
import type { SheetSource } from "@halfmoon/domain/appointmentImport/sheetEvents";
import {
	countImportedAppointments,
	prepareImportUndo,
} from "@halfmoon/domain/appointmentImport/undo";
import type { Book } from "@halfmoon/domain/book/book";
import type { Change } from "@halfmoon/domain/book/changes";
import { toLocalDate } from "@halfmoon/domain/calendar/days";
import { useState } from "react";
import { useAppStore } from "../../context/AppStoreContext";
import { useLocale } from "../../context/LocaleContext";
import { usePrompts } from "../../context/PromptContext";
import { newId } from "../../services/ids";
import { useBook } from "../book/useBook";
import { useSingleFlight } from "../editing/useSingleFlight";
import { formatCount } from "../transfer/formatCount";
import { useImportSteps } from "../transfer/useImportSteps";
import type { ProgressStore } from "../transfer/useTaskRunner";

export interface PreviewState {
	source: AppointmentSource;
	eventList: EventList;
	preview: AppointmentPreview;
}

type QuestionStep =
	| { name: "columns"; source: SheetSource }
	| { name: "zone"; source: CalendarSource; zoneId: string }
	| { name: "name"; match: NameMatch };

type ImportStep = (
	| { name: "source" }
	| QuestionStep
	| ({ name: "preview" } & PreviewState)
	| { name: "saving" }
	| { name: "done"; details: ImportDetails; addedCount: number }
) & { previousStep?: ImportStep };

const SOURCE_STEP: ImportStep = { name: "source" };

export interface AppointmentImportFlow {
	step: ImportStep;
	progressStore: ProgressStore;
	/** Kept while the user changes the columns, date order or time zones of one file. */
	answers: ImportAnswers;
	openFile(): Promise<void>;
	openStep(step: QuestionStep): void;
	previewSource(source: AppointmentSource): Promise<void>;
	changeAnswers(changed: Partial<ImportAnswers>): Promise<void>;
	answerNames(matches: readonly NameMatch[], answer: NameAnswer): Promise<void>;
	saveImport(): Promise<void>;
	undoImport(details: ImportDetails): Promise<void>;
}

function countAppointments(changes: readonly Change[]): number {
	return changes.filter(({ kind }) => kind === "appointments").length;
}

/** The state machine of the screen. Only `saveImport` and `undoImport` change the book. */
export function useAppointmentImport(): AppointmentImportFlow {
	const locale = useLocale();
	const { t, format } = locale;
	const appStore = useAppStore();
	const renderedBook = useBook();
	const { confirm, showDialog } = usePrompts();
	const runSingleFlight = useSingleFlight();
	const { step, showStep, progressStore, runTask, showFailure, pickFile, commitInBulk } =
		useImportSteps(SOURCE_STEP);
	const [fileName, setFileName] = useState("");
	const [answers, setAnswers] = useState(INITIAL_ANSWERS);

	/** A sync can change the book while a handler awaits a dialog or a task. */
	const getBook = (): Book => appStore.book.getState().book ?? renderedBook;

	async function showPreview(
		source: AppointmentSource,
		eventList: EventList,
		currentAnswers: ImportAnswers,
	): Promise<void> {
		const context = {
			now: new Date().toISOString(),
			newId,
			formatDepositNote: (cents: number) =>
				t("appointmentImport.deposit", { amount: format.money(cents) }),
		};
		const preview = await runTask(
			t("transfer.progress.comparing"),
			previewAppointments(getBook(), context, eventList, currentAnswers),
		);
		if (!preview) return;
		// Set together, so that the answers on screen are always those of the preview that Add saves.
		setAnswers(currentAnswers);
		const previewStep: ImportStep = {
			name: "preview",
			source,
			eventList,
			preview,
			previousStep: SOURCE_STEP,
		};
		// Answering an unmatched name opens the next one, so each costs one tap.
		const match = preview.questions[0]?.match;
		const wasUnanswered = step.name === "name" && !getNameAnswer(answers, step.match);
		const opensNextName = wasUnanswered && match && !getNameAnswer(currentAnswers, match);
		showStep(opensNextName ? { name: "name", match, previousStep: previewStep } : previewStep);
	}

	async function previewSource(
		source: AppointmentSource,
		currentAnswers: ImportAnswers,
	): Promise<void> {
		const eventList = await runTask(
			t("transfer.progress.reading"),
			listEvents(source, toLocalDate(new Date()), format.numberStyle),
		);
		if (eventList) await showPreview(source, eventList, currentAnswers);
	}

	async function openFile(): Promise<void> {
		const file = await pickFile(readAppointmentFile);
		if (!file) return;
		setFileName(file.fileName);
		setAnswers(INITIAL_ANSWERS);
		const source = file.contents;
		if ("table" in source && needsColumnReview(source.table))
			showStep({ name: "columns", source, previousStep: SOURCE_STEP });
		else await previewSource(source, INITIAL_ANSWERS);
	}

	async function changeAnswers(changed: Partial<ImportAnswers>): Promise<void> {
		const previewStep = step.name === "preview" ? step : step.previousStep;
		if (previewStep?.name !== "preview") return;
		await showPreview(previewStep.source, previewStep.eventList, { ...answers, ...changed });
	}

	function answerNames(matches: readonly NameMatch[], answer: NameAnswer): Promise<void> {
		const names = new Map(answers.names);
		for (const { key } of matches) names.set(key, answer);
		return changeAnswers({ names });
	}

	async function saveImport(): Promise<void> {
		if (step.name !== "preview") return;
		showStep({ name: "saving" });
		const details = { importId: newId(), fileName };
		const planner = await runTask(
			t("appointmentImport.preparing"),
			prepareAppointmentImport(getBook(), step.preview, details),
		);
		const outcome = planner && (await commitInBulk(t("appointmentImport.saving"), planner));
		if (outcome?.ok)
			return showStep({ name: "done", details, addedCount: countAppointments(outcome.undo) });
		showStep(step);
		if (!outcome) return;
		await showFailure(t("appointmentImport.previewOutdated"));
		await showPreview(step.source, step.eventList, answers);
	}

	async function undoImport(details: ImportDetails): Promise<void> {
		const isConfirmed = await confirm({
			title: t("appointmentImport.undoQuestion", { fileName: details.fileName }),
			message: t("appointmentImport.undoHint"),
			label: t("appointmentImport.undo"),
			destructive: true,
		});
		if (!isConfirmed) return;
		const planner = await runTask(
			t("transfer.progress.comparing"),
			prepareImportUndo(getBook(), details.importId),
		);
		const importedCount = countImportedAppointments(getBook(), details.importId);
		const outcome = planner && (await commitInBulk(t("appointmentImport.undoing"), planner));
		if (!outcome?.ok) return;

		showStep(SOURCE_STEP);
		const removedCount = countAppointments(outcome.undo);
		const keptCount = importedCount - removedCount;
		const lines = [
			formatCount(locale, "appointmentImport.removed", removedCount),
			keptCount > 0 && formatCount(locale, "appointmentImport.kept", keptCount),
		];
		await showDialog({
			title: t("appointmentImport.undone"),
			message: lines.filter(Boolean).join(" "),
		});
	}

	return {
		step,
		progressStore,
		answers,
		openFile: () => runSingleFlight(openFile),
		openStep: (nextStep) => showStep({ ...nextStep, previousStep: step }),
		previewSource: (source) => previewSource(source, answers),
		changeAnswers,
		answerNames,
		saveImport: () => runSingleFlight(saveImport),
		undoImport: (details) => runSingleFlight(() => undoImport(details)),
	};
}
