const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

// With the default, singleTask, returning from a bank's app closes Google Play's purchase sheet.
module.exports = function withSingleTopActivity(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(
      manifestConfig.modResults,
    );
    activity.$["android:launchMode"] = "singleTop";
    return manifestConfig;
  });
};
