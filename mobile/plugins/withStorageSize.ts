import { withGradleProperties, type ConfigPlugin } from "expo/config-plugins";

export const STORAGE_SIZE_PROPERTY = "AsyncStorage_db_size_in_MB";

/** A ceiling, not a reservation. Android's default of 6 MB would fill within a few years. */
export const STORAGE_SIZE_MB = 256;

const withStorageSize: ConfigPlugin = (config) =>
	withGradleProperties(config, (gradle) => {
		gradle.modResults = [
			...gradle.modResults.filter(
				(line) => line.type !== "property" || line.key !== STORAGE_SIZE_PROPERTY,
			),
			{ type: "property", key: STORAGE_SIZE_PROPERTY, value: String(STORAGE_SIZE_MB) },
		];
		return gradle;
	});

export default withStorageSize;
