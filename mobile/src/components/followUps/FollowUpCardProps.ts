import type { FollowUpKind, FollowUpOf } from "@halfmoon/domain/followUps/followUps";

/** Props of the card for one kind of follow-up. */
export interface FollowUpCardProps<Kind extends FollowUpKind> {
	item: FollowUpOf<Kind>;
}
