import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import appConfig from '../../../app.json';
import { Button, confirmAction, Row, RowGroup, Screen, TabHeader, useModal } from '../../components';
import { useLanguage } from '../../i18n/language';
import { OfflineBanner } from '../../queryStates/OfflineBanner';
import { useServices } from '../../services';
import { signOut } from '../../session/lifecycle';
import { AcademySettings } from './AcademySettings';
import { LanguageSheet } from './LanguageSheet';
import { ProfileCard } from './ProfileCard';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const language = useLanguage();
  const languageSheet = useModal();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('settings.signOut.title'),
      message: t('settings.signOut.message'),
      confirmLabel: t('settings.signOut.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await signOut(services);
    }
  }

  return (
    <Screen isScrollable banner={<OfflineBanner />} header={<TabHeader title={t('settings.title')} />}>
      <ProfileCard />
      <AcademySettings />
      <RowGroup title={t('settings.app.title')}>
        <Row
          icon="type"
          label={t('settings.app.language')}
          value={t(`settings.languages.${language}`)}
          onPress={languageSheet.open}
        />
        <Row icon="info" label={t('settings.app.version')} value={appConfig.expo.version} />
      </RowGroup>
      <Button
        variant="destructiveTint"
        icon="log-out"
        label={t('settings.signOut.action')}
        onPress={confirmSignOut}
      />
      <LanguageSheet modal={languageSheet} />
    </Screen>
  );
}
