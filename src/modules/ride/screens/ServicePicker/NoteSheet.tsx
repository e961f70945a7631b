import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_NOTE_LENGTH } from '@domain/commands/ride';
import { Button, Sheet, TextField } from '@/components';
import { useDraft } from '../../stores/draft';

export function NoteSheet({
  visible,
  onClose,
}: {
  visible: boolean;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(['ride', 'common']);
  const note = useDraft(state => state.note);
  return (
    <Sheet
      visible={visible}
      title={t('note.title')}
      onClose={onClose}
      footer={<Button label={t('common:done')} onPress={onClose} />}
    >
      <TextField
        label={t('note.label')}
        value={note}
        onChangeText={text => useDraft.setState({ note: text })}
        maxLength={MAX_NOTE_LENGTH}
        multiline
        counter
        autoFocus
      />
    </Sheet>
  );
}
