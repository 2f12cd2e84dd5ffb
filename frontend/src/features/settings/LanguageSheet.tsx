import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, OptionRow } from '../../components';
import type { ModalController } from '../../components/useModal';
import { type LanguagePreference, useLanguageStore } from '../../i18n/language';

const PREFERENCES: LanguagePreference[] = ['system', 'ko', 'en'];

type Props = { modal: ModalController };

export function LanguageSheet({ modal }: Props): ReactElement {
  const { t } = useTranslation();
  const { preference, setPreference } = useLanguageStore();
  return (
    <BottomSheet {...modal.props} title={t('settings.app.language')}>
      {PREFERENCES.map((option) => (
        <OptionRow
          key={option}
          label={t(`settings.languages.${option}`)}
          isSelected={option === preference}
          onPress={() => {
            setPreference(option);
            modal.close();
          }}
        />
      ))}
    </BottomSheet>
  );
}
