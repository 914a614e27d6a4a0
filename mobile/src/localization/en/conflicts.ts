export const conflicts = {
	title: "To review",
	banner: { one: "1 edit to review", other: "%{count} edits to review" },
	edited: "Two devices changed this before they could sync.",
	completedHandOver:
		"One device completed this visit and another handed it over. It stays with the person who did it.",
	completedMove:
		"One device completed this visit and another moved it. It keeps the time when it took place.",
	deleted: "One device changed this and another deleted it. It is deleted now.",
	kept: "One device deleted this, but another changed it, so it stays in your book.",
	clientDeleted:
		"One device booked or edited this client and another deleted them. Restoring brings back all of this.",
	clientKept:
		"One device deleted this client, but another booked or edited them, so they stay in your book with their appointments.",
	settled: "Two devices changed this, but the two versions are the same now. Nothing was lost.",
	serverRestoreTitle: "The server was restored from a backup",
	serverRestore:
		"Changes made between %{from} and %{until} come back from any device that still has them. Open Halfmoon on each of your devices, then check what you entered in that time.",
	current: "Current version",
	other: "Other version",
	appointments: "%{count} appointments from %{day}",
	firstStart: "Start of the first one",
	moreNames: "%{names} and %{count} more",
	choices: {
		keepBoth: "Keep both",
		bookOtherTime: "Book the other time too",
		restore: "Restore",
		restoreClient: "Restore client",
		restoreWithAppointments: "Restore client and appointments",
		keepCurrent: "Keep current version",
		leaveDeleted: "Leave deleted",
		keepRecord: "Keep in my book",
		dismiss: "Dismiss",
		useOther: "Use other version",
		handOverVisit: "Hand the completed visit over",
		moveVisit: "Move the completed visit",
		delete: "Delete anyway",
	},
	done: {
		keepBoth: "Both versions kept",
		bookOtherTime: "Other time booked",
		restore: "Restored",
		keepCurrent: "Left as it is",
		useOther: "Other version used",
		delete: "Deleted",
	},
	deleteAppointments: {
		one: "1 appointment is deleted.",
		other: "%{count} appointments are deleted.",
	},
	deleteService: "A service that has appointments is archived instead.",
	deleteRevenue: "%{amount} leaves your revenue.",
	slotsTaken: {
		one: "1 time has since been booked",
		other: "%{count} times have since been booked",
	},
	slotsTakenHint: {
		one: "That appointment comes back as cancelled, so you can find it a new time. Anything else comes back as it was.",
		other:
			"Those appointments come back as cancelled, so you can find them new times. Anything else comes back as it was.",
	},
	restoreAnyway: "Restore anyway",
	tooLong:
		"The two texts are too long to keep together. Shorten the one in your book, then try again.",
	deletedWhileOpen: "This was deleted on another device",
	restoreHint: "Saving brings it back, with your changes.",
	restoreClientHint:
		"Saving brings this client back, with your changes. Future appointments that were deleted with them need booking again.",
	restoreAndSave: "Restore and save",
	notChanged: "Nothing was changed",
	needsClient:
		"This appointment's client has been deleted. Restore the client first, or book it again.",
};
