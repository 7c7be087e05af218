const { cp } = require('node:fs/promises');
const { join } = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

const FILE_NAME = 'ic_notification.xml';

/** Adds the drawable that Notifee uses as `smallIcon`. Android shows only its alpha channel. */
module.exports = function withNotificationIcon(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await cp(
        join(projectRoot, 'assets', FILE_NAME),
        join(platformProjectRoot, 'app/src/main/res/drawable', FILE_NAME),
      );
      return modConfig;
    },
  ]);
};
