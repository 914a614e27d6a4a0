// The agenda uses this module, so the schemas are in another, which a launch does not evaluate.

import type * as z from "zod/mini";
import type { teamMemberSchema } from "./teamMemberSchema";

/** The owner's own calendar, in every account. Its record exists only once she edits it. */
export const OWNER_MEMBER_ID = "00000000-0000-5000-8000-000000000001";

export type TeamMember = z.output<typeof teamMemberSchema>;

/** An appointment, a series pattern or a draft. Without `memberId` it is the owner's. */
export interface Assigned {
	memberId?: string | null;
}

export function getMemberId({ memberId }: Assigned): string {
	return memberId ?? OWNER_MEMBER_ID;
}

export function hasSameMember(a: Assigned, b: Assigned): boolean {
	return getMemberId(a) === getMemberId(b);
}
