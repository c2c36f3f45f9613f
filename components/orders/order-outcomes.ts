import type { IconName } from '@/components/ui/Icon';
import type { ColorName } from '@/constants/colors';
import type { Order } from '@/lib/orders/queries';

interface OrderOutcome {
  icon: IconName;
  color: ColorName;
  label: string;
  title: string;
  message: string;
}

const NOT_CHARGED = "You haven't been charged, and the photos are still in your cart.";

const OUTCOMES = {
  pending: {
    icon: 'hourglass-outline',
    color: 'record',
    label: 'Pending',
    title: 'Confirming your payment',
    message: "This usually takes a moment. You can leave: we'll tell you when it's done.",
  },
  paid: {
    icon: 'checkmark-circle',
    color: 'accent',
    label: 'Paid',
    title: 'All yours',
    message: 'Download in full resolution, without the watermark, whenever you like.',
  },
  refunded: {
    icon: 'return-down-back',
    color: 'distance',
    label: 'Refunded',
    title: 'This order was refunded',
    message: 'The money goes back the way you paid, which can take a few days.',
  },
  declined: {
    icon: 'card-outline',
    color: 'danger',
    label: 'Declined',
    title: 'Payment declined',
    message: NOT_CHARGED,
  },
  cancelled: {
    icon: 'close-circle-outline',
    color: 'secondaryText',
    label: 'Cancelled',
    title: 'Payment cancelled',
    message: NOT_CHARGED,
  },
  expired: {
    icon: 'time-outline',
    color: 'secondaryText',
    label: 'Expired',
    title: "The payment wasn't confirmed",
    message: 'If it still goes through, you get the photos or your money back.',
  },
} satisfies Record<string, OrderOutcome>;

export function getOrderOutcome({ status, failureReason }: Order): OrderOutcome {
  return OUTCOMES[status === 'failed' ? (failureReason ?? 'declined') : status];
}
