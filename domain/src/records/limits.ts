export const limits = {
	nameLength: 80,
	notesLength: 5_000,
	omittedDetailsLength: 20_000,
	shortTextLength: 200,
	unitLength: 20,
	templateLength: 1_000,
	servicesPerAppointment: 20,
	suppliesPerService: 20,
	minDurationMin: 5,
	maxDurationMin: 600,
	maxCleanupMin: 120,
	maxRepeatWeeks: 8,
	maxRepeatMonths: 12,
	maxPriceCents: 100_000_000,
	/** For sums that are not the price of a service. Thousands of them still add up exactly. */
	maxAmountCents: 1_000_000_000_000,
	paymentParts: 10,
	timeOffPerAppointment: 50,
	/** The owner counts unless her calendar is hidden. */
	activeMembers: 20,
	servicesPerMember: 1_000,
	/** An edit carries the lines twice, and must fit in one request body. */
	linesPerPayout: 100,
	maxQuantity: 1_000_000_000,
} as const;
