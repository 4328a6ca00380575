import type { ReactElement } from 'react';

import type { DeviceSession } from '@/api/generated';
import {
  Button,
  EmptyState,
  IconButton,
  ListCard,
  ListRow,
  LoadingState,
  Screen,
  Section,
  useSheets,
  useSnackbar,
} from '@/components/design-system';
import { toIsoDate } from '@/domain/dates';
import { useAccount, useDevices } from '@/hooks/account/useAccount';
import { useAction } from '@/hooks/useAction';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useLocalizer } from '@/i18n/useLocalizer';

export function DevicesScreen(): ReactElement {
  const { t } = useLocalizer();
  const getErrorMessage = useErrorMessage();
  const { data: devices, error, isPending, refetch } = useDevices();

  return (
    <Screen title={t('account.devices.title')}>
      {isPending && <LoadingState rowCount={2} />}
      {error && (
        <EmptyState
          icon="cloud-off-outline"
          tint="amber"
          title={t('account.devices.loadFailed')}
          message={getErrorMessage(error)}
        >
          <Button label={t('common.retry')} onPress={refetch} />
        </EmptyState>
      )}
      {devices && !error && <DeviceSections devices={devices} onChange={refetch} />}
    </Screen>
  );
}

interface DeviceSectionsProps {
  devices: DeviceSession[];
  onChange: () => Promise<unknown>;
}

function DeviceSections({ devices, onChange }: DeviceSectionsProps): ReactElement {
  const { t } = useLocalizer();
  const currentDevice = devices.find((device) => device.isCurrent);
  const otherDevices = devices.filter((device) => !device.isCurrent);

  return (
    <>
      {currentDevice && (
        <Section title={t('account.devices.current')}>
          <ListCard>
            <DeviceRow device={currentDevice} onChange={onChange} />
          </ListCard>
        </Section>
      )}
      <Section title={t('account.devices.others')} footer={t('account.devices.footer')}>
        <ListCard>
          {otherDevices.map((device) => (
            <DeviceRow key={device.id} device={device} onChange={onChange} />
          ))}
          {otherDevices.length === 0 && <ListRow icon="check" title={t('account.devices.none')} />}
        </ListCard>
      </Section>
    </>
  );
}

function DeviceRow({ device, onChange }: { device: DeviceSession; onChange: () => Promise<unknown> }): ReactElement {
  const { t, formatDate, formatTime } = useLocalizer();
  const account = useAccount();
  const { confirm } = useSheets();
  const showSnackbar = useSnackbar();
  const name = device.deviceName || t('account.devices.unknown');
  const describeTime = (timestamp: string): { date: string; time: string } => {
    const time = new Date(timestamp);
    return { date: formatDate(toIsoDate(time)), time: formatTime(time.getHours(), time.getMinutes()) };
  };
  // The time of the sign-in tells two phones of one model apart.
  const signInText = t('account.devices.signedInAt', describeTime(device.createdAt));
  const subtitle = device.isCurrent
    ? signInText
    : `${signInText}\n${t('account.devices.lastUsedAt', describeTime(device.lastUsedAt))}`;

  const signOut = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('account.devices.confirmTitle', { name }),
      subtitle: signInText,
      message: t('account.devices.confirmMessage'),
      confirmLabel: t('account.devices.confirm'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await account.signOutDevice(device.id);
    showSnackbar({ message: t('account.devices.signedOut') });
    await onChange();
  }, showSnackbar);

  return (
    <ListRow
      icon="cellphone"
      tint={device.isCurrent ? 'green' : 'blue'}
      title={name}
      subtitle={subtitle}
      accessory={
        !device.isCurrent && (
          <IconButton
            variant="plain"
            icon="logout"
            color="danger"
            label={t('account.devices.signOutDevice', { name })}
            disabled={signOut.isPending}
            onPress={signOut.run}
          />
        )
      }
    />
  );
}
