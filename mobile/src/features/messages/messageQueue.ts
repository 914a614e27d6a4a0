import type { Message } from "@halfmoon/domain/messages/message";
import type { Channel } from "@halfmoon/domain/records/clientChannel";
import type { Composer } from "./useComposer";

export interface QueuedMessage extends Message {
	/** Called once the phone reports, or the owner confirms, that the message was sent. */
	onSent?(): Promise<unknown>;
	/** Called by the queue unless the composer is cancelled or fails. It needs no confirmation. */
	onComposed?(): void;
	/** Rebuilds the message from the current book. Returns undefined if it no longer applies. */
	rebuildMessage?(): QueuedMessage | undefined;
}

export interface QueueStep {
	message: Message;
	index: number;
	total: number;
	/** The previous message, if its result is unknown. Sending or skipping this one confirms it. */
	unconfirmed?: Message;
}

export type StepAnswer = Channel | "skip" | "back";

export interface QueueDependencies extends Composer {
	/** `isKnown` is false if `channel` is only the default. */
	getChannel(message: Message): { channel: Channel; isKnown: boolean };
	/** Resolves to null if the owner stops the queue. */
	promptForStep(step: QueueStep): Promise<StepAnswer | null>;
}

interface Attempt {
	message: QueuedMessage;
	channel: Channel;
	index: number;
}

function getCurrentMessage(queued: QueuedMessage): QueuedMessage | undefined {
	return queued.rebuildMessage ? queued.rebuildMessage() : queued;
}

/** Opens the first of `messages` at once, and each later one after a single prompt. */
export async function runMessageQueue(
	messages: readonly QueuedMessage[],
	{ compose, confirmSent, rememberChannel, getChannel, promptForStep }: QueueDependencies,
): Promise<void> {
	const recordSent = async ({ message, channel }: Attempt): Promise<void> => {
		await message.onSent?.();
		await rememberChannel(message, channel);
	};
	const total = messages.length;
	let index = 0;
	let hasComposed = false;
	let unconfirmed: Attempt | undefined;

	for (let queued = messages[0]; queued; queued = messages[index]) {
		const preview = getCurrentMessage(queued);
		if (!preview) {
			index++;
			continue;
		}

		const preferred = getChannel(preview);
		const answer = hasComposed
			? await promptForStep({ message: preview, index, total, unconfirmed: unconfirmed?.message })
			: preferred.channel;
		if (!answer) break;
		const previous: Attempt | undefined = unconfirmed;
		unconfirmed = undefined;
		if (answer === "back") {
			index = previous?.index ?? index;
			continue;
		}
		if (previous) await recordSent(previous);

		// A sync may have arrived while the prompt was open.
		const message = getCurrentMessage(queued);
		if (answer === "skip" || !message) {
			index++;
			continue;
		}

		const attempt = { message, channel: answer, index };
		const result = await compose(message, answer);
		hasComposed = true;
		if (result === "sent") await recordSent(attempt);
		if (result === "unknown") {
			unconfirmed = attempt;
			// A last message without `onSent` is never confirmed, so a change of channel is stored now.
			if (answer !== preferred.channel) await rememberChannel(message, answer);
		}
		if (result === "sent" || result === "unknown") {
			message.onComposed?.();
			index++;
		}
		// Otherwise the prompt follows a cancellation, to offer the other channel or the next message.
		if (result === "cancelled" && total === 1 && preferred.isKnown) break;
	}

	if (unconfirmed?.message.onSent && (await confirmSent())) await recordSent(unconfirmed);
}
