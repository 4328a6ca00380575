import { type ReactElement, useState } from 'react';

import {
  Button,
  ChoiceRow,
  ErrorBanner,
  ListCard,
  Section,
  Sheet,
  type SheetProps,
  useSnackbar,
} from '@/components/design-system';
import { PersonAvatar } from '@/components/household/PersonAvatar';
import type { GroupMember } from '@/domain/family/group';
import type { Item } from '@/domain/item';
import { useFamily, useFamilyActions, useOtherMembers } from '@/hooks/family/useFamily';
import { useOwnSharedItems } from '@/hooks/family/useOwnSharedItems';
import { useAction } from '@/hooks/useAction';
import { useLocalizer } from '@/i18n/useLocalizer';

import { GroupOwnershipCard } from './GroupOwnershipCard';
import { PagedItemList } from './PagedItemList';

interface HandoverSheetProps extends SheetProps {
  /** Offers this item alone. */
  item?: Item;
  /** Selects everything at first. */
  isLeaving?: boolean;
  /** The only possible recipient, who cannot take the group. */
  removedMember?: GroupMember;
}

export function HandoverSheet({ item, isLeaving = false, removedMember, close }: HandoverSheetProps): ReactElement {
  const { t } = useLocalizer();
  const family = useFamilyActions();
  const showSnackbar = useSnackbar();
  const ownItems = useOwnSharedItems();
  const otherMembers = useOtherMembers();
  const canOfferGroup = useFamily().isOwner && !item && !removedMember;
  const recipients = removedMember ? [removedMember] : otherMembers;
  const [recipientId, setRecipientId] = useState(recipients.length === 1 ? recipients[0]?.userId : undefined);
  const [includesGroup, setIncludesGroup] = useState(canOfferGroup && isLeaving);
  const [selectedIds, setSelectedIds] = useState(() => new Set(isLeaving ? ownItems.map(({ id }) => id) : []));
  const recipient = recipients.find(({ userId }) => userId === recipientId);
  const itemIds = item ? [item.id] : ownItems.map(({ id }) => id).filter((id) => selectedIds.has(id));

  const offering = useAction(async ({ userId, displayName: name }: GroupMember) => {
    await family.offerHandover({ recipientId: userId, itemIds, includesGroup });
    close();
    showSnackbar({ message: t('family.handover.sent', { name }) });
  });

  return (
    <Sheet
      title={t('family.handover.action')}
      subtitle={item?.name}
      message={t('family.handover.message')}
      footer={
        <>
          <ErrorBanner message={offering.errorMessage} />
          <Button
            label={
              recipient
                ? t('family.handover.send', { name: recipient.displayName })
                : t('family.handover.chooseRecipient')
            }
            disabled={!recipient || (itemIds.length === 0 && !includesGroup)}
            loading={offering.isPending}
            onPress={() => recipient && offering.run(recipient)}
          />
        </>
      }
    >
      <Section title={t('family.handover.recipient')}>
        <ListCard>
          {recipients.map(({ userId, displayName }) => (
            <ChoiceRow
              key={userId}
              leading={<PersonAvatar name={displayName} size={38} />}
              title={displayName}
              selected={userId === recipientId}
              onPress={() => setRecipientId(userId)}
            />
          ))}
        </ListCard>
      </Section>
      {canOfferGroup && (
        <Section title={t('family.handover.role')}>
          <GroupOwnershipCard checked={includesGroup} onPress={() => setIncludesGroup(!includesGroup)} />
        </Section>
      )}
      {!item && ownItems.length > 0 && (
        <ItemSelection items={ownItems} selectedIds={selectedIds} onChange={setSelectedIds} />
      )}
    </Sheet>
  );
}

interface ItemSelectionProps {
  items: Item[];
  selectedIds: Set<string>;
  onChange: (selectedIds: Set<string>) => void;
}

function ItemSelection({ items, selectedIds, onChange }: ItemSelectionProps): ReactElement {
  const { t } = useLocalizer();
  const areAllSelected = items.every(({ id }) => selectedIds.has(id));

  function toggleItem(itemId: string): void {
    const nextIds = new Set(selectedIds);
    if (!nextIds.delete(itemId)) nextIds.add(itemId);
    onChange(nextIds);
  }

  return (
    <Section
      title={t('family.handover.items')}
      action={{
        label: t(areAllSelected ? 'family.handover.selectNone' : 'family.handover.selectAll'),
        onPress: () => onChange(new Set(areAllSelected ? [] : items.map(({ id }) => id))),
      }}
    >
      <PagedItemList
        items={items}
        firstPageSize={20}
        getRowProps={({ id }) => ({ checked: selectedIds.has(id), onPress: () => toggleItem(id) })}
      />
    </Section>
  );
}
