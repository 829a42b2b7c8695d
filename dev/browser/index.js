import './reactNativeWebGaps';
import './textLayout';

import { createRecordingNotifications } from '../recordingNotifications';
import { addressBar } from './addressBar';
import { documentFiles } from './documentFiles';
import { simulateFontScale } from './fontScale';
import { HtmlPreview } from './HtmlPreview';
import { network } from './network';
import { photos } from './photos';
import { tokenStore } from './tokenStore';

// Set by the `fontScale` option of a Playwright project.
if (window.simulatedFontScale) simulateFontScale(window.simulatedFontScale);

/** Stand-ins for the adapters of app/device. */
export const device = {
  addressBar,
  documentFiles,
  HtmlPreview,
  network,
  notifications: createRecordingNotifications(),
  photos,
  tokenStore,
};
