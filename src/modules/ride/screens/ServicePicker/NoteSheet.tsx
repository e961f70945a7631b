import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_NOTE_LENGTH } from '@domain/commands/ride';
import { Button, Sheet, TextField } from '@/components';
import { updateDraft } from '../../stores/draft';

/** Mount it to open it. Closing it in any way keeps the text. */
export function NoteSheet({ note, onClose }: { note: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['ride', 'common']);
  const [text, setText] = useState(note);

  function saveNote(): void {
    updateDraft({ note: text.trim() });
    onClose();
  }

  return (
    <Sheet
      visible
      title={t('note.title')}
      onClose={saveNote}
      footer={<Button label={t('common:done')} onPress={saveNote} />}
    >
      <TextField
        label={t('note.label')}
        value={text}
        onChangeText={setText}
        maxLength={MAX_NOTE_LENGTH}
        multiline
        counter
        autoFocus
      />
    </Sheet>
  );
}
