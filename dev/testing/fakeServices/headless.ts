import type {PlatformComponents} from 'services/components';
import type {Services} from 'services/types';
import * as device from './fakeDevice';
import {FakeSockets} from './fakeSockets';
import {FakeStorage} from './fakeStorage';

const EmptyComponent = () => null;
const emptyComponents: PlatformComponents = {
  MapView: EmptyComponent,
  DatePicker: EmptyComponent,
  OverflowMenu: EmptyComponent,
  SheetTextInput: EmptyComponent,
};

/**
 * Creates fakes that load in plain Node, because they do not import React
 * Native. The default `apiUrl` has an unsupported scheme, so it opens no socket.
 */
export function createHeadlessServices(apiUrl = 'unreachable://api') {
  return {
    appState: new device.FakeAppState(),
    components: emptyComponents,
    config: {apiUrl, supportEmail: 'support@example.com', appVersion: '1.0.0'},
    haptics: new device.FakeHaptics(),
    keepAwake: new device.FakeKeepAwake(),
    links: new device.FakeLinks(),
    locale: new device.FakeLocale(),
    location: new device.FakeLocation(),
    network: new device.FakeNetwork(),
    notifications: new device.FakeNotifications(),
    push: new device.FakePush(),
    secureStorage: new FakeStorage(),
    sharing: new device.FakeSharing(),
    sockets: new FakeSockets(),
    speech: new device.FakeSpeech(),
    splash: new device.FakeSplash(),
    storage: new FakeStorage(),
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createHeadlessServices>;
