import {type Category, formatRupees, indiaDate} from '@saakh/core';
import type {Transaction} from '@saakh/core/api';
import {memo} from 'react';

import {
  BanknoteIcon,
  CalendarRangeIcon,
  GemIcon,
  type Icon,
  IndianRupeeIcon,
  ReceiptTextIcon,
  ShoppingBagIcon,
  Undo2Icon,
} from '../../../assets/icons';
import type {Wording} from '../../../localization/wording';
import {useWording} from '../../../providers/WordingProvider';
import {ListRow} from '../ListRow';

const ICONS: Record<Category, Icon> = {
  retail: ShoppingBagIcon,
  cash_withdrawal: BanknoteIcon,
  jewellery: GemIcon,
  fee: ReceiptTextIcon,
  payment: IndianRupeeIcon,
  emi: CalendarRangeIcon,
};

export const transactionIcon = ({category, direction}: Transaction): Icon =>
  direction === 'credit' && category !== 'payment' && category !== 'emi' ? Undo2Icon : ICONS[category];

export const signedAmount = ({direction, amount}: Transaction): string => `${direction === 'credit' ? '+' : ''}${formatRupees(amount)}`;

export const purchaseLine = ({day}: Wording, {merchant, postedAt, amount}: Transaction): string =>
  [merchant, day(indiaDate(postedAt)), formatRupees(amount)].join(' · ');

type Props = {transaction: Transaction; isCurrent?: boolean; onOpen: (txnId: string) => void};

export const TransactionRow = memo<Props>(function TransactionRow({transaction, isCurrent, onOpen}) {
  const {t, day} = useWording();
  const {txnId, merchant, postedAt, category, direction, emiEligible, emiConverted, instalment} = transaction;
  const kind = instalment ? t('transaction.instalment', instalment) : t(`category.${category}`);
  const standing = emiConverted && category !== 'emi' ? 'converted' : direction;
  return (
    <ListRow
      icon={transactionIcon(transaction)}
      title={merchant}
      titleLines={2}
      detail={`${day(indiaDate(postedAt))} · ${kind}`}
      value={signedAmount(transaction)}
      valueTone={direction === 'credit' ? 'good' : 'plain'}
      valueDetail={t(`transaction.${emiEligible ? 'emiAvailable' : standing}`)}
      valueDetailTone={emiEligible ? 'link' : 'muted'}
      isCurrent={isCurrent}
      onPress={() => onOpen(txnId)}
    />
  );
});
