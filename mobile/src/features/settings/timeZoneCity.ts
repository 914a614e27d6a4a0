/** "New York" for "America/New_York". */
export function getTimeZoneCity(timeZone: string): string {
	return timeZone.slice(timeZone.lastIndexOf("/") + 1).replace(/_/g, " ");
}
