import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, useModal } from '../../../components';
import { NumberSheet } from '../numbers/NumberSheet';

/** Offers the other two recipient sources where the address book is unavailable or empty. */
export function OtherSourceButtons(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const numberSheet = useModal();

  return (
    <>
      <ButtonRow>
        <Button
          variant="secondary"
          icon="users"
          label={t('recipients.guardianPicker.title')}
          onPress={() => navigation.dispatch(StackActions.replace('GuardianPicker'))}
        />
        <Button
          variant="secondary"
          icon="hash"
          label={t('recipients.number.button')}
          onPress={numberSheet.open}
        />
      </ButtonRow>
      <NumberSheet sheet={numberSheet} onComplete={() => numberSheet.closeThen(() => navigation.goBack())} />
    </>
  );
}
