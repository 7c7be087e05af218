import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, TextField } from '@/components';
import { normalizeBarcode } from '@/domain/scanner/barcode';

interface BarcodeEntrySheetProps {
  onSubmit: (barcode: string) => void;
  onClose: () => void;
}

export function BarcodeEntrySheet({ onSubmit, onClose }: BarcodeEntrySheetProps): ReactElement {
  const { t } = useTranslation('scanner');
  const [text, setText] = useState('');
  const [isRefused, setIsRefused] = useState(false);

  function submit(): void {
    const barcode = normalizeBarcode(text, 'unknown');
    if (barcode) onSubmit(barcode);
    else setIsRefused(true);
  }

  return (
    <Sheet title={t('entry.open')} onClose={onClose}>
      <TextField
        autoFocus
        label={t('entry.label')}
        hint={t('entry.hint')}
        error={isRefused ? t('entry.error') : undefined}
        inputMode="numeric"
        maxLength={32}
        value={text}
        onChangeText={(nextText) => {
          setText(nextText);
          setIsRefused(false);
        }}
        onSubmitEditing={submit}
      />
      <Button label={t('entry.submit')} onPress={submit} />
    </Sheet>
  );
}
