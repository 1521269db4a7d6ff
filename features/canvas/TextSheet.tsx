import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, TextField } from '@/components';

const MAX_TEXT_LENGTH = 500;

export function TextSheet({
  onAdd,
  onClose,
}: {
  onAdd(text: string): void;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const isEmpty = text.trim() === '';

  function addText(): void {
    onAdd(text.trim());
    onClose();
  }

  return (
    <Sheet title={t('canvas.addText')} hasUnsavedChanges={!isEmpty} onClose={onClose}>
      {/* No `value`: the sheet's portal passes it a render late, which undoes each keystroke. */}
      <TextField
        label={t('canvas.tools.text')}
        maxLength={MAX_TEXT_LENGTH}
        autoFocus
        onChangeText={setText}
      />
      <Button label={t('canvas.add')} disabled={isEmpty} onPress={addText} />
    </Sheet>
  );
}
