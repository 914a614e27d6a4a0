import type { Channel } from "@halfmoon/domain/records/clientChannel";
import type { ReactNode } from "react";
import { useText } from "../../context/LocaleContext";
import { Button } from "../ui/Button";

interface ChannelButtonsProps {
	/** The preferred channel first. */
	channels: readonly Channel[];
	onSelect(channel: Channel): void;
}

export function ChannelButtons({ channels, onSelect }: ChannelButtonsProps): ReactNode {
	const t = useText();
	return channels.map((channel, index) => (
		<Button
			key={channel}
			kind={index === 0 ? "primary" : "secondary"}
			label={t(`messages.channels.${channel}`)}
			onPress={() => onSelect(channel)}
		/>
	));
}
