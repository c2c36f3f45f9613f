import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Chip, ChipBar } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Headers';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { RowSkeletons } from '@/components/ui/Skeleton';
import { FailedUploadActions } from '@/components/uploads/FailedUploadActions';
import { UPLOAD_STATUS_BADGES } from '@/components/uploads/upload-status';
import { UploadCard } from '@/components/uploads/UploadCard';
import { useAccount } from '@/contexts/AccountContext';
import { useRetryableFailure, useUploads } from '@/lib/uploads/queries';
import type { UploadStatus } from '@/lib/uploads/upload-rows';

const FILTER_STATUSES: UploadStatus[] = ['queued', 'onSale', 'failed'];

export default function UploadsScreen(): ReactNode {
  const { id: eventId } = useLocalSearchParams<{ id: string }>();
  const { uploadQueue } = useAccount();
  const [status, setStatus] = useState<UploadStatus>();
  const query = useUploads({ eventId, status });
  const canRetry = Boolean(useRetryableFailure(eventId));
  const listsFailures = status === undefined || status === 'failed';
  const clearButton = (
    <IconButton
      icon="checkmark-done"
      accessibilityLabel="Clear finished uploads"
      onPress={() => uploadQueue.clearSettledUploads(eventId)}
    />
  );

  return (
    <Screen
      header={<StackHeader title="Uploads" actions={clearButton} />}
      footer={canRetry && listsFailures && <FailedUploadActions eventId={eventId} />}
    >
      <ChipBar>
        <Chip label="All" isSelected={!status} onPress={() => setStatus(undefined)} />
        {FILTER_STATUSES.map((value) => (
          <Chip
            key={value}
            label={UPLOAD_STATUS_BADGES[value].label}
            isSelected={value === status}
            onPress={() => setStatus(value)}
          />
        ))}
      </ChipBar>
      <PagedList
        query={query}
        skeleton={<RowSkeletons />}
        renderItem={({ item }) => <UploadCard upload={item} />}
        emptyState={
          <EmptyState
            icon="cloud-done-outline"
            title="Nothing here"
            message="Photos you add from this phone are listed here until you clear them."
          />
        }
      />
    </Screen>
  );
}
