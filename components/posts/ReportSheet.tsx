import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Flex';
import { ErrorNotice } from '@/components/ui/Notice';
import { RadioCard } from '@/components/ui/RadioCard';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useReportContent, type ContentReference, type ReportReason } from '@/lib/posts/queries';

const REASONS: { value: ReportReason; label: string }[] = [
  { value: 'spam', label: 'Spam or a scam' },
  { value: 'harassment', label: 'Harassment or hate' },
  { value: 'inappropriate', label: 'Nudity or violence' },
  { value: 'privacy', label: 'Shares private information' },
  { value: 'other', label: 'Something else' },
];

interface ReportSheetProps {
  content: ContentReference;
  onReported: () => void;
  onClose: () => void;
}

export function ReportSheet({ content, onReported, onClose }: ReportSheetProps): ReactNode {
  const [reason, setReason] = useState<ReportReason | null>(null);
  const reportContent = useReportContent(content);
  return (
    <Sheet title="What's wrong?" onClose={onClose}>
      <Text color="secondaryText">{`We'll hide this ${content.contentType} for you and review it. Its author isn't told who reported it.`}</Text>
      <Column gap={8} role="radiogroup" aria-label="Reason">
        {REASONS.map(({ value, label }) => (
          <RadioCard
            key={value}
            isSelected={value === reason}
            verticalPadding={10}
            onPress={() => setReason(value)}
          >
            <Text variant="bodyStrong" style={{ flex: 1 }}>
              {label}
            </Text>
          </RadioCard>
        ))}
      </Column>
      <ErrorNotice error={reportContent.error} />
      <Button
        label="Send report"
        isDisabled={!reason}
        isBusy={reportContent.isPending}
        onPress={() => reason && reportContent.mutate(reason, { onSuccess: onReported })}
      />
    </Sheet>
  );
}
