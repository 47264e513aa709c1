import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { parseBarcode } from '../../domain/kosher/barcode';
import { createBarcodeQuery } from '../../domain/kosher/scan';
import { useScanNavigation } from './useScanNavigation';

interface BarcodeFormProps {
  autoFocus?: boolean;
  buttonVariant?: 'primary' | 'secondary';
}

export function BarcodeForm({ autoFocus, buttonVariant }: BarcodeFormProps) {
  const { t } = useTranslation('scan');
  const navigation = useScanNavigation();
  const [text, setText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);

  function changeText(newText: string) {
    setText(newText);
    setIsInvalid(false);
  }

  function submitBarcode() {
    const barcode = parseBarcode(text);
    setIsInvalid(barcode === null);
    if (barcode) {
      Keyboard.dismiss();
      setText('');
      navigation.push('ScanResult', { query: createBarcodeQuery(barcode) });
    }
  }

  return (
    <>
      <TextField
        label={t('entry.label')}
        hint={t('entry.hint')}
        error={isInvalid ? t('entry.invalid') : undefined}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submitBarcode}
        inputMode="numeric"
        returnKeyType="search"
        autoComplete="off"
        autoFocus={autoFocus}
      />
      <Button label={t('entry.submit')} variant={buttonVariant} onPress={submitBarcode} />
    </>
  );
}
