// uuid needs crypto.getRandomValues(), which Hermes lacks.
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {
  fetchInboxEvents,
  notifyInboxEvents,
} from 'data/notifications/backgroundInbox';
import {createNativeServices, registerHeadlessFetch} from 'services/native';
import {name as appName} from './app.json';
import {App} from './src/App';

const services = createNativeServices(fetchInboxEvents);

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
registerHeadlessFetch(() => notifyInboxEvents(services));
