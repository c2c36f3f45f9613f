import { Platform } from 'react-native';
import { cameraTether } from '@/modules/camera-tether';
import type { LiveProgressService } from '../live-progress';
import { deviceNotifications } from './notifications';

export const deviceLiveProgress: LiveProgressService = {
  async startProgress(progress) {
    // Without this permission, Android runs the service but hides its notification.
    if (Platform.OS === 'android') await deviceNotifications.requestPermission();
    await cameraTether.startProgress(progress);
  },
  updateProgress: (progress) => cameraTether.updateProgress(progress),
  endProgress: (progress) => cameraTether.endProgress(progress),
};
