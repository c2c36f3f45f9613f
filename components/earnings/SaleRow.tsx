import type { ReactNode } from 'react';
import { AmountRow } from '@/components/ui/AmountRow';
import type { BadgeProps } from '@/components/ui/Badge';
import { IconTile } from '@/components/ui/IconTile';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { radii } from '@/constants/layout';
import { useColors } from '@/contexts/ThemeContext';
import type { Sale } from '@/lib/earnings/queries';
import { formatMoney } from '@/lib/format/money';
import { formatTimeAgo } from '@/lib/format/times';

const THUMBNAIL_SIZE = 60;

const STATUS_BADGES: Record<Sale['status'], BadgeProps> = {
  pending: { label: 'Pending', color: 'record' },
  available: { label: 'Available', color: 'accent' },
  refunded: { label: 'Refunded', color: 'danger' },
};

export function SaleRow({ sale }: { sale: Sale }): ReactNode {
  const { thumbnailUrl, priceCents, feeCents, currency } = sale;
  const thumbnailStyle = {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radii.iconTile,
    backgroundColor: useColors().card,
  };
  return (
    <AmountRow
      leading={
        thumbnailUrl ? (
          <RemoteImage url={thumbnailUrl} contentPosition="top" style={thumbnailStyle} />
        ) : (
          <IconTile icon="image-outline" color="mutedText" size={THUMBNAIL_SIZE} />
        )
      }
      title={sale.eventName}
      subtitle={`${formatMoney(priceCents, currency)} less ${formatMoney(feeCents, currency)} fee · ${formatTimeAgo(sale.soldAt)}`}
      amountCents={priceCents - feeCents}
      currency={currency}
      badge={STATUS_BADGES[sale.status]}
    />
  );
}
