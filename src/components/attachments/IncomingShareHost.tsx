import { StackActions, useNavigation } from '@react-navigation/native';

import { useSheets, useSnackbar } from '@/components/design-system';
import { useIncomingShare, useSharedFileReceiver } from '@/hooks/scanner/useIncomingShare';
import { useAction } from '@/hooks/useAction';
import { useLocalizer } from '@/i18n/useLocalizer';

/** Opens the Scanner for each shared paper and the import for other files. Render it after the signed-in navigator. */
export function IncomingShareHost(): null {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const { dismissAllSheets } = useSheets();
  const receiveSharedFiles = useSharedFileReceiver();

  async function openSharedFiles(): Promise<void> {
    const { papers, dataFiles } = await receiveSharedFiles();
    dismissAllSheets();
    if (papers.length === 0 && dataFiles.length === 0) showSnackbar({ message: t('scanner.incoming.notAFile') });
    // A pushed screen leaves an unsaved form beneath it intact. The first paper ends on top.
    if (dataFiles.length > 0) navigation.dispatch(StackActions.push('Import', { files: dataFiles }));
    for (const sharedFiles of papers.reverse()) navigation.dispatch(StackActions.push('Scanner', { sharedFiles }));
  }

  useIncomingShare(useAction(openSharedFiles, () => showSnackbar({ message: t('scanner.incoming.failed') })).run);
  return null;
}

/** Tells a signed-out user that the shared file is waiting. */
export function IncomingShareNotice(): null {
  const { t } = useLocalizer();
  const showSnackbar = useSnackbar();
  useIncomingShare(() => showSnackbar({ message: t('scanner.incoming.signIn') }));
  return null;
}
