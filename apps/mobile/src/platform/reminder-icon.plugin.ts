import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

const DROP = `<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp" android:viewportWidth="24" android:viewportHeight="24">
  <path android:fillColor="#FFFFFFFF"
    android:pathData="M12,2C15.3,6.4 19,10.1 19,15A7,7 0 0 1 5,15C5,10.1 8.7,6.4 12,2Z" />
</vector>
`;

/** Android draws only the shape of a notification's icon, so Notifee's default, the launcher's, is a blank disc. */
const withReminderIcon: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (project) => {
      const folder = join(project.modRequest.platformProjectRoot, 'app/src/main/res/drawable');
      await mkdir(folder, { recursive: true });
      await writeFile(join(folder, 'ic_reminder.xml'), DROP);
      return project;
    },
  ]);

export default withReminderIcon;
