import { accounts } from "./001-accounts";
import { book } from "./002-book";
import { restoreGaps } from "./003-restore-gaps";
import { fieldMerge } from "./004-field-merge";
import { seriesPatterns } from "./005-series-patterns";
import { storageUsage } from "./006-storage-usage";
import { payments } from "./007-payments";
import { expenseParts } from "./008-expense-parts";
import { team } from "./009-team";
import { messages } from "./010-messages";
import { waitlist } from "./011-waitlist";
import { timeOffAgreements } from "./012-time-off-agreements";
import { importBatches } from "./013-import-batches";
import { serviceGroups } from "./014-service-groups";
import { clientMerges } from "./015-client-merges";
import { openingBalances } from "./016-opening-balances";
import { tipMembers } from "./017-tip-members";
import type { Migration } from "./migration";

/** In order. A released migration is never edited: add another. */
export const migrations: Migration[] = [
	accounts,
	book,
	restoreGaps,
	fieldMerge,
	seriesPatterns,
	storageUsage,
	payments,
	expenseParts,
	team,
	messages,
	waitlist,
	timeOffAgreements,
	importBatches,
	serviceGroups,
	clientMerges,
	openingBalances,
	tipMembers,
];
