import type { ReactElement } from 'react';
import { z } from 'zod/v3';

import { FormSheet, FormTextField, type SheetProps } from '@/components/design-system';
import { MAX_NAME_LENGTH } from '@/domain/limits';
import { attachmentNameSchema } from '@/domain/scanning/attachmentName';
import { useAttachmentActions } from '@/hooks/attachments/useAttachmentActions';
import { useForm } from '@/hooks/useForm';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { Attachment } from '@/services/attachments/types';

const formSchema = z.object({ name: attachmentNameSchema });

export function RenameAttachmentSheet({ attachment, close }: SheetProps & { attachment: Attachment }): ReactElement {
  const { t } = useLocalizer();
  const { renameAttachment } = useAttachmentActions();
  const form = useForm({
    schema: formSchema,
    defaultValues: { name: attachment.name },
    describeIssue: () => t('scanner.attachments.nameError', { max: MAX_NAME_LENGTH }),
    async onSubmit({ name }) {
      await renameAttachment(attachment, name);
      close();
    },
  });

  return (
    <FormSheet form={form} title={t('scanner.attachments.renameTitle')} submitLabel={t('common.save')}>
      <FormTextField form={form} name="name" autoFocus selectTextOnFocus label={t('common.fields.name')} />
    </FormSheet>
  );
}
