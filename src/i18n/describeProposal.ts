import type { Proposal, ProposalValue } from '@/domain/scanning/types';

import { describeCycle } from './describeCycle';
import type { Localizer } from './localizer';

const FIELD_NAMES = { provider: 'providerName', dueDate: 'nextDate' } as const;

export function describeProposalName({ t, formatDate }: Localizer, { name, date }: Proposal): string {
  if (name === 'payment' || name === 'priceChange')
    return t(`scanner.proposal.${name}`, { date: date ? formatDate(date) : '' });
  return t(`common.fields.${name === 'provider' || name === 'dueDate' ? FIELD_NAMES[name] : name}`);
}

export function describeProposalValue({ t, formatDate, formatMoney }: Localizer, value: ProposalValue): string {
  switch (value.type) {
    case 'text':
      return value.text;
    case 'date':
      return formatDate(value.date, 'long');
    case 'category':
      return t(`common.categories.${value.category}`);
    case 'noticePeriod':
      return t(`common.duration.${value.unit}`, { count: value.count });
    case 'money': {
      const amountText = formatMoney(value.money.amountMinor, value.money.currency);
      return value.cycle ? `${amountText} · ${describeCycle(t, value.cycle, 1)}` : amountText;
    }
  }
}
