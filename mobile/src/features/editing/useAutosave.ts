import type { Planner } from "@halfmoon/domain/book/changes";
import type { FieldErrors, ProblemKey } from "@halfmoon/domain/records/problems";
import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { AppState } from "react-native";
import { createStore, useStore } from "zustand";
import { useText } from "../../context/LocaleContext";
import { createMutex } from "../../services/mutex";
import { useCommit } from "./useCommit";
import { useConfirmDiscard } from "./useConfirmDiscard";

const AUTOSAVE_DEBOUNCE_MS = 500;

interface TextEdit {
	text: string;
	planner: Planner<FieldErrors>;
	status: "pending" | "saved" | "failed";
	problem?: ProblemKey;
}

type TextEdits = Record<string, TextEdit | undefined>;

/** Props for a `TextField`. */
export interface FieldBinding {
	value: string;
	error: string | undefined;
	onChangeText(text: string): void;
	onBlur(): void;
}

export interface Autosave {
	/** The field shows `storedText` unless it is being edited. `createPlanner` saves its text. */
	bindField(
		name: string,
		storedText: string,
		createPlanner: (text: string) => Planner<FieldErrors>,
	): FieldBinding;
	/** Forgets the text of fields that are being hidden or overwritten. */
	resetFields(names: readonly string[]): void;
	/** Saves all pending text now. Resolves to true if none is left unsaved. */
	flushEdits(): Promise<boolean>;
	/** As `flushEdits`, but also resolves to true if the user discards what could not be saved. */
	flushOrDiscard(): Promise<boolean>;
}

function listFields(edits: TextEdits, status: TextEdit["status"]): string[] {
	return Object.keys(edits).filter((name) => edits[name]?.status === status);
}

/** Failed fields come last, since saving another field can make them valid. */
function listUnsavedFields(edits: TextEdits): string[] {
	return [...listFields(edits, "pending"), ...listFields(edits, "failed")];
}

/**
 * Saves text fields after a pause in typing, and at once on blur, on unmount, before the screen is
 * removed and when the app leaves the foreground.
 */
export function useAutosave(): Autosave {
	const t = useText();
	const navigation = useNavigation();
	const commit = useCommit();
	const confirmDiscard = useConfirmDiscard();
	// A store, because a save that is in flight must read the text typed since it started.
	const [store] = useState(() => createStore<TextEdits>(() => ({})));
	const [runExclusive] = useState(() => createMutex());
	const edits = useStore(store);

	const saveField = async (name: string): Promise<void> => {
		const edit = store.getState()[name];
		if (!edit) return;
		const outcome = await commit(edit.planner);
		if (store.getState()[name] !== edit) return;
		const problem = outcome?.ok === false ? Object.values(outcome.error)[0] : undefined;
		store.setState({ [name]: { ...edit, status: outcome?.ok ? "saved" : "failed", problem } });
	};

	const flushEdits = (): Promise<boolean> =>
		runExclusive(async () => {
			for (const name of listUnsavedFields(store.getState())) await saveField(name);
			return listUnsavedFields(store.getState()).length === 0;
		});

	const resetFields = (names: readonly string[]): void =>
		store.setState(Object.fromEntries(names.map((name) => [name, undefined])));

	const flushOrDiscard = async (): Promise<boolean> => {
		const canContinue = (await flushEdits()) || (await confirmDiscard());
		if (canContinue) resetFields(Object.keys(store.getState()));
		return canContinue;
	};

	const flushPendingEdits = useEffectEvent(() => {
		if (listFields(store.getState(), "pending").length > 0) void flushEdits();
	});

	useEffect(() => {
		const timer = setTimeout(flushPendingEdits, AUTOSAVE_DEBOUNCE_MS);
		return () => clearTimeout(timer);
	}, [edits]);

	useEffect(() => {
		const subscription = AppState.addEventListener("change", flushPendingEdits);
		return () => {
			subscription.remove();
			flushPendingEdits();
		};
	}, []);

	usePreventRemove(listUnsavedFields(edits).length > 0, async ({ data }) => {
		if (await flushOrDiscard()) navigation.dispatch(data.action);
	});

	return {
		resetFields,
		flushEdits,
		flushOrDiscard,
		bindField: (name, storedText, createPlanner) => ({
			value: edits[name]?.text ?? storedText,
			error: edits[name]?.problem && t(`problems.${edits[name].problem}`),
			onChangeText: (text) =>
				store.setState({ [name]: { text, planner: createPlanner(text), status: "pending" } }),
			onBlur: async () => {
				await flushEdits();
				if (store.getState()[name]?.status === "saved") resetFields([name]);
			},
		}),
	};
}
