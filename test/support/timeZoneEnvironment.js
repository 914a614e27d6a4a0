const { TestEnvironment } = require("jest-environment-node");

// Jest gives tests a copy of process.env, so only the environment can change the real time zone.
module.exports = class TimeZoneEnvironment extends TestEnvironment {
	async setup() {
		await super.setup();
		this.global.setTimeZone = (zone) => {
			process.env.TZ = zone;
			this.global.onTimeZoneChange?.();
		};
		this.global.setTimeZone("UTC");
	}

	handleTestEvent(event) {
		if (event.name === "test_done") this.global.setTimeZone("UTC");
	}
};
