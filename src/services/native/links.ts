import {Linking, Platform} from 'react-native';
import type {LinkService} from 'services/links';

/** Drops formatting, and the trunk prefix in a number such as "+44 (0)114". */
function toDialString(phoneNumber: string): string {
  return phoneNumber.replace(/^(\+\d+\s*)\(0\)/, '$1').replace(/[^\d+]/g, '');
}

export const links: LinkService = {
  openPhone: phoneNumber => Linking.openURL(`tel:${toDialString(phoneNumber)}`),
  openDirections: ({lat, lng}) =>
    Linking.openURL(
      Platform.OS === 'ios'
        ? `https://maps.apple.com/?daddr=${lat},${lng}`
        : `geo:0,0?q=${lat},${lng}`,
    ),
  openMail: address => Linking.openURL(`mailto:${address}`),
  openUrl: url => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),
};
