import { Linking } from 'react-native';
import type { IncomingLinks } from '../shared/services/device';
import { foreground } from './signals';
import ShareInbox from './specs/NativeShareInboxIOS';

/** MainActivity wraps shared text in this link too, so that Linking carries it. */
const PLACE_LINK = /^vunglai:\/\/place\/?\?q=([^&#]*)/i;
/** Google's sign-in returns through a link, which is no place. */
const SIGN_IN_LINK = /^com\.googleusercontent\./;

function textOf(url: string): string {
  const query = PLACE_LINK.exec(url)?.[1];
  if (!query) return url;
  try {
    return decodeURIComponent(query);
  } catch {
    return query;
  }
}

export const incomingLinks: IncomingLinks = {
  subscribe(listener) {
    const takeLink = (url: string | null | undefined) =>
      url && !SIGN_IN_LINK.test(url) && listener(textOf(url));
    const takeShare = () =>
      ShareInbox?.take().then(text => text && listener(text));

    void Linking.getInitialURL().then(takeLink);
    void takeShare();
    const links = Linking.addEventListener('url', ({ url }) => takeLink(url));
    const stopShares = foreground.subscribe(visible => visible && takeShare());
    return () => {
      links.remove();
      stopShares();
    };
  },
};
