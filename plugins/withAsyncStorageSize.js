const { withGradleProperties } = require("expo/config-plugins");

const PROPERTY_KEY = "AsyncStorage_db_size_in_MB";
const DATABASE_SIZE_MB = "64";

/** Raises Android's AsyncStorage limit from 6 MB, which is too small for 20,000 leads. */
module.exports = function withAsyncStorageSize(appConfig) {
  return withGradleProperties(appConfig, (config) => {
    config.modResults = [
      ...config.modResults.filter((property) => property.key !== PROPERTY_KEY),
      { type: "property", key: PROPERTY_KEY, value: DATABASE_SIZE_MB },
    ];
    return config;
  });
};
