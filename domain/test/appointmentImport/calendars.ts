export const buildComponent = (name, ...lines) =>
	[`BEGIN:${name}`, ...lines, `END:${name}`].join("\r\n");

export const buildCalendar = (...components) =>
	buildComponent("VCALENDAR", "VERSION:2.0", ...components);

/** `start` follows the name DTSTART, as in ":20270111T100000". The event lasts an hour. */
export const buildEvent = (uid, title, start, ...lines) =>
	buildComponent(
		"VEVENT",
		`UID:${uid}`,
		`SUMMARY:${title}`,
		`DTSTART${start}`,
		...lines,
		"DURATION:PT1H",
	);

/** Central European time, as Outlook defines it. */
export const WINDOWS_ZONE = buildComponent(
	"VTIMEZONE",
	"TZID:Romance Standard Time",
	buildComponent(
		"STANDARD",
		"DTSTART:16010101T030000",
		"TZOFFSETFROM:+0200",
		"TZOFFSETTO:+0100",
		"RRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=10",
	),
	buildComponent(
		"DAYLIGHT",
		"DTSTART:16010101T020000",
		"TZOFFSETFROM:+0100",
		"TZOFFSETTO:+0200",
		"RRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=3",
	),
);
