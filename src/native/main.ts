import { AppRegistry } from 'react-native';
import { createApp } from '#app/createApp.tsx';
import app from '../../app.json';
import { accountPorts } from './account/accountPorts.ts';
import { devicePorts } from './devicePorts.ts';
import { NativeDevice } from './specs/NativeDevice.ts';

const settings = NativeDevice.getSettings();
const App = createApp({ ...devicePorts(settings), ...accountPorts(settings) });

AppRegistry.registerComponent(app.name, () => App);
