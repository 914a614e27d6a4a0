import type { ConflictChoice } from "@halfmoon/domain/conflicts/choices";
import type { ConflictGroup } from "@halfmoon/domain/conflicts/conflictGroups";
import { Fragment, type ReactNode } from "react";
import { View } from "react-native";
import { useText } from "../../context/LocaleContext";
import { useNow } from "../../features/book/useNow";
import type { ComparisonRow, DetailRow } from "../../features/sync/conflictRows";
import { describeConflict } from "../../features/sync/describeConflict";
import { useDisplayContext } from "../../features/sync/useDisplayContext";
import { useResolveConflict } from "../../features/sync/useResolveConflict";
import { themedStyles } from "../../theme/theme";
import { space } from "../../theme/tokens";
import { Button } from "../ui/Button";
import { layout } from "../ui/layout";
import { Hint, Text } from "../ui/Text";
import { ReviewPanel } from "./ReviewPanel";

/** The choices that lose nothing, which take a whole line above the others. */
const losslessChoices: ConflictChoice[] = ["keepBoth", "bookOtherTime"];

function LabeledValue({ label, value }: DetailRow): ReactNode {
	return (
		<>
			<Hint>{label}</Hint>
			<Text selectable>{value}</Text>
		</>
	);
}

function Comparison({ label, scope, current, other }: ComparisonRow): ReactNode {
	const t = useText();
	const styles = useStyles();
	return (
		<View role="group" aria-label={label} style={[layout.stack, styles.row]}>
			<View style={layout.spread}>
				<Text variant="eyebrow">{label}</Text>
				{scope ? <Hint>{scope}</Hint> : null}
			</View>
			<View accessible style={[styles.version, styles.currentVersion]}>
				<LabeledValue label={t("conflicts.current")} value={current} />
			</View>
			<View accessible style={styles.version}>
				<LabeledValue label={t("conflicts.other")} value={other} />
			</View>
		</View>
	);
}

export function ConflictCard({ group }: { group: ConflictGroup }): ReactNode {
	const styles = useStyles();
	const resolveConflict = useResolveConflict();
	const { title, sections, choices } = describeConflict(useDisplayContext(), group, useNow());

	return (
		<ReviewPanel
			icon={group.reason === "serverRestore" ? "time-outline" : "git-compare-outline"}
			title={title}
		>
			{sections.map(({ explanation, comparisons, details }) => (
				<Fragment key={explanation}>
					<Hint>{explanation}</Hint>
					{comparisons?.map((row, index) => (
						<Comparison key={index} {...row} />
					))}
					{details?.map((row, index) => (
						<View key={index} accessible style={styles.row}>
							<LabeledValue {...row} />
						</View>
					))}
				</Fragment>
			))}
			<View style={[layout.wrap, styles.choices]}>
				{choices.map(({ choice, label }) => (
					<Button
						key={choice}
						kind={choice === "delete" ? "plainDestructive" : "secondary"}
						label={label}
						onPress={() => resolveConflict(group, choice)}
						style={losslessChoices.includes(choice) ? styles.wholeLine : layout.grow}
					/>
				))}
			</View>
		</ReviewPanel>
	);
}

const useStyles = themedStyles((colors) => ({
	row: { paddingTop: space.sm, borderTopWidth: 1, borderTopColor: colors.divider },
	version: { paddingLeft: space.gutter, borderLeftWidth: 3, borderLeftColor: colors.border },
	currentVersion: { borderLeftColor: colors.gold },
	choices: { paddingTop: space.xs },
	wholeLine: { width: "100%" },
}));
