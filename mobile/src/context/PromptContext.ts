import type { ReactNode } from "react";
import { requiredContext } from "./requiredContext";

export interface Choice<Value> {
	value: Value;
	label: string;
	destructive?: boolean;
}

export interface Question {
	title: string;
	message?: string;
	detail?: ReactNode;
	dismissLabel?: string;
}

export interface NoticeAction {
	label: string;
	onPress(): void;
}

/** Each dialog resolves once it is answered; dismissing it answers null or false. */
export interface Prompts {
	open<Value>(draw: (answer: (value: Value | null) => void) => ReactNode): Promise<Value | null>;
	choose<Value>(question: Question & { choices: Choice<Value>[] }): Promise<Value | null>;
	confirm(question: Question & Omit<Choice<true>, "value">): Promise<boolean>;
	showDialog(question: Question): Promise<void>;
	/** A passing line at the foot of the screen. */
	notify(message: string, ...actions: NoticeAction[]): void;
}

export const [PromptContext, usePrompts] = requiredContext<Prompts>("Prompts");
