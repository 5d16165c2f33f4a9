import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ListGroup';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { Section } from '@/components/Section';
import { LANGUAGE_PREFERENCES, THEME_PREFERENCES } from '@/domain/settings';
import { useSettings } from '@/state/storeHooks';

import { ChoiceRow } from './ChoiceRow';
import { EraseJournalRow } from './EraseJournalRow';
import { ReminderGroup } from './ReminderGroup';
import { SwitchRow } from './SwitchRow';
import { useSettingsUpdate } from './useSettingsUpdate';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useSettingsUpdate();

  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <Section title={t('settings.sections.appearance')}>
        <ListGroup>
          <ChoiceRow
            icon="translate"
            title={t('settings.language.title')}
            values={LANGUAGE_PREFERENCES}
            selectedValue={settings.language}
            getLabel={(language) => t(`settings.language.${language}`)}
            onChange={(language) => updateSettings({ language })}
          />
          <ChoiceRow
            icon="circle-half-full"
            title={t('settings.theme.title')}
            values={THEME_PREFERENCES}
            selectedValue={settings.theme}
            getLabel={(theme) => t(`settings.theme.${theme}`)}
            onChange={(theme) => updateSettings({ theme })}
          />
        </ListGroup>
      </Section>
      <Section title={t('settings.sections.practice')}>
        <ReminderGroup />
        <ListGroup>
          <SwitchRow
            icon="swap-vertical"
            title={t('settings.reversals.title')}
            subtitle={t('settings.reversals.summary')}
            isOn={settings.reversalsEnabled}
            onChange={(reversalsEnabled) => updateSettings({ reversalsEnabled })}
          />
          <SwitchRow
            icon="vibrate"
            title={t('settings.haptics.title')}
            subtitle={t('settings.haptics.summary')}
            isOn={settings.hapticsEnabled}
            onChange={(hapticsEnabled) => updateSettings({ hapticsEnabled })}
          />
        </ListGroup>
      </Section>
      <Section title={t('settings.sections.journal')}>
        <ListGroup>
          <EraseJournalRow />
        </ListGroup>
      </Section>
    </Screen>
  );
}
