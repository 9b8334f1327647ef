const { TestEnvironment } = require("jest-environment-node");

/** Gives tests `setTimeZone`: inside Jest, `process.env` is a copy that Node's dates do not follow. */
module.exports = class ZonedEnvironment extends TestEnvironment {
    async setup() {
        await super.setup();
        this.global.setTimeZone = (zone) => void (process.env.TZ = zone);
        this.global.setTimeZone("UTC");
    }

    handleTestEvent({ name }) {
        if (name === "test_done") this.global.setTimeZone("UTC");
    }
};
