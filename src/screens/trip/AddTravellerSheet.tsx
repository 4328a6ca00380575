import { type ReactElement, useState } from 'react';

import { Button, Sheet, TextField } from '@/components/design-system';
import { MAX_TEXT_FIELD_LENGTH } from '@/domain/limits';
import { useLocalizer } from '@/i18n/useLocalizer';

interface AddTravellerSheetProps {
  visible: boolean;
  onAdd: (name: string) => void;
  onClose: () => void;
}

export function AddTravellerSheet({ visible, onAdd, onClose }: AddTravellerSheetProps): ReactElement {
  const { t } = useLocalizer();
  return (
    <Sheet visible={visible} title={t('planning.trip.addTraveller')} onClose={onClose}>
      <TravellerForm onAdd={onAdd} />
    </Sheet>
  );
}

function TravellerForm({ onAdd }: Pick<AddTravellerSheetProps, 'onAdd'>): ReactElement {
  const { t } = useLocalizer();
  const [text, setText] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const name = text.trim();

  function submitName(): void {
    setWasSubmitted(true);
    if (name) onAdd(name);
  }

  return (
    <>
      <TextField
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        maxLength={MAX_TEXT_FIELD_LENGTH}
        label={t('common.fields.name')}
        hint={t('planning.trip.nameHint')}
        error={wasSubmitted && !name ? t('planning.trip.nameRequired') : undefined}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitName}
      />
      <Button label={t('common.add')} onPress={submitName} />
    </>
  );
}
