import {AppRegistry} from 'react-native';
import {name as appName} from '../../app.json';
import {App} from '../../src/App';
import {createPreviewServices} from '../standIns';

declare global {
  interface Window {
    /** Set by an end-to-end test that runs its own server. */
    framecallApiUrl?: string;
  }
}

const DEFAULT_API_URL = 'http://127.0.0.1:8080';

const services = createPreviewServices(
  window.framecallApiUrl ?? DEFAULT_API_URL,
);

AppRegistry.registerComponent(appName, () => App);
AppRegistry.runApplication(appName, {
  initialProps: {services},
  rootTag: document.getElementById('root'),
});
