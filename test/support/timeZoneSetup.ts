import { refreshTimeZone } from "@halfmoon/domain/calendar/timeZone";

// The environment's `setTimeZone` calls this, since it cannot import a test's copy of the module.
globalThis.onTimeZoneChange = refreshTimeZone;
