/// <reference types="vite/client" />
import { createRoot } from 'react-dom/client';
import { AppRegistry } from 'react-native';
import { MAIN_COMPONENT_NAME, registerApp } from '../../src/registerApp';
import { createBrowserDependencies } from './browserDependencies';
import { DeviceLog } from './DeviceLog';

registerApp(createBrowserDependencies());
AppRegistry.runApplication(MAIN_COMPONENT_NAME, {
  rootTag: document.getElementById('phone'),
});

createRoot(document.getElementById('tools')!).render(<DeviceLog />);
