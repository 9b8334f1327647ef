const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/** Android caps AsyncStorage at 6 MB, which a family fills in under two years. */
module.exports = function withRoomyStorage(config) {
    return withGradleProperties(config, (next) => {
        AndroidConfig.BuildProperties.updateAndroidBuildProperty(next.modResults, "AsyncStorage_db_size_in_MB", "512");
        return next;
    });
};
