import { Fragment, useMemo, useState, type ReactNode } from "react";
import { useText } from "../../context/LocaleContext";
import {
	PromptContext,
	type Choice,
	type NoticeAction,
	type Prompts,
	type Question,
} from "../../context/PromptContext";
import { Button } from "../ui/Button";
import { DeferredMount } from "../ui/DeferredMount";
import { Dialog } from "../ui/Dialog";
import { Notice } from "../ui/Notice";
import { Text } from "../ui/Text";

interface ChoiceDialogProps<Value> extends Question {
	choices: Choice<Value>[];
	answer(value: Value | null): void;
}

function ChoiceDialog<Value>({
	title,
	message,
	detail,
	dismissLabel,
	choices,
	answer,
}: ChoiceDialogProps<Value>): ReactNode {
	const t = useText();
	const dismiss = (): void => answer(null);
	const actions = (
		<>
			{choices.map(({ value, label, destructive }, index) => (
				<Button
					key={label}
					label={label}
					kind={destructive ? "destructive" : index === 0 ? "primary" : "secondary"}
					onPress={() => answer(value)}
				/>
			))}
			<Button
				kind={choices.length > 0 ? "plain" : "primary"}
				label={dismissLabel ?? t(choices.length > 0 ? "common.cancel" : "common.ok")}
				onPress={dismiss}
			/>
		</>
	);
	return (
		<Dialog title={title} actions={actions} onDismiss={dismiss}>
			{message ? <Text tone="muted">{message}</Text> : null}
			{detail}
		</Dialog>
	);
}

/** Draws the dialogs and notices that `usePrompts` asks for. */
export function PromptHost({ children }: { children: ReactNode }): ReactNode {
	const [dialogs, setDialogs] = useState<{ key: number; content: ReactNode }[]>([]);
	const [notice, setNotice] = useState<{
		key: number;
		message: string;
		actions: NoticeAction[];
	} | null>(null);

	const prompts = useMemo((): Prompts => {
		const counter = { next: 0 };
		const open: Prompts["open"] = (draw) =>
			new Promise((resolve) => {
				const key = counter.next++;
				const content = draw((value) => {
					setDialogs((all) => all.filter((dialog) => dialog.key !== key));
					resolve(value);
				});
				setDialogs((all) => [...all, { key, content }]);
			});
		const choose = <Value,>(
			question: Question & { choices: Choice<Value>[] },
		): Promise<Value | null> =>
			open<Value>((answer) => <ChoiceDialog {...question} answer={answer} />);
		return {
			open,
			choose,
			confirm: async ({ label, destructive, ...question }) =>
				(await choose({ ...question, choices: [{ value: true, label, destructive }] })) ?? false,
			showDialog: async (question) => void (await choose({ ...question, choices: [] })),
			notify: (message, ...actions) => setNotice({ key: counter.next++, message, actions }),
		};
	}, []);

	const [dialog] = dialogs;
	return (
		<PromptContext value={prompts}>
			{children}
			{notice && (
				<DeferredMount key={notice.key}>
					<Notice
						message={notice.message}
						actions={notice.actions}
						onDismiss={() => setNotice((shown) => (shown === notice ? null : shown))}
					/>
				</DeferredMount>
			)}
			{dialog && <Fragment key={dialog.key}>{dialog.content}</Fragment>}
		</PromptContext>
	);
}
