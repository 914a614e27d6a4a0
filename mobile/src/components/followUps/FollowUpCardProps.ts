import type { FollowUp } from "@halfmoon/domain/followUps/followUps";

/** Props of the card for one kind of follow-up. */
export interface FollowUpCardProps<RecordType extends FollowUp["kind"]> {
	item: Extract<FollowUp, { kind: RecordType }>;
}
