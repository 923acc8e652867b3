import type {LinkService} from 'services/links';
import {showBanner} from './overlay';

/** Names the app that a phone would open. The preview never leaves its page. */
async function showLink(title: string, body: string): Promise<void> {
  showBanner({testId: 'opened-link', title, body});
}

export const links: LinkService = {
  openPhone: phoneNumber => showLink('Phone', phoneNumber),
  openDirections: ({lat, lng}) =>
    showLink('Maps', `${lat.toFixed(5)}, ${lng.toFixed(5)}`),
  openMail: address => showLink('Mail', address),
  openUrl: url => showLink('Browser', url),
  openAppSettings: () =>
    showLink('Settings', "Use the browser's site settings in the preview."),
};
