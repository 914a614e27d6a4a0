export const limits = {
	nameLength: 80,
	notesLength: 5_000,
	unitLength: 20,
	templateLength: 1_000,
	servicesPerAppointment: 20,
	suppliesPerService: 20,
	minDurationMin: 5,
	maxDurationMin: 600,
	maxCleanupMin: 120,
	maxPriceCents: 100_000_000,
	maxQuantity: 1_000_000_000,
} as const;
