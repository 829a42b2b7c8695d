import './reactNativeWebGaps';

import { createRecordingNotifications } from '../recordingNotifications';
import { network } from './network';
import { photos } from './photos';
import { tokenStore } from './tokenStore';

/** Stand-ins for the adapters of app/device. */
export const device = {
  network,
  notifications: createRecordingNotifications(),
  photos,
  tokenStore,
};
