import { findPartialActions } from "./atomicity";
import { findDivergence } from "./convergence";
import { findUnmergedClients } from "./mergedClients";
import { findNeedlessConflicts } from "./needlessConflicts";
import { findOrphanedAppointments } from "./orphanedAppointments";
import { findLostValues } from "./savedValues";
import { findUnsavedWrites } from "./sentValues";
import { findStockErrors } from "./stock";
import { findTillErrors } from "./till";

/** Each takes the world once every phone is idle, and yields a message for each violation. */
export const invariants = [
	findDivergence,
	findLostValues,
	findUnsavedWrites,
	findPartialActions,
	findOrphanedAppointments,
	findUnmergedClients,
	findStockErrors,
	findTillErrors,
	findNeedlessConflicts,
];
