import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ProgressBar } from '@/components/ProgressBar';
import { Screen } from '@/components/screen/Screen';
import { EmptyState } from '@/components/states/EmptyState';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useHaptics } from '@/components/useHaptics';
import { useThemeColors } from '@/theme/themeContext';

type Props = {
  phase: 'validating' | 'importing';
  /** From 0 to 1. Without it, the progress is indeterminate. */
  fraction?: number;
};

/** While it is mounted, no navigation action can remove its route. */
export function ImportProgress({ phase, fraction }: Props): ReactNode {
  const { t } = useTranslation();
  const { accent } = useThemeColors();
  const playHaptic = useHaptics();
  const title = t(`backup.import.${phase}.title`);
  useAnnouncement(title);
  usePreventRemove(true, () => playHaptic('rejection'));

  return (
    <Screen>
      <View className="grow justify-center">
        <View>
          <EmptyState runeId="raidho" title={title} message={t(`backup.import.${phase}.message`)} />
        </View>
        <View className="min-h-10 items-center">
          {fraction === undefined ? (
            <ActivityIndicator aria-label={title} size="large" color={accent} />
          ) : (
            <PercentageBar label={title} percentage={Math.round(fraction * 100)} />
          )}
        </View>
      </View>
    </Screen>
  );
}

type PercentageBarProps = {
  label: string;
  percentage: number;
};

function PercentageBar({ label, percentage }: PercentageBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className="w-60 gap-2.5"
    >
      <ProgressBar fraction={percentage / 100} />
      <AppText variant="captionStrong" color="accent" className="text-center">
        {t('backup.import.percentage', { percentage })}
      </AppText>
    </View>
  );
}
