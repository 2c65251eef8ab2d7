import { openAsync } from '@op-engineering/op-sqlite';
import { AppRegistry } from 'react-native';
import { createApp } from '#app/createApp.tsx';
import { localAccountPorts } from '#dev/stand-ins/localAccountPorts.ts';
import { devicePorts } from '#native/devicePorts.ts';
import { opSqlite } from '#native/opSqlite.ts';
import { NativeDevice } from '#native/specs/NativeDevice.ts';
import app from '../../app.json';

/** Where `npm run dev` listens. Android reaches it through `adb reverse tcp:3000 tcp:3000`. */
const DEV_SERVER = 'http://127.0.0.1:3000';

const device = devicePorts({ ...NativeDevice.getSettings(), serverUrl: DEV_SERVER });
const account = localAccountPorts({
  http: device.http,
  // A file of its own, because a store's records outlive "Delete data".
  openSql: async () => opSqlite(await openAsync({ name: 'test-store.sqlite' })),
});
const App = createApp({ ...device, ...account });

AppRegistry.registerComponent(app.name, () => App);
