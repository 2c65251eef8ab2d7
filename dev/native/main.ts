import { AppRegistry } from 'react-native';
import { createApp } from '#app/createApp.tsx';
import { accountStandIns } from '#dev/stand-ins/accountStandIns.ts';
import { devicePorts } from '#native/devicePorts.ts';
import { NativeDevice } from '#native/specs/NativeDevice.ts';
import app from '../../app.json';

/** Where `npm run dev` listens. Android reaches it through `adb reverse tcp:3000 tcp:3000`. */
const DEV_SERVER = 'http://127.0.0.1:3000';

const device = devicePorts({ ...NativeDevice.getSettings(), serverUrl: DEV_SERVER });
const App = createApp({ ...device, ...accountStandIns(device.http) });

AppRegistry.registerComponent(app.name, () => App);
