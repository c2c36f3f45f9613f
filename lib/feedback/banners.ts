import { create } from 'zustand';
import { getErrorMessage } from '@/lib/api/error-messages';

export interface Banner {
  tone: 'success' | 'error';
  message: string;
}

export const useBannerStore = create<{ banner: Banner | null }>(() => ({ banner: null }));

export function showSuccessBanner(message: string): void {
  useBannerStore.setState({ banner: { tone: 'success', message } });
}

export function showErrorBanner(error: Error): void {
  useBannerStore.setState({ banner: { tone: 'error', message: getErrorMessage(error) } });
}

export function dismissBanner(): void {
  useBannerStore.setState({ banner: null });
}
