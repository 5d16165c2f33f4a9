import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateTimeField } from '@/components/fields/DateTimeField';
import { IconCircle } from '@/components/IconCircle';
import { ListGroup } from '@/components/ListGroup';
import { Notice } from '@/components/Notice';
import { useReminderToggle } from '@/features/reminders';
import { useSettings } from '@/state/storeHooks';

import { SwitchRow } from './SwitchRow';
import { useSettingsUpdate } from './useSettingsUpdate';

export function ReminderGroup(): ReactNode {
  const { t } = useTranslation();
  const { reminderOn, reminderTime } = useSettings();
  const updateSettings = useSettingsUpdate();
  const { isPermissionDenied, enableReminder, disableReminder, openSystemSettings } =
    useReminderToggle();

  return (
    <>
      <ListGroup>
        <SwitchRow
          icon="bell-outline"
          title={t('reminders.title')}
          subtitle={t('reminders.summary')}
          isOn={reminderOn}
          onChange={(isOn) => (isOn ? enableReminder() : disableReminder())}
        />
        {reminderOn && (
          <View className="flex-row items-center gap-3 px-4 py-1.5">
            <IconCircle icon="clock-outline" />
            <View className="flex-1">
              <DateTimeField
                mode="time"
                label={t('reminders.time')}
                value={reminderTime}
                onChange={(time) => updateSettings({ reminderTime: time })}
              />
            </View>
          </View>
        )}
      </ListGroup>
      {isPermissionDenied && (
        <Notice
          isError
          icon="bell-off-outline"
          title={t('reminders.denied.title')}
          message={t('reminders.denied.message')}
          actions={[{ label: t('reminders.denied.action'), onPress: openSystemSettings }]}
        />
      )}
    </>
  );
}
