import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { Button, Sheet, TextField } from '@/components/design-system';
import { MAX_NAME_LENGTH } from '@/domain/limits';
import { attachmentNameSchema } from '@/domain/scanning/attachmentName';
import { useAttachmentActions } from '@/hooks/attachments/useAttachmentActions';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { Attachment } from '@/services/attachments/types';

const formSchema = z.object({ name: attachmentNameSchema });

interface RenameAttachmentSheetProps {
  attachment: Attachment;
  onClosed: () => void;
}

/** Opens when it mounts. */
export function RenameAttachmentSheet({ attachment, onClosed }: RenameAttachmentSheetProps): ReactElement {
  const { t } = useLocalizer();
  const { renameAttachment } = useAttachmentActions();
  const getErrorMessage = useErrorMessage();
  const [isVisible, setIsVisible] = useState(true);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: attachment.name },
  });
  const { field, fieldState } = useController({ control, name: 'name' });

  const submitForm = handleSubmit(async ({ name }) => {
    try {
      await renameAttachment(attachment, name);
      setIsVisible(false);
    } catch (error) {
      setError('root', { message: getErrorMessage(error) });
    }
  });

  return (
    <Sheet
      visible={isVisible}
      title={t('scanner.attachments.renameTitle')}
      onClose={() => setIsVisible(false)}
      onClosed={onClosed}
      footer={<Button label={t('common.save')} loading={formState.isSubmitting} onPress={submitForm} />}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        label={t('common.fields.name')}
        value={field.value}
        onChangeText={field.onChange}
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
        error={
          fieldState.invalid
            ? t('scanner.attachments.nameError', { max: MAX_NAME_LENGTH })
            : formState.errors.root?.message
        }
      />
    </Sheet>
  );
}
