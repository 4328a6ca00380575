import type { ReactElement } from 'react';

import type { PendingInvite } from '@/api/generated';
import { IconButton, IconTile, ListCard, ListRow, Section, useSheets, useSnackbar } from '@/components/design-system';
import { allowEmailWrap } from '@/domain/account/allowEmailWrap';
import { toIsoDate } from '@/domain/dates';
import { useFamilyActions } from '@/hooks/family/useFamily';
import { useAction } from '@/hooks/useAction';
import { useLocalizer } from '@/i18n/useLocalizer';

interface PendingInviteSectionProps {
  invites: PendingInvite[];
  canRevoke: boolean;
}

export function PendingInviteSection({ invites, canRevoke }: PendingInviteSectionProps): ReactElement {
  const { t, formatDate } = useLocalizer();
  const { revokeInvite } = useFamilyActions();
  const { confirm } = useSheets();
  const showSnackbar = useSnackbar();

  const revocation = useAction(async ({ id, email }: PendingInvite) => {
    const isConfirmed = await confirm({
      title: t('family.invite.revokeTitle'),
      message: t('family.invite.revokeMessage', { email }),
      confirmLabel: t('family.invite.revokeConfirm'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await revokeInvite(id);
    showSnackbar({ message: t('family.invite.revoked') });
  }, showSnackbar);

  return (
    <Section title={t('family.invite.pending')}>
      <ListCard>
        {invites.map((invite) => (
          <ListRow
            key={invite.id}
            leading={<IconTile icon="email-outline" />}
            title={allowEmailWrap(invite.email)}
            subtitle={t('family.invite.expires', {
              date: formatDate(toIsoDate(new Date(invite.expiresAt)), 'dayMonth'),
            })}
            accessory={
              canRevoke && (
                <IconButton
                  variant="plain"
                  icon="close"
                  color="muted"
                  label={t('family.invite.revoke', { email: invite.email })}
                  disabled={revocation.isPending}
                  onPress={() => revocation.run(invite)}
                />
              )
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}
