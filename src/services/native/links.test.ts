import {Linking, Platform} from 'react-native';
import {links} from './links';

test.each([
  ['0114 496 0147', 'tel:01144960147'],
  ['+44 (0)114 496 0147', 'tel:+441144960147'],
  ['(416) 555-0147', 'tel:4165550147'],
])('dials "%s" as %s', async (phoneNumber, expectedUrl) => {
  await links.openPhone(phoneNumber);

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test.each([
  ['ios', 'https://maps.apple.com/?daddr=53.4,-1.5'],
  ['android', 'geo:0,0?q=53.4,-1.5'],
] as const)(
  "opens directions in %s's maps app",
  async (platform, expectedUrl) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await links.openDirections({lat: 53.4, lng: -1.5});

    expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
  },
);
