import { documentFiles } from './documentFiles';
import { HtmlPreview } from './HtmlPreview';
import { network } from './network';
import { notifications } from './notifications';
import { photos } from './photos';
import { tokenStore } from './tokenStore';

/** The phone's adapters. The entry point adds the crash reporter, which Expo Go cannot load. */
export const device = {
  documentFiles,
  HtmlPreview,
  network,
  notifications,
  photos,
  tokenStore,
};
