import type { BadgeProps } from '@/components/ui/Badge';
import type { UploadStatus } from '@/lib/uploads/upload-rows';

export const UPLOAD_STATUS_BADGES: Record<UploadStatus, Required<BadgeProps>> = {
  queued: { label: 'Queued', icon: 'time', color: 'secondaryText' },
  uploading: { label: 'Uploading', icon: 'arrow-up-circle', color: 'distance' },
  processing: { label: 'Processing', icon: 'sync-circle', color: 'record' },
  onSale: { label: 'On sale', icon: 'checkmark-circle', color: 'accent' },
  failed: { label: 'Failed', icon: 'alert-circle', color: 'danger' },
};
