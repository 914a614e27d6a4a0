import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { TaskProgress } from "../../features/transfer/useTaskRunner";
import { space } from "../../theme/tokens";
import { Progress } from "../ui/Figures";
import { Panel } from "../ui/Panel";

interface FooterProps {
	/** Replaces `children` while a task runs. */
	progress?: TaskProgress | null;
	children?: ReactNode;
}

/** A fixed panel below the scrolling content, for the primary action. */
export function Footer({ progress, children }: FooterProps): ReactNode {
	if (!progress && !children) return null;
	return <Panel style={styles.footer}>{progress ? <Progress {...progress} /> : children}</Panel>;
}

const styles = StyleSheet.create({ footer: { marginBottom: space.sm } });
