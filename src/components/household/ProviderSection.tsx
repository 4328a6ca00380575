import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import {
  getMailUrl,
  getPhoneUrl,
  getProviderWebsite,
  getWebsiteUrl,
  shortenWebsite,
} from '@/domain/household/providerLinks';
import type { Item } from '@/domain/item';
import { allowEmailWrap } from '@/domain/account/allowEmailWrap';
import { isRecurring } from '@/domain/recurrence';
import { getEndReason } from '@/domain/status';
import { useToday } from '@/hooks/useToday';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { IconName } from '@/theme';

import {
  Column,
  FittedText,
  ROW_RESERVED_WIDTH,
  IconButton,
  ListCard,
  ListRow,
  Row,
  RowFrame,
  Section,
  Text,
} from '../design-system';
import { useCopyText } from '../useCopyText';
import { useOpenUrl } from './useOpenUrl';

interface ContactRowProps {
  label: string;
  value: string;
  /** Defaults to `value`, which is what is copied. */
  displayedValue?: string;
  /** A null `url` means that `value` is no valid link, so it can only be copied. */
  link?: { url: string | null; icon: IconName; label: string };
}

/** The provider's contact details and the cancellation letter. Renders nothing for an item with neither. */
export function ProviderSection({ item }: { item: Item }): ReactElement | null {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const today = useToday();
  const { providerName, contractNumber, providerPhone: phone, providerEmail: email, providerAddress } = item;
  const website = getProviderWebsite(item);
  const candidateRows: (ContactRowProps | null | false | '')[] = [
    providerName && providerName !== item.name && { label: t('common.fields.name'), value: providerName },
    contractNumber && { label: t('common.fields.contractNumber'), value: contractNumber },
    phone && {
      label: t('common.fields.providerPhone'),
      value: phone,
      link: { url: getPhoneUrl(phone), icon: 'phone-outline', label: t('household.provider.call', { number: phone }) },
    },
    email && {
      label: t('common.fields.providerEmail'),
      value: email,
      displayedValue: allowEmailWrap(email),
      link: { url: getMailUrl(email), icon: 'email-outline', label: t('household.provider.write', { address: email }) },
    },
    website && {
      label: t('common.fields.providerWebsite'),
      value: shortenWebsite(website),
      link: {
        url: getWebsiteUrl(website),
        icon: 'open-in-new',
        label: t('household.provider.open', { name: item.name }),
      },
    },
    providerAddress && { label: t('common.fields.providerAddress'), value: providerAddress },
  ];
  const rows = candidateRows.filter((row) => !!row);
  // A cancelled item keeps the letter, because the user may record the cancellation before writing it.
  const offersLetter = isRecurring(item) && getEndReason(item, today) !== 'finished';
  if (rows.length === 0 && !offersLetter) return null;

  return (
    <Section title={t('common.fields.providerName')}>
      <ListCard>
        {rows.map((row) => (
          <ContactRow key={row.label} {...row} />
        ))}
        {offersLetter && (
          <ListRow
            icon="email-edit-outline"
            tint="coral"
            title={t('household.letter.title')}
            onPress={() => navigation.navigate('CancellationLetter', { itemId: item.id })}
          />
        )}
      </ListCard>
    </Section>
  );
}

function ContactRow({ label, value, displayedValue, link }: ContactRowProps): ReactElement {
  const { t } = useLocalizer();
  const copyText = useCopyText();
  const openUrl = useOpenUrl();
  const url = link?.url;
  return (
    <RowFrame
      label=""
      accessory={
        <Row>
          {!!url && (
            <IconButton
              variant="plain"
              color="primary"
              icon={link.icon}
              label={link.label}
              onPress={() => openUrl(url)}
            />
          )}
          <IconButton
            variant="plain"
            color="primary"
            icon="content-copy"
            label={t('household.copy.label', { name: label })}
            onPress={() => copyText(value)}
          />
        </Row>
      }
    >
      <Column fill accessible>
        <Text variant="small" color="muted">
          {label}
        </Text>
        <FittedText variant="bodyBold" reservedWidth={ROW_RESERVED_WIDTH}>
          {displayedValue ?? value}
        </FittedText>
      </Column>
    </RowFrame>
  );
}
